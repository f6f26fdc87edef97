import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPickerService } from '../files';
import { catchCancellation } from './documentDialog';
import { storeFile } from './fileStorage';

// Android providers label downloaded CSV files inconsistently, so any file can be picked there.
const TEXT_DOCUMENT_TYPE = Platform.OS === 'ios' ? 'public.text' : types.allFiles;

export const documentPicker: DocumentPickerService = {
  async pickTextDocument() {
    const documents = await catchCancellation(pick({ type: TEXT_DOCUMENT_TYPE }));
    if (documents === null) {
      return null;
    }
    const [{ uri, name, type }] = documents;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the document at uri ${uri} failed: ${copy.copyError}`);
    }
    return storeFile({
      uri: copy.localUri,
      name: name ?? 'document.csv',
      type: type ?? 'text/csv',
    });
  },
};
