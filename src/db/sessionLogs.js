const INSERT_LOG = `
  INSERT INTO session_logs
    (id, kind, refId, title, startedAt, localDate, durationSec, completed, moodAfter, source)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

function toParams(log) {
  return [
    log.id,
    log.kind,
    log.refId,
    log.title,
    log.startedAt,
    log.localDate,
    log.durationSec,
    Number(log.completed),
    log.moodAfter,
    log.source,
  ];
}

/** Stores a running session's log, or updates its duration and completion. */
export function upsertSessionLog(executor, log) {
  return executor.run(
    `${INSERT_LOG} ON CONFLICT (id) DO UPDATE
     SET durationSec = excluded.durationSec, completed = excluded.completed`,
    toParams(log),
  );
}

/** Does nothing if a log has the same id or belongs to the same devotional. */
export function insertSessionLogOnce(executor, log) {
  return executor.run(`${INSERT_LOG} ON CONFLICT DO NOTHING`, toParams(log));
}

export async function hasDevotionalLog(executor, devotionalId) {
  const row = await executor.getFirst(
    "SELECT id FROM session_logs WHERE kind = 'devotional' AND refId = ?",
    [devotionalId],
  );
  return row !== null;
}

export function updateMood(executor, id, moodAfter) {
  return executor.run('UPDATE session_logs SET moodAfter = ? WHERE id = ?', [moodAfter, id]);
}

/** Returns logs, newest first, that follow the log `after` in that order. */
export async function listSessionLogs(executor, { after, limit }) {
  const rows = await executor.getAll(
    `SELECT * FROM session_logs ${after ? 'WHERE (startedAt, id) < (?, ?)' : ''}
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    after ? [after.startedAt, after.id, limit] : [limit],
  );
  return rows.map((row) => ({ ...row, completed: Boolean(row.completed) }));
}

/** `averageMood` is null when no log in the range is rated. */
export function summarizeSessionLogs(executor, { firstDate, lastDate }) {
  return executor.getFirst(
    `SELECT total(durationSec) AS totalSec, avg(moodAfter) AS averageMood
     FROM session_logs WHERE localDate BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
}
