import { AppError } from '../domain/AppError';
import { migrations as allMigrations } from './migrations';

/**
 * @typedef {object} Executor What a repository takes: the database or one of its transactions.
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, params?: unknown[]) => Promise<object | null>} getFirst
 * @property {(sql: string, params?: unknown[]) => Promise<{changes: number}>} run
 * @property {(script: string) => Promise<void>} exec
 */

/** @returns {Executor} */
function createExecutor(withConnection) {
  return {
    getAll: (sql, params = []) => withConnection((open) => open.getAllAsync(sql, params)),
    getFirst: (sql, params = []) => withConnection((open) => open.getFirstAsync(sql, params)),
    run: (sql, params = []) => withConnection((open) => open.runAsync(sql, params)),
    exec: (script) => withConnection((open) => open.execAsync(script)),
  };
}

async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(createExecutor((operation) => operation(connection)));
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** Each migration commits together with its number, so a failed one leaves no trace. */
async function applyMigrations(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (version > migrations.length) {
    const message = `Database version ${version} is above the supported ${migrations.length}.`;
    throw new AppError('database_too_new', message);
  }
  for (let index = version; index < migrations.length; index += 1) {
    await runTransaction(connection, (transaction) =>
      transaction.exec(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

function translateError(error) {
  if (!error.message?.includes('database or disk is full')) return error;
  return new AppError('storage_full', 'SQLite could not write: the disk is full.', {
    cause: error,
  });
}

/**
 * Opens and migrates the database on first use. Operations run one at a time on one connection,
 * because expo-sqlite would let a concurrent query join an open transaction.
 */
export function createDatabase(openConnection, migrations = allMigrations) {
  let connection = null;
  let isMigrated = false;
  let queueTail = Promise.resolve();

  async function getConnection() {
    connection ??= await openConnection();
    if (!isMigrated) {
      // Overwrites deleted text in the file.
      await connection.execAsync('PRAGMA secure_delete = ON');
      // Up to 16 MB, so that the search index stays in memory from one keystroke to the next.
      await connection.execAsync('PRAGMA cache_size = -16000');
      await applyMigrations(connection, migrations);
      isMigrated = true;
    }
    return connection;
  }

  function enqueueOperation(operation) {
    const result = queueTail
      .then(getConnection)
      .then(operation)
      .catch((error) => Promise.reject(translateError(error)));
    queueTail = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  return {
    ...createExecutor(enqueueOperation),
    /** `task` must use the executor that it is given: the database itself is blocked meanwhile. */
    runTransaction: (task) => enqueueOperation((open) => runTransaction(open, task)),
  };
}
