import { getNameKey } from './assignee';
import { addDays, type CalendarDate, getIsoWeekday } from './calendarDate';
import type { Todo } from './todo';

export type DueGroup = 'overdue' | 'today' | 'nextSevenDays' | 'later' | 'noDate';
export type RecencyGroup = 'today' | 'thisWeek' | 'lastWeek' | 'older';
export type AssigneeGroup = { assignee: string | null; todos: Todo[] };

export function getDueGroup(dueDate: CalendarDate | null, today: CalendarDate): DueGroup {
  if (dueDate === null) {
    return 'noDate';
  }
  if (dueDate < today) {
    return 'overdue';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate <= addDays(today, 7) ? 'nextSevenDays' : 'later';
}

/** Weeks start on Monday. */
export function getRecencyGroup(date: CalendarDate, today: CalendarDate): RecencyGroup {
  const weekStart = addDays(today, 1 - getIsoWeekday(today));
  if (date >= today) {
    return 'today';
  }
  if (date >= weekStart) {
    return 'thisWeek';
  }
  return date >= addDays(weekStart, -7) ? 'lastWeek' : 'older';
}

/** Groups in order of first appearance, with the unassigned TODOs last. */
export function groupByAssignee(todos: Todo[]): AssigneeGroup[] {
  const groupsByKey = new Map<string, AssigneeGroup>();
  for (const todo of todos) {
    const key = getNameKey(todo.assignee ?? '');
    const group = groupsByKey.get(key) ?? { assignee: todo.assignee, todos: [] };
    group.todos.push(todo);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort(
    (left, right) => Number(left.assignee === null) - Number(right.assignee === null),
  );
}
