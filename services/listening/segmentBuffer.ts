import { isPartialReset } from 'domain/partialResult';
import { getDuplicateKey } from 'domain/text';
import type { Clock } from 'services/dependencies';

export type SegmentListener = {
  onPartial: (text: string) => void;
  onFinal: (text: string) => void;
};

export type SegmentBuffer = {
  /**
   * Takes a partial or final result as the current segment's text. Returns false if `text` is
   * blank or unchanged. See isPartialReset for `isResetExpected`.
   */
  updateSegment: (text: string, isResetExpected: boolean) => boolean;
  finalizeSegment: () => void;
};

/** Holds the outstanding partial, and reports each segment of speech as final exactly once. */
export function createSegmentBuffer(clock: Clock, listener: SegmentListener): SegmentBuffer {
  let segmentText = '';
  let lastWordChangeMs = 0;

  function finalizeSegment(): void {
    const finalText = segmentText;
    segmentText = '';
    if (finalText) {
      listener.onPartial('');
      listener.onFinal(finalText);
    }
  }

  function updateSegment(text: string, isResetExpected: boolean): boolean {
    const previousText = segmentText;
    const nextText = text.trim();
    if (!nextText || nextText === previousText) {
      return false;
    }
    const silenceMs = clock.getMonotonicMs() - lastWordChangeMs;
    // Punctuation is added during a pause, so it does not end the silence.
    if (getDuplicateKey(nextText) !== getDuplicateKey(previousText)) {
      lastWordChangeMs = clock.getMonotonicMs();
    }
    // Assigned before onFinal, which can stop recognition and so finalize nextText too.
    segmentText = nextText;
    listener.onPartial(nextText);
    if (previousText && isPartialReset({ previousText, nextText, silenceMs, isResetExpected })) {
      listener.onFinal(previousText);
    }
    return true;
  }

  return { updateSegment, finalizeSegment };
}
