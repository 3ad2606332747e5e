import { advanceTime } from '../support/clock';
import { addEntry, EMAIL, signIn, startPhone } from '../support/journal';

let services;
let authentication;
let journalLock;

const isLockOn = async () => (await services.settings.getSettings()).journalLockOn;

beforeEach(async () => {
  services = await startPhone();
  ({ journalLock } = services);
  ({ authentication } = services.device);
  await addEntry(services, 'Private');
});

test('with the lock off, access needs no prompt', async () => {
  expect(await journalLock.requestAccess()).toBe(true);
  expect(authentication.promptCount).toBe(0);
});

test('the lock cannot be turned on without a passcode', async () => {
  authentication.hasPasscode = false;
  await expect(journalLock.setEnabled(true)).rejects.toMatchObject({ code: 'no_passcode' });
  expect(await isLockOn()).toBe(false);
});

describe('after unlocking', () => {
  beforeEach(async () => {
    await journalLock.setEnabled(true);
    authentication.succeeds = false;
  });

  test('a system dialog does not lock the journal', async () => {
    services.device.appState.setState('inactive');
    expect(await journalLock.requestAccess()).toBe(true);
  });

  test('the background locks the journal', async () => {
    services.device.appState.setState('background');
    expect(await journalLock.requestAccess()).toBe(false);
  });

  test('turning the lock off still needs authentication', async () => {
    await journalLock.setEnabled(false);
    expect(await isLockOn()).toBe(true);
  });
});

describe('while locked', () => {
  const lockedError = { code: 'journal_locked' };

  beforeEach(async () => {
    await services.settings.updateSettings({ journalLockOn: true });
    authentication.succeeds = false;
  });

  test('export is refused', async () => {
    await expect(services.journalExport.exportJournal()).rejects.toMatchObject(lockedError);
    expect(services.device.sharing.shares).toEqual([]);
  });

  test('sign-in, which would upload the journal, is refused', async () => {
    await expect(signIn(services)).rejects.toMatchObject(lockedError);
    expect(await services.account.getAccount()).toBeNull();
  });

  test('consent to upload to another account is refused', async () => {
    await expect(services.backup.giveConsent(EMAIL)).rejects.toMatchObject(lockedError);
  });

  test('Delete all data, which would turn the lock off, is refused', async () => {
    const deletion = services.dataDeletion.deleteAllData({ includesBackup: false });

    await expect(deletion).rejects.toMatchObject(lockedError);
    expect(await services.settings.getSettings()).toMatchObject({ journalLockOn: true });
  });

  test('concurrent requests share one prompt', async () => {
    authentication.authenticate = jest.fn(() => new Promise(() => {}));
    journalLock.requestAccess();
    journalLock.requestAccess();
    await advanceTime();
    expect(authentication.authenticate).toHaveBeenCalledTimes(1);
  });

  test('removing the passcode does not make the journal unreadable', async () => {
    authentication.hasPasscode = false;
    expect(await journalLock.requestAccess()).toBe(true);
  });
});
