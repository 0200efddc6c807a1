import { listAgendaItems } from 'database/agendaRepository';
import type { Database } from 'database/database';
import { listJobs } from 'database/jobRepository';
import { findMeeting, getMeeting, listMeetings } from 'database/meetingRepository';
import {
  type AssigneeFilter,
  countOpenTodos,
  getProgressByMeeting,
  listCarriedOverTodos,
  listOpenTodoAssignees,
  listOpenTodos,
  listTodos,
  type OpenTodoCounts,
} from 'database/todoRepository';
import {
  hasUtterances,
  listLatestUtterances,
  searchUtterances,
} from 'database/utteranceRepository';
import { getWrapUp } from 'database/wrapUpRepository';
import type { AnalysisFailure } from 'domain/analysisFailure';
import type { CalendarDate } from 'domain/calendarDate';
import type { AgendaItem, Meeting } from 'domain/meeting';
import { findNextJob, getExtractionFailure, type PendingAnalysis } from 'domain/pendingAnalysis';
import type { Progress } from 'domain/progress';
import type { Settings } from 'domain/settings';
import type { Todo } from 'domain/todo';
import type { Utterance } from 'domain/utterance';
import type { WrapUp } from 'domain/wrapUp';
import { getSettings } from 'services/settingsService';
import type { Query } from 'stores/queryStore';

type MeetingKey = { meetingId: string };
export type MeetingEntry = { meeting: Meeting; progress: Progress };
export type TodoEntry = { todo: Todo; meetingTitle: string };
export type ExtractionState = { isChecking: boolean; failure: AnalysisFailure | null };

function addMeetingTitles(database: Database, todos: Todo[]): TodoEntry[] {
  return todos.map(todo => ({ todo, meetingTitle: getMeeting(database, todo.meetingId).title }));
}

export const settingsQuery: Query<null, Settings> = { tables: ['settings'], read: getSettings };

export const meetingListQuery: Query<{ limit: number }, MeetingEntry[]> = {
  tables: ['meetings', 'todos'],
  read: ({ database }, { limit }) => {
    const meetings = listMeetings(database, limit);
    const progressByMeeting = getProgressByMeeting(
      database,
      meetings.map(meeting => meeting.id),
    );
    return meetings.map(meeting => ({
      meeting,
      progress: progressByMeeting.get(meeting.id) ?? { doneCount: 0, totalCount: 0 },
    }));
  },
};

export const meetingQuery: Query<MeetingKey, Meeting | undefined> = {
  tables: ['meetings'],
  read: ({ database }, { meetingId }) => findMeeting(database, meetingId),
};

export const agendaQuery: Query<MeetingKey, AgendaItem[]> = {
  tables: ['agendaItems'],
  read: ({ database }, { meetingId }) => listAgendaItems(database, meetingId),
};

export const wrapUpQuery: Query<
  MeetingKey,
  { wrapUp: WrapUp; hasTranscript: boolean; nextJob?: PendingAnalysis }
> = {
  tables: ['wrapUps', 'utterances', 'pendingAnalyses'],
  read: ({ database }, { meetingId }) => ({
    wrapUp: getWrapUp(database, meetingId),
    hasTranscript: hasUtterances(database, meetingId),
    nextJob: findNextJob(listJobs(database, meetingId)),
  }),
};

export const extractionStateQuery: Query<MeetingKey, ExtractionState> = {
  // lastAnalyzedUtteranceSeq changes only in a transaction that also deletes a job.
  tables: ['pendingAnalyses'],
  read: ({ database }, { meetingId }) => {
    const jobs = listJobs(database, meetingId);
    const nextJob = findNextJob(jobs);
    return {
      isChecking: nextJob?.kind === 'todoChunk' && nextJob.lastFailure === null,
      failure: getExtractionFailure(
        jobs,
        findMeeting(database, meetingId)?.lastAnalyzedUtteranceSeq ?? 0,
      ),
    };
  },
};

/** Without terms, every utterance matches. */
export const transcriptQuery: Query<MeetingKey & { terms: string[] }, Utterance[]> = {
  tables: ['utterances'],
  read: ({ database }, { meetingId, terms }) => searchUtterances(database, meetingId, terms),
};

export const latestUtterancesQuery: Query<
  MeetingKey & { limit: number; toSeq?: number },
  Utterance[]
> = {
  tables: ['utterances'],
  read: ({ database }, { meetingId, limit, toSeq }) =>
    listLatestUtterances(database, meetingId, limit, toSeq),
};

export const todosQuery: Query<MeetingKey, Todo[]> = {
  tables: ['todos'],
  read: ({ database }, { meetingId }) => listTodos(database, meetingId),
};

export const carriedOverTodosQuery: Query<Pick<Meeting, 'seriesId' | 'startedAt'>, Todo[]> = {
  tables: ['todos'],
  read: ({ database }, meeting) =>
    listCarriedOverTodos(database, meeting).filter(todo => !todo.dismissed),
};

export const openTodosQuery: Query<{ assigneeKey?: string; limit?: number }, TodoEntry[]> = {
  tables: ['todos', 'meetings'],
  read: ({ database }, filter) => addMeetingTitles(database, listOpenTodos(database, filter)),
};

export const openTodoAssigneesQuery: Query<null, AssigneeFilter[]> = {
  tables: ['todos'],
  read: ({ database }) => listOpenTodoAssignees(database),
};

export const openTodoCountsQuery: Query<{ today: CalendarDate }, OpenTodoCounts> = {
  tables: ['todos'],
  read: ({ database }, { today }) => countOpenTodos(database, today),
};
