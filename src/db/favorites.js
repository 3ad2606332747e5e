import { insertRecords } from './insertRecords';

export function insertFavorite(executor, favorite) {
  return insertRecords(executor, 'favorites', ['kind', 'refId', 'createdAt', 'item'], [favorite]);
}

export function deleteFavorite(executor, kind, refId) {
  return executor.run('DELETE FROM favorites WHERE kind = ? AND refId = ?', [kind, refId]);
}

export async function listFavoriteIds(executor, kind) {
  const rows = await executor.getAll('SELECT refId FROM favorites WHERE kind = ?', [kind]);
  return rows.map((row) => row.refId);
}

/** Returns the stored copies of the favorite verses or meditations, newest first. */
export async function listFavoriteItems(executor, kind) {
  const rows = await executor.getAll(
    'SELECT item FROM favorites WHERE kind = ? ORDER BY createdAt DESC',
    [kind],
  );
  return rows.map((row) => JSON.parse(row.item));
}
