import { isPartialReset } from 'domain/partialResult';
import type { Clock } from 'services/dependencies';

export type SegmentListener = {
  onPartial: (text: string) => void;
  onFinal: (text: string) => void;
};

export type SegmentBuffer = {
  /** Returns false if `text` is blank or repeats the outstanding partial. */
  updatePartial: (text: string) => boolean;
  /** Ends the segment with `text`, or with the outstanding partial if `text` is blank. */
  finalizeSegment: (text?: string) => void;
};

/** Holds the outstanding partial, and reports each segment of speech as final exactly once. */
export function createSegmentBuffer(clock: Clock, listener: SegmentListener): SegmentBuffer {
  let partialText = '';
  let lastChangeMs = 0;

  function finalizeSegment(text = ''): void {
    const finalText = text.trim() || partialText;
    partialText = '';
    if (finalText) {
      listener.onPartial('');
      listener.onFinal(finalText);
    }
  }

  function updatePartial(text: string): boolean {
    const previousText = partialText;
    const nextText = text.trim();
    if (!nextText || nextText === previousText) {
      return false;
    }
    const silenceMs = clock.getMonotonicMs() - lastChangeMs;
    // Assigned before onFinal, which can stop recognition and so finalize nextText too.
    partialText = nextText;
    lastChangeMs = clock.getMonotonicMs();
    listener.onPartial(nextText);
    if (previousText && isPartialReset(previousText, nextText, silenceMs)) {
      listener.onFinal(previousText);
    }
    return true;
  }

  return { updatePartial, finalizeSegment };
}
