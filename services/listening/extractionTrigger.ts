import type { Clock } from 'services/dependencies';
import { createTimer } from 'services/timer';

const EXTRACTION_INTERVAL_MS = 60_000;
const EXTRACTION_UTTERANCE_COUNT = 8;

export type ExtractionTrigger = {
  /** Starts counting seconds and utterances from now. */
  restart: () => void;
  countUtterance: () => void;
  cancel: () => void;
};

/** Calls `onTrigger` after 60 seconds or 8 utterances, but never without a new utterance. */
export function createExtractionTrigger(clock: Clock, onTrigger: () => void): ExtractionTrigger {
  const intervalTimer = createTimer(clock);
  let utteranceCount = 0;
  let hasIntervalElapsed = false;

  function triggerIfDue(): void {
    if (utteranceCount >= (hasIntervalElapsed ? 1 : EXTRACTION_UTTERANCE_COUNT)) {
      restartInterval();
      onTrigger();
    }
  }

  function cancelInterval(): void {
    utteranceCount = 0;
    hasIntervalElapsed = false;
    intervalTimer.cancel();
  }

  function restartInterval(): void {
    cancelInterval();
    intervalTimer.schedule(() => {
      hasIntervalElapsed = true;
      triggerIfDue();
    }, EXTRACTION_INTERVAL_MS);
  }

  return {
    restart: restartInterval,
    countUtterance: () => {
      utteranceCount += 1;
      triggerIfDue();
    },
    cancel: cancelInterval,
  };
}
