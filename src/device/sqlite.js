import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { excludeFromBackup } from './backupExclusion';

export async function openDatabase() {
  await excludeFromBackup(defaultDatabaseDirectory);
  return openDatabaseAsync('stillbrook.db');
}
