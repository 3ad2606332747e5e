import fc from 'fast-check';

import { toBackupEntry } from '../../src/domain/backupMerge';
import { createServices } from '../../src/services/createServices';
import { DEFAULT_NOW } from '../support/clock';
import { createFakeBackupServer, SIGN_IN_CODE } from '../support/fakeBackupServer';
import { addEntry, EMAIL, listDeletedEntries, listEntries } from '../support/journal';
import { createPhone } from '../support/phone';

const FAULTS = ['none', 'dropRequest', 'dropReply', 'repeatRequest', 'delayRequest'];

const editArbitrary = fc.record({
  action: fc.constantFrom('add', 'edit', 'edit', 'openEditor', 'saveEditor', 'delete', 'restore'),
  phoneIndex: fc.nat(1),
  entryIndex: fc.nat(2),
  clockOffsetDays: fc.integer({ min: -2, max: 2 }),
});

const backupArbitrary = fc.record({
  action: fc.constant('backUp'),
  phoneIndex: fc.nat(1),
  fault: fc.constantFrom(...FAULTS),
  concurrentStep: fc.option(fc.oneof(editArbitrary, fc.constant({ action: 'backUpOtherPhone' })), {
    freq: 2,
  }),
});

const stepArbitrary = fc.oneof(
  { arbitrary: editArbitrary, weight: 6 },
  { arbitrary: backupArbitrary, weight: 4 },
  fc.constant({ action: 'deliverDelayedRequests' }),
);

const compareIds = (a, b) => a.id.localeCompare(b.id);

async function listAllEntries(phone) {
  const entries = [...(await listEntries(phone)), ...(await listDeletedEntries(phone))];
  return entries.map(toBackupEntry).sort(compareIds);
}

/** Two phones whose backups run only as steps. Each edit appends a unique word to a text. */
async function createSimulation() {
  const server = createFakeBackupServer();
  const handleUpload = server.handlers['PUT /backup/journal'];
  const delayedRequests = [];
  const writtenWords = [];
  const openDrafts = new Map();
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const phones = [0, 1].map(() => createServices(createPhone({ server, createId })));
  for (const { account } of phones) await account.signIn(EMAIL, SIGN_IN_CODE);

  function createWord() {
    writtenWords.push(`word${writtenWords.length}`);
    return writtenWords.at(-1);
  }

  const saveWithNewWord = (phone, draft) =>
    phone.journal.saveEntry({ ...draft, body: `${draft.body} ${createWord()}` });

  async function applyEdit({ action, phoneIndex, entryIndex, clockOffsetDays }) {
    jest.setSystemTime(DEFAULT_NOW + clockOffsetDays * 86_400_000);
    const phone = phones[phoneIndex];
    const entries = await (action === 'restore' ? listDeletedEntries : listEntries)(phone);
    const id = entries[entryIndex % entries.length]?.id;

    if (action === 'saveEditor' && openDrafts.has(phone)) {
      await saveWithNewWord(phone, openDrafts.get(phone));
      openDrafts.delete(phone);
    } else if (action === 'add' || !id) {
      await addEntry(phone, createWord());
    } else if (action === 'delete') {
      await phone.journal.deleteEntry(id);
    } else if (action === 'restore') {
      await phone.journal.restoreEntry(id);
    } else {
      const { draft } = await phone.journalDrafts.openEntry(id);
      if (action === 'openEditor') openDrafts.set(phone, draft);
      else await saveWithNewWord(phone, draft);
    }
  }

  /** `concurrentStep` happens after the phone has sent its upload, before the server handles it. */
  async function runFaultyBackup({ phoneIndex, fault, concurrentStep }) {
    server.interceptOnce('PUT /backup/journal', async (request) => {
      if (concurrentStep?.action === 'backUpOtherPhone') {
        await phones[1 - phoneIndex].backup.runBackup();
      } else if (concurrentStep) {
        await applyEdit(concurrentStep);
      }
      if (fault === 'repeatRequest') {
        delayedRequests.push(request.clone());
        await handleUpload(request.clone());
      }
      if (fault === 'none' || fault === 'repeatRequest') return handleUpload(request);
      if (fault === 'dropReply') await handleUpload(request);
      if (fault === 'delayRequest') delayedRequests.push(request);
      throw new TypeError('Network request failed');
    });
    await phones[phoneIndex].backup.runBackup().catch((error) => {
      if (error.code !== 'network_unavailable') throw error;
    });
    server.handlers['PUT /backup/journal'] = handleUpload;
  }

  async function applyStep(step) {
    if (step.action === 'backUp') await runFaultyBackup(step);
    else if (step.action !== 'deliverDelayedRequests') await applyEdit(step);
    else for (const request of delayedRequests.splice(0)) await handleUpload(request);
  }

  return { server, phones, writtenWords, applyStep };
}

test('two phones converge with no text lost, whatever their edits, clocks and network faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { server, phones, writtenWords, applyStep } = await createSimulation();
      await applyStep({ action: 'add', phoneIndex: 0, entryIndex: 0, clockOffsetDays: 0 });
      for (const phone of phones) await phone.backup.runBackup();

      for (const step of [...steps, { action: 'deliverDelayedRequests' }]) await applyStep(step);
      for (const phone of [...phones, phones[0]]) await phone.backup.runBackup();

      const serverEntries = server.listEntries(EMAIL).map(toBackupEntry).sort(compareIds);
      for (const phone of phones) expect(await listAllEntries(phone)).toEqual(serverEntries);
      const storedWords = serverEntries.flatMap(({ body }) => body.split(' '));
      expect(storedWords).toEqual(expect.arrayContaining(writtenWords));
    }),
    { numRuns: 80 },
  );
});
