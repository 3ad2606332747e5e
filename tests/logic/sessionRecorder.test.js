import { createServices } from '../../src/services/createServices';
import { createSessionRecorder } from '../../src/services/sessionRecorder';
import { advanceTime, setLocalTime } from '../support/clock';
import { createPhone } from '../support/phone';

let services;

beforeEach(() => {
  services = createServices(createPhone());
});

const createRecorder = (plannedSec) =>
  createSessionRecorder(services, { kind: 'breathing', plannedSec });
const listLogs = () => services.sessionLogs.listLogs({ limit: 5 });

async function playSeconds(recorder, durationSec) {
  for (let second = 0; second < durationSec; second += 1) {
    await advanceTime(1000);
    recorder.setPlayedSec(recorder.getPlayedSec() + 1);
  }
}

test('a session that played nothing has no log', async () => {
  createRecorder(60).save();

  expect(await listLogs()).toEqual([]);
});

test('a session across midnight has one log, dated by its start', async () => {
  setLocalTime('2027-01-09T23:58');
  const recorder = createRecorder(300);

  await playSeconds(recorder, 300);
  recorder.save();

  expect(await listLogs()).toMatchObject([
    { localDate: '2027-01-09', durationSec: 300, completed: true },
  ]);
});

test('without a final save, the log holds the last checkpoint', async () => {
  await playSeconds(createRecorder(100), 25);

  expect(await listLogs()).toMatchObject([{ durationSec: 21, completed: false }]);
});

test('reaching 80% is saved without waiting for a checkpoint', async () => {
  await playSeconds(createRecorder(100), 80);

  expect(await listLogs()).toMatchObject([{ durationSec: 80, completed: true }]);
});

test('a later save keeps the mood', async () => {
  const recorder = createRecorder(60);
  await playSeconds(recorder, 50);
  await services.sessionLogs.saveMood(recorder.getResult().logId, 4);

  recorder.save();

  expect(await listLogs()).toMatchObject([{ durationSec: 50, moodAfter: 4 }]);
});

test('a failed save is retried by the final save', async () => {
  const recorder = createRecorder(5);
  await playSeconds(recorder, 3);
  await services.database.exec('PRAGMA query_only = ON');
  await playSeconds(recorder, 1);
  await services.database.exec('PRAGMA query_only = OFF');
  await advanceTime();

  recorder.save();

  expect(await listLogs()).toMatchObject([{ durationSec: 4, completed: true }]);
});

test('a session is dated by its first played second, not by its opening', async () => {
  setLocalTime('2027-01-09T21:00');
  const recorder = createRecorder(60);

  setLocalTime('2027-01-10T07:00');
  await playSeconds(recorder, 1);

  expect(await listLogs()).toMatchObject([{ localDate: '2027-01-10' }]);
});

test('a mood for a log that was never stored is refused', async () => {
  await expect(services.sessionLogs.saveMood('missing', 4)).rejects.toMatchObject({
    code: 'session_not_saved',
  });
});
