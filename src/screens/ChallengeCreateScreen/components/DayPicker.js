// Picks a day from today on, with the platform's own calendar.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { LinkRow } from '../../../components/LinkRow';
import { colours } from '../../../constants/theme';
import { dayOf } from '../../../utils/wording';
import { styles } from '../styles';

export function DayPicker({ label, day, onChange }) {
  const picker = {
    mode: 'date',
    value: day,
    minimumDate: new Date(new Date().setHours(0, 0, 0, 0)),
    onValueChange: (event, chosen) => onChange(chosen),
  };
  // Android's picker is a dialog, and iOS's is a control that opens its own calendar.
  if (Platform.OS === 'android') {
    return (
      <LinkRow
        icon="calendar-outline"
        title={dayOf(day)}
        label={`${label}: ${dayOf(day)}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      themeVariant="light"
      accentColor={colours.accentText}
      accessibilityLabel={label}
      style={styles.nativePicker}
    />
  );
}
