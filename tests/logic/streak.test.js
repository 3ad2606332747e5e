import { array, assert, asyncProperty, boolean, constantFrom, integer, record } from 'fast-check';

import { getNextMilestone } from '../../src/domain/streak';
import { createServices } from '../../src/services/createServices';
import { advanceTime, setLocalTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';
import { storeLogs } from '../support/practiceLogs';

let phone;

beforeEach(() => {
  phone = createPhone();
});

/** Returns the streak of an app that is launched now. */
function getCurrentStreak() {
  const { lifecycle, progress } = createServices(phone);
  return progress.getStreak(lifecycle.store.getState().today);
}

test.each([
  ['2027-01-10T23:59', 2],
  ['2027-01-11T00:00', 0],
])('after logs on January 8 and 9, the streak at %s is %i', async (now, expectedStreak) => {
  await storeLogs(phone, ['2027-01-08T08:00', '2027-01-09T08:00']);

  setLocalTime(now);

  expect(await getCurrentStreak()).toBe(expectedStreak);
});

test('a 25-hour day counts once', async () => {
  await storeLogs(phone, [
    '2027-11-06T23:30',
    '2027-11-07T00:30',
    '2027-11-07T23:30',
    '2027-11-08T00:10',
  ]);

  setLocalTime('2027-11-08T09:00');

  expect(await getCurrentStreak()).toBe(3);
});

test.each(['2027-01-09T22:30', '2027-01-10T09:00'])(
  'a streak from New York is unchanged in Los Angeles at %s',
  async (now) => {
    await storeLogs(phone, ['2027-01-08T20:00', '2027-01-09T20:00', '2027-01-10T00:30']);

    setTimeZone('America/Los_Angeles');
    setLocalTime(now);

    expect(await getCurrentStreak()).toBe(3);
  },
);

test('an incomplete log does not extend a streak', async () => {
  await storeLogs(phone, ['2027-01-08T08:00', '2027-01-10T08:00']);
  await storeLogs(phone, ['2027-01-09T08:00'], { completed: false });

  expect(await getCurrentStreak()).toBe(1);
});

test('the streak is intact after the clock moves backwards and is corrected', async () => {
  await storeLogs(phone, ['2027-01-08T08:00', '2027-01-09T08:00', '2027-01-10T08:00']);
  setLocalTime('2026-12-01T09:00');
  const { sessionLogs } = await startServices(phone);
  await sessionLogs.completeDevotional({ id: 'devotional-1', title: 'Title' }, 60);

  setLocalTime('2027-01-10T09:00');
  await advanceTime(60_000);

  expect(await getCurrentStreak()).toBe(3);
});

test.each([
  [0, 7],
  [7, 7],
  [8, 30],
  [31, 100],
  [101, 200],
])('the milestone of a streak of %i is %i', (streak, expectedMilestone) => {
  expect(getNextMilestone(streak)).toBe(expectedMilestone);
});

describe('against a naive model', () => {
  /** The last day of each range follows a leap day, a new year or a daylight saving change. */
  const todays = constantFrom('2028-03-03', '2027-01-04', '2027-03-17', '2027-09-08', '2027-11-09');
  const timeZones = constantFrom('America/New_York', 'America/Santiago', 'Pacific/Auckland');
  const logLists = array(
    record({
      daysAgo: integer({ min: 0, max: 12 }),
      time: constantFrom('00:00', '02:30', '12:00', '23:59'),
      completed: boolean(),
    }),
    { maxLength: 40, size: 'max' },
  );

  function subtractDays(localDate, dayCount) {
    return new Date(Date.parse(localDate) - dayCount * 86_400_000).toISOString().slice(0, 10);
  }

  function countDaysBackFrom(logs, firstDaysAgo) {
    const hasPractice = (daysAgo) => logs.some((log) => log.completed && log.daysAgo === daysAgo);
    let dayCount = 0;
    while (hasPractice(firstDaysAgo + dayCount)) dayCount += 1;
    return dayCount;
  }

  test('the current and the longest streak match', async () => {
    const property = asyncProperty(todays, timeZones, logLists, async (today, timeZone, logs) => {
      setTimeZone(timeZone);
      phone = createPhone();
      for (const { daysAgo, time, completed } of logs) {
        await storeLogs(phone, [`${subtractDays(today, daysAgo)}T${time}`], { completed });
      }

      expect(await createServices(phone).progress.getSummary(today)).toMatchObject({
        streak: countDaysBackFrom(logs, 0) || countDaysBackFrom(logs, 1),
        longestStreak: Math.max(0, ...logs.map(({ daysAgo }) => countDaysBackFrom(logs, daysAgo))),
      });
    });

    await assert(property, { numRuns: 60 });
  });
});
