import { queryEntries, SELECT_ENTRIES } from './journalEntries';

// Queries on the backup columns of journal_entries.

/** Entries that the server already holds come first, because its entry limit never refuses them. */
export function listEntriesToUpload(executor, limit) {
  return queryEntries(
    executor,
    `${SELECT_ENTRIES} WHERE isDirty = 1 AND isRejected = 0 ORDER BY revision DESC LIMIT ?`,
    [limit],
  );
}

/** A rejected entry is left out of uploads until it is edited or `clearRejections` is called. */
export function markEntriesRejected(executor, ids) {
  return executor.run(
    'UPDATE journal_entries SET isRejected = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

export function clearRejections(executor) {
  return executor.run(
    'UPDATE journal_entries SET isRejected = 0 WHERE isDirty = 1 AND isRejected = 1',
  );
}

export function countDirtyEntries(executor) {
  return executor.getFirst(
    `SELECT count(*) FILTER (WHERE isRejected = 0) AS pendingCount,
       count(*) FILTER (WHERE isRejected = 1) AS rejectedCount
     FROM journal_entries WHERE isDirty = 1`,
  );
}

/** Prepares the journal for another account. Deleted entries are not offered to it. */
export function resetBackupState(executor) {
  return executor.run(
    `UPDATE journal_entries
     SET revision = NULL, isDirty = NOT deleted, isRejected = 0, uploadedVersion = NULL`,
  );
}
