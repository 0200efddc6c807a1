import type { DatabaseConnection } from 'database/connection';
import { createDatabase, type Database } from 'database/database';
import { MIGRATIONS } from 'database/migrations';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted text in the file.
  'PRAGMA secure_delete = ON',
  // Keeps text out of temporary files.
  'PRAGMA temp_store = MEMORY',
];

/** A later release of the app wrote the file. */
export class NewerSchemaError extends Error {}

/** Configures and migrates the database. On failure it closes the connection and deletes nothing. */
export function openDatabase(connection: DatabaseConnection, migrations = MIGRATIONS): Database {
  try {
    CONNECTION_PRAGMAS.forEach(pragma => connection.execute(pragma));
    const database = createDatabase(connection);
    applyMigrations(database, migrations);
    return database;
  } catch (error) {
    connection.close();
    throw error;
  }
}

function applyMigrations(database: Database, migrations: string[][]): void {
  const [row] = database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `Unsupported schema: storedVersion=${storedVersion}, supportedVersion=${migrations.length}`,
    );
  }
  if (storedVersion < migrations.length) {
    const statements = migrations.slice(storedVersion).flat();
    database.runTransaction(() => {
      statements.forEach(statement => database.writeRows([], statement));
      database.writeRows([], `PRAGMA user_version = ${migrations.length}`);
    });
  }
}
