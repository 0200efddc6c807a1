import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { EndpointError } from './endpointError';

const MAX_REPORTED_ISSUE_COUNT = 5;

// The message of any other error may quote the request, so it is neither returned nor logged.
function toEndpointError(error: FastifyError, request: FastifyRequest): EndpointError {
  if (error instanceof EndpointError) {
    return error;
  }
  if (error.validation) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(issue => `body${issue.instancePath}: ${issue.message}`);
    return new EndpointError('invalid_request', issues.join('; '));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new EndpointError('body_too_large', `The body exceeds the limit of ${bodyLimit} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new EndpointError(
      'invalid_request',
      `Expected a valid URL and a JSON body of type application/json: code=${error.code}`,
    );
  }
  return new EndpointError('internal_error', `Unexpected error: name=${error.name}`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toEndpointError(error, request);
  if (code === 'internal_error') {
    request.log.error({ code, err: error }, message);
  } else {
    request.log.warn({ code }, message);
  }
  reply.status(statusCode).send({ error: { code, message } });
}
