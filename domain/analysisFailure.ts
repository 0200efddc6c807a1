export type AnalysisFailure =
  | 'network'
  | 'timeout'
  | 'rateLimited'
  | 'serverError'
  | 'invalidResponse'
  | 'unauthorized'
  | 'tooLarge'
  | 'rejected'
  | 'notConfigured';

export const MAX_ATTEMPT_COUNT = 10;

const INITIAL_RETRY_DELAYS_MS = [5_000, 15_000, 60_000];
const STEADY_RETRY_DELAY_MS = 300_000;

const PERMANENT_FAILURES: AnalysisFailure[] = [
  'unauthorized',
  'tooLarge',
  'rejected',
  'notConfigured',
];

const FAILURES_BY_HTTP_STATUS: Record<number, AnalysisFailure> = {
  401: 'unauthorized',
  403: 'unauthorized',
  413: 'tooLarge',
  429: 'rateLimited',
  504: 'timeout',
};

export function classifyHttpStatus(status: number): AnalysisFailure {
  return FAILURES_BY_HTTP_STATUS[status] ?? (status >= 500 ? 'serverError' : 'rejected');
}

export function isRetryable(failure: AnalysisFailure): boolean {
  return !PERMANENT_FAILURES.includes(failure);
}

/** Returns the delay that follows failed attempt number `attemptCount`, counted from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? STEADY_RETRY_DELAY_MS;
}
