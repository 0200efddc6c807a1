import type * as SqliteConnectionModule from 'adapters/sqliteConnection';

// Only the native object is a mock, so nitro-sqlite's own JavaScript runs.
const mockNativeSqlite = { open: jest.fn(), close: jest.fn(), execute: jest.fn() };
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));

/** Loads the adapter as a JavaScript reload does: module state is new and native state is kept. */
function loadAdapter(): typeof SqliteConnectionModule {
  jest.resetModules();
  return require('adapters/sqliteConnection');
}

beforeEach(() => {
  let isOpen = false;
  mockNativeSqlite.open.mockReset().mockImplementation(name => {
    if (isOpen) {
      throw new Error(
        `Database ${name} is already open. There is already a connection to the database.`,
      );
    }
    isOpen = true;
  });
  mockNativeSqlite.close.mockReset().mockImplementation(() => {
    isOpen = false;
  });
  mockNativeSqlite.execute.mockReset().mockImplementation(name => {
    if (!isOpen) {
      throw new Error(`${name} is not open`);
    }
    return { results: [{ value: 1 }] };
  });
});

test('opens the database in its own directory', () => {
  loadAdapter().openSqliteConnection();

  expect(mockNativeSqlite.open).toHaveBeenCalledWith('kimari.sqlite', 'database');
});

test('passes parameters separately from the SQL', () => {
  loadAdapter().openSqliteConnection().execute('SELECT ?, ?', ["O'Neil", null]);

  expect(mockNativeSqlite.execute).toHaveBeenCalledWith('kimari.sqlite', 'SELECT ?, ?', [
    "O'Neil",
    null,
  ]);
});

test('returns rows as an array', () => {
  const connection = loadAdapter().openSqliteConnection();

  expect(connection.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test("throws with SQLite's message when a statement fails", () => {
  const connection = loadAdapter().openSqliteConnection();
  mockNativeSqlite.execute.mockImplementation(() => {
    throw new Error('[NativeNitroSQLiteException][SqlExecutionError] database or disk is full');
  });

  expect(() => connection.execute('COMMIT')).toThrow('database or disk is full');
});

test('throws when the file cannot be opened', () => {
  mockNativeSqlite.open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  expect(() => loadAdapter().openSqliteConnection()).toThrow('unable to open database file');
});

test('reopens the database after a JavaScript reload', () => {
  loadAdapter().openSqliteConnection();

  const connection = loadAdapter().openSqliteConnection();

  expect(connection.execute('SELECT 1 AS value')).toHaveLength(1);
});

test('reopens the database after close()', () => {
  const { openSqliteConnection } = loadAdapter();
  openSqliteConnection().close();

  expect(openSqliteConnection().execute('SELECT 1 AS value')).toHaveLength(1);
});

test('reuses a connection that is still open', () => {
  const { openSqliteConnection } = loadAdapter();
  openSqliteConnection();

  openSqliteConnection();

  expect(mockNativeSqlite.open).toHaveBeenCalledTimes(1);
});
