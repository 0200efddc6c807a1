import type { StoreApi } from 'zustand/vanilla';

import { type AppServices, startServices } from 'services/appServices';
import type { AppDependencies } from 'services/dependencies';
import type { TransientState } from 'services/serviceContext';
import { createTodayStore, type TodayStore } from 'stores/todayStore';
import { createTransientStore } from 'stores/transientStore';

/** The services and app-wide stores of one launch. They run outside React. */
export type AppRuntime = {
  services: AppServices;
  transientStore: StoreApi<TransientState>;
  todayStore: TodayStore;
  dispose: () => void;
};

/** Throws if the database cannot be opened. */
export function startAppRuntime(dependencies: AppDependencies): AppRuntime {
  const transientStore = createTransientStore();
  const services = startServices(dependencies, transientStore.setState);
  const todayStore = createTodayStore(dependencies);
  return {
    services,
    transientStore,
    todayStore,
    dispose: () => {
      todayStore.dispose();
      services.dispose();
    },
  };
}
