import { mergeWithBuiltInPatterns } from '../domain/breathing';
import { insertRecords } from './insertRecords';

const COLUMNS = ['id', 'name', 'inhale', 'hold1', 'exhale', 'hold2'];

export async function replaceBreathingPatterns(executor, patterns) {
  await executor.run('DELETE FROM breathing_patterns');
  await insertRecords(executor, 'breathing_patterns', COLUMNS, patterns);
}

export async function listBreathingPatterns(executor) {
  const rows = await executor.getAll('SELECT * FROM breathing_patterns ORDER BY rowid');
  return mergeWithBuiltInPatterns(rows);
}
