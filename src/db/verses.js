import { insertRecords } from './insertRecords';

const COLUMNS = ['date', 'id', 'reference', 'text', 'translation'];

/** Replaces the verses from the first date in `verses` onward, and keeps earlier ones. */
export async function replaceVerses(executor, verses) {
  const [firstDate = null] = verses.map(({ date }) => date).sort();
  await executor.run('DELETE FROM verses WHERE date >= ?', [firstDate]);
  await insertRecords(executor, 'verses', COLUMNS, verses);
}

/** Returns the verse of `localDate`, or else the most recent earlier one, or null. */
export function getLatestVerse(executor, localDate) {
  return executor.getFirst('SELECT * FROM verses WHERE date <= ? ORDER BY date DESC LIMIT 1', [
    localDate,
  ]);
}

export function listVersesFrom(executor, localDate, limit) {
  return executor.getAll('SELECT * FROM verses WHERE date >= ? ORDER BY date LIMIT ?', [
    localDate,
    limit,
  ]);
}
