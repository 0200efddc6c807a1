import { type AnalysisRequest, type ExtractedTodo, getSentText } from '../domain/analysisContract';
import { getDuplicateKey } from '../domain/text';
import { validateExtractedTodos } from '../domain/todoMerge';
import { disambiguateTodos } from './disambiguateTodos';
import { resolveDueDate } from './dueDate/resolveDueDate';

/** Returns a test for whether a phrase is in `text`, ignoring case, width, spaces and punctuation. */
function createPhraseMatcher(text: string): (phrase: string) => boolean {
  let textKey: string | undefined;
  return phrase => {
    if (text.includes(phrase)) {
      return true;
    }
    textKey ??= getDuplicateKey(text);
    return textKey.includes(getDuplicateKey(phrase));
  };
}

/** Replaces each value of `modelTodos` that `request` does not support with null. */
export function validateTodos(
  modelTodos: ExtractedTodo[],
  request: AnalysisRequest,
): ExtractedTodo[] {
  const isPhraseSent = createPhraseMatcher(getSentText(request));
  const todos = validateExtractedTodos(modelTodos, request).map(todo => {
    const dueText = todo.dueText && isPhraseSent(todo.dueText) ? todo.dueText : null;
    const dueDate = dueText && resolveDueDate(dueText, request.meeting.referenceDate, todo.dueDate);
    return { ...todo, dueDate, dueText };
  });
  return disambiguateTodos(todos, request.existingTodos);
}
