import {
  hasDevotionalLog,
  insertSessionLogOnce,
  listSessionLogs,
  updateMood,
  upsertSessionLog,
} from '../db/sessionLogs';
import { AppError } from '../domain/AppError';
import { createSessionLog } from '../domain/sessionLog';

/** Reading time above this is a screen that was left open. */
const MAX_READING_SEC = 600;

export function createSessionLogs({ database, device, events }) {
  let lastFailedLogId = null;

  async function publishAfter(write) {
    await write;
    events.publish('sessionLogs');
  }

  /** Returns the unsaved log of a session that starts now. */
  function createLog(fields) {
    return createSessionLog({ id: device.createId(), startedAt: new Date(), ...fields });
  }

  /** Publishes `sessionLogFailed` for the first failed write of each log. */
  async function saveProgress(log, { playedSec, completed }) {
    const durationSec = Math.round(playedSec);
    try {
      await publishAfter(upsertSessionLog(database, { ...log, durationSec, completed }));
    } catch (error) {
      if (log.id !== lastFailedLogId) events.publish('sessionLogFailed');
      lastFailedLogId = log.id;
      throw error;
    }
  }

  async function saveMood(logId, moodAfter) {
    const { changes } = await updateMood(database, logId, moodAfter);
    if (changes === 0) throw new AppError('session_not_saved', `Log ${logId} is not stored.`);
    events.publish('sessionLogs');
  }

  return {
    createLog,

    /** Call it at each checkpoint of a session: a killed app then still leaves one log. */
    saveProgress,

    completeDevotional: (devotional, readingSec) =>
      publishAfter(
        insertSessionLogOnce(database, {
          ...createLog({ kind: 'devotional', refId: devotional.id, title: devotional.title }),
          durationSec: Math.min(Math.round(readingSec), MAX_READING_SEC),
          completed: true,
        }),
      ),

    hasDevotionalLog: (devotionalId) => hasDevotionalLog(database, devotionalId),
    saveMood,
    listLogs: (page) => listSessionLogs(database, page),
  };
}
