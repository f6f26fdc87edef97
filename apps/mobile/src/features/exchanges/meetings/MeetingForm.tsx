import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { Exchange } from '@/api/generated';
import { useSetMeeting } from '@/api/hooks/exchanges';
import { useCurrentUser } from '@/api/hooks/me';
import { useServerForm } from '@/api/useServerForm';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useCompactWindow } from '@/components/useCompactWindow';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { PinPickerMap } from '@/features/map/PinPickerMap';
import { buildTextSchema } from '@/lib/buildTextSchema';

import { buildLocalTime } from './meetingTime';
import { MeetingTimeField } from './MeetingTimeField';

const MAX_LABEL_LENGTH = 80;
const DEFAULT_CLOCK = '18:00';

const meetingSchema = z.object({
  label: buildTextSchema(MAX_LABEL_LENGTH).min(1, 'Name the place.'),
  local_time: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }),
});

export function MeetingForm({ exchange }: { exchange: Exchange }) {
  const { meeting } = exchange;
  const { position } = useCurrentUser();
  const { isShort } = useCompactWindow();
  const meetingMutation = useSetMeeting(exchange.id);
  const { form, ...submission } = useServerForm({
    schema: meetingSchema,
    defaultValues: {
      label: meeting?.label ?? '',
      local_time: meeting?.local_time ?? buildLocalTime(1, DEFAULT_CLOCK),
      pin: meeting?.pin ?? position ?? undefined,
    },
    onSubmit: sendMeeting,
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function sendMeeting(values: z.infer<typeof meetingSchema>) {
    await meetingMutation.mutateAsync(values);
    leaveScreen();
  }

  return (
    <ScreenLayout
      variant="modal"
      title={meeting ? 'Change meeting' : 'Set a meeting'}
      isScrollable
      footer={<FormFooter submitLabel="Send meeting" {...submission} />}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="Place"
        placeholder="Library entrance, café, station…"
        hint="Choose a busy public place, in daylight."
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="local_time"
        render={({ field, fieldState }) => (
          <MeetingTimeField
            value={field.value}
            onChange={field.onChange}
            timeZone={exchange.time_zone}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="pin"
        render={({ field }) => (
          <Field label="Pin" hint="Drag the map to move it. Only you two see it.">
            <Card isPadded={false} style={isShort ? styles.shortMap : styles.map}>
              <PinPickerMap initialPosition={field.value} onChange={field.onChange} />
            </Card>
          </Field>
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  map: { height: 280 },
  // The map takes drags for itself, so the form needs room around it to scroll from.
  shortMap: { height: 190 },
});
