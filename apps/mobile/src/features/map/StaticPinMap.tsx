import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/lib/geo';
import { useTheme } from '@/theme/ThemeProvider';

import { BaseMap } from './BaseMap';
import { MapFrame } from './MapFrame';
import { findPinRingCenter, getPinCamera, PIN_MAX_ZOOM } from './pinCamera';

// Covers the 0.01 degree cell that rounds to the position.
const APPROXIMATE_RADIUS_KM = 0.8;
const APPROXIMATE_ZOOM = 12;

interface StaticPinMapProps {
  position: Coordinates;
  accessibilityLabel: string;
  /** Draws an area in place of a pin. */
  isApproximate?: boolean;
}

export function StaticPinMap({
  position: { lat, lng },
  accessibilityLabel,
  isApproximate = false,
}: StaticPinMapProps) {
  const { colors } = useTheme();
  const camera = useMemo(
    () =>
      isApproximate ? { center: { lat, lng }, zoom: APPROXIMATE_ZOOM } : getPinCamera({ lat, lng }),
    [lat, lng, isApproximate],
  );
  const ringCenter = useMemo(() => findPinRingCenter({ lat, lng }), [lat, lng]);
  const area = {
    center: camera.center,
    radiusKm: APPROXIMATE_RADIUS_KM,
    strokeColor: colors.accent,
    fillColor: colors.accentGlow,
  };

  return (
    <MapFrame>
      {(size) => (
        <>
          <BaseMap
            camera={camera}
            size={size}
            maxZoom={PIN_MAX_ZOOM}
            ringCenter={ringCenter}
            circles={isApproximate ? [area] : []}
            pinLabel={isApproximate ? undefined : accessibilityLabel}
          />
          {isApproximate && (
            <View
              accessible
              role="img"
              aria-label={accessibilityLabel}
              style={styles.description}
            />
          )}
        </>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  description: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
