import { z } from 'zod';

import { isCalendarDate } from './calendarDate';
import { GRANULARITIES, LANGUAGES, MAX_PARTICIPANT_COUNT, MEETING_TYPES } from './meeting';

export const EXTRACT_TODOS_PATH = '/v1/extract-todos';
export const WRAP_UP_PATH = '/v1/wrap-up';

const calendarDateSchema = z.string().refine(isCalendarDate, 'Expected a date as YYYY-MM-DD');
const seqSchema = z.int().nonnegative();

const meetingContextSchema = z.object({
  type: z.enum(MEETING_TYPES),
  granularity: z.enum(GRANULARITIES),
  participants: z.array(z.string()).max(MAX_PARTICIPANT_COUNT),
  referenceDate: calendarDateSchema,
  language: z.enum(LANGUAGES),
});

const analysisUtteranceSchema = z.object({ seq: seqSchema, text: z.string() });

const existingTodoSchema = z.object({
  text: z.string(),
  assignee: z.string().nullable(),
  dueDate: calendarDateSchema.nullable(),
});

const extractedTodoSchema = existingTodoSchema.extend({
  dueDate: calendarDateSchema.nullable().catch(null),
  dueText: z.string().nullable(),
  sourceUtteranceSeq: seqSchema.nullable().catch(null),
});

const chunkSummarySchema = z.object({
  decisions: z.array(z.string()),
  pending: z.array(z.string()),
  nextAgenda: z.array(z.string()),
});

export const extractTodosRequestSchema = z.object({
  meeting: meetingContextSchema,
  utterances: z.array(analysisUtteranceSchema),
  contextUtterances: z.array(analysisUtteranceSchema),
  existingTodos: z.array(existingTodoSchema),
});

export const extractTodosResponseSchema = z.object({ todos: z.array(extractedTodoSchema) });

export const wrapUpRequestSchema = z.object({
  meeting: meetingContextSchema,
  /** The part of the transcript after `chunkSummaries`. Empty when summaries cover all of it. */
  utterances: z.array(analysisUtteranceSchema),
  chunkSummaries: z.array(chunkSummarySchema),
  existingTodos: z.array(existingTodoSchema),
});

export const wrapUpResponseSchema = chunkSummarySchema.extend({
  todos: z.array(extractedTodoSchema),
  model: z.string(),
});

export type MeetingContext = z.infer<typeof meetingContextSchema>;
export type AnalysisUtterance = z.infer<typeof analysisUtteranceSchema>;
export type ExistingTodo = z.infer<typeof existingTodoSchema>;
export type ExtractedTodo = z.infer<typeof extractedTodoSchema>;
export type ChunkSummary = z.infer<typeof chunkSummarySchema>;
export type ExtractTodosRequest = z.infer<typeof extractTodosRequestSchema>;
export type ExtractTodosResponse = z.infer<typeof extractTodosResponseSchema>;
export type WrapUpRequest = z.infer<typeof wrapUpRequestSchema>;
export type WrapUpResponse = z.infer<typeof wrapUpResponseSchema>;
export type AnalysisRequest = ExtractTodosRequest | WrapUpRequest;

/** Returns the meeting text that `request` carries, in spoken order, one item per line. */
export function getSentText(request: AnalysisRequest): string {
  const earlierTexts =
    'contextUtterances' in request
      ? request.contextUtterances.map(utterance => utterance.text)
      : request.chunkSummaries.flatMap(summary => [
          ...summary.decisions,
          ...summary.pending,
          ...summary.nextAgenda,
        ]);
  return [...earlierTexts, ...request.utterances.map(utterance => utterance.text)].join('\n');
}
