import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createReport, type ReportReason } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { confirmDiscardChanges } from '@/components/useUnsavedChangesGuard';

import { REPORT_REASON_LABELS, REPORT_TITLES } from './reportLabels';
import { closeReportSheet, useReportStore } from './reportStore';

const MAX_DETAILS_LENGTH = 500;
const REASONS = Object.keys(REPORT_REASON_LABELS) as ReportReason[];

const reportSchema = z.object({ reason: z.enum(REASONS), details: z.string() });

/** Mount once, in the signed-in tree. `openReportSheet` opens it. */
export function ReportSheet() {
  const target = useReportStore((state) => state.target);
  const { form, ...submission } = useServerForm({
    schema: reportSchema,
    defaultValues: { details: '' },
    onSubmit: sendReport,
  });
  const selectedReason = useWatch({ control: form.control, name: 'reason' });

  useEffect(() => closeReportSheet, []);

  function closeAndReset() {
    closeReportSheet();
    form.reset();
  }

  async function requestClose() {
    if (form.getValues('details').trim() === '' || (await confirmDiscardChanges())) {
      closeAndReset();
    }
  }

  async function sendReport(values: z.infer<typeof reportSchema>) {
    if (target !== null) {
      await createReport({
        body: { target_type: target.targetType, target_id: target.targetId, ...values },
      });
      closeAndReset();
      showToast('Report sent. Thank you.');
    }
  }

  return (
    <Sheet
      isOpen={target !== null}
      onClose={() => void requestClose()}
      title={target ? REPORT_TITLES[target.targetType] : ''}
      footer={<FormFooter submitLabel="Send report" isDisabled={!selectedReason} {...submission} />}
    >
      <Text color="textSecondary">
        A moderator will review it. Only moderators see who sent a report.
      </Text>
      <ListGroup>
        {REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={REPORT_REASON_LABELS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </ListGroup>
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        placeholder="What happened?"
        multiline
        maxLength={MAX_DETAILS_LENGTH}
        maxCount={MAX_DETAILS_LENGTH}
      />
    </Sheet>
  );
}
