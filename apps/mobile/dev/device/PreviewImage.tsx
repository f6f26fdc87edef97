import { useEffect, useState } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import type { DeviceImageProps } from '@/device/image';

import { LOCAL_FILE_PREFIX, readFile } from './files';

function useDisplayUrl(uri: string): string | undefined {
  const [objectUrls, setObjectUrls] = useState<Record<string, string>>({});
  const isLocalFile = uri.startsWith(LOCAL_FILE_PREFIX);

  useEffect(() => {
    if (isLocalFile) {
      readFile(uri).then(
        (blob) => setObjectUrls({ [uri]: URL.createObjectURL(blob) }),
        console.warn,
      );
    }
  }, [isLocalFile, uri]);

  return isLocalFile ? objectUrls[uri] : uri;
}

export function PreviewImage({
  uri,
  style,
  resizeMode = 'cover',
  accessibilityLabel,
  onLoad,
  onError,
}: DeviceImageProps) {
  return (
    <Image
      source={{ uri: useDisplayUrl(uri) }}
      style={style as StyleProp<ImageStyle>}
      resizeMode={resizeMode}
      accessibilityLabel={accessibilityLabel}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
