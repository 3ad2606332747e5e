import fc from 'fast-check';

import { createTimeSchema, getNextOccurrence, toTime } from '../../src/domain/reminders';

const HOUR_MS = 3_600_000;

// Among them: a change at midnight (Havana, Santiago), one of 30 minutes (Lord Howe), and none.
const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Asia/Kathmandu',
];

// The dates in 2027 on which those time zones change their clocks.
const TRANSITION_DATES = ['03-14', '03-28', '04-04', '09-05', '09-26', '10-03', '10-31', '11-07'];

const instantNearTransition = fc
  .tuple(
    fc.constantFrom(...TRANSITION_DATES),
    fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS }),
  )
  .map(([date, offsetMs]) => new Date(Date.parse(`2027-${date}T00:00:00Z`) + offsetMs));

const reminderTime = fc
  .tuple(fc.integer({ min: 4, max: 23 }), fc.integer({ min: 0, max: 59 }))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

function checkNextOccurrence(assertResult) {
  const timeZones = fc.constantFrom(...TIME_ZONES);
  fc.assert(
    fc.property(timeZones, reminderTime, instantNearTransition, (timeZone, time, now) => {
      setTimeZone(timeZone);
      assertResult({ timeZone, time, now, occurrence: getNextOccurrence(time, now) });
    }),
    { numRuns: 500 },
  );
}

describe('the next occurrence, across time zones and daylight saving', () => {
  test('shows the chosen time on the local clock', () => {
    checkNextOccurrence(({ timeZone, time, occurrence }) => {
      const localTime = occurrence.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
      expect(localTime).toBe(time);
    });
  });

  test('is in the future, and at most 25 hours away', () => {
    checkNextOccurrence(({ now, occurrence }) => {
      expect(occurrence - now).toBeGreaterThan(0);
      expect(occurrence - now).toBeLessThanOrEqual(25 * HOUR_MS);
    });
  });

  test('is followed by one on the next calendar day', () => {
    checkNextOccurrence(({ time, occurrence }) => {
      const following = getNextOccurrence(time, occurrence);
      expect(following.getDay()).toBe((occurrence.getDay() + 1) % 7);
    });
  });
});

test('a time later today occurs today', () => {
  expect(getNextOccurrence('09:01', new Date('2027-01-10T09:00'))).toEqual(
    new Date('2027-01-10T09:01'),
  );
});

test('toTime pads the hour and the minute', () => {
  expect(toTime(new Date('2027-01-10T04:05'))).toBe('04:05');
});

test.each([
  ['morning', '03:59', false],
  ['morning', '04:00', true],
  ['morning', '11:59', true],
  ['morning', '12:00', false],
  ['afternoon', '11:59', false],
  ['afternoon', '12:00', true],
  ['afternoon', '16:59', true],
  ['afternoon', '17:00', false],
  ['evening', '16:59', false],
  ['evening', '17:00', true],
  ['evening', '23:59', true],
  ['evening', '00:00', false],
  ['morning', '07:60', false],
  ['morning', '7:00', false],
  ['morning', '', false],
])('the %s window and the time "%s": valid is %s', (slot, time, isValid) => {
  expect(createTimeSchema(slot).isValidSync(time)).toBe(isValid);
});
