import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from 'hooks/useRuntime';
import { createSearchStore, type SearchState } from 'stores/searchStore';

/** Searches only while the screen is focused, and refreshes on return and when a TODO changes. */
export default function useSearch(): SearchState {
  const services = useServices();
  const [store] = useState(() => createSearchStore(services));

  useFocusEffect(
    useCallback(() => {
      const { cancelSearch, refreshResults } = store.getState();
      refreshResults();
      const unsubscribe = services.database.subscribe(changedTables => {
        if (changedTables.includes('todos')) {
          refreshResults();
        }
      });
      return () => {
        unsubscribe();
        cancelSearch();
      };
    }, [services, store]),
  );

  return useStore(store);
}
