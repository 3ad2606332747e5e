import { advanceTime, setLocalTime } from '../support/clock';
import { createFakeBackupServer } from '../support/fakeBackupServer';
import {
  addEntry,
  editEntry,
  EMAIL,
  getSortedBodies,
  listBodies,
  listDeletedEntries,
  listEntries,
  signIn,
  startPhone,
  startSignedInPhone,
} from '../support/journal';

test('a phone that signs in with an entry of its own adds it to the backup', async () => {
  const server = createFakeBackupServer();
  const phoneA = await startSignedInPhone(server);
  for (const body of ['1', '2', '3']) await addEntry(phoneA, body);
  const phoneB = await startPhone(server);
  await addEntry(phoneB, '4');

  await signIn(phoneB);
  await phoneA.backup.runBackup();

  const expectedBodies = ['1', '2', '3', '4'];
  expect(getSortedBodies(server.listEntries(EMAIL))).toEqual(expectedBodies);
  expect(await listBodies(phoneA)).toEqual(expectedBodies);
  expect(await listBodies(phoneB)).toEqual(expectedBodies);
});

describe.each([
  ['A', 'B'],
  ['B', 'A'],
])('two offline phones, of which %s reconnects before %s', (...reconnectOrder) => {
  let phones;
  let id;

  beforeEach(async () => {
    const server = createFakeBackupServer();
    const phoneA = await startSignedInPhone(server);
    id = await addEntry(phoneA, 'Original');
    await advanceTime();
    phones = { A: phoneA, B: await startSignedInPhone(server) };
    Object.values(phones).forEach(({ device }) => device.network.setOnline(false));
  });

  /** Reconnects the phones, checks that they agree, and resolves to their journal. */
  async function synchronizePhones() {
    const [first, second] = reconnectOrder.map((name) => phones[name]);
    for (const phone of [first, second, first]) {
      phone.device.network.setOnline(true);
      await phone.backup.runBackup();
    }
    const entries = await listEntries(first);
    const deletedEntries = await listDeletedEntries(first);
    expect(await listEntries(second)).toEqual(entries);
    expect(await listDeletedEntries(second)).toEqual(deletedEntries);
    return { entries, deletedEntries };
  }

  test('both edits survive, although one clock is slow', async () => {
    await editEntry(phones.A, id, { body: 'Edit A' });
    setLocalTime('2020-01-01T09:00');
    await editEntry(phones.B, id, { body: 'Edit B' });
    expect(getSortedBodies((await synchronizePhones()).entries)).toEqual(['Edit A', 'Edit B']);
  });

  test('a single edit replaces the text, although its clock is slow', async () => {
    setLocalTime('2020-01-01T09:00');
    await editEntry(phones.B, id, { body: 'Edit B' });
    expect((await synchronizePhones()).entries).toMatchObject([{ id, body: 'Edit B' }]);
  });

  test('tags added to the same text are combined', async () => {
    await editEntry(phones.A, id, { tags: ['Growth'] });
    await editEntry(phones.B, id, { tags: ['Prayer'] });
    const { entries } = await synchronizePhones();
    expect(entries.map(({ tags }) => tags.sort())).toEqual([['Growth', 'Prayer']]);
  });

  test('an edit takes precedence over a deletion', async () => {
    await editEntry(phones.A, id, { body: 'Edit A' });
    await phones.B.journal.deleteEntry(id);
    expect((await synchronizePhones()).entries).toMatchObject([{ id, body: 'Edit A' }]);
  });

  test('a text that was edited and then deleted stays restorable', async () => {
    await editEntry(phones.A, id, { body: 'Edit A' });
    await editEntry(phones.B, id, { body: 'Edit B' });
    await phones.B.journal.deleteEntry(id);
    expect((await synchronizePhones()).deletedEntries).toMatchObject([{ body: 'Edit B' }]);
  });

  test('two deletions leave one restorable entry', async () => {
    await phones.A.journal.deleteEntry(id);
    setLocalTime('2027-01-11T09:00');
    await phones.B.journal.deleteEntry(id);
    expect(await synchronizePhones()).toMatchObject({ entries: [], deletedEntries: [{ id }] });
  });

  test('a phone that missed a deletion does not bring a purged entry back', async () => {
    await phones.A.journal.deleteEntry(id);
    setLocalTime('2027-03-01T09:00');
    phones.A.device.appState.setState('active');
    await advanceTime();
    expect(await synchronizePhones()).toEqual({ entries: [], deletedEntries: [] });
  });
});
