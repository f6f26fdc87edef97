import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { ImagePickerResult, ImagePickerService, LocalFile } from '../files';
import { camera } from './camera';
import { storeFile } from './fileStorage';

// Resizing on the phone keeps an upload small on a weak connection.
const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function storeAsset({ uri, fileName, type }: Asset): Promise<LocalFile> {
  if (uri === undefined) {
    throw new Error('The image picker returned an asset without a uri');
  }
  return storeFile({ uri, name: fileName ?? 'photo.jpg', type: type ?? 'image/jpeg' });
}

async function convertResponse(
  response: ImagePickerResponse,
  maxCount: number,
): Promise<ImagePickerResult> {
  if (response.errorCode !== undefined) {
    return { status: response.errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  // Android's fallback picker ignores selectionLimit.
  const assets = response.assets?.slice(0, maxCount) ?? [];
  if (assets.length === 0) {
    return { status: 'cancelled' };
  }
  return { status: 'picked', files: await Promise.all(assets.map(storeAsset)) };
}

export const imagePicker: ImagePickerService = {
  async pickImages({ source, maxCount }) {
    if (source === 'gallery') {
      return convertResponse(
        await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit: maxCount }),
        maxCount,
      );
    }
    // launchCamera does not prompt on Android, and fails if the manifest's CAMERA permission is not granted.
    if (!(await camera.permission.request())) {
      return { status: 'denied' };
    }
    return convertResponse(
      await launchCamera({ ...IMAGE_OPTIONS, presentationStyle: 'fullScreen' }),
      maxCount,
    );
  },
};
