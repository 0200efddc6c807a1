import { getDuplicateKey } from './text';

const MIN_RESET_SILENCE_MS = 1000;
const MIN_REVISION_OVERLAP = 0.5;
const MIN_REVISION_LENGTH_RATIO = 0.7;
/** A revision can rewrite all of a text this short: さとう becomes 佐藤. */
const MAX_REWRITABLE_LENGTH = 11;
const OPENING_LENGTH = 4;

type ResultChange = {
  previousText: string;
  nextText: string;
  /** The time since the words of `previousText` last changed. */
  silenceMs: number;
  /** True where the recognizer reports no final at a pause, so that resets are routine. */
  isResetExpected: boolean;
};

function listBigrams(text: string): string[] {
  const bigramCount = Math.max(text.length - 1, 1);
  return Array.from({ length: bigramCount }, (_, index) => text.slice(index, index + 2));
}

/** "It costs twenty five thousand dollars" becomes "It costs $25,000". */
function isNumberFormatting(previousKey: string, nextKey: string): boolean {
  const hasSameOpening = nextKey.startsWith(previousKey.slice(0, OPENING_LENGTH));
  return (
    hasSameOpening && nextKey.replace(/\D/g, '').length > previousKey.replace(/\D/g, '').length
  );
}

/**
 * Tells a new segment from a revision. Some recognizers start a new segment after a pause without
 * a final for the previous one. A revision keeps most of the previous text; a new segment does
 * not. Character pairs are compared because Japanese has no spaces between words.
 */
export function isPartialReset({
  previousText,
  nextText,
  silenceMs,
  isResetExpected,
}: ResultChange): boolean {
  const previousKey = getDuplicateKey(previousText);
  const nextKey = getDuplicateKey(nextText);
  const isRewritable = !isResetExpected && previousKey.length <= MAX_REWRITABLE_LENGTH;
  if (
    silenceMs < MIN_RESET_SILENCE_MS ||
    isRewritable ||
    isNumberFormatting(previousKey, nextKey)
  ) {
    return false;
  }
  const bigrams = listBigrams(previousKey);
  const overlap = bigrams.filter(bigram => nextKey.includes(bigram)).length / bigrams.length;
  return (
    overlap < MIN_REVISION_OVERLAP ||
    nextKey.length < previousKey.length * MIN_REVISION_LENGTH_RATIO
  );
}
