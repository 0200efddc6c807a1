import uuid from 'react-native-uuid';

import { deleteOverlappingSummaries, listSummaryRanges } from 'database/chunkSummaryRepository';
import { deleteJob, listJobs, saveJob } from 'database/jobRepository';
import { getMeeting } from 'database/meetingRepository';
import { findTodoBySource } from 'database/todoRepository';
import { getTranscriptLength, listUtterances } from 'database/utteranceRepository';
import {
  findUncoveredRanges,
  MAX_CHUNK_LENGTH,
  MAX_FULL_TRANSCRIPT_LENGTH,
  type SeqRange,
  splitIntoChunks,
} from 'domain/chunking';
import { isInProgress, type Meeting } from 'domain/meeting';
import {
  findNextJob,
  hasPermanentFailure,
  isSkipped,
  type JobKind,
  type PendingAnalysis,
} from 'domain/pendingAnalysis';
import type { Utterance } from 'domain/utterance';
import type { ServiceContext } from 'services/serviceContext';

function addJob(
  { clock, database }: ServiceContext,
  meetingId: string,
  kind: JobKind,
  range: SeqRange,
): void {
  saveJob(database, {
    id: uuid.v4(),
    meetingId,
    kind,
    fromSeq: range.fromSeq,
    toSeq: range.toSeq,
    attempts: 0,
    nextAttemptAt: clock.getCurrentTime().toISOString(),
    lastFailure: null,
  });
}

/** Puts new utterances into TODO chunks. A backlog extends the last chunk unless it is in flight. */
export function planTodoChunks(
  context: ServiceContext,
  meetingId: string,
  activeJobId?: string,
): void {
  const { database } = context;
  const meeting = getMeeting(database, meetingId);
  const lastChunk = listJobs(database, meetingId).findLast(
    job => job.kind === 'todoChunk' && job.toSeq > meeting.lastAnalyzedUtteranceSeq,
  );
  const isExtendable = lastChunk && lastChunk.id !== activeJobId && !hasPermanentFailure(lastChunk);
  const lastPlannedSeq = lastChunk?.toSeq ?? meeting.lastAnalyzedUtteranceSeq;
  const utterances = listUtterances(database, meetingId, {
    fromSeq: isExtendable ? lastChunk.fromSeq : lastPlannedSeq + 1,
    toSeq: meeting.lastUtteranceSeq,
  });
  splitIntoChunks(utterances).forEach((range, index) => {
    if (isExtendable && index === 0) {
      saveJob(database, { ...lastChunk, ...range });
    } else {
      addJob(context, meetingId, 'todoChunk', range);
    }
  });
}

/** Analyzes a corrected utterance again, unless a TODO has come from it or a job still covers it. */
export function planReanalysis(context: ServiceContext, utterance: Utterance): void {
  const { analysisClient, database } = context;
  const { meetingId, seq } = utterance;
  const meeting = getMeeting(database, meetingId);
  const isQueued = listJobs(database, meetingId).some(
    job => job.fromSeq <= seq && seq <= job.toSeq,
  );
  const isAnalyzed = seq <= meeting.lastAnalyzedUtteranceSeq && !isQueued;
  if (
    analysisClient &&
    isInProgress(meeting) &&
    isAnalyzed &&
    !findTodoBySource(database, utterance)
  ) {
    addJob(context, meetingId, 'todoChunk', { fromSeq: seq, toSeq: seq });
  }
}

export function planWrapUp(context: ServiceContext, meetingId: string): void {
  const { database } = context;
  listJobs(database, meetingId)
    .filter(job => job.kind === 'wrapUp' || isSkipped(job))
    .forEach(job => deleteJob(database, job.id));
  const toSeq = getMeeting(database, meetingId).lastUtteranceSeq;
  addJob(context, meetingId, 'wrapUp', { fromSeq: 1, toSeq });
}

function listSummarizedOrPlannedRanges(
  { database }: ServiceContext,
  meetingId: string,
): SeqRange[] {
  const summaryJobs = listJobs(database, meetingId).filter(job => job.kind === 'chunkSummary');
  return [...listSummaryRanges(database, meetingId), ...summaryJobs];
}

