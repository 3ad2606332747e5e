import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  combineDateAndTime,
  createTimeSchema,
  REMINDER_SLOTS,
  toTime,
} from '../../domain/reminders';
import { useTimePicker } from '../../hooks/useReminders';
import { showToast } from '../../hooks/useToast';
import { formatTime } from '../../i18n/format';
import { useTheme } from '../../theme/ThemeProvider';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Text } from '../Text';

/** No time zone changes its clocks on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2001-01-10';

export const toReferenceDate = (time) => combineDateAndTime(REFERENCE_DATE, time);

/** Picks a time within the slot's window. A time outside it is refused with the window's limits. */
export function ReminderTimePicker({ slot, time, onSelect, onClose }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { Picker, isDialog } = useTimePicker();
  const [value, setValue] = useState(() => toReferenceDate(time));
  const minimum = toReferenceDate(REMINDER_SLOTS[slot].minTime);
  const maximum = toReferenceDate(REMINDER_SLOTS[slot].maxTime);
  const windowMessage = t('reminders.window', {
    name: t(`reminders.slots.${slot}`),
    min: formatTime(minimum),
    max: formatTime(maximum),
  });

  function submitTime(date) {
    onClose();
    if (createTimeSchema(slot).isValidSync(toTime(date))) onSelect(toTime(date));
    else showToast(windowMessage, { isError: true });
  }

  const pickerProps = { value, minimum, maximum, scheme };
  if (isDialog) return <Picker {...pickerProps} onChange={submitTime} onDismiss={onClose} />;
  return (
    <BottomSheet title={t(`reminders.switches.${slot}`)} onClose={onClose}>
      <Text>{windowMessage}</Text>
      <Picker {...pickerProps} onChange={setValue} />
      <Button label={t('reminders.setTime')} onPress={() => submitTime(value)} />
    </BottomSheet>
  );
}
