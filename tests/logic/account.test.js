import { advanceTime, setLocalTime } from '../support/clock';
import { createErrorResponse } from '../support/fakeBackupServer';
import { addEntry, EMAIL, listBodies, signIn, startPhone } from '../support/journal';
import { startServices } from '../support/phone';

const REFRESH = 'POST /auth/refresh';

let services;
let account;
let phone;
let server;

const listStoredTokens = () => [...phone.secureStorage.items.values()];

async function resumeAppAt(localDateTime) {
  setLocalTime(localDateTime);
  phone.appState.setState('active');
  await advanceTime();
}

beforeEach(async () => {
  services = await startPhone();
  ({ account, device: phone } = services);
  ({ server } = phone);
});

describe('signed out', () => {
  test.each([' Ruth@Example.COM\n', 'ruth @example. com'])('%j is normalized', async (input) => {
    expect(await account.requestCode(input)).toEqual({ email: EMAIL, resendAfterSec: 30 });
  });

  test.each(['', 'ruth', 'ruth@example', 'a@b@c.org'])('%j is refused locally', async (input) => {
    await expect(account.requestCode(input)).rejects.toMatchObject({ code: 'email_invalid' });
    expect(server.countRequests('POST /auth/code')).toBe(0);
  });

  test.each([' 123 456\n', '123-456', '１２３４５６'])('the code %j signs in', async (code) => {
    await account.signIn(EMAIL, code);
    expect(await account.getAccount()).toMatchObject({ email: EMAIL, isExpired: false });
  });

  test('a wrong code stores nothing', async () => {
    await expect(account.signIn(EMAIL, '000000')).rejects.toMatchObject({ code: 'invalid_code' });
    expect(await account.getAccount()).toBeNull();
    expect(listStoredTokens()).toEqual([]);
  });

  test('a token left in the keychain by an earlier installation is removed', async () => {
    phone.secureStorage.items.set('sessionToken', 'orphaned');
    await startServices(phone);
    expect(listStoredTokens()).toEqual([]);
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await addEntry(services, 'Kept');
    await signIn(services);
  });

  test('the token is in secure storage and not in the database', async () => {
    expect(listStoredTokens()).toEqual(['token-1']);
    const rows = await services.database.getAll('SELECT * FROM metadata');
    expect(JSON.stringify(rows)).not.toContain('token-1');
  });

  test.each([
    ['6 days later', '2027-01-16T09:00', 'token-1'],
    ['7 days later', '2027-01-17T09:00', 'token-2'],
    ['with the clock set back a year', '2026-01-10T09:00', 'token-2'],
  ])('the token is refreshed once it is a week old: %s', async (_name, time, expectedToken) => {
    await resumeAppAt(time);
    expect(listStoredTokens()).toEqual([expectedToken]);
  });

  test('a lost refresh reply keeps the session', async () => {
    server.dropNextReply(REFRESH);
    await resumeAppAt('2027-01-20T09:00');
    expect(await account.getSession()).toMatchObject({ token: 'token-1' });
  });

  test('a refresh reply that arrives after sign-out is discarded', async () => {
    const deliverReply = server.deferNextReply(REFRESH);
    await resumeAppAt('2027-01-20T09:00');
    await account.signOut();
    deliverReply();
    await advanceTime();
    expect(await account.getAccount()).toBeNull();
    expect(listStoredTokens()).toEqual([]);
  });

  test('a refused token expires the account and keeps the entries', async () => {
    server.accountIdsByToken.clear();
    await resumeAppAt('2027-01-11T09:00');
    expect(await account.getAccount()).toMatchObject({ email: EMAIL, isExpired: true });
    expect(await listBodies(services)).toEqual(['Kept']);
  });

  test('a late refusal of an old token does not expire the new session', async () => {
    server.accountIdsByToken.clear();
    const deliverReply = server.deferNextReply('GET /backup/journal');
    await resumeAppAt('2027-01-11T09:00');
    await account.signOut();
    await signIn(services);
    deliverReply();
    await advanceTime();
    expect(await account.getSession()).toMatchObject({ token: 'token-2' });
  });

  test('a token missing from secure storage expires the account', async () => {
    phone.secureStorage.items.clear();
    expect(await account.getSession()).toBeNull();
    expect(await account.getAccount()).toMatchObject({ isExpired: true });
  });

  test('a slow token read during sign-out does not bring the account back', async () => {
    jest.spyOn(phone.secureStorage, 'getItem').mockImplementationOnce(async () => {
      await account.signOut();
      return null;
    });
    await account.getSession();
    expect(await account.getAccount()).toBeNull();
  });

  test('sign-out revokes and removes the token, and keeps the entries', async () => {
    await account.signOut();
    await advanceTime();
    expect(server.accountIdsByToken.size).toBe(0);
    expect(listStoredTokens()).toEqual([]);
    expect(await listBodies(services)).toEqual(['Kept']);
  });

  test('sign-out works offline', async () => {
    phone.network.setOnline(false);
    await account.signOut();
    expect(await account.getAccount()).toBeNull();
  });

  test('account deletion removes the backup and keeps the entries', async () => {
    await account.deleteAccount();
    await advanceTime();
    expect(server.listEntries(EMAIL)).toEqual([]);
    expect(await account.getAccount()).toBeNull();
    expect(await listBodies(services)).toEqual(['Kept']);
  });

  test('a failed account deletion keeps the session', async () => {
    server.handlers['DELETE /account'] = () => createErrorResponse(503, 'database_unavailable');
    await expect(account.deleteAccount()).rejects.toMatchObject({ code: 'database_unavailable' });
    expect(await account.getSession()).not.toBeNull();
  });
});
