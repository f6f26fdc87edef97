import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Uses the imperative API: the library's component resets the dialog whenever its parent renders. */
export function AndroidDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange(_event, selectedValue) {
        onChange(selectedValue);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
