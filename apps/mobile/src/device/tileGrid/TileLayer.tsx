import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapSize, TilePack } from '@/device/mapSurface';
import { projectPosition, TILE_SIZE } from '@/lib/mercator';

import {
  getScreenPoint,
  getVisibleTileRange,
  listPackTiles,
  type TileRange,
  type Viewport,
} from './viewport';

// A layer that is still mounted during a fast zoom out would otherwise load hundreds of tiles.
const MAX_ZOOM_DIFFERENCE = 1;

interface TileLayerProps {
  /** The directory that holds `<z>/<x>/<y>.png`. */
  directoryUri: string;
  tilePack: TilePack;
  zoom: number;
  initialViewport: Viewport;
  viewport: SharedValue<Viewport>;
  size: MapSize;
}

/** The visible tiles of one zoom level, moved and scaled together by one transform. */
export function TileLayer({
  directoryUri,
  tilePack,
  zoom,
  initialViewport,
  viewport,
  size,
}: TileLayerProps) {
  const [range, setRange] = useState<TileRange>(getVisibleTileRange(initialViewport, size, zoom));
  // Offsets from the pack's corner stay small enough for the 32-bit floats of native layout.
  const origin = projectPosition({ lat: tilePack.bounds.north, lng: tilePack.bounds.west });
  const originX = Math.floor(origin.x * 2 ** zoom);
  const originY = Math.floor(origin.y * 2 ** zoom);

  useAnimatedReaction(
    () => {
      const limitedZoom = Math.max(viewport.get().zoom, zoom - MAX_ZOOM_DIFFERENCE);
      return getVisibleTileRange({ ...viewport.get(), zoom: limitedZoom }, size, zoom);
    },
    (nextRange, previousRange) => {
      if (JSON.stringify(nextRange) !== JSON.stringify(previousRange)) {
        scheduleOnRN(setRange, nextRange);
      }
    },
  );

  const transformStyle = useAnimatedStyle(() => {
    const worldOrigin = { x: originX / 2 ** zoom, y: originY / 2 ** zoom };
    const { x, y } = getScreenPoint(worldOrigin, viewport.get(), size);
    const scale = 2 ** (viewport.get().zoom - zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[styles.layer, transformStyle]}>
      {listPackTiles(range, tilePack).map(({ x, y }) => (
        <Image
          key={`${x}/${y}`}
          source={{ uri: `${directoryUri}/${zoom}/${x}/${y}.png` }}
          style={[styles.tile, { left: (x - originX) * TILE_SIZE, top: (y - originY) * TILE_SIZE }]}
          fadeDuration={0}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // With no size of its own, the layer scales around its top left corner.
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  // The overlap hides the seams between tiles at fractional positions.
  tile: { position: 'absolute', width: TILE_SIZE + 0.5, height: TILE_SIZE + 0.5 },
});
