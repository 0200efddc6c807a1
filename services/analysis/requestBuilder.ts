import { listSummaries, listSummaryRanges } from 'database/chunkSummaryRepository';
import type { Database } from 'database/database';
import { getMeeting } from 'database/meetingRepository';
import { listCarriedOverTodos, listTodosIncludingDismissed } from 'database/todoRepository';
import { listLatestUtterances, listUtterances } from 'database/utteranceRepository';
import type {
  AnalysisUtterance,
  ExistingTodo,
  ExtractTodosRequest,
  MeetingContext,
  WrapUpRequest,
} from 'domain/analysisContract';
import type { CalendarDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import type { PendingAnalysis } from 'domain/pendingAnalysis';
import type { Utterance } from 'domain/utterance';

const CONTEXT_UTTERANCE_COUNT = 5;
/** Keeps requests within the model's context. The duplicate rule still covers older TODOs. */
const MAX_EXISTING_TODO_COUNT = 100;

function toAnalysisUtterance({ seq, text }: Utterance): AnalysisUtterance {
  return { seq, text };
}

function toMeetingContext(
  meeting: Meeting,
  referenceDate: CalendarDate = meeting.referenceDate,
): MeetingContext {
  const { type, granularity, participants, language } = meeting;
  return { type, granularity, participants, referenceDate, language };
}

function listExistingTodos(database: Database, meeting: Meeting): ExistingTodo[] {
  return [
    ...listCarriedOverTodos(database, meeting),
    ...listTodosIncludingDismissed(database, meeting.id),
  ]
    .slice(-MAX_EXISTING_TODO_COUNT)
    .map(({ text, assignee, dueDate }) => ({ text, assignee, dueDate }));
}

export function buildExtractTodosRequest(
  database: Database,
  job: PendingAnalysis,
): ExtractTodosRequest {
  const meeting = getMeeting(database, job.meetingId);
  const utterances = listUtterances(database, meeting.id, job);
  const precedingUtterances = listLatestUtterances(
    database,
    meeting.id,
    CONTEXT_UTTERANCE_COUNT,
    job.fromSeq - 1,
  );
  return {
    meeting: toMeetingContext(meeting, utterances[0]?.referenceDate),
    utterances: utterances.map(toAnalysisUtterance),
    contextUtterances: precedingUtterances.reverse().map(toAnalysisUtterance),
    existingTodos: listExistingTodos(database, meeting),
  };
}

/** Carries the summaries stored for the job's range, and the range's utterances after them. */
export function buildWrapUpRequest(database: Database, job: PendingAnalysis): WrapUpRequest {
  const meeting = getMeeting(database, job.meetingId);
  const lastSummaryRange = listSummaryRanges(database, meeting.id).findLast(
    range => range.toSeq <= job.toSeq,
  );
  const fromSeq = Math.max(job.fromSeq, (lastSummaryRange?.toSeq ?? 0) + 1);
  const utterances = listUtterances(database, meeting.id, { fromSeq, toSeq: job.toSeq });
  const chunkDate = job.kind === 'chunkSummary' ? utterances[0]?.referenceDate : undefined;
  return {
    meeting: toMeetingContext(meeting, chunkDate),
    utterances: utterances.map(toAnalysisUtterance),
    chunkSummaries: listSummaries(database, meeting.id, job),
    existingTodos: listExistingTodos(database, meeting),
  };
}
