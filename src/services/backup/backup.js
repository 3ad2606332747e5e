import { createStore } from 'zustand/vanilla';

import { clearRejections, countDirtyEntries } from '../../db/journalBackupState';
import { getMetadata, setMetadata } from '../../db/metadata';
import { createCoalescedTask } from '../coalescedTask';
import { combineCleanups } from '../eventBus';
import { createRetryTimer } from '../retryTimer';
import { assignOwner, isConsentNeeded, runForAccount } from './backupOwner';
import { createBackupTransfer } from './backupTransfer';

const FINISHED_AT_KEY = 'backupFinishedAt';
const TRIGGER_TOPICS = ['journalEdited', 'account', 'active', 'online', 'remoteJournalUpdated'];

/** Decides when the journal is backed up, and reports the state. A failure changes no entry. */
export function createBackup(context) {
  const { account, database, events, journalLock, runInBackground } = context;
  const store = createStore(() => ({ isRunning: false, error: null }));
  const retryTimer = createRetryTimer({
    initialDelayMs: 5000,
    maxDelayMs: 15 * 60_000,
    onRetry: () => requestBackup(),
  });

  async function transferChanges(session) {
    const { accountId } = session;
    await runForAccount(database, accountId, (transaction) => assignOwner(transaction, accountId));
    const transfer = createBackupTransfer(context, session);
    // Downloading first recognizes an earlier upload whose reply was lost.
    await transfer.downloadChanges();
    await transfer.uploadChanges();
    await runForAccount(database, accountId, (transaction) =>
      setMetadata(transaction, FINISHED_AT_KEY, new Date().toISOString()),
    );
  }

  const runBackup = createCoalescedTask(async () => {
    const session = await account.getSession();
    if (!session || (await isConsentNeeded(database, session.accountId))) {
      store.setState({ error: null });
      retryTimer.reset();
      return;
    }
    store.setState({ isRunning: true });
    try {
      await account.runAuthorized(session, () => transferChanges(session));
      store.setState({ error: null });
      retryTimer.reset();
    } catch (error) {
      store.setState({ error });
      retryTimer.schedule();
      throw error;
    } finally {
      store.setState({ isRunning: false });
      events.publish('backup');
    }
  });

  function requestBackup() {
    runInBackground('back up journal', runBackup);
  }

  return {
    store,
    runBackup,

    async getSummary(accountId) {
      return {
        ...(await countDirtyEntries(database)),
        finishedAt: await getMetadata(database, FINISHED_AT_KEY),
        needsConsent: await isConsentNeeded(database, accountId),
      };
    },

    /** Also offers again the entries that the server rejected. */
    async retryNow() {
      await clearRejections(database);
      requestBackup();
    },

    /** Agrees to upload this phone's entries to the account that is now signed in. */
    async giveConsent(accountId) {
      await journalLock.requireAccess();
      await runForAccount(database, accountId, (transaction) =>
        assignOwner(transaction, accountId),
      );
      events.publish('backup');
      requestBackup();
    },

    start() {
      requestBackup();
      return combineCleanups([events.subscribe(TRIGGER_TOPICS, requestBackup), retryTimer.reset]);
    },
  };
}
