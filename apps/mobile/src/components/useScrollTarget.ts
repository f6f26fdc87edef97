import { createContext, useCallback, useContext, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export const ScrollToOffsetContext = createContext<(offset: number) => void>(() => {});

interface ScrollTarget {
  onLayout: (event: LayoutChangeEvent) => void;
  scrollIntoView: () => void;
}

/** For a direct child of a scrollable `ScreenLayout`, whose `y` is then its scroll offset. */
export function useScrollTarget(): ScrollTarget {
  const scrollToOffset = useContext(ScrollToOffsetContext);
  const offsetRef = useRef(0);

  return {
    onLayout: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.layout.y;
    },
    scrollIntoView: useCallback(() => scrollToOffset(offsetRef.current), [scrollToOffset]),
  };
}
