import type { ExistingTodo, ExtractedTodo } from '../domain/analysisContract';
import { countCharacters, foldText, getDuplicateKey, truncateText } from '../domain/text';
import { MAX_TODO_LENGTH } from '../domain/todo';

const MAX_APPENDED_NAME_LENGTH = 50;

function appendAssignee(text: string, assignee: string): string {
  const suffix = ` (${truncateText(assignee, MAX_APPENDED_NAME_LENGTH)})`;
  return truncateText(text, MAX_TODO_LENGTH - countCharacters(suffix)) + suffix;
}

/**
 * Appends the assignee to a text that several people share, because the app keeps one TODO for
 * each duplicate key. The plain text stays with its assignee in `existingTodos`, else the first.
 */
export function disambiguateTodos(
  todos: ExtractedTodo[],
  existingTodos: ExistingTodo[],
): ExtractedTodo[] {
  const keys = todos.map(todo => getDuplicateKey(todo.text));

  return todos.map((todo, index) => {
    const assignees = todos
      .filter((_, otherIndex) => keys[otherIndex] === keys[index])
      .flatMap(duplicate => (duplicate.assignee ? foldText(duplicate.assignee) : []));
    if (!todo.assignee || assignees.length === 1) {
      return todo;
    }
    const existingTodo = existingTodos.find(({ text }) => getDuplicateKey(text) === keys[index]);
    const existingAssignee = foldText(existingTodo?.assignee ?? '');
    const plainTextAssignee = assignees.includes(existingAssignee)
      ? existingAssignee
      : assignees[0];
    return foldText(todo.assignee) === plainTextAssignee
      ? todo
      : { ...todo, text: appendAssignee(todo.text, todo.assignee) };
  });
}
