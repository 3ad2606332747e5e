import { insertRecords } from './insertRecords';

const COLUMNS = [
  'date',
  'id',
  'title',
  'passageRef',
  'passageText',
  'translation',
  'reflection',
  'actionStep',
  'promptId',
];

/** Replaces the devotionals from the first date in `devotionals` onward, and keeps earlier ones. */
export async function replaceDevotionals(executor, devotionals) {
  const [firstDate = null] = devotionals.map(({ date }) => date).sort();
  await executor.run('DELETE FROM devotionals WHERE date >= ?', [firstDate]);
  await insertRecords(executor, 'devotionals', COLUMNS, devotionals);
}

export function getDevotional(executor, localDate) {
  return executor.getFirst('SELECT * FROM devotionals WHERE date = ?', [localDate]);
}

export function listDevotionalsBefore(executor, localDate, limit) {
  return executor.getAll('SELECT * FROM devotionals WHERE date < ? ORDER BY date DESC LIMIT ?', [
    localDate,
    limit,
  ]);
}
