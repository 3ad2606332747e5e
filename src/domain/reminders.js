import { string } from 'yup';

import { addLocalDays, parseLocalDate, toLocalDate } from './localDate';

// A time is an `HH:mm` string in local wall-clock time. It sorts chronologically.

export const REMINDER_SLOTS = {
  morning: { minTime: '04:00', maxTime: '11:59', defaultTime: '07:00', route: '/' },
  afternoon: { minTime: '12:00', maxTime: '16:59', defaultTime: '12:30', route: '/breathe' },
  evening: { minTime: '17:00', maxTime: '23:59', defaultTime: '21:00', route: '/' },
};

export const VERSE_NOTIFICATION_TIME = '08:00';

/** iOS keeps at most 64 pending notifications. */
export const VERSE_NOTIFICATION_COUNT = 30;

/** The schema's message is an `AppError` code. */
export function createTimeSchema(slot) {
  const { minTime, maxTime } = REMINDER_SLOTS[slot];
  return string()
    .required('time_outside_window')
    .matches(/^\d{2}:[0-5]\d$/, 'time_outside_window')
    .test('window', 'time_outside_window', (time) => time >= minTime && time <= maxTime);
}

export function combineDateAndTime(localDate, time) {
  const [hours, minutes] = time.split(':').map(Number);
  const date = parseLocalDate(localDate);
  date.setHours(hours, minutes);
  return date;
}

export function toTime(date) {
  return [date.getHours(), date.getMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns the first instant after `now` at which the local clock shows `time`. */
export function getNextOccurrence(time, now) {
  const today = toLocalDate(now);
  const occurrenceToday = combineDateAndTime(today, time);
  return occurrenceToday > now ? occurrenceToday : combineDateAndTime(addLocalDays(today, 1), time);
}
