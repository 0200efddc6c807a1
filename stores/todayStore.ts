import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDays, type CalendarDate, toLocalDate, toLocalTime } from 'domain/calendarDate';
import type { AppDependencies } from 'services/dependencies';
import { createTimer } from 'services/timer';

export type TodayStore = StoreApi<CalendarDate> & { dispose: () => void };

/** Holds the local calendar date, refreshed at midnight and whenever the app's visibility changes. */
export function createTodayStore({ clock, platform }: AppDependencies): TodayStore {
  const store = createStore(() => toLocalDate(clock.getCurrentTime()));
  const midnightTimer = createTimer(clock);

  function refreshToday(): void {
    const now = clock.getCurrentTime();
    const today = toLocalDate(now);
    store.setState(today);
    midnightTimer.schedule(refreshToday, toLocalTime(addDays(today, 1)).getTime() - now.getTime());
  }

  refreshToday();
  const unsubscribe = platform.subscribeToAppVisibility(refreshToday);
  return {
    ...store,
    dispose: () => {
      unsubscribe();
      midnightTimer.cancel();
    },
  };
}
