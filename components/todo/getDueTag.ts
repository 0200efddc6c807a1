import type { TFunction } from 'i18next';

import type { TagTone } from 'components/LabelTag';
import type { CalendarDate } from 'domain/calendarDate';
import { isOverdue, type Todo } from 'domain/todo';
import { formatDay } from 'i18n/format';

export default function getDueTag(
  t: TFunction,
  todo: Todo,
  today: CalendarDate,
): { text: string; tone: TagTone } {
  if (todo.dueDate === null) {
    const text = todo.dueText ? t('todos.spokenDue', { phrase: todo.dueText }) : t('todos.noDate');
    return { text, tone: 'hint' };
  }
  const date = formatDay(t, todo.dueDate, 'weekdayDay', today);
  if (isOverdue(todo, today)) {
    return { text: t('todos.overdueOn', { date }), tone: 'danger' };
  }
  return todo.dueDate === today && !todo.done
    ? { text: t('todos.group.today'), tone: 'warning' }
    : { text: date, tone: 'basic' };
}