function listUnsummarizedChunks(context: ServiceContext, meeting: Meeting): SeqRange[] {
  const coveredRanges = listSummarizedOrPlannedRanges(context, meeting.id);
  return findUncoveredRanges(coveredRanges, meeting.lastUtteranceSeq).flatMap(range =>
    splitIntoChunks(listUtterances(context.database, meeting.id, range)),
  );
}

/**
 * Once a transcript needs summaries, plans one for every chunk that lacks it, except the last,
 * which is still growing. After End the wrap-up request may carry one more chunk verbatim, so
 * that utterances since the last extraction cost no extra request.
 */
export function planChunkSummaries(context: ServiceContext, meeting: Meeting): void {
  const { database } = context;
  const nextJob = findNextJob(listJobs(database, meeting.id));
  if (meeting.status === 'wrapped' || nextJob?.kind === 'todoChunk') {
    return;
  }
  const coveredRanges = listSummarizedOrPlannedRanges(context, meeting.id);
  const maxLength = MAX_FULL_TRANSCRIPT_LENGTH + (isInProgress(meeting) ? 0 : MAX_CHUNK_LENGTH);
  if (coveredRanges.length === 0 && getTranscriptLength(database, meeting.id) <= maxLength) {
    return;
  }
  const chunks = listUnsummarizedChunks(context, meeting);
  const verbatimChunks = chunks
    .filter(chunk => coveredRanges.every(range => range.toSeq < chunk.fromSeq))
    .slice(isInProgress(meeting) ? -1 : -2);
  chunks
    .filter(chunk => !verbatimChunks.includes(chunk))
    .forEach(chunk => addJob(context, meeting.id, 'chunkSummary', chunk));
}

function getEnclosingRange(ranges: SeqRange[]): SeqRange {
  return {
    fromSeq: Math.min(...ranges.map(range => range.fromSeq)),
    toSeq: Math.max(...ranges.map(range => range.toSeq)),
  };
}

/**
 * Plans jobs that make the request of `job` smaller: summaries of its utterances, or else a merge
 * of each half of its summaries. Returns false if the request cannot be split.
 */
export function splitJob(context: ServiceContext, job: PendingAnalysis): boolean {
  const { database } = context;
  if (job.kind === 'todoChunk' || job.kind === 'chunkSummary') {
    return false;
  }
  const summaryRanges = listSummaryRanges(database, job.meetingId).filter(
    range => range.fromSeq >= job.fromSeq && range.toSeq <= job.toSeq,
  );
  const chunks =
    job.kind === 'wrapUp'
      ? listUnsummarizedChunks(context, getMeeting(database, job.meetingId))
      : [];
  if (summaryRanges.length + chunks.length <= 1) {
    return false;
  }
  if (chunks.length > 0) {
    chunks.forEach(chunk => addJob(context, job.meetingId, 'chunkSummary', chunk));
    return true;
  }
  const middleIndex = Math.ceil(summaryRanges.length / 2);
  const halves = [summaryRanges.slice(0, middleIndex), summaryRanges.slice(middleIndex)];
  const mergeableHalves = halves.filter(half => half.length > 1);
  mergeableHalves.forEach(half =>
    addJob(context, job.meetingId, 'summaryMerge', getEnclosingRange(half)),
  );
  return mergeableHalves.length > 0;
}

/** Discards the summaries of the utterance at `seq`, and any response to a request that has it. */
export function invalidateUtterance(
  { database }: ServiceContext,
  meetingId: string,
  seq: number,
): void {
  deleteOverlappingSummaries(database, meetingId, { fromSeq: seq, toSeq: seq });
  const affectedJobs = listJobs(database, meetingId).filter(
    job => job.fromSeq <= seq && seq <= job.toSeq,
  );
  for (const job of affectedJobs) {
    deleteJob(database, job.id);
    if (job.kind === 'todoChunk' || job.kind === 'wrapUp') {
      // A response finds its job by id, so with a new id the request is built and sent again.
      saveJob(database, { ...job, id: uuid.v4() });
    }
  }
}
