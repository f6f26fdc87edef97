import { useState } from 'react';
import { FlatList, StatusBar, StyleSheet, useWindowDimensions } from 'react-native';

import { ScreenLayout } from '@/components/ScreenLayout';
import { ZoomableImage } from '@/features/photos/ZoomableImage';
import type { RootScreenProps } from '@/navigation/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>) {
  const { urls, index: initialIndex } = route.params;
  const window = useWindowDimensions();
  const [{ width, height }, setPageSize] = useState({ width: window.width, height: window.height });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const title = urls.length > 1 ? `Photo ${currentIndex + 1} of ${urls.length}` : 'Photo';

  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      <ScreenLayout variant="modal" title={title}>
        <FlatList
          horizontal
          pagingEnabled
          data={urls}
          initialScrollIndex={initialIndex}
          getItemLayout={(_data, index) => ({ length: width, offset: width * index, index })}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: url, index }) => (
            <ZoomableImage
              url={url}
              label={`Photo ${index + 1}`}
              width={width}
              height={height}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
          style={styles.pager}
        />
      </ScreenLayout>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
