import { useState } from 'react';
import { clamp, type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapSize, TilePack } from '@/device/mapSurface';

import { TileLayer } from './TileLayer';
import type { Viewport } from './viewport';

interface TileLayersProps {
  directoryUri: string;
  tilePack: TilePack;
  initialViewport: Viewport;
  viewport: SharedValue<Viewport>;
  size: MapSize;
}

// Switches to the next level late, because enlarged labels read better than reduced ones.
const ZOOM_BIAS = 0.25;

function getTileZoom(zoom: number, { minZoom, maxZoom }: TilePack): number {
  'worklet';
  return clamp(Math.floor(zoom + ZOOM_BIAS), minZoom, maxZoom);
}

/** The current zoom level, above a coarser one that shows while its tiles load. */
export function TileLayers(props: TileLayersProps) {
  const { tilePack, initialViewport, viewport } = props;
  const [tileZoom, setTileZoom] = useState(getTileZoom(initialViewport.zoom, tilePack));

  useAnimatedReaction(
    () => getTileZoom(viewport.get().zoom, tilePack),
    (nextZoom, previousZoom) => {
      if (nextZoom !== previousZoom) {
        scheduleOnRN(setTileZoom, nextZoom);
      }
    },
  );

  return [tileZoom - 1, tileZoom]
    .filter((zoom) => zoom >= tilePack.minZoom)
    .map((zoom) => <TileLayer key={zoom} {...props} zoom={zoom} />);
}
