import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { MapCircle, MapMarker, MapSurfaceProps } from '@/device/mapSurface';
import { type Coordinates, offsetNorth } from '@/lib/geo';
import { getVisibleBounds } from '@/lib/mercator';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { CenterPin } from './CenterPin';
import {
  avoidCenterPin,
  findPlaceNames,
  isClearOfEdges,
  isRingLabelCovered,
  selectRingRadiiKm,
} from './landmarks';
import { MapCredit } from './MapCredit';
import { MapLabel } from './MapLabel';
import { findTilePackAt, findTilePackInBounds, MIN_ZOOM } from './tilePacks';
import { ZoomButtons } from './ZoomButtons';

interface BaseMapProps extends Pick<MapSurfaceProps, 'camera' | 'size' | 'maxZoom' | 'onPress'> {
  /** Center of the distance rings that stand in for a street map. */
  ringCenter: Coordinates | undefined;
  markers?: readonly MapMarker[];
  circles?: readonly MapCircle[];
  /** Draws a pin in the center, with this accessibility label. */
  pinLabel?: string;
  /** Height at the bottom that other views cover. */
  bottomInset?: number;
  /** Without it, the map is not interactive. */
  onCameraChange?: MapSurfaceProps['onCameraChange'];
}

/** What every map shares: tiles or their substitute, zoom buttons and the data's credit. */
export function BaseMap({
  camera,
  size,
  maxZoom,
  ringCenter,
  markers = [],
  circles = [],
  pinLabel,
  bottomInset = 0,
  onCameraChange,
  onPress,
}: BaseMapProps) {
  const { MapSurface } = useDeviceServices();
  const { scheme, colors } = useTheme();
  const tilePack =
    findTilePackAt(camera.center) ?? findTilePackInBounds(getVisibleBounds(camera, size));
  const placeNames = useMemo(() => findPlaceNames(camera, size), [camera, size]);

  const rings: MapCircle[] = ringCenter
    ? selectRingRadiiKm(camera).map((radiusKm) => ({
        center: ringCenter,
        radiusKm,
        strokeColor: colors.outline,
      }))
    : [];
  const ringLabels: MapMarker[] = rings
    .flatMap(({ center, radiusKm }) =>
      [radiusKm, -radiusKm].map((offsetKm) => ({
        id: `ring:${offsetKm}:${scheme}`,
        position: offsetNorth(center, offsetKm),
        view: <MapLabel text={`${radiusKm} km`} isSmall />,
      })),
    )
    .filter(({ position }) => !isRingLabelCovered(position, placeNames, camera.zoom))
    .filter(({ position }) => onCameraChange || isClearOfEdges(position, camera, size));
  const placeLabels: MapMarker[] = placeNames.map(({ name, position }) => ({
    id: `place:${position.lat},${position.lng}:${scheme}`,
    position: pinLabel ? avoidCenterPin(position, camera) : position,
    view: <MapLabel text={name} />,
  }));

  return (
    <>
      <View style={[StyleSheet.absoluteFill, !onCameraChange && styles.static]}>
        <MapSurface
          camera={camera}
          size={size}
          minZoom={MIN_ZOOM}
          maxZoom={maxZoom}
          colorScheme={scheme}
          tilePack={tilePack}
          markers={[...ringLabels, ...placeLabels, ...markers]}
          circles={[...rings, ...circles]}
          isInteractive={onCameraChange !== undefined}
          onCameraChange={(nextCamera) => onCameraChange?.(nextCamera)}
          onPress={onPress}
        />
      </View>
      {pinLabel ? <CenterPin accessibilityLabel={pinLabel} /> : null}
      <View style={[styles.credit, { bottom: bottomInset }]}>
        <MapCredit hasTiles={tilePack !== undefined} />
      </View>
      {onCameraChange && (
        <View style={[styles.zoomButtons, { bottom: bottomInset + spacing.md }]}>
          <ZoomButtons
            zoom={camera.zoom}
            minZoom={MIN_ZOOM}
            maxZoom={maxZoom}
            onChange={(zoom) => onCameraChange({ center: camera.center, zoom })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
  credit: { position: 'absolute', left: spacing.md },
  zoomButtons: { position: 'absolute', right: spacing.md },
});
