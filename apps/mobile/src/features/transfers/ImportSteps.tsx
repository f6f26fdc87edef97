import { useState } from 'react';

import { getErrorText } from '@/api/errorText';
import { useImportJob } from '@/api/hooks/transfers';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScreenLayout } from '@/components/ScreenLayout';
import { formatCount } from '@/lib/text';

import { buildStartRequest, countSelectedRows, getSuggestedChoices } from './importChoices';
import { ImportChoicesForm } from './ImportChoicesForm';
import { ImportProgress } from './ImportProgress';
import { ImportResultView } from './ImportResultView';
import type { UploadedImport } from './ImportSourceCard';

/** From an uploaded file to its result: choose destinations, wait, read the outcome. */
export function ImportSteps({ upload, onClose }: { upload: UploadedImport; onClose: () => void }) {
  const { id, shelves, row_count } = upload.libraryImport;
  const [choices, setChoices] = useState(() => getSuggestedChoices(shelves));
  const { mutation, progress } = useImportJob(id);
  const selectedRowCount = countSelectedRows(choices);

  function runImport() {
    mutation.mutate(buildStartRequest(choices));
  }

  if (mutation.isSuccess) {
    return <ImportResultView result={mutation.data} rowCount={row_count} onClose={onClose} />;
  }
  if (mutation.isPending) {
    return (
      <ScreenLayout variant="pushed" title="Import" isScrollable>
        <ImportProgress rowCount={selectedRowCount} progress={progress} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      variant="pushed"
      title="Import"
      onBack={onClose}
      isScrollable
      footer={
        <Button
          label={
            selectedRowCount > 0
              ? `Import ${formatCount(selectedRowCount, 'book')}`
              : 'Choose where the books go'
          }
          isDisabled={selectedRowCount === 0}
          onPress={runImport}
        />
      }
    >
      {mutation.isError && (
        <Banner
          tone="danger"
          message={getErrorText(mutation.error)}
          action={{ label: 'Retry', onPress: runImport }}
        />
      )}
      <ImportChoicesForm upload={upload} choices={choices} onChange={setChoices} />
    </ScreenLayout>
  );
}
