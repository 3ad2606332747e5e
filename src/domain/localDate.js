import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

// A local date is a `YYYY-MM-DD` string in the device's time zone. It sorts chronologically.

export function toLocalDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the first instant of `localDate`. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

export function isLocalDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function addLocalDays(localDate, dayCount) {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns the number of days from 1970-01-01 to `localDate`. */
export function getDayNumber(localDate) {
  return Date.parse(`${localDate}T00:00:00Z`) / 86_400_000;
}

/** @returns {'morning' | 'afternoon' | 'evening'} The hours before 04:00 count as evening. */
export function getDayPart(date) {
  const hour = date.getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  if (hour >= 12 && hour < 17) return 'afternoon';
  return 'evening';
}
