import { createDatabase } from '../../src/db/database';
import { insertRecords } from '../../src/db/insertRecords';
import { getMetadata, setMetadata } from '../../src/db/metadata';
import { migrations } from '../../src/db/migrations';
import { getSettings, updateSettings } from '../../src/db/settings';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createSqliteConnection } from '../support/sqlite';

const CREATE_NOTES = 'CREATE TABLE notes (id TEXT PRIMARY KEY, value)';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN title TEXT';
const FAILING_MIGRATION = `${ADD_COLUMN}; DELETE FROM notes; DROP TABLE missing_table`;

let connection;

beforeEach(() => {
  connection = createSqliteConnection();
});

const openDatabase = (migrationList) => createDatabase(async () => connection, migrationList);
const insertNote = (executor, id) => executor.run('INSERT INTO notes (id) VALUES (?)', [id]);
const listNotes = (executor) => executor.getAll('SELECT * FROM notes ORDER BY id');

async function getSchemaVersion() {
  return (await connection.getFirstAsync('PRAGMA user_version')).user_version;
}

describe('migrations', () => {
  test('the first query applies every migration', async () => {
    await openDatabase().getAll('SELECT * FROM session_logs');

    expect(await getSchemaVersion()).toBe(migrations.length);
  });

  test('an upgrade applies only the new migration and keeps the rows', async () => {
    await insertNote(openDatabase([CREATE_NOTES]), 'a');

    const notes = await listNotes(openDatabase([CREATE_NOTES, ADD_COLUMN]));

    expect(notes).toEqual([{ id: 'a', value: null, title: null }]);
  });

  test('a migration that fails halfway leaves the schema, rows and version unchanged', async () => {
    await insertNote(openDatabase([CREATE_NOTES]), 'a');

    const upgrade = listNotes(openDatabase([CREATE_NOTES, FAILING_MIGRATION]));

    await expect(upgrade).rejects.toThrow('no such table: missing_table');
    expect(await getSchemaVersion()).toBe(1);
    expect(await listNotes(openDatabase([CREATE_NOTES]))).toEqual([{ id: 'a', value: null }]);
  });

  test('the next query retries a failed migration', async () => {
    const database = openDatabase([CREATE_NOTES, FAILING_MIGRATION]);
    await expect(listNotes(database)).rejects.toThrow('missing_table');
    await connection.execAsync('CREATE TABLE missing_table (id)');

    await listNotes(database);

    expect(await getSchemaVersion()).toBe(2);
  });

  test('a database from a newer app is refused and not written to', async () => {
    const newerDatabase = openDatabase([CREATE_NOTES, ADD_COLUMN]);
    await insertNote(newerDatabase, 'a');

    const write = insertNote(openDatabase([CREATE_NOTES]), 'b');

    await expect(write).rejects.toMatchObject({ code: 'database_too_new' });
    expect(await listNotes(newerDatabase)).toMatchObject([{ id: 'a' }]);
  });
});

describe('connection', () => {
  test('concurrent first queries open one connection', async () => {
    const openConnection = jest.fn(async () => connection);
    const database = createDatabase(openConnection, [CREATE_NOTES]);

    await Promise.all([listNotes(database), listNotes(database)]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test('the next query retries a failed open', async () => {
    const openConnection = jest.fn(async () => connection);
    openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
    const database = createDatabase(openConnection, [CREATE_NOTES]);

    await expect(listNotes(database)).rejects.toThrow('unable to open');

    expect(await listNotes(database)).toEqual([]);
  });
});

describe('transactions', () => {
  test('a rollback discards its own writes and keeps a concurrent write', async () => {
    const database = openDatabase([CREATE_NOTES]);

    const failedTransaction = database.runTransaction(async (transaction) => {
      await insertNote(transaction, 'inside');
      throw new Error('Task failed.');
    });
    const concurrentWrite = insertNote(database, 'outside');

    await expect(failedTransaction).rejects.toThrow('Task failed.');
    await concurrentWrite;
    expect(await listNotes(database)).toMatchObject([{ id: 'outside' }]);
  });

  test('a full disk rejects with storage_full and keeps the earlier rows', async () => {
    const database = openDatabase([CREATE_NOTES]);
    await insertNote(database, 'a');
    await database.exec('PRAGMA max_page_count = 5');

    const write = database.runTransaction((transaction) =>
      insertNote(transaction, 'x'.repeat(100_000)),
    );

    await expect(write).rejects.toMatchObject({ code: 'storage_full' });
    expect(await listNotes(database)).toMatchObject([{ id: 'a' }]);
  });
});

describe('insertRecords', () => {
  test.each([
    ['text with SQL syntax', "'); DROP TABLE notes; --", "'); DROP TABLE notes; --"],
    ['text with escapes and emoji', '“Él”\n\\ "🙏"', '“Él”\n\\ "🙏"'],
    ['numeric text', '007', '007'],
    ['a boolean', true, 1],
    ['an array', ['a', 1], '["a",1]'],
    ['a missing field', undefined, null],
  ])('stores %s', async (_name, value, expectedValue) => {
    const database = openDatabase([CREATE_NOTES]);

    await insertRecords(database, 'notes', ['id', 'value'], [{ id: 'a', value }]);

    expect(await listNotes(database)).toEqual([{ id: 'a', value: expectedValue }]);
  });
});

test('stored settings keep their types and override only their own defaults', async () => {
  const database = openDatabase();
  const changes = { hapticsOn: false, textScale: 1.15, pushToken: '123', backgroundSound: null };

  await updateSettings(database, changes);

  expect(await getSettings(database)).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});

test('metadata is null until it is set, then holds the last value', async () => {
  const database = openDatabase();
  expect(await getMetadata(database, 'revision')).toBeNull();

  await setMetadata(database, 'revision', 7);
  await setMetadata(database, 'revision', 0);

  expect(await getMetadata(database, 'revision')).toBe(0);
});
