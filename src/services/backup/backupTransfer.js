import { listEntriesToUpload, markEntriesRejected } from '../../db/journalBackupState';
import { getEntries, putEntries } from '../../db/journalEntries';
import { getMetadata, setMetadata } from '../../db/metadata';
import { AppError } from '../../domain/AppError';
import { mergeRemoteEntry, serializeVersion, toBackupEntry } from '../../domain/backupMerge';
import { CURSOR_KEY, runForAccount } from './backupOwner';

const BATCH_SIZE = 200;

async function getEntriesById(transaction, items) {
  const ids = items.map(({ id }) => id);
  return new Map((await getEntries(transaction, ids)).map((entry) => [entry.id, entry]));
}

/** Reads the batch indexes from error fields such as `entries.3.body`. */
function getRejectedIndexes(error) {
  if (error.code !== 'validation_failed') return [];
  const paths = Object.keys(error.details.fields ?? {});
  return paths.flatMap((path) => path.match(/^entries\.(\d+)/)?.[1] ?? []).map(Number);
}

function assertResultsMatchBatch(results, batch) {
  const resultIds = new Set(results.map(({ id }) => id));
  if (results.length === batch.length && batch.every(({ id }) => resultIds.has(id))) return;
  const message = `The ${results.length} result ids differ from the ${batch.length} uploaded ids.`;
  throw new AppError('unexpected_response', message);
}

/** Moves journal entries between the phone and one account, with a transaction per page. */
export function createBackupTransfer({ api, database, device, events }, { accountId, token }) {
  const runTransaction = (task) => runForAccount(database, accountId, task);

  /** Resolves to whether any local entry changed. */
  async function mergeRemoteEntries(transaction, remoteEntries) {
    const localById = await getEntriesById(transaction, remoteEntries);
    const merged = remoteEntries.flatMap((remote) =>
      mergeRemoteEntry(localById.get(remote.id), remote, device.createId),
    );
    await putEntries(transaction, merged);
    return merged.length > 0;
  }

  async function downloadChanges() {
    let cursor = await getMetadata(database, CURSOR_KEY);
    let page;
    do {
      page = await api.getBackupPage(token, cursor);
      if (page.entries.length === 0) return;
      cursor = page.entries.at(-1).revision;
      const isChanged = await runTransaction(async (transaction) => {
        await setMetadata(transaction, CURSOR_KEY, cursor);
        return mergeRemoteEntries(transaction, page.entries);
      });
      if (isChanged) events.publish('journal');
    } while (page.hasMore);
  }

  /** Records each version before it is sent, to recognize it later if the reply is lost. */
  async function prepareBatch(transaction) {
    const entries = await listEntriesToUpload(transaction, BATCH_SIZE);
    const batch = entries.map((entry) => ({ ...entry, uploadedVersion: serializeVersion(entry) }));
    await putEntries(transaction, batch);
    return batch;
  }

  const isUnchangedSinceUpload = (entry) => serializeVersion(entry) === entry.uploadedVersion;

  async function confirmAccepted(transaction, accepted) {
    const localById = await getEntriesById(transaction, accepted);
    const confirmed = accepted.map(({ id, revision }) => {
      const entry = localById.get(id);
      return { ...entry, revision, isDirty: !isUnchangedSinceUpload(entry), uploadedVersion: null };
    });
    await putEntries(transaction, confirmed);
  }

  async function markUnchangedEntriesRejected(transaction, rejectedEntries) {
    const current = [...(await getEntriesById(transaction, rejectedEntries)).values()];
    const ids = current.filter(isUnchangedSinceUpload).map(({ id }) => id);
    await markEntriesRejected(transaction, ids);
  }

  async function uploadBatch(batch) {
    const body = batch.map((entry) => ({ ...toBackupEntry(entry), baseRevision: entry.revision }));
    const { accepted, conflicts } = await api.uploadEntries(token, body);
    assertResultsMatchBatch([...accepted, ...conflicts], batch);
    const isChanged = await runTransaction(async (transaction) => {
      await confirmAccepted(transaction, accepted);
      return mergeRemoteEntries(transaction, conflicts);
    });
    if (isChanged) events.publish('journal');
  }

  /** Lets the acceptable part of a refused batch through, or rethrows `error`. */
  async function recoverFromRefusal(batch, error) {
    const rejectedEntries = getRejectedIndexes(error).map((index) => batch[index]);
    const knownEntries = batch.filter(({ revision }) => revision !== null);
    if (rejectedEntries.length > 0) {
      device.reportError('back up journal entries', error);
      await runTransaction((transaction) =>
        markUnchangedEntriesRejected(transaction, rejectedEntries),
      );
    } else if (error.code === 'entry_limit_reached' && knownEntries.length > 0) {
      await uploadBatch(knownEntries);
    } else {
      throw error;
    }
  }

  async function uploadChanges() {
    let batch = await runTransaction(prepareBatch);
    while (batch.length > 0) {
      try {
        await uploadBatch(batch);
      } catch (error) {
        await recoverFromRefusal(batch, error);
      }
      events.publish('backup');
      batch = await runTransaction(prepareBatch);
    }
  }

  return { downloadChanges, uploadChanges };
}
