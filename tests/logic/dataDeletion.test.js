import { createJsonResponse } from '../../dev/fakes/responses';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { advanceTime } from '../support/clock';
import { createFakeBackupServer } from '../support/fakeBackupServer';
import { listDeletedPaths } from '../support/fakeServer';
import { addEntry, signIn } from '../support/journal';
import { createPhone, startServices } from '../support/phone';

/** Returns a signed-in phone that has a row in every table, files and notifications. */
async function createUsedPhone() {
  const phone = createPhone({ server: createFakeBackupServer() });
  const services = await startServices(phone);
  const { meditations, devotionals, verses } = phone.server.catalog;
  await signIn(services);
  await services.settings.updateSettings({ onboarded: true, hapticsOn: false });
  await addEntry(services, 'A private thought');
  const { draft } = await services.journalDrafts.openNewEntry();
  await services.journalDrafts.saveDraft({ ...draft, body: 'A draft' }, null);
  await services.sessionLogs.completeDevotional(devotionals[0], 60);
  await services.favorites.setFavorite('verse', verses[0], true);
  await services.downloads.requestDownload(meditations[0].id);
  await services.reminders.updateReminders({ morning: { enabled: true } });
  await services.reminders.setVerseNotify(true);
  await phone.sharing.shareText({ fileName: 'journal.txt', text: 'A private thought' });
  await advanceTime();
  return { phone, services };
}

async function listTables({ connection }, { isEmpty }) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const names = [];
  for (const { name } of tables) {
    const row = await connection.getFirstAsync(`SELECT 1 FROM ${name}`);
    if ((row === null) === isEmpty) names.push(name);
  }
  return names;
}

async function deleteAllData(services, includesBackup = false) {
  await services.dataDeletion.deleteAllData({ includesBackup });
  await advanceTime();
}

describe('offline', () => {
  async function createOfflinePhone() {
    const used = await createUsedPhone();
    used.phone.network.setOnline(false);
    return used;
  }

  test('every table is emptied', async () => {
    const { phone, services } = await createOfflinePhone();
    expect(await listTables(phone, { isEmpty: true })).toEqual([]);

    await deleteAllData(services);

    expect(await listTables(phone, { isEmpty: false })).toEqual([]);
  });

  test.each([
    ['downloaded audio', (phone) => phone.audioFiles.listPaths()],
    ['shared files', (phone) => phone.sharing.shares],
    ['pending notifications', (phone) => phone.notifications.scheduled],
    ['secure storage items', (phone) => [...phone.secureStorage.items]],
    ['widget verses', (phone) => phone.widgets.verses],
  ])('the phone keeps no %s', async (_name, listItems) => {
    const { phone, services } = await createOfflinePhone();
    expect(listItems(phone)).not.toEqual([]);

    await deleteAllData(services);

    expect(listItems(phone)).toEqual([]);
  });

  test('including the backup fails and deletes nothing', async () => {
    const { phone, services } = await createOfflinePhone();

    await expect(deleteAllData(services, true)).rejects.toMatchObject({
      code: 'network_unavailable',
    });

    expect(await listTables(phone, { isEmpty: true })).toEqual([]);
    expect(await services.account.getSession()).not.toBeNull();
  });
});

test('the settings return to their defaults', async () => {
  const { services } = await createUsedPhone();

  await deleteAllData(services);

  expect(await services.settings.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('without the backup, the token is revoked and the account stays', async () => {
  const { phone, services } = await createUsedPhone();

  await deleteAllData(services);

  expect(listDeletedPaths(phone.server)).toEqual(['/auth/session']);
});

test('with the backup, the account and the journal are deleted', async () => {
  const { phone, services } = await createUsedPhone();

  await deleteAllData(services, true);

  expect(listDeletedPaths(phone.server)).toEqual(['/account']);
  expect(await services.journal.countEntries()).toBe(0);
});

test('the catalog is fetched again', async () => {
  const { phone, services } = await createUsedPhone();

  await deleteAllData(services);

  expect(await listTables(phone, { isEmpty: false })).toContain('verses');
});

test('a meditation that is playing stops and leaves no log', async () => {
  const { phone, services } = await createUsedPhone();
  await services.playback.startMeditation(phone.server.catalog.meditations[0].id);
  await advanceTime(5000);

  await deleteAllData(services);
  await advanceTime(30_000);

  expect(services.playback.store.getState().phase).toBe('idle');
  expect(await services.sessionLogs.listLogs({ limit: 10 })).toEqual([]);
});

test('a download that finishes afterwards leaves no file and no record', async () => {
  const { phone, services } = await createUsedPhone();
  const { id, audioBytes } = phone.server.catalog.meditations[1];
  phone.audioFiles.fetchFile = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, { size: audioBytes, uri: 'file:///late' }));
  await services.downloads.requestDownload(id);
  await advanceTime();

  await deleteAllData(services);
  await advanceTime(1000);

  expect(phone.audioFiles.listPaths()).toEqual([]);
  expect(await services.downloads.listDownloads()).toEqual([]);
});

test('a backup page that arrives afterwards restores no entry', async () => {
  const { phone, services } = await createUsedPhone();
  const [entry] = await services.journal.listEntries({}, { limit: 1 });
  const page = { entries: [{ ...entry, deleted: false, revision: 2 }], hasMore: false };
  phone.server.handlers['GET /backup/journal'] = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, createJsonResponse(page)));
  phone.appState.setState('active');
  await advanceTime();

  await deleteAllData(services);
  await advanceTime(1000);

  expect(await services.journal.countEntries()).toBe(0);
});
