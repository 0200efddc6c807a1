import type {
  ExtractTodosRequest,
  ExtractTodosResponse,
  WrapUpRequest,
  WrapUpResponse,
} from '../domain/analysisContract';
import type { ModelClient } from './modelClient';
import {
  EXTRACT_TODOS_JSON_SCHEMA,
  extractTodosOutputSchema,
  parseModelOutput,
  WRAP_UP_JSON_SCHEMA,
  wrapUpOutputSchema,
} from './modelOutput';
import { buildExtractTodosPrompt, buildUserPrompt, buildWrapUpPrompt } from './prompts';
import { validateTodos } from './validateTodos';

export async function extractTodos(
  modelClient: ModelClient,
  request: ExtractTodosRequest,
  signal?: AbortSignal,
): Promise<ExtractTodosResponse> {
  if (request.utterances.length === 0) {
    return { todos: [] };
  }
  const completion = await modelClient.createCompletion(
    {
      systemPrompt: buildExtractTodosPrompt(request.meeting),
      userPrompt: buildUserPrompt(request),
      outputSchema: EXTRACT_TODOS_JSON_SCHEMA,
    },
    signal,
  );
  const { todos } = parseModelOutput(completion, extractTodosOutputSchema);
  return { todos: validateTodos(todos, request) };
}

export async function generateWrapUp(
  modelClient: ModelClient,
  request: WrapUpRequest,
  signal?: AbortSignal,
): Promise<WrapUpResponse> {
  const model = modelClient.modelName;
  if (request.utterances.length === 0 && request.chunkSummaries.length === 0) {
    return { decisions: [], pending: [], nextAgenda: [], todos: [], model };
  }
  const completion = await modelClient.createCompletion(
    {
      systemPrompt: buildWrapUpPrompt(request.meeting),
      userPrompt: buildUserPrompt(request),
      outputSchema: WRAP_UP_JSON_SCHEMA,
    },
    signal,
  );
  const { todos, ...summary } = parseModelOutput(completion, wrapUpOutputSchema);
  return { ...summary, todos: validateTodos(todos, request), model };
}
