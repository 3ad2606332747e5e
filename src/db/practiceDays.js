// A practice day is a local date with at least one completed log. Triggers fill the table.

export async function listPracticeDates(executor, { firstDate, lastDate }) {
  const rows = await executor.getAll(
    'SELECT localDate FROM practice_days WHERE localDate BETWEEN ? AND ? ORDER BY localDate',
    [firstDate, lastDate],
  );
  return rows.map((row) => row.localDate);
}

/** Counts the consecutive practice days that end on the practice day `lastDate`. */
export async function countConsecutiveDays(executor, lastDate) {
  const row = await executor.getFirst(
    `WITH RECURSIVE streak (day) AS (
       SELECT ?
       UNION ALL
       SELECT localDate FROM streak JOIN practice_days ON localDate = date(day, '-1 day')
     )
     SELECT count(*) AS dayCount FROM streak`,
    [lastDate],
  );
  return row.dayCount;
}

export async function countLongestStreak(executor) {
  // Within a streak, the day number minus the row number is constant.
  const row = await executor.getFirst(
    `SELECT count(*) AS dayCount FROM (
       SELECT julianday(localDate) - row_number() OVER (ORDER BY localDate) AS streakKey
       FROM practice_days
     )
     GROUP BY streakKey ORDER BY dayCount DESC LIMIT 1`,
  );
  return row?.dayCount ?? 0;
}
