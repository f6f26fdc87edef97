import { useState } from 'react';

import type { UploadedImport } from '@/features/transfers/ImportSourceCard';
import { ImportSteps } from '@/features/transfers/ImportSteps';
import { TransferOverview } from '@/features/transfers/TransferOverview';

export function ImportExportScreen() {
  const [upload, setUpload] = useState<UploadedImport>();

  return upload ? (
    <ImportSteps upload={upload} onClose={() => setUpload(undefined)} />
  ) : (
    <TransferOverview onUpload={setUpload} />
  );
}
