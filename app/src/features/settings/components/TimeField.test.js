import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimeField } from './TimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the system picker, which is inline on iOS and a dialog on Android. */
function openPicker(value, onChange) {
  render(<TimeField label="Reminder time" value={value} onChange={onChange} />);
  const field = screen.getByLabelText(/Reminder time/);
  if (Platform.OS === 'ios') return field.props;
  fireEvent.press(field);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker opens at the saved local time', () => {
  const { value } = openPicker('19:30', jest.fn());
  expect([value.getHours(), value.getMinutes()]).toEqual([19, 30]);
});

test('a picked time is reported as HH:mm', () => {
  const onChange = jest.fn();
  openPicker('19:30', onChange).onValueChange({}, new Date(2024, 0, 15, 7, 5));
  expect(onChange).toHaveBeenCalledWith('07:05');
});
