import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import type { DatabaseConnection, SqlRow } from 'database/connection';

// `location` is relative to Application Support on iOS and to the files directory on Android.
// The native projects exclude both from backups.
const DATABASE_OPTIONS = { name: 'kimari.sqlite', location: 'database' };

// Android can recreate its activity, and so mount App again, within one JavaScript runtime.
let currentDatabase: NitroSQLiteConnection | null = null;

function openDatabase(): NitroSQLiteConnection {
  try {
    return open(DATABASE_OPTIONS);
  } catch (error) {
    if (!String(error).includes('is already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_OPTIONS.name);
    return open(DATABASE_OPTIONS);
  }
}

export function openSqliteConnection(): DatabaseConnection {
  currentDatabase ??= openDatabase();
  const database = currentDatabase;
  return {
    execute: (sql, parameters) => database.execute<SqlRow>(sql, parameters).rows._array,
    close: () => {
      database.close();
      currentDatabase = null;
    },
  };
}
