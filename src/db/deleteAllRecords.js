/** Empties every table, including any that a later migration adds. */
export function deleteAllRecords(database) {
  return database.runTransaction(async (transaction) => {
    const tables = await transaction.getAll(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const { name } of tables) await transaction.run(`DELETE FROM ${name}`);
  });
}
