import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { useTheme } from '../../../shared/theme';

const twoDigits = (number) => String(number).padStart(2, '0');

/** The phone's own time picker. `value` is 'HH:mm'. */
export function TimeField({ label, value, onChange }) {
  const { colors, dark } = useTheme();
  // The date is one with no clock change, on which every time exists.
  const time = new Date(2024, 0, 15, ...value.split(':').map(Number));
  const picker = {
    mode: 'time',
    value: time,
    onValueChange: (event, picked) =>
      onChange([picked.getHours(), picked.getMinutes()].map(twoDigits).join(':')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.action}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  const shown = time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <Chip
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
