import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';

import { parseLocalDate, toLocalDate } from './localDate';

const DAYS_PER_WEEK = 7;

/** Returns the weeks of `month` (`YYYY-MM`), Sunday first, as local dates padded with null. */
export function listMonthWeeks(month) {
  const start = parseLocalDate(`${month}-01`);
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map(toLocalDate);
  const cells = [...Array(start.getDay()).fill(null), ...dates];
  return Array.from({ length: Math.ceil(cells.length / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, day) => cells[weekIndex * DAYS_PER_WEEK + day] ?? null,
    ),
  );
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

export function addToMonth(month, monthCount) {
  return getMonth(toLocalDate(addMonths(parseLocalDate(`${month}-01`), monthCount)));
}
