import { getMetadata, setMetadata } from '../db/metadata';
import { AppError } from '../domain/AppError';
import { codeSchema, emailSchema } from '../domain/signIn';
import { validateInput } from '../domain/validate';
import { createCoalescedTask } from './coalescedTask';

/** The metadata key of `{email, accountId, refreshedAt, isExpired}`, or of null when signed out. */
export const ACCOUNT_KEY = 'account';

const TOKEN_KEY = 'sessionToken';
const REFRESH_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/** The optional sign-in. The token is in secure storage, and the rest in the database. */
export function createAccount({ api, database, device, events, journalLock, runInBackground }) {
  const { secureStorage } = device;

  const getAccount = () => getMetadata(database, ACCOUNT_KEY);

  async function saveAccount(account) {
    await setMetadata(database, ACCOUNT_KEY, account);
    events.publish('account');
  }

  async function saveSession(email, { token, accountId }) {
    await secureStorage.setItem(TOKEN_KEY, token);
    await saveAccount({ email, accountId, refreshedAt: Date.now(), isExpired: false });
  }

  async function removeSession() {
    await saveAccount(null);
    await secureStorage.deleteItem(TOKEN_KEY);
  }

  /** Does nothing if a sign-out, a sign-in or a refresh has replaced `account` meanwhile. */
  async function markExpired(account) {
    await database.runTransaction(async (transaction) => {
      const current = await getMetadata(transaction, ACCOUNT_KEY);
      const isCurrent =
        current?.accountId === account.accountId && current.refreshedAt === account.refreshedAt;
      if (isCurrent) await setMetadata(transaction, ACCOUNT_KEY, { ...current, isExpired: true });
    });
    events.publish('account');
  }

  /** Resolves to the account with its `token`, or to null when signed out or expired. */
  async function getSession() {
    const account = await getAccount();
    if (!account || account.isExpired) return null;
    const token = await secureStorage.getItem(TOKEN_KEY);
    if (token) return { ...account, token };
    await markExpired(account);
    return null;
  }

  async function isCurrentSession(session) {
    return (await getSession())?.token === session.token;
  }

  /** Runs `request`, and marks the account as expired if the server refuses the session's token. */
  async function runAuthorized(session, request) {
    try {
      return await request(session.token);
    } catch (error) {
      if (error.code === 'unauthorized') await markExpired(session);
      throw error;
    }
  }

  const maintainSession = createCoalescedTask(async () => {
    const session = await getSession();
    if (!session || Math.abs(Date.now() - session.refreshedAt) < REFRESH_INTERVAL_MS) return;
    const refreshed = await runAuthorized(session, api.refreshSession);
    if (await isCurrentSession(session)) await saveSession(session.email, refreshed);
  });

  /** The iOS keychain outlives an uninstall, and the database does not. */
  async function removeOrphanedToken() {
    if (!(await getAccount())) await secureStorage.deleteItem(TOKEN_KEY);
  }

  return {
    getAccount,
    getSession,
    runAuthorized,

    /** Resolves to the normalized `email` and the seconds until another code may be requested. */
    async requestCode(emailInput) {
      const email = validateInput(emailSchema, emailInput);
      const { resendAfterSec } = await api.requestCode(email);
      return { email, resendAfterSec };
    },

    /** Signing in uploads the journal, so the journal lock covers it. */
    async signIn(email, codeInput) {
      const code = validateInput(codeSchema, codeInput);
      await journalLock.requireAccess();
      await saveSession(email, await api.verifyCode(email, code));
    },

    /** Keeps the journal. It works offline too; the server then learns nothing of it. */
    async signOut() {
      const session = await getSession();
      await removeSession();
      if (session) runInBackground('revoke token', () => api.deleteSession(session.token));
    },

    /** Deletes the account and its backup on the server, and keeps the journal on the phone. */
    async deleteAccount() {
      const session = await getSession();
      if (!session) throw new AppError('unauthorized', 'deleteAccount needs a valid session.');
      await runAuthorized(session, api.deleteAccount);
      await removeSession();
    },

    start() {
      const requestMaintenance = () => runInBackground('refresh token', maintainSession);
      runInBackground('remove orphaned token', removeOrphanedToken);
      requestMaintenance();
      return events.subscribe(['active', 'online'], requestMaintenance);
    },
  };
}
