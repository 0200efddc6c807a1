import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TableName } from 'database/database';
import type { ServiceContext } from 'services/serviceContext';
import type { Unsubscribe } from 'utils/emitter';

export type Query<Parameters, Result> = {
  /** Every table that `read` selects from. */
  tables: TableName[];
  read: (context: ServiceContext, parameters: Parameters) => Result;
};

type QueryStore<Result> = StoreApi<{ result: Result }> & { followChanges: () => Unsubscribe };

/** Holds a query's result. While it follows changes, each commit to one of its tables reruns it. */
export function createQueryStore<Parameters, Result>(
  context: ServiceContext,
  query: Query<Parameters, Result>,
  parameters: Parameters,
): QueryStore<Result> {
  const { database } = context;
  const initialCommitCount = database.getCommitCount();
  const store = createStore(() => ({ result: query.read(context, parameters) }));

  function refreshResult(): void {
    const result = query.read(context, parameters);
    if (!isEqual(result, store.getState().result)) {
      store.setState({ result });
    }
  }

  return {
    ...store,
    followChanges: () => {
      if (database.getCommitCount() !== initialCommitCount) {
        refreshResult();
      }
      return database.subscribe(changedTables => {
        if (changedTables.some(table => query.tables.includes(table))) {
          refreshResult();
        }
      });
    },
  };
}
