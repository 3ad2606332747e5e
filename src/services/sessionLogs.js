import {
  hasDevotionalLog,
  insertSessionLogOnce,
  listSessionLogs,
  updateMood,
  upsertSessionLog,
} from '../db/sessionLogs';
import { createSessionLog } from '../domain/sessionLog';

/** Reading time above this is a screen that was left open. */
const MAX_READING_SEC = 600;

export function createSessionLogs({ database, device, events }) {
  async function publishAfter(write) {
    await write;
    events.publish('sessionLogs');
  }

  /** Returns the unsaved log of a session that starts now. */
  function createLog(fields) {
    return createSessionLog({ id: device.createId(), startedAt: new Date(), ...fields });
  }

  return {
    createLog,

    /** Call it at each checkpoint of a session: a killed app then still leaves one log. */
    saveProgress: (log, { playedSec, completed }) =>
      publishAfter(
        upsertSessionLog(database, { ...log, durationSec: Math.round(playedSec), completed }),
      ),

    completeDevotional: (devotional, readingSec) =>
      publishAfter(
        insertSessionLogOnce(database, {
          ...createLog({ kind: 'devotional', refId: devotional.id, title: devotional.title }),
          durationSec: Math.min(Math.round(readingSec), MAX_READING_SEC),
          completed: true,
        }),
      ),

    hasDevotionalLog: (devotionalId) => hasDevotionalLog(database, devotionalId),
    saveMood: (logId, moodAfter) => publishAfter(updateMood(database, logId, moodAfter)),
    listLogs: (page) => listSessionLogs(database, page),
  };
}
