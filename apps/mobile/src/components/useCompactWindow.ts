import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 640;

/** Whether the window is that of a small phone, on which components take their compact form. */
export function useCompactWindow(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < NARROW_WINDOW_WIDTH, isShort: height < SHORT_WINDOW_HEIGHT };
}
