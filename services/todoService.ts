import uuid from 'react-native-uuid';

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
import { indexByDuplicateKey, mergeDuplicate } from 'domain/todoMerge';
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
  const todosByKey = indexByDuplicateKey(listTodosIncludingDismissed(database, meeting.id));
  const carriedOverByKey = indexByDuplicateKey(listCarriedOverTodos(database, meeting));
  for (const extracted of extractedTodos) {
    const key = getDuplicateKey(extracted.text);
    const stored = todosByKey.get(key);
    if (stored) {
      const merged = mergeDuplicate(stored, extracted);
      saveTodo(database, merged);
      todosByKey.set(key, merged);
    } else if (!carriedOverByKey.has(key)) {
      todosByKey.set(key, insertTodo(database, meeting.id, 'ai', extracted));
    }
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

/** `todo` is the TODO as it was when the editor opened. Unchanged values are not an edit. */
export function editTodo({ database }: ServiceContext, todo: Todo, values: TodoFormOutput): void {
  const { text, assignee, dueDate } = values;
  if (text === todo.text && assignee === todo.assignee && dueDate === todo.dueDate) {
    return;
  }
  // Without a date the spoken phrase is displayed, so removing the date removes the phrase.
  const isDateRemoved = dueDate === null && todo.dueDate !== null;
  updateTodo(database, todo.id, {
    text,
    assignee: normalizeAssignee(database, todo.meetingId, assignee),
    dueDate,
    dueText: isDateRemoved ? null : todo.dueText,
    edited: true,
  });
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
export function deleteTodo({ database }: ServiceContext, todo: Todo): void {
  if (todo.source === 'ai') {
    updateTodo(database, todo.id, { dismissed: true });
  } else {
    deleteTodoRow(database, todo.id);
  }
}

export function restoreTodo({ database }: ServiceContext, todo: Todo): void {
  if (todo.source === 'ai') {
    updateTodo(database, todo.id, { dismissed: false });
  } else {
    saveTodo(database, todo);
  }
}
