import { addDemoData } from '../../dev/demoData';
import { createJsonResponse } from '../../dev/fakes/responses';
import { AppError } from '../../src/domain/AppError';
import { advanceTime } from '../support/clock';
import { createErrorResponse } from '../support/fakeBackupServer';
import {
  addEntry,
  editEntry,
  EMAIL,
  fillDisk,
  freeDisk,
  getSortedBodies,
  listBodies,
  signIn,
  startPhone,
  startSignedInPhone,
} from '../support/journal';

const UPLOAD = 'PUT /backup/journal';
const DOWNLOAD = 'GET /backup/journal';

let services;
let server;

const listServerBodies = () => getSortedBodies(server.listEntries(EMAIL));
const getSummary = () => services.backup.getSummary(EMAIL);

async function addEntryAndSettle(body) {
  const id = await addEntry(services, body);
  await advanceTime();
  return id;
}

beforeEach(async () => {
  services = await startSignedInPhone();
  ({ server } = services.device);
});

describe('failures', () => {
  test('the retry delay doubles from 5 seconds to at most 15 minutes', async () => {
    const attemptTimesMs = [];
    server.handlers[UPLOAD] = () => {
      attemptTimesMs.push(Date.now());
      return createErrorResponse(503, 'database_unavailable');
    };
    await addEntryAndSettle('One');
    await advanceTime(55 * 60_000);

    const delaysSec = attemptTimesMs
      .slice(1)
      .map((ms, index) => (ms - attemptTimesMs[index]) / 1000);
    expect(delaysSec).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  test.each([
    ['status 503', () => createErrorResponse(503, 'database_unavailable')],
    ['an HTML page', () => new Response('<html>Wi-Fi login</html>')],
    ['truncated JSON', () => new Response('{"accepted": [')],
    ['a reply that omits the entry', () => createJsonResponse({ accepted: [], conflicts: [] })],
    [
      'a reply about another entry',
      () => createJsonResponse({ accepted: [{ id: 'other', revision: 1 }], conflicts: [] }),
    ],
  ])('after %s the entry stays pending until the retry succeeds', async (_name, createResponse) => {
    server.interceptOnce(UPLOAD, createResponse);
    await addEntryAndSettle('One');
    expect(await getSummary()).toMatchObject({ pendingCount: 1 });
    expect(services.backup.store.getState().error).toBeInstanceOf(AppError);

    await advanceTime(5000);
    expect(listServerBodies()).toEqual(['One']);
    expect(services.backup.store.getState().error).toBeNull();
  });

  test('an upload that is never answered times out after 60 seconds, and is retried', async () => {
    server.interceptOnce(
      UPLOAD,
      ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new Error('Aborted'))),
        ),
    );
    await addEntryAndSettle('One');
    await advanceTime(65_000);
    expect(listServerBodies()).toEqual(['One']);
  });

  test('a restore onto a full disk completes once there is space', async () => {
    const body = 'a'.repeat(5000);
    await addEntryAndSettle(body);
    const newPhone = await startPhone(server);
    server.interceptOnce(DOWNLOAD, async (request, handler) => {
      await fillDisk(newPhone.device);
      return handler(request);
    });
    await signIn(newPhone);
    expect(newPhone.backup.store.getState().error).toMatchObject({ code: 'storage_full' });

    await freeDisk(newPhone.device);
    await advanceTime(5000);
    expect(await listBodies(newPhone)).toEqual([body]);
  });

  test('an edit after a lost reply creates no duplicate', async () => {
    server.dropNextReply(UPLOAD);
    await editEntry(services, await addEntryAndSettle('First'), { body: 'Second' });
    await advanceTime();
    expect(listServerBodies()).toEqual(['Second']);
    expect(await listBodies(services)).toEqual(['Second']);
  });

  test('a deletion after a lost reply stays deleted', async () => {
    server.dropNextReply(UPLOAD);
    await services.journal.deleteEntry(await addEntryAndSettle('First'));
    await advanceTime();
    expect(server.listEntries(EMAIL)).toMatchObject([{ deleted: true }]);
  });

  test('an edit during an upload is not marked as backed up', async () => {
    const deliverReply = server.deferNextReply(UPLOAD);
    await editEntry(services, await addEntryAndSettle('First'), { body: 'Second' });
    deliverReply();
    await advanceTime();
    expect(listServerBodies()).toEqual(['Second']);
  });

  test('an interrupted restore resumes after the last stored page', async () => {
    await addDemoData(services, { entryCount: 450, logCount: 0 });
    await advanceTime();
    const newPhone = await startPhone(server);
    server.interceptOnce(DOWNLOAD, (request, handler) => {
      server.dropNextReply(DOWNLOAD);
      return handler(request);
    });
    await signIn(newPhone);
    expect(await newPhone.journal.countEntries()).toBe(200);

    await advanceTime(5000);
    expect(await newPhone.journal.countEntries()).toBe(450);
  });

  test('at the entry limit, edits of stored entries are still backed up', async () => {
    server.maxEntryCount = 1;
    const id = await addEntryAndSettle('Stored');
    await addEntryAndSettle('Over the limit');
    await editEntry(services, id, { body: 'Edited' });
    await advanceTime();
    expect(listServerBodies()).toEqual(['Edited']);
    expect(services.backup.store.getState().error).toMatchObject({ code: 'entry_limit_reached' });
  });

  test('signing in again after an expiry uploads the entries written meanwhile', async () => {
    server.accountIdsByToken.clear();
    await addEntryAndSettle('While expired');
    await signIn(services);
    expect(listServerBodies()).toEqual(['While expired']);
  });
});

describe('an entry that the server rejects', () => {
  let rejectedId;

  beforeEach(async () => {
    server.isValidEntry = ({ body }) => body !== 'Invalid';
    services.device.network.setOnline(false);
    await addEntry(services, 'One');
    rejectedId = await addEntry(services, 'Invalid');
    await addEntry(services, 'Two');
    services.device.network.setOnline(true);
    await advanceTime();
  });

  test('stays on the phone and does not block the rest', async () => {
    expect(listServerBodies()).toEqual(['One', 'Two']);
    expect(await listBodies(services)).toEqual(['Invalid', 'One', 'Two']);
    expect(await getSummary()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  test('is sent again after an edit', async () => {
    await editEntry(services, rejectedId, { body: 'Valid' });
    await advanceTime();
    expect(listServerBodies()).toContain('Valid');
  });

  test('is sent again by Back up now', async () => {
    server.isValidEntry = () => true;
    await services.backup.retryNow();
    await advanceTime();
    expect(listServerBodies()).toContain('Invalid');
  });
});
