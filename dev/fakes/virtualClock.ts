import { createClock } from '@sinonjs/fake-timers';

import type { Clock } from 'services/dependencies';

export type VirtualClock = Clock & {
  /** Runs the timeouts that become due, and the promise callbacks between them. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Runs the timeouts that become due, synchronously. */
  runTimeouts: (durationMs: number) => void;
  /** Changes the wall clock without affecting monotonic time or timeouts. */
  setCurrentTime: (time: Date) => void;
};

export function createVirtualClock(startTime: Date): VirtualClock {
  const clock = createClock();
  let wallClockOffsetMs = startTime.getTime();
  return {
    getCurrentTime: () => new Date(clock.now + wallClockOffsetMs),
    getMonotonicMs: () => clock.now,
    scheduleTimeout: (callback, delayMs) => {
      const timeout = clock.setTimeout(callback, delayMs);
      return () => clock.clearTimeout(timeout);
    },
    advanceTime: async durationMs => {
      await clock.tickAsync(durationMs);
    },
    runTimeouts: clock.tick,
    setCurrentTime: time => {
      wallClockOffsetMs = time.getTime() - clock.now;
    },
  };
}
