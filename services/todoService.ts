import uuid from 'react-native-uuid';

import { eraseText } from 'database/compaction';
import type { Database } from 'database/database';
import { getMeeting } from 'database/meetingRepository';
import {
  deleteTodoRow,
  findTodo,
  getNextTodoPosition,
  listCarriedOverTodos,
  listTodosIncludingDismissed,
  saveTodo,
} from 'database/todoRepository';
import type { ExtractedTodo } from 'domain/analysisContract';
import { findParticipant } from 'domain/assignee';
import type { TodoFormOutput } from 'domain/forms';
import type { Meeting } from 'domain/meeting';
import { getDuplicateKey } from 'domain/text';
import type { Todo } from 'domain/todo';
import {
  indexByDuplicateKey,
  isSupersededMention,
  mergeCarriedOverDuplicate,
  mergeDuplicate,
} from 'domain/todoMerge';
import type { ServiceContext } from 'services/serviceContext';

function insertTodo(
  database: Database,
  meetingId: string,
  source: Todo['source'],
  content: ExtractedTodo,
): Todo {
  const todo: Todo = {
    ...content,
    id: uuid.v4(),
    meetingId,
    position: getNextTodoPosition(database, meetingId),
    source,
    originalKey: getDuplicateKey(content.text),
    done: false,
    doneAt: null,
    dismissed: false,
    dismissedAt: null,
    edited: false,
  };
  saveTodo(database, todo);
  return todo;
}

/** Changes the stored TODO and not the caller's copy, which an analysis result may have outdated. */
function updateTodo(database: Database, todoId: string, changes: Partial<Todo>): void {
  const todo = findTodo(database, todoId);
  if (todo) {
    saveTodo(database, { ...todo, ...changes });
  }
}

/** A typed name takes the participant's spelling, as a spoken one does. */
function normalizeAssignee(
  database: Database,
  meetingId: string,
  name: string | null,
): string | null {
  return name && (findParticipant(name, getMeeting(database, meetingId).participants) ?? name);
}

/** Adds the new TODOs and applies corrections. A TODO open in an earlier meeting stays there. */
export function mergeExtractedTodos(
  database: Database,
  meeting: Meeting,
  extractedTodos: ExtractedTodo[],
): void {
  if (extractedTodos.length === 0) {
    return;
  }
  const ownTodos = listTodosIncludingDismissed(database, meeting.id);
  const todosByKey = indexByDuplicateKey([...listCarriedOverTodos(database, meeting), ...ownTodos]);
  for (const extracted of extractedTodos.filter(todo => !isSupersededMention(todo, ownTodos))) {
    const key = getDuplicateKey(extracted.text);
    const stored = todosByKey.get(key);
    const merge = stored?.meetingId === meeting.id ? mergeDuplicate : mergeCarriedOverDuplicate;
    const merged = stored && merge(stored, extracted);
    if (merged) {
      saveTodo(database, merged);
    }
    todosByKey.set(key, merged ?? insertTodo(database, meeting.id, 'ai', extracted));
  }
}

export function addManualTodo(
  { database }: ServiceContext,
  meetingId: string,
  values: TodoFormOutput,
  sourceUtteranceSeq: number | null = null,
): Todo {
  const assignee = normalizeAssignee(database, meetingId, values.assignee);
  return insertTodo(database, meetingId, 'manual', {
    ...values,
    assignee,
    dueText: null,
    sourceUtteranceSeq,
  });
}

/**
 * `todo` is the TODO as it was when the editor opened. Only the values that differ from it are
 * written, so a correction that analysis made in the meantime survives.
 */
export function editTodo({ database }: ServiceContext, todo: Todo, values: TodoFormOutput): void {
  const changes: Partial<Todo> = {};
  if (values.text !== todo.text) {
    changes.text = values.text;
  }
  if (values.assignee !== todo.assignee) {
    changes.assignee = normalizeAssignee(database, todo.meetingId, values.assignee);
  }
  if (values.dueDate !== todo.dueDate) {
    changes.dueDate = values.dueDate;
    // Without a date the spoken phrase is displayed, so removing the date removes the phrase.
    changes.dueText = values.dueDate === null ? null : todo.dueText;
  }
  if (Object.keys(changes).length > 0) {
    updateTodo(database, todo.id, { ...changes, edited: true });
  }
}

export function setTodoDone(
  { clock, database }: ServiceContext,
  todoId: string,
  done: boolean,
): void {
  updateTodo(database, todoId, {
    done,
    doneAt: done ? clock.getCurrentTime().toISOString() : null,
  });
}

/** An AI TODO is kept as dismissed, so that it is not extracted again. */
export function deleteTodo({ clock, database }: ServiceContext, todo: Todo): void {
  if (todo.source === 'ai') {
    updateTodo(database, todo.id, {
      dismissed: true,
      dismissedAt: clock.getCurrentTime().toISOString(),
    });
  } else {
    eraseText(database, () => deleteTodoRow(database, todo.id));
  }
}

export function restoreTodo({ database }: ServiceContext, todo: Todo): void {
  if (todo.source === 'ai') {
    updateTodo(database, todo.id, { dismissed: false, dismissedAt: null });
  } else {
    saveTodo(database, todo);
  }
}
