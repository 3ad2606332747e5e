import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { reportError } from './reportError';

function InlinePicker({ value, minimum, maximum, scheme, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={value}
      minimumDate={minimum}
      maximumDate={maximum}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** The library's own component would reset the open dialog to `value` on every render. */
function DialogPicker({ value, onChange, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: getCalendars()[0].uses24hourClock ?? false,
      onValueChange: (_event, date) => onChange(date),
      onDismiss,
      onError(error) {
        reportError('open the time picker', error);
        onDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

const isDialog = Platform.OS === 'android';

/**
 * The system time picker. With `isDialog` it opens over the screen and calls `onChange` once, on
 * OK; otherwise it is an inline wheel. The Android dialog has no `minimum` and `maximum`.
 */
export const timePicker = { isDialog, Picker: isDialog ? DialogPicker : InlinePicker };
