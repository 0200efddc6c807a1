import type { Clock } from 'services/dependencies';

/** Holds at most one pending timeout. */
export type Timer = {
  /** Replaces the pending timeout. */
  schedule: (callback: () => void, delayMs: number) => void;
  cancel: () => void;
};

export function createTimer(clock: Clock): Timer {
  let cancelTimeout: (() => void) | undefined;
  return {
    schedule: (callback, delayMs) => {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(callback, delayMs);
    },
    cancel: () => cancelTimeout?.(),
  };
}
