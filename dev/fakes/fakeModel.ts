import type { AnalysisRequest, ChunkSummary, ExtractedTodo } from '../../domain/analysisContract';
import { GRANULARITIES } from '../../domain/meeting';
import type { ModelClient } from '../../server/modelClient';
import { type Annotation, SAMPLE_MEETINGS } from '../samples/sampleMeetings';
import { annotateEnglish } from './fakeModelEnglish';
import { annotateJapanese } from './fakeModelJapanese';

// Longer sentences are skipped, which bounds backtracking and keeps the fake linear in its input.
const MAX_SENTENCE_LENGTH = 300;
const SENTENCE_END_REGEX = /[。!?\n]|(?<!\b(?:mrs?|ms|dr|[ap]\.m))\.(?=\s|$)/i;
const JAPANESE_PARTICLE_REGEX = /[はがをにで]/;

const SAMPLE_ANNOTATIONS = new Map<string, Annotation>(
  Object.values(SAMPLE_MEETINGS)
    .flatMap(meeting => meeting.utterances)
    .map(utterance => [utterance.text, utterance]),
);

function annotateUtterance(text: string): Annotation[] {
  const sampleAnnotation = SAMPLE_ANNOTATIONS.get(text);
  if (sampleAnnotation) {
    return [sampleAnnotation];
  }
  return text
    .normalize('NFKC')
    .split(SENTENCE_END_REGEX)
    .filter(sentence => sentence.length <= MAX_SENTENCE_LENGTH)
    .map(sentence => sentence.replace(/\s+/g, ' ').trim())
    .map(sentence =>
      JAPANESE_PARTICLE_REGEX.test(sentence)
        ? annotateJapanese(sentence)
        : annotateEnglish(sentence),
    );
}

function createOutput(
  request: AnalysisRequest,
): Partial<ChunkSummary> & { todos: ExtractedTodo[] } {
  const annotations = request.utterances.flatMap(({ seq, text }) =>
    annotateUtterance(text).map(annotation => ({ ...annotation, seq })),
  );
  const maxLevel = GRANULARITIES.indexOf(request.meeting.granularity);
  const todos = annotations.flatMap(({ todo, seq }) => {
    if (!todo || GRANULARITIES.indexOf(todo.granularity) > maxLevel) {
      return [];
    }
    const { text, assignee, dueText } = todo;
    return { text, assignee, dueText, dueDate: null, sourceUtteranceSeq: seq };
  });
  if (!('chunkSummaries' in request)) {
    return { todos };
  }

  const collectItems = (section: keyof ChunkSummary): string[] => [
    ...request.chunkSummaries.flatMap(summary => summary[section]),
    ...annotations.flatMap(annotation => annotation[section] ?? []),
  ];
  return {
    decisions: collectItems('decisions'),
    pending: collectItems('pending'),
    nextAgenda: collectItems('nextAgenda'),
    todos,
  };
}

/**
 * Returns canned results for the sample meetings and matches a few sentence patterns in other
 * text. It leaves due dates to the server's rules, and existing TODOs to the app's duplicate rule.
 */
export function createFakeModel(): ModelClient {
  return {
    modelName: 'fake-model',
    createCompletion: async ({ userPrompt }) =>
      JSON.stringify(createOutput(JSON.parse(userPrompt))),
  };
}
