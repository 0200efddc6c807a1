import { getDuplicateKey } from './text';

const MIN_RESET_SILENCE_MS = 1000;
const MIN_REVISION_OVERLAP = 0.5;
const MIN_REVISION_LENGTH_RATIO = 0.7;

function listBigrams(text: string): string[] {
  const bigramCount = Math.max(text.length - 1, 1);
  return Array.from({ length: bigramCount }, (_, index) => text.slice(index, index + 2));
}

/**
 * Tells a new segment from a revision. Some recognizers start a new partial after a pause without
 * a final for the previous one. A revision keeps most of the previous text; a new segment does
 * not. Character pairs are compared because Japanese has no spaces between words.
 */
export function isPartialReset(previousText: string, nextText: string, silenceMs: number): boolean {
  if (silenceMs < MIN_RESET_SILENCE_MS) {
    return false;
  }
  const previousKey = getDuplicateKey(previousText);
  const nextKey = getDuplicateKey(nextText);
  const bigrams = listBigrams(previousKey);
  const overlap = bigrams.filter(bigram => nextKey.includes(bigram)).length / bigrams.length;
  return (
    overlap < MIN_REVISION_OVERLAP ||
    nextKey.length < previousKey.length * MIN_REVISION_LENGTH_RATIO
  );
}
