import type { TFunction } from 'i18next';

import type { TagTone } from 'components/LabelTag';
import type { CalendarDate } from 'domain/calendarDate';
import { isOverdue, type Todo } from 'domain/todo';
import { formatDay } from 'i18n/format';

/** The short form suits a list whose group headings already say what is overdue. */
export default function getDueTag(
  t: TFunction,
  todo: Todo,
  today: CalendarDate,
  isShort: boolean,
): { text: string; tone: TagTone } {
  if (todo.dueDate === null) {
    const text = todo.dueText ? t('todos.spokenDue', { phrase: todo.dueText }) : t('todos.noDate');
    return { text, tone: 'hint' };
  }
  const date = formatDay(t, todo.dueDate, isShort ? 'day' : 'weekdayDay', today);
  if (isOverdue(todo, today)) {
    return { text: isShort ? date : t('todos.overdueOn', { date }), tone: 'danger' };
  }
  return todo.dueDate === today && !todo.done
    ? { text: t('todos.group.today'), tone: 'warning' }
    : { text: date, tone: 'basic' };
}
