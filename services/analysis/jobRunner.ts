import type { ChunkSummary, ExtractedTodo } from 'domain/analysisContract';
import type { PendingAnalysis } from 'domain/pendingAnalysis';
import { validateExtractedTodos } from 'domain/todoMerge';
import { buildExtractTodosRequest, buildWrapUpRequest } from 'services/analysis/requestBuilder';
import type { AnalysisResult } from 'services/analysisClient';
import type { ServiceContext } from 'services/serviceContext';

/** What a job produced. A TODO chunk produces only `todos`. */
export type JobOutput = ChunkSummary & { todos: ExtractedTodo[]; model: string | null };

const EMPTY_OUTPUT: JobOutput = {
  decisions: [],
  pending: [],
  nextAgenda: [],
  todos: [],
  model: null,
};

/** Builds and sends the job's request. A job without text succeeds with no call. */
export async function runJob(
  { analysisClient, database }: ServiceContext,
  job: PendingAnalysis,
  signal: AbortSignal,
): Promise<AnalysisResult<JobOutput>> {
  const request =
    job.kind === 'todoChunk'
      ? buildExtractTodosRequest(database, job)
      : buildWrapUpRequest(database, job);
  const isWrapUpRequest = 'chunkSummaries' in request;
  const summaryCount = isWrapUpRequest ? request.chunkSummaries.length : 0;
  if (request.utterances.length + summaryCount === 0) {
    return { ok: true, response: EMPTY_OUTPUT };
  }
  if (!analysisClient) {
    return { ok: false, failure: 'notConfigured' };
  }
  const result = isWrapUpRequest
    ? await analysisClient.wrapUp(request, signal)
    : await analysisClient.extractTodos(request, signal);
  if (!result.ok) {
    return result;
  }
  const todos = validateExtractedTodos(result.response.todos, request);
  return { ok: true, response: { ...EMPTY_OUTPUT, ...result.response, todos } };
}
