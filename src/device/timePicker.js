import DateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

/**
 * The system time picker. With `isDialog` it opens over the screen and calls `onChange` once, on
 * OK; otherwise it is an inline wheel. The Android dialog ignores `minimum` and `maximum`.
 */
export const timePicker = {
  isDialog: Platform.OS === 'android',

  Picker({ value, minimum, maximum, scheme, onChange, onDismiss }) {
    return (
      <DateTimePicker
        mode="time"
        display={Platform.OS === 'ios' ? 'spinner' : 'default'}
        value={value}
        minimumDate={minimum}
        maximumDate={maximum}
        is24Hour={getCalendars()[0].uses24hourClock ?? false}
        themeVariant={scheme}
        onValueChange={(_event, date) => onChange(date)}
        onDismiss={onDismiss}
      />
    );
  },
};
