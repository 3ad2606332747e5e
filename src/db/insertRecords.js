/**
 * Inserts `records` with one statement, replacing rows that have the same key. Booleans are stored
 * as 0 or 1, and arrays and objects as JSON. `table` and `columns` are constants of the caller.
 */
export function insertRecords(executor, table, columns, records) {
  const values = columns.map((column) => `value ->> '${column}'`);
  return executor.run(
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}
