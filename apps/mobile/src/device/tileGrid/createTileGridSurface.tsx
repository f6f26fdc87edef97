import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import type { MapSurface, MapSurfaceProps } from '@/device/mapSurface';

import { GridCircle } from './GridCircle';
import { GridMarker } from './GridMarker';
import { TileLayers } from './TileLayers';
import { useViewportGestures } from './useViewportGestures';
import { convertToViewport } from './viewport';

/** A map made of plain views, which needs no map SDK. `tileRootUri` locates `assets/tiles`. */
export function createTileGridSurface(tileRootUri: string): MapSurface {
  return function TileGridSurface(props: MapSurfaceProps) {
    const { camera, size, colorScheme, tilePack, markers, circles } = props;
    const { viewport, moveGesture, pressGesture } = useViewportGestures(props);

    return (
      <GestureDetector gesture={moveGesture}>
        <View style={styles.surface} collapsable={false}>
          <GestureDetector gesture={pressGesture}>
            <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden>
              {tilePack && (
                <TileLayers
                  key={tilePack.cityId}
                  directoryUri={`${tileRootUri}/${tilePack.cityId}/${colorScheme}`}
                  tilePack={tilePack}
                  initialViewport={convertToViewport(camera)}
                  viewport={viewport}
                  size={size}
                />
              )}
              {circles.length > 0 && (
                <Svg width={size.width} height={size.height} style={styles.circles}>
                  {circles.map((circle) => (
                    <GridCircle
                      key={circle.radiusKm}
                      circle={circle}
                      viewport={viewport}
                      size={size}
                    />
                  ))}
                </Svg>
              )}
            </View>
          </GestureDetector>
          {markers.map((marker) => (
            <GridMarker key={marker.id} marker={marker} viewport={viewport} size={size} />
          ))}
        </View>
      </GestureDetector>
    );
  };
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  circles: { position: 'absolute', pointerEvents: 'none' },
});
