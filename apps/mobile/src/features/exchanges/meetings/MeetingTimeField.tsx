import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import {
  buildLocalTime,
  convertToLocalTime,
  convertToPickerDate,
  formatLocalClock,
  formatLocalDate,
  formatTimeZone,
  PICKER_TIME_ZONE,
} from './meetingTime';

type PickerMode = 'date' | 'time';

interface MeetingTimeFieldProps {
  value: string;
  onChange: (localTime: string) => void;
  timeZone: string;
  error?: string;
}

export function MeetingTimeField({ value, onChange, timeZone, error }: MeetingTimeFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const { scheme } = useTheme();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const dateText = formatLocalDate(value, 'EEE d MMM');
  const clockText = formatLocalClock(value);

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  return (
    <Field label="When" hint={formatTimeZone(timeZone)} error={error}>
      <View style={styles.row}>
        <Button
          label={dateText}
          accessibilityLabel={`Date: ${dateText}`}
          icon={Calendar}
          variant="secondary"
          onPress={() => togglePicker('date')}
          style={styles.button}
        />
        <Button
          label={clockText}
          accessibilityLabel={`Time: ${clockText}`}
          icon={Clock}
          variant="secondary"
          onPress={() => togglePicker('time')}
          style={styles.button}
        />
      </View>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          value={convertToPickerDate(value)}
          timeZone={PICKER_TIME_ZONE}
          minimumDate={
            pickerMode === 'date' ? convertToPickerDate(buildLocalTime(0, '00:00')) : undefined
          }
          colorScheme={scheme}
          accessibilityLabel={`Meeting ${pickerMode}`}
          onChange={(date) => onChange(convertToLocalTime(date))}
          onClose={() => setPickerMode(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});
