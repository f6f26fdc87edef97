import type {
  DocumentPickerService,
  FileService,
  ImagePickerService,
  LocalFile,
} from '@/device/files';

import { createPermission, settingsStore } from './deviceState';

// Cache Storage keeps files across a reload, as the phone's document directory does across a restart.
const CACHE_NAME = 'dev-device-files';
export const LOCAL_FILE_PREFIX = '/dev-device-files/';

async function storeFile(file: File): Promise<LocalFile> {
  const uri = `${LOCAL_FILE_PREFIX}${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(file));
  return { uri, name: file.name, type: file.type || 'application/octet-stream', size: file.size };
}

export async function readFile(uri: string): Promise<Blob> {
  const response = await caches.match(uri, { cacheName: CACHE_NAME });
  if (response === undefined) {
    throw new Error(`No local file exists at uri ${uri}`);
  }
  return response.blob();
}

function openFileChooser(accept: string, maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxCount > 1,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const files: FileService = {
  async createUploadPart({ uri, name, type }) {
    return new File([await readFile(uri)], name, { type });
  },
  // The preview deletes no file at launch.
  async retainFile() {},
  async deleteFile({ uri }) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(uri);
  },
  async saveTextFile({ name, type, content }) {
    const href = URL.createObjectURL(new Blob([content], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return 'saved';
  },
};

export const imagePicker: ImagePickerService = {
  async pickImages({ source, maxCount }) {
    if (source === 'camera' && !settingsStore.getState().hasCamera) {
      return { status: 'unavailable' };
    }
    if (source === 'camera' && !(await createPermission('cameraPermission').request())) {
      return { status: 'denied' };
    }
    const chosenFiles = await openFileChooser('image/*', source === 'camera' ? 1 : maxCount);
    if (chosenFiles.length === 0) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', files: await Promise.all(chosenFiles.map(storeFile)) };
  },
};

export const documentPicker: DocumentPickerService = {
  async pickTextDocument() {
    const [file] = await openFileChooser('.csv,.tsv,.txt', 1);
    return file === undefined ? null : storeFile(file);
  },
};
