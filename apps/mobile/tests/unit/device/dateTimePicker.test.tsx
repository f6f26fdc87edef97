import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '@/device/native/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/device/native/IosDateTimePicker';

const SELECTED_DATE = new Date('2027-03-28T16:00:00Z');

function createProps() {
  return {
    mode: 'time',
    value: new Date('2027-03-28T10:00:00Z'),
    timeZone: 'Europe/Madrid',
    colorScheme: 'dark',
    accessibilityLabel: 'Time',
    onChange: jest.fn(),
    onClose: jest.fn(),
  } as const;
}

describe('on Android', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();

  beforeEach(() => open.mockClear());

  test('opens the dialog once, however often the parent renders', () => {
    render(<AndroidDateTimePicker {...createProps()} />);

    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(open.mock.calls).toEqual([[expect.objectContaining({ timeZoneName: 'Europe/Madrid' })]]);
  });

  test('reports the confirmed value and closes', () => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);

    (open as jest.Mock).mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onClose).toHaveBeenCalled();
  });
});

test('reports the value of the iOS wheel', () => {
  const props = createProps();
  render(<IosDateTimePicker {...props} />);

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: SELECTED_DATE.getTime() } });

  expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
});
