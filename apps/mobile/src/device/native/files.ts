import { saveDocuments } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileService } from '../files';
import { catchCancellation } from './documentDialog';
import {
  convertPathToUri,
  deleteStoredFile,
  getStoredFilePath,
  retainStoredFile,
} from './fileStorage';

const { fs } = ReactNativeBlobUtil;

export const files: FileService = {
  async createUploadPart(file) {
    const path = getStoredFilePath(file);
    // React Native reports a missing file as a network error, which the outbox would retry forever.
    if (!(await fs.exists(path))) {
      throw new Error(`No local file exists at path ${path}`);
    }
    // React Native's FormData takes this object where the generated client declares a Blob.
    return { uri: convertPathToUri(path), name: file.name, type: file.type } as unknown as Blob;
  },

  retainFile(file) {
    return retainStoredFile(getStoredFilePath(file));
  },

  deleteFile(file) {
    return deleteStoredFile(getStoredFilePath(file));
  },

  async saveTextFile({ name, type, content }) {
    const path = `${fs.dirs.CacheDir}/${name}`;
    await fs.writeFile(path, content, 'utf8');
    try {
      const documents = await catchCancellation(
        saveDocuments({
          sourceUris: [convertPathToUri(path)],
          fileName: name,
          mimeType: type,
          copy: true,
        }),
      );
      if (documents?.[0].error) {
        throw new Error(`Saving ${name} failed: ${documents[0].error}`);
      }
      return documents === null ? 'cancelled' : 'saved';
    } finally {
      await fs.unlink(path);
    }
  },
};
