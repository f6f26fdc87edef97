import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { MapSize } from '@/device/mapSurface';
import { createStyles } from '@/theme/createStyles';

interface MapFrameProps {
  children: (size: MapSize) => ReactNode;
}

/** Measures the area of a map, which every camera calculation needs. */
export function MapFrame({ children }: MapFrameProps) {
  const styles = useStyles();
  const [size, setSize] = useState<MapSize>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports an empty layout, for which no camera exists.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View testID="map" style={styles.frame} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
