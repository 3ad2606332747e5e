import { insertRecords } from './insertRecords';

const COLUMNS = ['id', 'promptId', 'promptText', 'body', 'tags', 'baseBody', 'updatedAt'];

export function putDraft(executor, draft) {
  return insertRecords(executor, 'journal_drafts', COLUMNS, [draft]);
}

/** Returns every draft, most recently edited first. */
export async function listDrafts(executor) {
  const rows = await executor.getAll('SELECT * FROM journal_drafts ORDER BY updatedAt DESC');
  return rows.map((row) => ({ ...row, tags: JSON.parse(row.tags) }));
}

export function deleteDraft(executor, id) {
  return executor.run('DELETE FROM journal_drafts WHERE id = ?', [id]);
}
