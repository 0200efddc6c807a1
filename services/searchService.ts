import type { Database } from 'database/database';
import { listMeetings } from 'database/meetingRepository';
import { listTodos } from 'database/todoRepository';
import { searchUtterances } from 'database/utteranceRepository';
import { getWrapUp } from 'database/wrapUpRepository';
import type { Meeting } from 'domain/meeting';
import { matchesAllTerms } from 'domain/search';
import type { Todo } from 'domain/todo';
import { WRAP_UP_SECTIONS, type WrapUpSection } from 'domain/wrapUp';

const MAX_UTTERANCE_MATCH_COUNT = 3;

export type SearchMatch = { text: string } & (
  | { kind: 'title' | WrapUpSection }
  | { kind: 'todo'; todo: Todo }
  | { kind: 'utterance'; seq: number }
);

export type MeetingMatches = {
  meeting: Meeting;
  matches: SearchMatch[];
  /** True if the transcript has more matches than `matches` lists. */
  hasMoreUtterances: boolean;
};

function searchMeeting(database: Database, meeting: Meeting, terms: string[]): MeetingMatches {
  const wrapUp = getWrapUp(database, meeting.id);
  const candidates: SearchMatch[] = [
    { kind: 'title', text: meeting.title },
    ...listTodos(database, meeting.id).map((todo): SearchMatch => ({
      kind: 'todo',
      text: todo.assignee ? `${todo.text} · ${todo.assignee}` : todo.text,
      todo,
    })),
    ...WRAP_UP_SECTIONS.flatMap(kind => wrapUp[kind].map(text => ({ kind, text }))),
  ];
  const utteranceMatches = searchUtterances(
    database,
    meeting.id,
    terms,
    MAX_UTTERANCE_MATCH_COUNT + 1,
  ).map(({ text, seq }): SearchMatch => ({ kind: 'utterance', text, seq }));
  return {
    meeting,
    matches: [
      ...candidates.filter(candidate => matchesAllTerms(candidate.text, terms)),
      ...utteranceMatches.slice(0, MAX_UTTERANCE_MATCH_COUNT),
    ],
    hasMoreUtterances: utteranceMatches.length > MAX_UTTERANCE_MATCH_COUNT,
  };
}

/**
 * Searches the one meeting that follows `after` in newest-first order, so that the caller can
 * yield or cancel between meetings. Returns undefined after the oldest meeting.
 */
export function searchNextMeeting(
  database: Database,
  terms: string[],
  after?: Meeting,
): MeetingMatches | undefined {
  const [meeting] = listMeetings(database, 1, after);
  return meeting && searchMeeting(database, meeting, terms);
}
