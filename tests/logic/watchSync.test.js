import { advanceTime, DEFAULT_TODAY } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

const listLogs = (services) => services.sessionLogs.listLogs({ limit: 100 });
const getOutbox = (watch) => watch.store.getState().outbox;
const getContext = (watch) => watch.store.getState().context;

async function startWithWatch() {
  const phone = createPhone();
  return { phone, watch: phone.watch, services: await startServices(phone) };
}

describe('logs from the watch', () => {
  test('acceptance check 12: a session finished offline gives exactly one watch log after reconnecting', async () => {
    const { watch, services } = await startWithWatch();
    watch.setConnected(false);
    watch.finishSession();
    await advanceTime();
    expect(await listLogs(services)).toEqual([]);

    watch.setConnected(true);
    await advanceTime();

    expect(await listLogs(services)).toMatchObject([
      { kind: 'breathing', durationSec: 57, completed: true, source: 'watch' },
    ]);
    expect(getOutbox(watch)).toEqual([]);
  });

  test('a log that is delivered twice is stored once and acknowledged again', async () => {
    const { watch, services } = await startWithWatch();
    watch.finishSession();
    await advanceTime();

    watch.resendAllLogs();
    await advanceTime();

    expect(await listLogs(services)).toHaveLength(1);
    expect(getOutbox(watch)).toEqual([]);
  });

  test('logs that arrived while the app was closed are imported at launch', async () => {
    const phone = createPhone();
    phone.watch.finishSession();

    const services = await startServices(phone);

    expect(await listLogs(services)).toHaveLength(1);
  });

  test('a late log counts on the day when it happened', async () => {
    const { watch, services } = await startWithWatch();

    watch.finishSession({ startedAt: '2027-01-09T04:58:00Z', localDate: '2027-01-08' });
    await advanceTime();

    expect(await services.progress.listPracticeDates('2027-01')).toEqual(['2027-01-08']);
  });

  test('a malformed log is reported and does not block the others', async () => {
    const { phone, watch, services } = await startWithWatch();
    watch.setConnected(false);
    watch.finishSession();
    watch.sendMalformedLog();
    watch.finishSession({ durationSec: -1 });
    watch.finishSession();

    watch.setConnected(true);
    await advanceTime();

    expect(await listLogs(services)).toHaveLength(2);
    expect(phone.reportedErrors).toHaveLength(2);
    expect(getOutbox(watch)).toEqual([]);
  });

  test('a log stays on the watch until the phone has committed it', async () => {
    const { phone, watch, services } = await startWithWatch();
    await services.database.exec('PRAGMA query_only = ON');
    watch.finishSession();
    await advanceTime();
    expect(getOutbox(watch)).toHaveLength(1);

    await services.database.exec('PRAGMA query_only = OFF');
    phone.appState.setState('active');
    await advanceTime();

    expect(await listLogs(services)).toHaveLength(1);
    expect(getOutbox(watch)).toEqual([]);
  });

  test('a log that is resent after Delete all data is stored as new', async () => {
    const { phone, watch, services } = await startWithWatch();
    watch.finishSession();
    await advanceTime();
    await services.dataDeletion.deleteAllData({ includesBackup: false });

    watch.resendAllLogs();
    await advanceTime();

    expect(await listLogs(services)).toHaveLength(1);
    expect(phone.reportedErrors).toEqual([]);
  });
});

describe('the context for the watch', () => {
  test("holds the patterns and today's verse after a catalog load", async () => {
    const { phone, watch } = await startWithWatch();
    const { text } = phone.server.catalog.verses.find(({ date }) => date === DEFAULT_TODAY);

    const { patterns, verses } = getContext(watch);

    expect(patterns.map(({ id }) => id)).toEqual(['box', 'calm', 'simple']);
    const { lines } = verses.find(({ date }) => date === DEFAULT_TODAY);
    expect(lines.map((line) => line.text).join(' ')).toContain(text);
  });

  test('follows the haptics setting', async () => {
    const { watch, services } = await startWithWatch();

    await services.settings.updateSettings({ hapticsOn: false });
    await advanceTime();

    expect(getContext(watch).hapticsOn).toBe(false);
  });

  test('returns to the defaults after Delete all data', async () => {
    const { phone, watch, services } = await startWithWatch();
    await services.settings.updateSettings({ hapticsOn: false });
    phone.network.setOnline(false);

    await services.dataDeletion.deleteAllData({ includesBackup: false });

    expect(getContext(watch)).toMatchObject({ hapticsOn: true, verses: [] });
  });
});
