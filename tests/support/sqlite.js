import { Database } from 'node-sqlite3-wasm';

/** A real in-memory SQLite database behind the part of expo-sqlite's interface that the app uses. */
export function createSqliteConnection() {
  const database = new Database();
  return {
    execAsync: async (script) => database.exec(script),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
    getFirstAsync: async (sql, params) => database.get(sql, params),
    isInTransactionAsync: async () => database.inTransaction,
  };
}
