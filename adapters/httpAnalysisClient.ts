import axios from 'axios';
import type { ZodType } from 'zod';

import {
  type AnalysisRequest,
  EXTRACT_TODOS_PATH,
  extractTodosResponseSchema,
  WRAP_UP_PATH,
  wrapUpResponseSchema,
} from 'domain/analysisContract';
import { type AnalysisFailure, classifyHttpStatus } from 'domain/analysisFailure';
import type { AnalysisClient, AnalysisResult } from 'services/analysisClient';

const REQUEST_TIMEOUT_MS = 30_000;

export type AnalysisEndpoint = { baseUrl: string; token: string };

function classifyRequestError(error: unknown): AnalysisFailure {
  const status = axios.isAxiosError(error) ? error.response?.status : undefined;
  // An error has a 2xx status when the connection closes in the middle of the response body.
  return status !== undefined && status >= 300 ? classifyHttpStatus(status) : 'network';
}

/** `baseUrl` must be absolute. */
export function createHttpAnalysisClient({ baseUrl, token }: AnalysisEndpoint): AnalysisClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers: { Authorization: `Bearer ${token}` },
    // React Native sends cookies by default, and a cookie could identify an installation.
    withCredentials: false,
  });

  async function postRequest<Response>(
    path: string,
    request: AnalysisRequest,
    responseSchema: ZodType<Response>,
    signal: AbortSignal,
  ): Promise<AnalysisResult<Response>> {
    if (signal.aborted) {
      return { ok: false, failure: 'network' };
    }

    // axios's `timeout` option does not fire while a response body is arriving slowly.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);

    try {
      const { data } = await httpClient.post<unknown>(path, request, { signal: controller.signal });
      const parseResult = responseSchema.safeParse(data);
      return parseResult.success
        ? { ok: true, response: parseResult.data }
        : { ok: false, failure: 'invalidResponse' };
    } catch (error) {
      // `error` contains the request body and the token, so it must not be logged or rethrown.
      const hasTimedOut = controller.signal.aborted && !signal.aborted;
      return { ok: false, failure: hasTimedOut ? 'timeout' : classifyRequestError(error) };
    } finally {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    host: new URL(baseUrl).host,
    extractTodos: (request, signal) =>
      postRequest(EXTRACT_TODOS_PATH, request, extractTodosResponseSchema, signal),
    wrapUp: (request, signal) => postRequest(WRAP_UP_PATH, request, wrapUpResponseSchema, signal),
  };
}
