import { type AnalysisRequest, type ExtractedTodo, getSentText } from '../domain/analysisContract';
import { resolveAssignee } from '../domain/assignee';
import { getDuplicateKey, truncateText } from '../domain/text';
import { MAX_TODO_LENGTH } from '../domain/todo';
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

function isSeqSent(seq: number | null, request: AnalysisRequest): boolean {
  const contextUtterances = 'contextUtterances' in request ? request.contextUtterances : [];
  return [request.utterances, contextUtterances].some(utterances =>
    utterances.some(utterance => utterance.seq === seq),
  );
}

/** Replaces each value of `modelTodos` that `request` does not support with null. */
export function validateTodos(
  modelTodos: ExtractedTodo[],
  request: AnalysisRequest,
): ExtractedTodo[] {
  const { participants, referenceDate } = request.meeting;
  const sentText = getSentText(request);
  const isPhraseSent = createPhraseMatcher(sentText);

  const todos = modelTodos.map(todo => {
    const dueText = todo.dueText && isPhraseSent(todo.dueText) ? todo.dueText : null;
    const seq = todo.sourceUtteranceSeq;
    return {
      text: truncateText(todo.text, MAX_TODO_LENGTH),
      assignee: resolveAssignee(todo.assignee, participants, sentText),
      dueDate: dueText && resolveDueDate(dueText, referenceDate, todo.dueDate),
      dueText: dueText && truncateText(dueText, MAX_TODO_LENGTH),
      sourceUtteranceSeq: isSeqSent(seq, request) ? seq : null,
    };
  });
  return disambiguateTodos(todos, request.existingTodos);
}
