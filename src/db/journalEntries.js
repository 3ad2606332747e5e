import { getSearchText } from '../domain/journal';
import { insertRecords } from './insertRecords';

const ENTRY_COLUMNS = [
  'id',
  'createdAt',
  'updatedAt',
  'deleted',
  'tags',
  'promptId',
  'promptText',
  'body',
  'revision',
  'isDirty',
  'uploadedVersion',
];

export const SELECT_ENTRIES = `SELECT ${ENTRY_COLUMNS.join(', ')} FROM journal_entries`;

/** Runs a query that starts with `SELECT_ENTRIES`. */
export async function queryEntries(executor, sql, params) {
  const rows = await executor.getAll(sql, params);
  return rows.map((row) => ({
    ...row,
    tags: JSON.parse(row.tags),
    deleted: Boolean(row.deleted),
    isDirty: Boolean(row.isDirty),
  }));
}

/** Inserts or replaces `entries`. A replaced entry is no longer marked as rejected. */
export function putEntries(executor, entries) {
  const rows = entries.map((entry) => ({ ...entry, searchText: getSearchText(entry) }));
  return insertRecords(executor, 'journal_entries', [...ENTRY_COLUMNS, 'searchText'], rows);
}

export function getEntries(executor, ids) {
  return queryEntries(executor, `${SELECT_ENTRIES} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}

export async function getEntry(executor, id) {
  const [entry = null] = await getEntries(executor, [id]);
  return entry;
}

/**
 * Returns entries that are not deleted, newest first, that follow the entry `after` in that order.
 * An entry matches when it has `tag` and contains every folded term in `terms`.
 */
export function listEntries(executor, { terms = [], tag, after, limit }) {
  const conditions = ['deleted = 0', ...terms.map(() => 'instr(searchText, ?) > 0')];
  const params = [...terms];
  if (tag) {
    conditions.push('EXISTS (SELECT 1 FROM json_each(tags) WHERE value = ?)');
    params.push(tag);
  }
  if (after) {
    conditions.push('(createdAt, id) < (?, ?)');
    params.push(after.createdAt, after.id);
  }
  return queryEntries(
    executor,
    `${SELECT_ENTRIES} WHERE ${conditions.join(' AND ')} ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}

export async function countEntries(executor) {
  const row = await executor.getFirst(
    'SELECT count(*) AS entryCount FROM journal_entries WHERE deleted = 0',
  );
  return row.entryCount;
}

export async function listUsedTags(executor) {
  const rows = await executor.getAll(
    `SELECT DISTINCT value AS tag
     FROM (SELECT DISTINCT tags FROM journal_entries WHERE deleted = 0), json_each(tags)
     ORDER BY value COLLATE NOCASE`,
  );
  return rows.map((row) => row.tag);
}

/** Returns deleted entries that still have their text, most recently deleted first. */
export function listRestorableEntries(executor, { after, limit }) {
  return queryEntries(
    executor,
    `${SELECT_ENTRIES} WHERE deleted = 1 AND body <> '' ${after ? 'AND (updatedAt, id) < (?, ?)' : ''}
     ORDER BY updatedAt DESC, id DESC LIMIT ?`,
    after ? [after.updatedAt, after.id, limit] : [limit],
  );
}

/** Erases the content of entries deleted up to `cutoff`. The row stays as a tombstone. */
export function purgeDeletedEntries(executor, cutoff) {
  return executor.run(
    `UPDATE journal_entries
     SET body = '', searchText = '', tags = '[]', promptId = NULL, promptText = NULL,
       uploadedVersion = NULL
     WHERE deleted = 1 AND body <> '' AND updatedAt <= ?`,
    [cutoff],
  );
}
