import type { DatabaseConnection } from 'database/connection';
import type { AppDependencies } from 'services/dependencies';

function throwSqliteError(): never {
  throw new Error('SQLITE_IOERR: disk I/O error');
}

/** Answers statements that contain `sqlPart` with `execute` instead of the database. */
function interceptStatement(
  dependencies: AppDependencies,
  sqlPart: string,
  execute: DatabaseConnection['execute'],
): AppDependencies {
  const connection = dependencies.openConnection();
  return {
    ...dependencies,
    openConnection: () => ({
      ...connection,
      execute: (sql, parameters) =>
        sql.includes(sqlPart) ? execute(sql) : connection.execute(sql, parameters),
    }),
  };
}

/** Conditions that exist before the app starts. */
export const LAUNCH_MODES = {
  normal: dependencies => dependencies,
  noEndpoint: dependencies => ({ ...dependencies, analysisClient: null }),
  unreadableDatabase: dependencies => ({ ...dependencies, openConnection: throwSqliteError }),
  newerDatabase: dependencies =>
    interceptStatement(dependencies, 'user_version', () => [{ user_version: 999 }]),
  renderError: dependencies =>
    interceptStatement(dependencies, 'ORDER BY startedAt', throwSqliteError),
} satisfies Record<string, (dependencies: AppDependencies) => AppDependencies>;

export type LaunchMode = keyof typeof LAUNCH_MODES;
