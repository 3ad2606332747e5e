import { insertRecords } from './insertRecords';

const SUMMARY_COLUMNS = [
  'id',
  'title',
  'summary',
  'theme',
  'durationSec',
  'scriptureRef',
  'scriptureText',
  'translation',
  'audioUrl',
  'audioBytes',
];

export async function replaceMeditations(executor, meditations) {
  await executor.run('DELETE FROM meditations');
  await insertRecords(executor, 'meditations', [...SUMMARY_COLUMNS, 'captions'], meditations);
}

/** Returns every meditation without its captions. */
export function listMeditations(executor) {
  return executor.getAll(`SELECT ${SUMMARY_COLUMNS.join(', ')} FROM meditations ORDER BY title`);
}

export async function getMeditation(executor, id) {
  const row = await executor.getFirst('SELECT * FROM meditations WHERE id = ?', [id]);
  return row && { ...row, captions: JSON.parse(row.captions) };
}
