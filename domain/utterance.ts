import type { CalendarDate } from './calendarDate';
import { toSingleLine, truncateText } from './text';

export const MAX_UTTERANCE_LENGTH = 2000;

const UP_TO_LAST_SENTENCE_END = /^.*(?:[。！？]|[.!?]\s)/su;
const UP_TO_LAST_SPACE = /^.*\s/su;

export type Utterance = {
  id: string;
  meetingId: string;
  seq: number;
  text: string;
  spokenAt: string;
  /** The local calendar date of the Start or Resume that preceded the utterance. */
  referenceDate: CalendarDate;
  /** Partial results are never stored. */
  final: true;
};

/** Splits a final result into texts of at most MAX_UTTERANCE_LENGTH. Blank text gives none. */
export function splitUtteranceText(text: string): string[] {
  const parts: string[] = [];
  let remainder = toSingleLine(text);
  while (remainder) {
    const prefix = truncateText(remainder, MAX_UTTERANCE_LENGTH);
    const part = prefix === remainder ? prefix : cutAtLastBoundary(prefix);
    parts.push(part.trim());
    remainder = remainder.slice(part.length).trim();
  }
  return parts;
}

function cutAtLastBoundary(text: string): string {
  return UP_TO_LAST_SENTENCE_END.exec(text)?.[0] ?? UP_TO_LAST_SPACE.exec(text)?.[0] ?? text;
}
