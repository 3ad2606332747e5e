import { advanceTime } from '../support/clock';
import {
  addEntry,
  EMAIL,
  getSortedBodies,
  listBodies,
  signIn,
  startPhone,
  startSignedInPhone,
} from '../support/journal';
import { startServices } from '../support/phone';

const UPLOAD = 'PUT /backup/journal';
const DOWNLOAD = 'GET /backup/journal';
const OTHER_EMAIL = 'naomi@example.com';

let services;
let server;

const listServerBodies = (email = EMAIL) => getSortedBodies(server.listEntries(email));
const getSummary = (email = EMAIL) => services.backup.getSummary(email);

async function addEntryAndSettle(body) {
  const id = await addEntry(services, body);
  await advanceTime();
  return id;
}

beforeEach(async () => {
  services = await startSignedInPhone();
  ({ server } = services.device);
});

describe('triggers', () => {
  test('a saved entry is backed up', async () => {
    await addEntryAndSettle('One');
    expect(listServerBodies()).toEqual(['One']);
    expect(await getSummary()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  test('nothing leaves a phone that is signed out', async () => {
    const signedOut = await startPhone();
    await addEntry(signedOut, 'Private');
    await advanceTime(60_000);
    expect(signedOut.device.server.countRequests(UPLOAD)).toBe(0);
  });

  test('an entry written offline is backed up on reconnect', async () => {
    services.device.network.setOnline(false);
    await addEntryAndSettle('Offline');
    services.device.network.setOnline(true);
    await advanceTime();
    expect(listServerBodies()).toEqual(['Offline']);
  });

  test('an entry saved just before the app was killed is backed up at launch', async () => {
    services.stopAll();
    await addEntryAndSettle('Pending');
    await startServices(services.device);
    expect(listServerBodies()).toEqual(['Pending']);
  });

  test('returning to the foreground downloads the changes of another phone', async () => {
    await addEntry(await startSignedInPhone(server), 'Remote');
    await advanceTime();
    services.device.appState.setState('active');
    await advanceTime();
    expect(await listBodies(services)).toEqual(['Remote']);
  });
});

describe('a reply that arrives late', () => {
  let deliverReply;

  beforeEach(async () => {
    await addEntry(await startSignedInPhone(server), 'Remote');
    await advanceTime();
    deliverReply = server.deferNextReply(DOWNLOAD);
    services.device.appState.setState('active');
    await advanceTime();
  });

  test.each([
    ['sign-out', () => services.account.signOut()],
    ['Delete all data', () => services.dataDeletion.deleteAllData({ includesBackup: false })],
    [
      'a change of account',
      () => services.account.signOut().then(() => signIn(services, OTHER_EMAIL)),
    ],
  ])('is not stored after %s', async (_name, endSession) => {
    await endSession();
    deliverReply();
    await advanceTime();
    expect(await listBodies(services)).toEqual([]);
    expect(services.backup.store.getState()).toEqual({ isRunning: false, error: null });
  });
});

describe('signing in to another account', () => {
  beforeEach(async () => {
    await addEntryAndSettle('Kept');
    await services.journal.deleteEntry(await addEntryAndSettle('Deleted'));
    await advanceTime();
    await services.account.signOut();
    await signIn(services, OTHER_EMAIL);
  });

  test('uploads nothing without consent', async () => {
    await addEntryAndSettle('New');
    expect(await getSummary(OTHER_EMAIL)).toMatchObject({ needsConsent: true });
    expect(listServerBodies(OTHER_EMAIL)).toEqual([]);
  });

  test('uploads the entries after consent, except deleted ones', async () => {
    await services.backup.giveConsent(OTHER_EMAIL);
    await advanceTime();
    expect(listServerBodies(OTHER_EMAIL)).toEqual(['Kept']);
  });

  test('and back to the first needs no consent', async () => {
    await services.account.signOut();
    await signIn(services);
    expect(await getSummary()).toMatchObject({ needsConsent: false, pendingCount: 0 });
  });

  test('with consent, and back to the first, duplicates nothing', async () => {
    await services.backup.giveConsent(OTHER_EMAIL);
    await advanceTime();
    await services.account.signOut();
    await signIn(services);
    await services.backup.giveConsent(EMAIL);
    await advanceTime();
    expect(await listBodies(services)).toEqual(['Kept']);
    expect(listServerBodies()).toEqual(['Deleted', 'Kept']);
  });
});
