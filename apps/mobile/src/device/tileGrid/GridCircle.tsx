import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import type { MapCircle, MapSize } from '@/device/mapSurface';
import { getWorldSize, projectDistance, projectPosition } from '@/lib/mercator';

import { getScreenPoint, type Viewport } from './viewport';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GridCircleProps {
  circle: MapCircle;
  viewport: SharedValue<Viewport>;
  size: MapSize;
}

export function GridCircle({ circle, viewport, size }: GridCircleProps) {
  const center = projectPosition(circle.center);
  const radius = projectDistance(circle.radiusKm, circle.center.lat);
  const geometryProps = useAnimatedProps(() => {
    const { x, y } = getScreenPoint(center, viewport.get(), size);
    return { cx: x, cy: y, r: radius * getWorldSize(viewport.get().zoom) };
  });

  return (
    <AnimatedCircle
      animatedProps={geometryProps}
      stroke={circle.strokeColor}
      fill={circle.fillColor ?? 'none'}
    />
  );
}
