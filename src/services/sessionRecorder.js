import { isSessionCompleted } from '../domain/sessionLog';

const CHECKPOINT_INTERVAL_SEC = 10;

/**
 * Keeps the one log of a timed session up to date. It saves at checkpoints, so that a killed app
 * still leaves the log. A session that played nothing has none.
 */
export function createSessionRecorder({ sessionLogs, runInBackground }, { plannedSec, ...fields }) {
  let log = null;
  let playedSec = 0;
  let savedSec = 0;
  let hasFailedWrite = false;

  const isCompleted = (seconds) => isSessionCompleted(seconds, plannedSec);

  async function writeProgress(progress) {
    try {
      await sessionLogs.saveProgress(log, progress);
      hasFailedWrite = false;
    } catch (error) {
      hasFailedWrite = true;
      throw error;
    }
  }

  function save() {
    if (playedSec === savedSec && !hasFailedWrite) return;
    savedSec = playedSec;
    const progress = { playedSec, completed: isCompleted(playedSec) };
    runInBackground(`save ${log.kind} log`, () => writeProgress(progress));
  }

  return {
    save,
    getPlayedSec: () => playedSec,
    getResult: () => ({ logId: log?.id, playedSec, completed: isCompleted(playedSec) }),
    setPlayedSec(seconds) {
      if (seconds === 0) return;
      // A session that was opened but could not play belongs to the day on which it does.
      log ??= sessionLogs.createLog({
        ...fields,
        startedAt: new Date(Date.now() - seconds * 1000),
      });
      playedSec = seconds;
      const isCheckpoint =
        savedSec === 0 ||
        playedSec - savedSec >= CHECKPOINT_INTERVAL_SEC ||
        isCompleted(playedSec) !== isCompleted(savedSec);
      if (isCheckpoint) save();
    },
  };
}
