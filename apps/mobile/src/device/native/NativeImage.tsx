import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';

import type { DeviceImageProps } from '../image';
import { convertPathToUri, getStoredFilePath } from './fileStorage';

export function NativeImage({
  uri,
  style,
  resizeMode = 'cover',
  accessibilityLabel,
  onLoad,
  onError,
}: DeviceImageProps) {
  const isLocalFile = uri.startsWith('file://');

  return (
    <FastImage
      source={{ uri: isLocalFile ? convertPathToUri(getStoredFilePath({ uri })) : uri }}
      style={style as FastImageProps['style']}
      resizeMode={resizeMode}
      accessible={accessibilityLabel !== undefined}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
