import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { CalendarDate } from 'domain/calendarDate';
import type { AppServices } from 'services/appServices';
import type { TransientState } from 'services/serviceContext';
import type { AppRuntime } from 'stores/appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext ancestor');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useToday(): CalendarDate {
  return useStore(useRuntime().todayStore);
}

/** The component renders again only when the selected value changes. */
export function useTransientState<Value>(selectValue: (state: TransientState) => Value): Value {
  return useStore(useRuntime().transientStore, selectValue);
}

/** The stored status can still be `live` after a pause that full storage kept from being saved. */
export function useIsListening(meetingId: string): boolean {
  return useTransientState(state => state.listeningMeetingId === meetingId);
}
