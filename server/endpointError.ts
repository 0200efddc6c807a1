const HTTP_STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  body_too_large: 413,
  context_exceeded: 413,
  rate_limited: 429,
  client_disconnected: 499,
  internal_error: 500,
  invalid_model_output: 502,
  model_rejected_request: 502,
  model_unavailable: 503,
  deadline_exceeded: 504,
};

type ErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

/** `message` is logged and returned, so it must not quote a request or a model response. */
export class EndpointError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'EndpointError';
    this.code = code;
    this.statusCode = HTTP_STATUS_BY_CODE[code];
  }
}
