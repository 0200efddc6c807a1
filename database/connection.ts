export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement synchronously and returns its rows. Throws on any SQLite error. */
  execute(sql: string, parameters?: SqlValue[]): SqlRow[];
  close(): void;
}
