import type {
  ExtractTodosRequest,
  ExtractTodosResponse,
  WrapUpRequest,
  WrapUpResponse,
} from 'domain/analysisContract';
import type { AnalysisFailure } from 'domain/analysisFailure';

export type AnalysisResult<Response> =
  { ok: true; response: Response } | { ok: false; failure: AnalysisFailure };

/** Both calls resolve with a failure and never reject, also after `signal` aborts. */
export interface AnalysisClient {
  /** The endpoint's host, which the privacy text names. */
  host: string;
  extractTodos(
    request: ExtractTodosRequest,
    signal: AbortSignal,
  ): Promise<AnalysisResult<ExtractTodosResponse>>;
  wrapUp(request: WrapUpRequest, signal: AbortSignal): Promise<AnalysisResult<WrapUpResponse>>;
}
