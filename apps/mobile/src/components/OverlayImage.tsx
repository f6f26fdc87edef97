import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServicesContext';

/** Covers its parent once loaded; the parent's own drawing shows until then, and on failure. */
export function OverlayImage({ url }: { url: string }) {
  const { Image } = useDeviceServices();
  const [failedUrl, setFailedUrl] = useState<string>();

  if (url === failedUrl) {
    return null;
  }
  return (
    <Image
      // A recycled list row would otherwise show its previous image while this one loads.
      key={url}
      uri={url}
      resizeMode="cover"
      onError={() => setFailedUrl(url)}
      style={StyleSheet.absoluteFill}
    />
  );
}
