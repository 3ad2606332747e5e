import { resetBackupState } from '../../db/journalBackupState';
import { countEntries } from '../../db/journalEntries';
import { getMetadata, setMetadata } from '../../db/metadata';
import { AppError } from '../../domain/AppError';
import { ACCOUNT_KEY } from '../account';

// The owner is the account that the stored revisions belong to. It outlasts a sign-out.

const OWNER_KEY = 'backupAccountId';

/** The highest revision that has been downloaded. */
export const CURSOR_KEY = 'backupRevision';

/** Entries that belong to another account's backup are uploaded only after the user agrees. */
export async function isConsentNeeded(executor, accountId) {
  const ownerId = await getMetadata(executor, OWNER_KEY);
  return ownerId !== null && ownerId !== accountId && (await countEntries(executor)) > 0;
}

/**
 * Runs `task` in a transaction, if `accountId` is still signed in. A reply that arrives after a
 * sign-out or after Delete all data is therefore never stored.
 */
export function runForAccount(database, accountId, task) {
  return database.runTransaction(async (transaction) => {
    const account = await getMetadata(transaction, ACCOUNT_KEY);
    if (account?.accountId !== accountId) {
      throw new AppError('signed_out', `Account ${accountId} signed out during the backup.`);
    }
    return task(transaction);
  });
}

export async function assignOwner(transaction, accountId) {
  if ((await getMetadata(transaction, OWNER_KEY)) === accountId) return;
  await resetBackupState(transaction);
  await setMetadata(transaction, OWNER_KEY, accountId);
  await setMetadata(transaction, CURSOR_KEY, 0);
}
