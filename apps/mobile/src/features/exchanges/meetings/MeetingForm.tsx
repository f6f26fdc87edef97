import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { applyServerErrors } from '@/api/formErrors';
import type { Exchange } from '@/api/generated';
import { useSetMeeting } from '@/api/hooks/exchanges';
import { useCurrentUser } from '@/api/hooks/me';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FormFooter } from '@/components/FormFooter';
import { FormTextField } from '@/components/FormTextField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useCompactWindow } from '@/components/useCompactWindow';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { PinPickerMap } from '@/features/map/PinPickerMap';
import { countCharacters } from '@/lib/text';

import { buildLocalTime } from './meetingTime';
import { MeetingTimeField } from './MeetingTimeField';

const MAX_LABEL_LENGTH = 80;
const DEFAULT_CLOCK = '18:00';

const meetingSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, 'Name the place.')
    .refine(
      (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
      `Use at most ${MAX_LABEL_LENGTH} characters.`,
    ),
  local_time: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }),
});

export function MeetingForm({ exchange }: { exchange: Exchange }) {
  const { meeting } = exchange;
  const { position } = useCurrentUser();
  const { isShort } = useCompactWindow();
  const meetingMutation = useSetMeeting(exchange.id);
  const form = useForm<z.infer<typeof meetingSchema>>({
    resolver: zodResolver(meetingSchema),
    defaultValues: {
      label: meeting?.label ?? '',
      local_time: meeting?.local_time ?? buildLocalTime(1, DEFAULT_CLOCK),
      pin: meeting?.pin ?? position ?? undefined,
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  const sendMeeting = form.handleSubmit(async (values) => {
    try {
      await meetingMutation.mutateAsync(values);
    } catch (error) {
      applyServerErrors(error, form);
      return;
    }
    leaveScreen();
  });

  return (
    <ScreenLayout
      variant="modal"
      title={meeting ? 'Change meeting' : 'Set a meeting'}
      isScrollable
      footer={
        <FormFooter
          submitLabel="Send meeting"
          submit={() => void sendMeeting()}
          isSubmitting={isSubmitting}
          formError={errors.root?.server?.message}
        />
      }
    >
      <Controller
        control={form.control}
        name="pin"
        render={({ field }) => (
          <Field label="Where" hint="Drag the map to place the pin. Only you two see it.">
            <Card isPadded={false} style={isShort ? styles.shortMap : styles.map}>
              <PinPickerMap position={field.value} onChange={field.onChange} />
            </Card>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="label"
        label="Place"
        placeholder="Library entrance, café, station…"
        hint="Choose a busy public place, in daylight if you can."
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
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  map: { height: 280 },
  // Leaves the Place field and its error in view.
  shortMap: { height: 190 },
});
