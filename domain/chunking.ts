import { countCharacters } from './text';
import type { Utterance } from './utterance';

/** The most transcript characters in one TODO chunk or chunk summary request. */
export const MAX_CHUNK_LENGTH = 8000;
/** A longer transcript is condensed into chunk summaries before the wrap-up. */
export const MAX_FULL_TRANSCRIPT_LENGTH = 60_000;

/** Both ends are inclusive. */
export type SeqRange = { fromSeq: number; toSeq: number };

/** Splits consecutive utterances into ranges of limited length that each have one reference date. */
export function splitIntoChunks(
  utterances: Pick<Utterance, 'seq' | 'text' | 'referenceDate'>[],
): SeqRange[] {
  const chunks: SeqRange[] = [];
  let chunkLength = 0;
  utterances.forEach((utterance, index) => {
    const chunk = chunks.at(-1);
    const length = countCharacters(utterance.text);
    const isSameDate = utterance.referenceDate === utterances[index - 1]?.referenceDate;
    if (chunk && isSameDate && chunkLength + length <= MAX_CHUNK_LENGTH) {
      chunk.toSeq = utterance.seq;
      chunkLength += length;
    } else {
      chunks.push({ fromSeq: utterance.seq, toSeq: utterance.seq });
      chunkLength = length;
    }
  });
  return chunks;
}

/** Returns the parts of 1 to `lastSeq` that none of the disjoint `coveredRanges` includes. */
export function findUncoveredRanges(coveredRanges: SeqRange[], lastSeq: number): SeqRange[] {
  const gaps: SeqRange[] = [];
  let fromSeq = 1;
  for (const range of [...coveredRanges].sort((left, right) => left.fromSeq - right.fromSeq)) {
    gaps.push({ fromSeq, toSeq: range.fromSeq - 1 });
    fromSeq = range.toSeq + 1;
  }
  gaps.push({ fromSeq, toSeq: lastSeq });
  return gaps.filter(gap => gap.fromSeq <= gap.toSeq);
}
