import type { ChunkSummary } from './analysisContract';
import type { AnalysisFailure } from './analysisFailure';
import type { AgendaItem } from './meeting';
import { removeDuplicateTexts, toSingleLine } from './text';

export const WRAP_UP_SECTIONS = ['decisions', 'pending', 'nextAgenda'] as const;

export type WrapUpSection = (typeof WRAP_UP_SECTIONS)[number];

export type WrapUp = ChunkSummary & {
  meetingId: string;
  /** Null until the first wrap-up is complete. */
  generatedAt: string | null;
  /** Null when no model was called. */
  model: string | null;
  /** Why the meeting is `wrapFailed`. */
  errorMessage: AnalysisFailure | null;
  /** True if the user changed a section after `generatedAt`. */
  edited: boolean;
};

export function createEmptyWrapUp(meetingId: string): WrapUp {
  return {
    meetingId,
    decisions: [],
    pending: [],
    nextAgenda: [],
    generatedAt: null,
    model: null,
    errorMessage: null,
    edited: false,
  };
}

function normalizeItems(items: string[]): string[] {
  return removeDuplicateTexts(items.map(toSingleLine).filter(Boolean));
}

/** Builds the sections from a response. Unticked agenda items come first in Next agenda. */
export function buildWrapUpSections(summary: ChunkSummary, agenda: AgendaItem[]): ChunkSummary {
  const untickedTexts = agenda.filter(item => !item.done).map(item => item.text);
  return {
    decisions: normalizeItems(summary.decisions),
    pending: normalizeItems(summary.pending),
    nextAgenda: normalizeItems([...untickedTexts, ...summary.nextAgenda]),
  };
}
