import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/**
 * Keeps a directory and its contents out of iCloud backups, and creates it if it is missing.
 * On Android the manifest already disables backup for the whole app.
 *
 * @param {string} directoryUriOrPath A `file://` URI or an absolute path.
 */
export async function excludeFromBackup(directoryUriOrPath) {
  if (Platform.OS === 'ios') {
    await requireNativeModule('BackupExclusion').excludeDirectory(directoryUriOrPath);
  }
}
