import { type AnalysisRequest, type ExtractedTodo, getSentText } from './analysisContract';
import { getNameKey, resolveAssignee } from './assignee';
import { getDuplicateKey, toSingleLine, truncateText } from './text';
import { MAX_TODO_LENGTH, type Todo } from './todo';

/** Drops TODOs without text, and clears assignees and sources that `request` does not support. */
export function validateExtractedTodos(
  todos: ExtractedTodo[],
  request: AnalysisRequest,
): ExtractedTodo[] {
  const sentText = getSentText(request);
  const contextUtterances = 'contextUtterances' in request ? request.contextUtterances : [];
  const sentUtterances = [...contextUtterances, ...request.utterances];
  return todos
    .map(todo => ({
      text: truncateText(toSingleLine(todo.text), MAX_TODO_LENGTH),
      assignee: resolveAssignee(todo.assignee, request.meeting.participants, sentText),
      dueDate: todo.dueDate,
      dueText: truncateText(toSingleLine(todo.dueText ?? ''), MAX_TODO_LENGTH) || null,
      sourceUtteranceSeq:
        sentUtterances.find(({ seq }) => seq === todo.sourceUtteranceSeq)?.seq ?? null,
    }))
    .filter(todo => getDuplicateKey(todo.text) !== '');
}

/** Indexes each TODO by the key of its current text and by the key that it was created with. */
export function indexByDuplicateKey(todos: Todo[]): Map<string, Todo> {
  const todosByKey = new Map<string, Todo>();
  for (const todo of todos) {
    todosByKey.set(todo.originalKey, todo).set(getDuplicateKey(todo.text), todo);
  }
  return todosByKey;
}

/**
 * Applies a spoken correction such as "make that Monday". Returns `stored` unchanged if the user
 * owns its content or `duplicate` is not from a later utterance.
 */
export function mergeDuplicate(stored: Todo, duplicate: ExtractedTodo): Todo {
  const isOwnedByUser = stored.source === 'manual' || stored.edited || stored.dismissed;
  const isLater = (duplicate.sourceUtteranceSeq ?? 0) > (stored.sourceUtteranceSeq ?? 0);
  if (isOwnedByUser || !isLater) {
    return stored;
  }
  const hasNewDeadline =
    duplicate.dueDate !== null || (stored.dueDate === null && duplicate.dueText !== null);
  const { dueDate, dueText } = hasNewDeadline ? duplicate : stored;
  return {
    ...stored,
    assignee: duplicate.assignee ?? stored.assignee,
    dueDate,
    dueText,
    sourceUtteranceSeq: duplicate.sourceUtteranceSeq,
  };
}

/**
 * Applies a correction to a TODO of an earlier meeting, whose source stays in that meeting.
 * Returns null if `duplicate` is another person's task.
 */
export function mergeCarriedOverDuplicate(stored: Todo, duplicate: ExtractedTodo): Todo | null {
  if (
    stored.assignee &&
    duplicate.assignee &&
    getNameKey(stored.assignee) !== getNameKey(duplicate.assignee)
  ) {
    return null;
  }
  const merged = mergeDuplicate({ ...stored, sourceUtteranceSeq: null }, duplicate);
  return { ...merged, sourceUtteranceSeq: stored.sourceUtteranceSeq };
}

/**
 * True if `extracted` is a stored TODO from before it was reassigned. A request that covers both
 * mentions can return the first as a separate task, with its assignee appended to the text.
 */
export function isSupersededMention(extracted: ExtractedTodo, storedTodos: Todo[]): boolean {
  const { assignee, sourceUtteranceSeq, text } = extracted;
  if (assignee === null || sourceUtteranceSeq === null) {
    return false;
  }
  const key = getDuplicateKey(text);
  const assigneeKey = getDuplicateKey(assignee);
  return storedTodos.some(
    stored =>
      stored.originalKey + assigneeKey === key &&
      sourceUtteranceSeq < (stored.sourceUtteranceSeq ?? 0),
  );
}
