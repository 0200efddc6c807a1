import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';

import type { DatabaseConnection, SqlRow, SqlValue } from 'database/connection';

export type WasmStorage = {
  /** Outlives each connection, as a database file does. */
  file: WasmDatabase;
  openConnection: () => DatabaseConnection;
  /** While true, writes fail as they do on a full disk. */
  isFull: boolean;
};

/** Throws on what nitro-sqlite would silently mishandle on a phone. */
function assertSupportedOnPhone(sql: string, parameters: SqlValue[]): void {
  if (sql.includes(';')) {
    throw new Error(`Only the first statement would run: sql=${sql}`);
  }
  const invalidIndex = parameters.findIndex(value =>
    typeof value === 'string' ? value.includes('\0') : typeof value !== 'number' && value !== null,
  );
  if (invalidIndex !== -1) {
    throw new Error(`Unsupported parameter: index=${invalidIndex}, sql=${sql}`);
  }
}

export function createWasmStorage(file: WasmDatabase): WasmStorage {
  const storage: WasmStorage = {
    file,
    isFull: false,
    openConnection: () => ({
      execute: (sql, parameters = []) => {
        assertSupportedOnPhone(sql, parameters);
        if (storage.isFull && /^(INSERT|UPDATE|DELETE|VACUUM)/.test(sql)) {
          throw new Error('SQLITE_FULL: database or disk is full');
        }
        const rows = file.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
        return rows.map(row => ({ ...row }) as SqlRow);
      },
      close: () => undefined,
    }),
  };
  return storage;
}
