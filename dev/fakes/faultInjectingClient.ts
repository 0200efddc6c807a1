import type { AnalysisRequest } from 'domain/analysisContract';
import { type AnalysisFailure, classifyHttpStatus } from 'domain/analysisFailure';
import type { AnalysisClient, AnalysisResult } from 'services/analysisClient';
import type { Clock } from 'services/dependencies';

const TIMEOUT_MS = 30_000;

const FAILURES_BY_FAULT = {
  http400: classifyHttpStatus(400),
  http429: classifyHttpStatus(429),
  http500: classifyHttpStatus(500),
  timeout: 'timeout',
  malformedOutput: 'invalidResponse',
} satisfies Record<string, AnalysisFailure>;

export type Fault = keyof typeof FAILURES_BY_FAULT;

export type FaultInjectingClient = AnalysisClient & {
  fault: Fault | null;
  latencyMs: number;
  /** A request whose JSON is longer than this gets HTTP 413. */
  maxRequestLength: number;
  /** Every call, in order. `result` is set when it resolves. */
  calls: { request: AnalysisRequest; result?: AnalysisResult<unknown> }[];
};

/** Forwards to `client` unless the phone is offline or a fault is set. */
export function createFaultInjectingClient(
  client: AnalysisClient,
  clock: Clock,
  isConnected: () => boolean,
): FaultInjectingClient {
  function findFailure(request: AnalysisRequest): AnalysisFailure | null {
    if (!isConnected()) {
      return 'network';
    }
    if (injector.fault) {
      return FAILURES_BY_FAULT[injector.fault];
    }
    return JSON.stringify(request).length > injector.maxRequestLength
      ? classifyHttpStatus(413)
      : null;
  }

  async function sendRequest<Response>(
    request: AnalysisRequest,
    forward: () => Promise<AnalysisResult<Response>>,
  ): Promise<AnalysisResult<Response>> {
    const call: FaultInjectingClient['calls'][number] = { request };
    injector.calls.push(call);
    const failure = findFailure(request);
    const delayMs = failure === 'timeout' ? TIMEOUT_MS : injector.latencyMs;
    if (delayMs > 0) {
      await new Promise<void>(resolve => clock.scheduleTimeout(resolve, delayMs));
    }
    const result: AnalysisResult<Response> = failure ? { ok: false, failure } : await forward();
    call.result = result;
    return result;
  }

  const injector: FaultInjectingClient = {
    host: client.host,
    fault: null,
    latencyMs: 0,
    maxRequestLength: Infinity,
    calls: [],
    extractTodos: (request, signal) =>
      sendRequest(request, () => client.extractTodos(request, signal)),
    wrapUp: (request, signal) => sendRequest(request, () => client.wrapUp(request, signal)),
  };
  return injector;
}
