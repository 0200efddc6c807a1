import type { CalendarDate } from './calendarDate';

export const MAX_TODO_LENGTH = 200;

export type Todo = {
  id: string;
  meetingId: string;
  /** Sort order within the meeting. */
  position: number;
  text: string;
  assignee: string | null;
  dueDate: CalendarDate | null;
  /** The deadline as it was spoken, such as "next Friday". */
  dueText: string | null;
  source: 'ai' | 'manual';
  done: boolean;
  doneAt: string | null;
  sourceUtteranceSeq: number | null;
  dismissed: boolean;
  dismissedAt: string | null;
  /** True once the user has changed the text, the assignee or the due date. */
  edited: boolean;
  /** The duplicate key of the text that the TODO was created with. */
  originalKey: string;
};

/** True for an open TODO that has no assignee or no due date. */
export function isMissingDetails(todo: Todo): boolean {
  return !todo.done && (todo.assignee === null || todo.dueDate === null);
}

export function isOverdue(todo: Pick<Todo, 'done' | 'dueDate'>, today: CalendarDate): boolean {
  return !todo.done && todo.dueDate !== null && todo.dueDate < today;
}
