import { assert, constantFrom, integer, property, tuple } from 'fast-check';

import { addToMonth, listMonthWeeks } from '../../src/domain/calendar';
import { addLocalDays, getDayNumber, isLocalDate } from '../../src/domain/localDate';

/** In Santiago and Havana, daylight saving time skips midnight. */
const timeZones = constantFrom(
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Pacific/Kiritimati',
);
const months = tuple(integer({ min: 2020, max: 2040 }), integer({ min: 1, max: 12 })).map(
  ([year, month]) => `${year}-${String(month).padStart(2, '0')}`,
);

function addUtcDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

function assertForAnyMonth(checkMonth) {
  assert(
    property(timeZones, months, (timeZone, month) => {
      setTimeZone(timeZone);
      checkMonth(month);
    }),
  );
}

test('the weeks hold every date of the month once, in order', () => {
  assertForAnyMonth((month) => {
    const dates = Array.from({ length: 31 }, (_, index) => addUtcDays(`${month}-01`, index));

    expect(listMonthWeeks(month).flat().filter(Boolean)).toEqual(
      dates.filter((date) => date.startsWith(month)),
    );
  });
});

test('each date is in the column of its weekday, Sunday first', () => {
  assertForAnyMonth((month) => {
    for (const week of listMonthWeeks(month)) {
      for (const date of week.filter(Boolean)) {
        expect(week.indexOf(date)).toBe(new Date(date).getUTCDay());
      }
    }
  });
});

test('each week has 7 cells and at least one date', () => {
  assertForAnyMonth((month) => {
    for (const week of listMonthWeeks(month)) {
      expect(week).toHaveLength(7);
      expect(week.some(Boolean)).toBe(true);
    }
  });
});

test('the previous month is the month of the day before the first', () => {
  assertForAnyMonth((month) => {
    expect(addToMonth(month, -1)).toBe(addUtcDays(`${month}-01`, -1).slice(0, 7));
  });
});

test('addLocalDays moves the day number by dayCount in any time zone', () => {
  assert(
    property(timeZones, months, integer({ min: -400, max: 400 }), (timeZone, month, dayCount) => {
      setTimeZone(timeZone);
      const date = `${month}-01`;

      expect(getDayNumber(addLocalDays(date, dayCount)) - getDayNumber(date)).toBe(dayCount);
    }),
  );
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['2027-01-10T09:00', false],
  [undefined, false],
])('isLocalDate(%s) is %s', (value, expected) => {
  expect(isLocalDate(value)).toBe(expected);
});
