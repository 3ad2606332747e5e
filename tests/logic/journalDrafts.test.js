import { advanceTime } from '../support/clock';
import {
  addEntry,
  createDraft,
  editEntry,
  fillDisk,
  freeDisk,
  listBodies,
  listDeletedEntries,
  listEntries,
} from '../support/journal';
import { startServices } from '../support/phone';

let services;
let journalDrafts;

beforeEach(async () => {
  services = await startServices();
  ({ journalDrafts } = services);
});

test('a new entry continues the unsaved draft', async () => {
  const draft = createDraft(services, 'Unfinished', { tags: ['Growth'] });
  await journalDrafts.saveDraft(draft, null);
  expect(await journalDrafts.openNewEntry()).toMatchObject({ draft, isRestored: true });
});

test('a new entry with a prompt leaves an unrelated draft in place', async () => {
  const [prompt] = services.device.server.catalog.prompts;
  await journalDrafts.saveDraft(createDraft(services, 'Unrelated'), null);

  const { draft } = await journalDrafts.openNewEntry(prompt.id);

  expect(draft).toMatchObject({ body: '', promptId: prompt.id, promptText: prompt.text });
  expect(await journalDrafts.listDrafts()).toMatchObject([{ body: 'Unrelated' }]);
});

test('a prompt that is not in the catalog gives a new entry without one', async () => {
  const { draft } = await journalDrafts.openNewEntry('missing');
  expect(draft).toMatchObject({ promptId: null, promptText: null });
});

test('a draft keeps the text after a NUL', async () => {
  await journalDrafts.saveDraft(createDraft(services, 'before\0after'), null);
  expect(await journalDrafts.listDrafts()).toMatchObject([{ body: 'beforeafter' }]);
});

test('clearing the text of a new entry removes its draft', async () => {
  const draft = createDraft(services, 'Text');
  await journalDrafts.saveDraft(draft, null);
  await journalDrafts.saveDraft({ ...draft, body: ' ' }, null);
  expect(await journalDrafts.listDrafts()).toEqual([]);
});

test('a draft that equals its entry again is removed', async () => {
  const { draft, entry } = await journalDrafts.openEntry(await addEntry(services, 'Text'));
  await journalDrafts.saveDraft({ ...draft, body: 'Text!' }, entry);
  await journalDrafts.saveDraft(draft, entry);
  expect(await journalDrafts.listDrafts()).toEqual([]);
});

describe('on a full disk', () => {
  const body = 'a'.repeat(5000);

  beforeEach(async () => {
    await fillDisk(services.device);
    await expect(journalDrafts.saveDraft(createDraft(services, body), null)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  test('the draft can be opened again', async () => {
    expect((await journalDrafts.openNewEntry()).draft.body).toBe(body);
  });

  test('the draft is written when the app resumes with free space', async () => {
    await freeDisk(services.device);
    services.device.appState.setState('active');
    await advanceTime();
    services.stopAll();

    const relaunched = await startServices(services.device);
    expect(await relaunched.journalDrafts.listDrafts()).toMatchObject([{ body }]);
  });

  test('Delete all data removes the unwritten draft', async () => {
    await services.dataDeletion.deleteAllData({ includesBackup: false });
    expect(await journalDrafts.listDrafts()).toEqual([]);
  });
});

describe('saving a draft whose entry changed meanwhile', () => {
  let draft;

  beforeEach(async () => {
    ({ draft } = await journalDrafts.openEntry(await addEntry(services, 'Original')));
  });

  test('keeps both texts', async () => {
    await editEntry(services, draft.id, { body: 'Remote' });
    await services.journal.saveEntry({ ...draft, body: 'Local' });
    expect(await listBodies(services)).toEqual(['Local', 'Remote']);
  });

  test('applies a change of tags to the newer text', async () => {
    await editEntry(services, draft.id, { body: 'Remote' });
    await services.journal.saveEntry({ ...draft, tags: ['Growth'] });
    expect(await listEntries(services)).toMatchObject([{ body: 'Remote', tags: ['Growth'] }]);
  });

  test('restores the entry if it was deleted', async () => {
    await services.journal.deleteEntry(draft.id);
    await services.journal.saveEntry({ ...draft, body: 'Local' });
    expect(await listEntries(services)).toMatchObject([{ id: draft.id, body: 'Local' }]);
  });

  test('keeps a text that was edited and then deleted restorable', async () => {
    await editEntry(services, draft.id, { body: 'Remote' });
    await services.journal.deleteEntry(draft.id);
    await services.journal.saveEntry({ ...draft, body: 'Local' });
    expect(await listBodies(services)).toEqual(['Local']);
    expect(await listDeletedEntries(services)).toMatchObject([{ body: 'Remote' }]);
  });
});
