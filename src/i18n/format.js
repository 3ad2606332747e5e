import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import { parseLocalDate } from '../domain/localDate';
import { i18n } from '.';

/** `formatName` is a key of `dateFormats` in the translations. */
export function formatDate(date, formatName) {
  return format(date, i18n.t(`dateFormats.${formatName}`));
}

export function formatLocalDate(localDate, formatName) {
  return formatDate(parseLocalDate(localDate), formatName);
}

/** Follows the phone's 12- or 24-hour setting. */
export function formatTime(date) {
  return formatDate(date, getCalendars()[0].uses24hourClock ? 'time24' : 'time12');
}

export function formatFullDateTime(date) {
  return `${formatDate(date, 'full')}, ${formatTime(date)}`;
}

/** Returns "Today", "Yesterday" or a short date. */
export function formatRelativeDay(date, today) {
  const todayDate = parseLocalDate(today);
  const dayCount = differenceInCalendarDays(todayDate, date);
  if (dayCount === 0) return i18n.t('common.today');
  if (dayCount === 1) return i18n.t('common.yesterday');
  return formatDate(date, date.getFullYear() === todayDate.getFullYear() ? 'short' : 'shortYear');
}

export function formatRelativeDateTime(date, today) {
  return `${formatRelativeDay(date, today)} · ${formatTime(date)}`;
}

/** Formats seconds as `m:ss`. */
export function formatClock(seconds) {
  const wholeSeconds = Math.max(0, Math.round(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Formats seconds as "3 minutes", or with `isShort` as "3 min". */
export function formatDuration(seconds, { isShort = false } = {}) {
  const [unit, count] = seconds < 60 ? ['seconds', seconds] : ['minutes', seconds / 60];
  return i18n.t(`common.${unit}${isShort ? 'Short' : ''}`, { count: Math.round(count) });
}

export function formatMegabytes(bytes) {
  return i18n.t('common.megabytes', { size: (bytes / 1_000_000).toFixed(1) });
}

/** The catalog writes a verse range with a hyphen, and print with an en dash. */
export function formatReference(reference) {
  return reference.replace(/(\d)-(\d)/g, '$1–$2');
}

/** Marks a passage that begins in the middle of a sentence. */
export function formatPassage(text) {
  return /^[a-z]/.test(text) ? `…${text}` : text;
}

export function formatCitation(reference, translation) {
  return `${formatReference(reference)} · ${translation}`;
}

/** Formats a pattern as `4-7-8`. The last hold shows unless it alone is 0. */
export function formatPatternTiming({ inhale, hold1, exhale, hold2 }) {
  const hidesLastHold = hold2 === 0 && hold1 > 0;
  return [inhale, hold1, exhale, ...(hidesLastHold ? [] : [hold2])].join('-');
}
