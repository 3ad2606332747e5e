import { insertSessionLogOnce } from '../db/sessionLogs';
import { buildWatchContext } from '../domain/watchContext';
import { parseWatchLog } from '../domain/watchLog';
import { i18n } from '../i18n';
import { createCoalescedTask } from './coalescedTask';
import { combineCleanups } from './eventBus';
import { listUpcomingVerses } from './upcomingVerses';

const VERSE_LIMIT = 32;

/** Sends a watch what it needs to run alone, and imports the logs of its sessions. */
export function createWatchSync({ catalog, database, device, events, runInBackground, settings }) {
  const sendContext = createCoalescedTask(async () => {
    const context = buildWatchContext({
      hapticsOn: (await settings.getSettings()).hapticsOn,
      patterns: await catalog.listBreathingPatterns(),
      verses: await listUpcomingVerses(database, VERSE_LIMIT),
      guidance: i18n.t('widgets.watchMeditation', { returnObjects: true }),
    });
    await device.watch.sendContext(JSON.stringify(context));
  });

  function parseValidLogs(messages) {
    return messages.flatMap(({ id, json }) => {
      try {
        return [parseWatchLog(json)];
      } catch (error) {
        device.reportError(`parse watch log ${id}`, error);
        return [];
      }
    });
  }

  const importLogs = createCoalescedTask(async () => {
    const messages = await device.watch.listPendingLogs();
    if (messages.length === 0) return;

    const logs = parseValidLogs(messages);
    await database.runTransaction(async (transaction) => {
      for (const log of logs) await insertSessionLogOnce(transaction, log);
    });
    events.publish('sessionLogs');
    // A malformed log is acknowledged too: sending it again cannot make it valid.
    await device.watch.acknowledgeLogs(messages.map(({ id }) => id));
  });

  const sendContextInBackground = () => runInBackground('update the watch', sendContext);

  function syncInBackground() {
    runInBackground('import watch logs', importLogs);
    sendContextInBackground();
  }

  return {
    /** Call it after the tables were emptied: the watch then receives the default settings. */
    clear: sendContextInBackground,

    start() {
      const stopListening = combineCleanups([
        device.watch.subscribe(syncInBackground),
        events.subscribe(['active'], syncInBackground),
        events.subscribe(['catalog', 'settings', 'dayChanged'], sendContextInBackground),
      ]);
      syncInBackground();
      return stopListening;
    },
  };
}
