import { deleteAllRecords } from '../db/deleteAllRecords';

export function createDataDeletion(context) {
  const { account, database, device, downloads, events, playback, reminders } = context;
  const { journalLock, watchSync, widgetSync } = context;

  return {
    /**
     * Returns the app to its first launch. With `includesBackup` the account is deleted first, so
     * that a failure there leaves everything in place for another attempt.
     */
    async deleteAllData({ includesBackup }) {
      // Deleting the settings turns the lock off, and a sign-in would then restore the journal.
      await journalLock.requireAccess();
      if (includesBackup) await account.deleteAccount();
      else await account.signOut();

      playback.closeSession();
      downloads.clear();
      device.sharing.removeTemporaryFiles();
      await deleteAllRecords(database);
      try {
        await Promise.all([reminders.clear(), widgetSync.clear(), watchSync.clear()]);
      } finally {
        events.publish('dataDeleted');
      }
    },
  };
}
