import type { SqlValue } from 'database/connection';
import type { Database, StoredRow } from 'database/database';
import { getNameKey } from 'domain/assignee';
import type { CalendarDate } from 'domain/calendarDate';
import type { Meeting } from 'domain/meeting';
import type { Progress } from 'domain/progress';
import type { Todo } from 'domain/todo';
import type { Utterance } from 'domain/utterance';

const TODO_COLUMNS = `id, meetingId, position, text, originalKey, assignee, dueDate, dueText, source,
  done, doneAt, sourceUtteranceSeq, dismissed, dismissedAt, edited`;
/** The condition of the partial indexes. A query must repeat it to use them. */
const IS_OPEN = 'done = 0 AND dismissed = 0';

export type OpenTodoCounts = { openCount: number; overdueCount: number; dueTodayCount: number };
/** `assigneeKey` is the same for each spelling of a name, and empty for unassigned TODOs. */
export type AssigneeFilter = { assigneeKey: string; assignee: string | null };

function selectTodos(database: Database, clauses: string, parameters: SqlValue[]): Todo[] {
  return database
    .selectRows<StoredRow<Todo>>(`SELECT ${TODO_COLUMNS} FROM todos ${clauses}`, parameters)
    .map(row => ({
      ...row,
      done: Boolean(row.done),
      dismissed: Boolean(row.dismissed),
      edited: Boolean(row.edited),
    }));
}

export function findTodo(database: Database, todoId: string): Todo | undefined {
  return selectTodos(database, 'WHERE id = ?', [todoId])[0];
}

export function findTodoBySource(
  database: Database,
  { meetingId, seq }: Utterance,
): Todo | undefined {
  return listTodos(database, meetingId).find(todo => todo.sourceUtteranceSeq === seq);
}

export function listTodos(database: Database, meetingId: string): Todo[] {
  return selectTodos(database, 'WHERE meetingId = ? AND dismissed = 0 ORDER BY position', [
    meetingId,
  ]);
}

export function listTodosIncludingDismissed(database: Database, meetingId: string): Todo[] {
  return selectTodos(database, 'WHERE meetingId = ? ORDER BY position', [meetingId]);
}

/** Lists the TODOs of earlier meetings in the series that were open when `meeting` started. */
export function listCarriedOverTodos(
  database: Database,
  { seriesId, startedAt }: Pick<Meeting, 'seriesId' | 'startedAt'>,
): Todo[] {
  return selectTodos(
    database,
    `WHERE meetingId IN (SELECT id FROM meetings WHERE seriesId = ? AND startedAt < ?)
       AND (dismissed = 0 OR dismissedAt > ?) AND (done = 0 OR doneAt > ?)
     ORDER BY rowid`,
    [seriesId, startedAt, startedAt, startedAt],
  );
}

/** Lists by due date, undated last. Without `limit` it lists all. */
export function listOpenTodos(
  database: Database,
  { assigneeKey, limit = -1 }: { assigneeKey?: string; limit?: number },
): Todo[] {
  const order = 'ORDER BY dueDate NULLS LAST, rowid LIMIT ?';
  return assigneeKey === undefined
    ? selectTodos(database, `WHERE ${IS_OPEN} ${order}`, [limit])
    : selectTodos(database, `WHERE ${IS_OPEN} AND assigneeKey = ? ${order}`, [assigneeKey, limit]);
}

/** Lists the assignee with the most open TODOs first, and unassigned last. */
export function listOpenTodoAssignees(database: Database): AssigneeFilter[] {
  return database.selectRows(
    `SELECT assigneeKey, assignee FROM todos WHERE ${IS_OPEN}
     GROUP BY assigneeKey ORDER BY assigneeKey = '', count(*) DESC, assigneeKey`,
  );
}

function countTodos(database: Database, condition: string, parameters: SqlValue[]): number {
  const [row] = database.selectRows<{ todoCount: number }>(
    `SELECT count(*) AS todoCount FROM todos WHERE ${condition}`,
    parameters,
  );
  return row?.todoCount ?? 0;
}

export function countOpenTodos(database: Database, today: CalendarDate): OpenTodoCounts {
  return {
    openCount: countTodos(database, IS_OPEN, []),
    overdueCount: countTodos(database, `${IS_OPEN} AND dueDate < ?`, [today]),
    dueTodayCount: countTodos(database, `${IS_OPEN} AND dueDate = ?`, [today]),
  };
}

export function countOpenTodosByDueDate(
  database: Database,
  fromDate: CalendarDate,
  limit: number,
): { dueDate: CalendarDate; todoCount: number }[] {
  return database.selectRows(
    `SELECT dueDate, count(*) AS todoCount FROM todos WHERE ${IS_OPEN} AND dueDate >= ?
     GROUP BY dueDate ORDER BY dueDate LIMIT ?`,
    [fromDate, limit],
  );
}

/** The result has no entry for a meeting without TODOs. */
export function getProgressByMeeting(
  database: Database,
  meetingIds: string[],
): Map<string, Progress> {
  const rows = database.selectRows<Progress & { meetingId: string }>(
    `SELECT meetingId, sum(done) AS doneCount, count(*) AS totalCount FROM todos
     WHERE meetingId IN (SELECT value FROM json_each(?)) AND dismissed = 0 GROUP BY meetingId`,
    [JSON.stringify(meetingIds)],
  );
  return new Map(rows.map(({ meetingId, ...progress }) => [meetingId, progress]));
}

export function getNextTodoPosition(database: Database, meetingId: string): number {
  const [lastTodo] = selectTodos(database, 'WHERE meetingId = ? ORDER BY position DESC LIMIT 1', [
    meetingId,
  ]);
  return (lastTodo?.position ?? 0) + 1;
}

export function saveTodo(database: Database, todo: Todo): void {
  database.saveRow('todos', 'id', {
    ...todo,
    assigneeKey: getNameKey(todo.assignee ?? ''),
    done: Number(todo.done),
    dismissed: Number(todo.dismissed),
    edited: Number(todo.edited),
  });
}

export function deleteTodoRow(database: Database, todoId: string): void {
  database.writeRows(['todos'], 'DELETE FROM todos WHERE id = ?', [todoId]);
}
