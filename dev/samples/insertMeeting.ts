import uuid from 'react-native-uuid';

import type { Database } from 'database/database';
import { deleteMeetingRows, saveMeeting } from 'database/meetingRepository';
import { saveTodo } from 'database/todoRepository';
import { saveUtterance } from 'database/utteranceRepository';
import { saveWrapUp } from 'database/wrapUpRepository';
import type { ChunkSummary } from 'domain/analysisContract';
import { toLocalDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import { getDuplicateKey } from 'domain/text';
import type { Todo } from 'domain/todo';
import { createEmptyWrapUp } from 'domain/wrapUp';

type TodoSeed = Partial<Todo> & { text: string };

export type MeetingSeed = Partial<Meeting> & {
  startedAt: string;
  utterances?: string[];
  todos?: TodoSeed[];
  sections?: Partial<ChunkSummary>;
};

export function createTodoRecord(seed: TodoSeed): Todo {
  return {
    id: uuid.v4(),
    meetingId: '',
    position: 1,
    assignee: null,
    dueDate: null,
    dueText: null,
    source: 'ai',
    done: false,
    doneAt: null,
    sourceUtteranceSeq: null,
    dismissed: false,
    dismissedAt: null,
    edited: false,
    originalKey: getDuplicateKey(seed.text),
    ...seed,
  };
}

/** Stores an analyzed meeting, wrapped unless `status` says otherwise. It replaces one with its id. */
export function insertMeeting(database: Database, seed: MeetingSeed): Meeting {
  const { id = uuid.v4(), utterances = [], todos = [], sections, ...fields } = seed;
  const { startedAt, durationSec = 1800, status = 'wrapped' } = fields;
  const getTimeAt = (fraction: number): string =>
    new Date(Date.parse(startedAt) + fraction * durationSec * 1000).toISOString();
  const referenceDate = toLocalDate(startedAt);
  const endedAt = status === 'wrapped' ? getTimeAt(1) : null;
  const meeting: Meeting = {
    id,
    seriesId: id,
    title: 'Weekly sync',
    type: 'general',
    granularity: 'normal',
    language: 'en',
    participants: [],
    plannedDurationSec: null,
    status,
    pauseReason: null,
    referenceDate,
    endedAt,
    durationSec,
    lastUtteranceSeq: utterances.length,
    lastAnalyzedUtteranceSeq: utterances.length,
    createdAt: startedAt,
    updatedAt: startedAt,
    ...fields,
  };

  database.runTransaction(() => {
    deleteMeetingRows(database, id);
    saveMeeting(database, meeting);
    utterances.forEach((text, index) => {
      const spokenAt = getTimeAt(index / utterances.length);
      saveUtterance(database, {
        id: uuid.v4(),
        meetingId: id,
        seq: index + 1,
        text,
        spokenAt,
        referenceDate,
      });
    });
    todos.forEach((todo, index) =>
      saveTodo(
        database,
        createTodoRecord({
          meetingId: id,
          position: index + 1,
          doneAt: todo.done ? endedAt : null,
          ...todo,
        }),
      ),
    );
    if (endedAt) {
      saveWrapUp(database, { ...createEmptyWrapUp(id), ...sections, generatedAt: endedAt });
    }
  });
  return meeting;
}
