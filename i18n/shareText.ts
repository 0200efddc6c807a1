import type { TFunction } from 'i18next';

import type { CalendarDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import { isOverdue, type Todo } from 'domain/todo';
import type { Utterance } from 'domain/utterance';
import type { WrapUp, WrapUpSection } from 'domain/wrapUp';
import { getTranslator } from 'i18n/config';
import { formatDate, formatDayWithYear, formatDuration } from 'i18n/format';

function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

function formatMeetingLines(t: TFunction, meeting: Meeting): string[] {
  const startTime = formatDayWithYear(t, meeting.startedAt, 'weekdayDayTime');
  const lines = [meeting.title, `${startTime} · ${formatDuration(t, meeting.durationSec)}`];
  if (meeting.participants.length > 0) {
    lines.push(
      t('share.participants', { names: meeting.participants.join(t('format.listSeparator')) }),
    );
  }
  return lines;
}

function formatDeadline(t: TFunction, { dueDate, dueText }: Todo): string {
  if (dueDate) {
    return t('share.due', { date: formatDayWithYear(t, dueDate, 'weekdayDay') });
  }
  return dueText
    ? t('share.due', { date: t('todos.spokenDue', { phrase: dueText }) })
    : t('todos.noDate');
}

function formatTodoLine(t: TFunction, todo: Todo, extraDetails: string[] = []): string {
  const assignee = todo.assignee
    ? t('share.assignee', { name: todo.assignee })
    : t('todos.unassigned');
  const details = [assignee, formatDeadline(t, todo), ...extraDetails].join(' / ');
  return `${todo.done ? '[x]' : '[ ]'} ${todo.text}${t('share.details', { details })}`;
}

function formatSectionLines(
  t: TFunction,
  section: WrapUpSection | 'todos' | 'carriedOver',
  lines: string[],
): string[] {
  const heading = t('share.heading', { title: t(`wrapUp.section.${section}`) });
  return [heading, ...(lines.length > 0 ? lines : [t('share.none')])];
}

/** Uses the meeting's language. Without a generated wrap-up it lists only the TODOs. */
export function formatWrapUpText(
  meeting: Meeting,
  wrapUp: WrapUp,
  todos: Todo[],
  carriedOverTodos: Todo[] = [],
): string {
  const t = getTranslator(meeting.language);
  const formatItemLines = (section: WrapUpSection): string[] =>
    formatSectionLines(
      t,
      section,
      wrapUp[section].map(item => t('share.bullet') + item),
    );
  const todoLines = formatSectionLines(
    t,
    'todos',
    todos.map(todo => formatTodoLine(t, todo)),
  );
  const sections = wrapUp.generatedAt
    ? [
        formatItemLines('decisions'),
        formatItemLines('pending'),
        todoLines,
        formatItemLines('nextAgenda'),
      ]
    : [todoLines, [t('share.incomplete')]];
  if (carriedOverTodos.length > 0) {
    const lines = carriedOverTodos.map(todo => formatTodoLine(t, todo));
    sections.push(formatSectionLines(t, 'carriedOver', lines));
  }
  return joinParagraphs([formatMeetingLines(t, meeting), ...sections]);
}

export function formatTranscriptText(meeting: Meeting, utterances: Utterance[]): string {
  const t = getTranslator(meeting.language);
  const lines = utterances.map(
    ({ spokenAt, text }) => `${formatDate(t, spokenAt, 'time')} ${text}`,
  );
  return joinParagraphs([formatMeetingLines(t, meeting), lines]);
}

export function formatOpenTodosText(
  t: TFunction,
  entries: { todo: Todo; meetingTitle: string }[],
  today: CalendarDate,
  assigneeName?: string,
): string {
  const title = assigneeName
    ? t('share.openTodosOf', { name: assigneeName })
    : t('todos.open.title');
  const todoLines = entries.map(({ todo, meetingTitle }) =>
    formatTodoLine(
      t,
      todo,
      isOverdue(todo, today) ? [t('todos.group.overdue'), meetingTitle] : [meetingTitle],
    ),
  );
  return joinParagraphs([
    [title, t('share.asOf', { date: formatDayWithYear(t, today, 'weekdayDay') })],
    todoLines,
  ]);
}
