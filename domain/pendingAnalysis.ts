import { type AnalysisFailure, isRetryable, MAX_ATTEMPT_COUNT } from './analysisFailure';
import type { SeqRange } from './chunking';

/** In the order in which a meeting's jobs are sent. */
const JOB_KINDS = ['todoChunk', 'chunkSummary', 'summaryMerge', 'wrapUp'] as const;

export type JobKind = (typeof JOB_KINDS)[number];

/** A stored request of the analysis queue, called a job. */
export type PendingAnalysis = SeqRange & {
  id: string;
  meetingId: string;
  kind: JobKind;
  attempts: number;
  nextAttemptAt: string;
  lastFailure: AnalysisFailure | null;
};

/** True if only the user's retry sends the job again. */
export function hasPermanentFailure(job: PendingAnalysis): boolean {
  return job.lastFailure !== null && !isRetryable(job.lastFailure);
}

export function isExhausted(job: PendingAnalysis): boolean {
  return job.attempts >= MAX_ATTEMPT_COUNT;
}

/** A refused TODO chunk blocks nothing, because the wrap-up covers its utterances. */
export function isSkipped(job: PendingAnalysis): boolean {
  return job.kind === 'todoChunk' && hasPermanentFailure(job);
}

/** Orders by kind, then by position, with a range before any range that contains it. */
function compareJobs(left: PendingAnalysis, right: PendingAnalysis): number {
  return (
    JOB_KINDS.indexOf(left.kind) - JOB_KINDS.indexOf(right.kind) ||
    left.toSeq - right.toSeq ||
    right.fromSeq - left.fromSeq
  );
}

/** Finds the job that the meeting's other jobs wait for. */
export function findNextJob(jobs: PendingAnalysis[]): PendingAnalysis | undefined {
  return jobs.filter(job => !isSkipped(job)).sort(compareJobs)[0];
}

/** Returns the failure of the latest TODO request, or null if a later one has succeeded. */
export function getExtractionFailure(
  jobs: PendingAnalysis[],
  lastAnalyzedUtteranceSeq: number,
): AnalysisFailure | null {
  const failedChunks = jobs.filter(
    job => job.kind === 'todoChunk' && job.toSeq > lastAnalyzedUtteranceSeq && job.lastFailure,
  );
  return failedChunks.sort(compareJobs).at(-1)?.lastFailure ?? null;
}
