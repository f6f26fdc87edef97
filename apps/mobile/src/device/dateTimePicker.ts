/** Mount the picker to open it. It is a dialog on Android and an inline control on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** IANA name of the time zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** Receives `value` with its date or its time replaced. */
  onChange: (value: Date) => void;
  /** The dialog was confirmed or dismissed, and the owner must unmount the picker. */
  onClose: () => void;
}
