import type { DatabaseConnection, SqlRow, SqlValue } from 'database/connection';
import { createEmitter, type Unsubscribe } from 'utils/emitter';

export const TABLE_NAMES = [
  'meetings',
  'utterances',
  'todos',
  'agendaItems',
  'wrapUps',
  'chunkSummaries',
  'pendingAnalyses',
  'settings',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** A record as SQLite stores it: booleans as 0 or 1, and lists as JSON. */
export type StoredRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean
    ? number
    : Entity[Key] extends string[]
      ? string
      : Entity[Key];
};

/** SQLite refused a write, typically because storage is full. The transaction was rolled back. */
export class DatabaseWriteError extends Error {}

export type Database = {
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Row[];
  /** Runs a statement that changes `tables`, in its own transaction unless one is open. */
  writeRows: (tables: readonly TableName[], sql: string, parameters?: SqlValue[]) => void;
  /** Inserts `row`, or updates the row that has its primary key. */
  saveRow: (table: TableName, primaryKey: string, row: SqlRow) => void;
  /** A nested call joins the open transaction. */
  runTransaction: (work: () => void) => void;
  vacuumFile: () => void;
  /** Counts the commits since the database was opened. */
  getCommitCount: () => number;
  /** Reports the changed tables after each commit. */
  subscribe: (listener: (changedTables: TableName[]) => void) => Unsubscribe;
  close: () => void;
};

export function createDatabase(connection: DatabaseConnection): Database {
  const commits = createEmitter<TableName[]>();
  let commitCount = 0;
  let transaction: { changedTables: Set<TableName> } | null = null;

  function executeWrite(sql: string, parameters?: SqlValue[]): void {
    try {
      connection.execute(sql, parameters);
    } catch (cause) {
      throw new DatabaseWriteError(`Statement failed: sql=${sql}`, { cause });
    }
  }

  function rollBackTransaction(): void {
    // SQLite rolls back by itself after some errors, and ROLLBACK fails outside a transaction.
    // SAVEPOINT opens one only if none is open.
    executeWrite('SAVEPOINT beforeRollback');
    executeWrite('ROLLBACK');
  }

  function runTransaction(work: () => void): void {
    if (transaction) {
      work();
      return;
    }
    const changedTables = new Set<TableName>();
    executeWrite('BEGIN');
    transaction = { changedTables };
    try {
      work();
      executeWrite('COMMIT');
    } catch (error) {
      rollBackTransaction();
      throw error;
    } finally {
      transaction = null;
    }
    commitCount += 1;
    commits.emit([...changedTables]);
  }

  function writeRows(tables: readonly TableName[], sql: string, parameters?: SqlValue[]): void {
    runTransaction(() => {
      executeWrite(sql, parameters);
      tables.forEach(table => transaction?.changedTables.add(table));
    });
  }

  function saveRow(table: TableName, primaryKey: string, row: SqlRow): void {
    const columns = Object.keys(row);
    const placeholders = columns.map(() => '?');
    // Assigning a referenced key, even its own value, makes SQLite scan the child tables.
    const assignments = columns
      .filter(column => column !== primaryKey)
      .map(column => `${column} = excluded.${column}`);
    writeRows(
      [table],
      `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
       ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join()}`,
      Object.values(row),
    );
  }

  return {
    selectRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.execute(sql, parameters) as Row[],
    writeRows,
    saveRow,
    runTransaction,
    vacuumFile: () => executeWrite('VACUUM'),
    getCommitCount: () => commitCount,
    subscribe: commits.subscribe,
    close: () => connection.close(),
  };
}

/** Runs `write` and returns false if SQLite refused it. Other errors propagate. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof DatabaseWriteError) {
      return false;
    }
    throw error;
  }
}
