import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useState } from 'react';

import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { LocalFile } from '@/device/files';
import { MULTIPART_REQUEST_OPTIONS } from '@/device/multipart';

import {
  createImport,
  exportLibrary,
  getImport,
  type ImportResult,
  type ImportStartRequest,
  startImport,
} from '../generated';
import { invalidateLibrary, invalidateLibraryDependents } from './library';

const POLL_INTERVAL_MS = 400;
// The export of a large library on a slow connection outlasts the default timeout.
const EXPORT_TIMEOUT_MS = 120_000;

export function useUploadImportFile() {
  const { files } = useDeviceServices();
  return useMutation({
    mutationFn: async (file: LocalFile) => {
      const { data } = await createImport({
        body: { file: await files.createUploadPart(file) },
        ...MULTIPART_REQUEST_OPTIONS,
      });
      return data;
    },
  });
}

/** Polls inside the mutation, so that the library is refreshed even if the screen has closed. */
export function useImportJob(importId: string) {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: async (body: ImportStartRequest): Promise<ImportResult> => {
      const path = { import_id: importId };
      let { data: libraryImport } = await startImport({ path, body });
      while (libraryImport.state === 'running') {
        setProgress(libraryImport.progress);
        await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        ({ data: libraryImport } = await getImport({ path }));
      }
      if (!libraryImport.result) {
        throw new Error(`Import ${importId} ended in state ${libraryImport.state}`);
      }
      return libraryImport.result;
    },
    onSettled: () => {
      invalidateLibrary();
      invalidateLibraryDependents();
    },
  });
  return { mutation, progress };
}

export function useExportLibrary() {
  const { files } = useDeviceServices();
  return useMutation({
    mutationFn: async () => {
      const { data } = await exportLibrary({ timeout: EXPORT_TIMEOUT_MS });
      return files.saveTextFile({
        name: `shelfhop-library-${format(new Date(), 'yyyy-MM-dd')}.csv`,
        type: 'text/csv',
        content: data.csv,
      });
    },
  });
}
