import type { Clock } from 'services/dependencies';

// React Native implements this global but does not declare its type.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
  scheduleTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
