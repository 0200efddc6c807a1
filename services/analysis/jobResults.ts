import { listAgendaItems } from 'database/agendaRepository';
import { saveSummary } from 'database/chunkSummaryRepository';
import type { Database } from 'database/database';
import { deleteJob, deleteMeetingJobs, listJobs, saveJob } from 'database/jobRepository';
import { getMeeting, updateMeeting } from 'database/meetingRepository';
import { findUtterance } from 'database/utteranceRepository';
import { getWrapUp, saveWrapUp } from 'database/wrapUpRepository';
import type { ExtractedTodo } from 'domain/analysisContract';
import { type AnalysisFailure, getRetryDelayMs } from 'domain/analysisFailure';
import { isInProgress, type Meeting } from 'domain/meeting';
import {
  findNextJob,
  hasPermanentFailure,
  isExhausted,
  type PendingAnalysis,
} from 'domain/pendingAnalysis';
import { buildWrapUpSections } from 'domain/wrapUp';
import { splitJob } from 'services/analysis/jobPlanner';
import type { JobOutput } from 'services/analysis/jobRunner';
import type { ServiceContext } from 'services/serviceContext';
import { mergeExtractedTodos } from 'services/todoService';

/** The wrap-up request has only the date of Start, which is wrong for "tomorrow" said days later. */
function clearDateFromLaterDay(
  database: Database,
  meeting: Meeting,
  todo: ExtractedTodo,
): ExtractedTodo {
  const source = findUtterance(database, meeting.id, todo.sourceUtteranceSeq ?? 0);
  const isFromLaterDay = source && source.referenceDate !== meeting.referenceDate;
  return isFromLaterDay ? { ...todo, dueDate: null } : todo;
}

function completeWrapUp(
  { clock, database }: ServiceContext,
  meeting: Meeting,
  output: JobOutput,
): void {
  const now = clock.getCurrentTime();
  const todos = output.todos.map(todo => clearDateFromLaterDay(database, meeting, todo));
  mergeExtractedTodos(database, meeting, todos);
  saveWrapUp(database, {
    ...buildWrapUpSections(output, listAgendaItems(database, meeting.id)),
    meetingId: meeting.id,
    generatedAt: now.toISOString(),
    model: output.model,
    errorMessage: null,
    edited: false,
  });
  deleteMeetingJobs(database, meeting.id);
  const lastAnalyzedUtteranceSeq = meeting.lastUtteranceSeq;
  updateMeeting(database, meeting.id, { status: 'wrapped', lastAnalyzedUtteranceSeq }, now);
}

/** Stores `output` and deletes the job. The caller provides the transaction. */
export function completeJob(
  context: ServiceContext,
  job: PendingAnalysis,
  output: JobOutput,
): void {
  const { clock, database } = context;
  const meeting = getMeeting(database, job.meetingId);
  if (job.kind === 'wrapUp') {
    completeWrapUp(context, meeting, output);
    return;
  }
  mergeExtractedTodos(database, meeting, output.todos);
  deleteJob(database, job.id);
  if (job.kind === 'todoChunk') {
    const lastAnalyzedUtteranceSeq = Math.max(meeting.lastAnalyzedUtteranceSeq, job.toSeq);
    updateMeeting(database, meeting.id, { lastAnalyzedUtteranceSeq }, clock.getCurrentTime());
  } else {
    saveSummary(database, meeting.id, job, output);
  }
}

/** Counts a failed attempt and returns the backoff delay, or null if the job was split instead. */
export function recordJobFailure(
  context: ServiceContext,
  job: PendingAnalysis,
  failure: AnalysisFailure,
): number | null {
  if ((failure === 'tooLarge' || failure === 'timeout') && splitJob(context, job)) {
    return null;
  }
  const attempts = job.attempts + 1;
  const delayMs = getRetryDelayMs(attempts);
  const nextAttemptAt = new Date(context.clock.getCurrentTime().getTime() + delayMs).toISOString();
  saveJob(context.database, { ...job, attempts, nextAttemptAt, lastFailure: failure });
  return delayMs;
}

/** An ended meeting is `wrapFailed` exactly while its next job will not be retried by a timer. */
export function updateEndedStatus({ clock, database }: ServiceContext, meeting: Meeting): void {
  const nextJob = findNextJob(listJobs(database, meeting.id));
  if (isInProgress(meeting) || !nextJob) {
    return;
  }
  const errorMessage =
    hasPermanentFailure(nextJob) || isExhausted(nextJob) ? nextJob.lastFailure : null;
  const wrapUp = getWrapUp(database, meeting.id);
  const status = errorMessage ? 'wrapFailed' : 'ending';
  if (status !== meeting.status || errorMessage !== wrapUp.errorMessage) {
    saveWrapUp(database, { ...wrapUp, errorMessage });
    updateMeeting(database, meeting.id, { status }, clock.getCurrentTime());
  }
}
