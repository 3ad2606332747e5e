import { DEFAULT_SETTINGS } from '../domain/settings';
import { insertRecords } from './insertRecords';

export async function getSettings(executor) {
  const rows = await executor.getAll('SELECT key, value FROM settings');
  const stored = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...stored };
}

export function updateSettings(executor, changes) {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  return insertRecords(executor, 'settings', ['key', 'value'], rows);
}
