import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from 'hooks/useRuntime';
import { createQueryStore, type Query } from 'stores/queryStore';

/** Returns the current result of `query`. `parameters` are compared by value, as JSON. */
export default function useQuery<Parameters, Result>(
  query: Query<Parameters, Result>,
  parameters: NoInfer<Parameters>,
): Result {
  const services = useServices();
  const parametersJson = JSON.stringify(parameters);
  const store = useMemo(
    () => createQueryStore(services, query, JSON.parse(parametersJson)),
    [parametersJson, query, services],
  );
  useLayoutEffect(() => store.followChanges(), [store]);
  return useStore(store, state => state.result);
}
