import type { ChangeEvent } from 'react';

import type { DateTimePickerProps } from '@/device/dateTimePicker';

/** Returns `YYYY-MM-DD HH:mm:ss`, which is the Swedish locale's format. */
function formatInTimeZone(instant: Date, timeZone: string): string {
  return instant.toLocaleString('sv-SE', { timeZone });
}

function parseInTimeZone(date: string, time: string, timeZone: string): Date {
  const localTimestamp = Date.parse(`${date}T${time}Z`);
  const getOffset = (timestamp: number) =>
    Date.parse(`${formatInTimeZone(new Date(timestamp), timeZone).replace(' ', 'T')}Z`) - timestamp;
  // The second pass corrects an estimate that falls on the other side of a DST transition.
  return new Date(localTimestamp - getOffset(localTimestamp - getOffset(localTimestamp)));
}

export function PreviewDateTimePicker({
  mode,
  value,
  timeZone,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const localValue = formatInTimeZone(value, timeZone);
  const date = localValue.slice(0, 10);
  const time = localValue.slice(11, 16);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.value !== '') {
      onChange(
        mode === 'date'
          ? parseInTimeZone(target.value, time, timeZone)
          : parseInTimeZone(date, target.value, timeZone),
      );
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={mode === 'date' ? date : time}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={handleChange}
      style={{
        colorScheme,
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 14,
        fontSize: 16,
      }}
    />
  );
}
