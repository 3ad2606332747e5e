import { createServices } from '../../src/services/createServices';
import { createPhone } from '../support/phone';
import { storeLogs } from '../support/practiceLogs';

let phone;
let progress;
let sessionLogs;

beforeEach(() => {
  phone = createPhone();
  ({ progress, sessionLogs } = createServices(phone));
});

test('the summary without logs is zero, with no mood', async () => {
  expect(await progress.getSummary('2027-01-10')).toEqual({
    streak: 0,
    longestStreak: 0,
    weekMinutes: 0,
    averageMood: null,
  });
});

test('weekMinutes counts from Sunday and includes incomplete sessions', async () => {
  await storeLogs(phone, ['2027-01-09T23:59'], { durationSec: 600 });
  await storeLogs(phone, ['2027-01-10T00:00'], { durationSec: 180 });
  await storeLogs(phone, ['2027-01-12T08:00'], { durationSec: 60, completed: false });

  expect(await progress.getSummary('2027-01-13')).toMatchObject({ weekMinutes: 4 });
});

test('averageMood covers the rated logs of the last 30 days', async () => {
  await storeLogs(phone, ['2026-12-31T08:00'], { moodAfter: 1 });
  await storeLogs(phone, ['2027-01-01T08:00'], { moodAfter: 4 });
  await storeLogs(phone, ['2027-01-15T08:00'], { moodAfter: null });
  await storeLogs(phone, ['2027-01-30T08:00'], { moodAfter: 5 });

  expect(await progress.getSummary('2027-01-30')).toMatchObject({ averageMood: 4.5 });
});

test('listPracticeDates returns each completed date of the month once', async () => {
  await storeLogs(phone, ['2026-12-31T23:59', '2027-01-01T00:00', '2027-01-01T09:00']);
  await storeLogs(phone, ['2027-01-31T23:59', '2027-02-01T00:00']);
  await storeLogs(phone, ['2027-01-15T08:00'], { completed: false });

  expect(await progress.listPracticeDates('2027-01')).toEqual(['2027-01-01', '2027-01-31']);
});

test('history pages omit and repeat no log when start times are equal', async () => {
  await storeLogs(phone, Array(5).fill('2027-01-09T08:00'));

  const firstPage = await sessionLogs.listLogs({ limit: 3 });
  const secondPage = await sessionLogs.listLogs({ after: firstPage.at(-1), limit: 3 });

  expect([...firstPage, ...secondPage]).toEqual(await sessionLogs.listLogs({ limit: 5 }));
});

describe('completeDevotional', () => {
  const devotional = { id: 'devotional-2027-01-10', title: 'Title' };

  test('a repeated call keeps the first log', async () => {
    await sessionLogs.completeDevotional(devotional, 90);
    await sessionLogs.completeDevotional(devotional, 200);

    expect(await sessionLogs.listLogs({ limit: 5 })).toMatchObject([{ durationSec: 90 }]);
  });

  test('the reading time is capped at 10 minutes', async () => {
    await sessionLogs.completeDevotional(devotional, 8 * 3600);

    expect(await sessionLogs.listLogs({ limit: 5 })).toMatchObject([{ durationSec: 600 }]);
  });
});
