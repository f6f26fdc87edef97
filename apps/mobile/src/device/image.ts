import type { StyleProp, ViewStyle } from 'react-native';

export interface DeviceImageProps {
  /** An absolute URL or the `uri` of a `LocalFile`. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  /** Defaults to `cover`. */
  resizeMode?: 'cover' | 'contain';
  /** Without a label the image is hidden from screen readers. */
  accessibilityLabel?: string;
  onLoad?: () => void;
  onError?: () => void;
}
