import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

export function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      style={styles.picker}
      display="spinner"
      mode={props.mode}
      value={props.value}
      timeZoneName={props.timeZone}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, selectedValue) => props.onChange(selectedValue)}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
