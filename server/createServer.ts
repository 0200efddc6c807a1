import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import {
  EXTRACT_TODOS_PATH,
  extractTodosRequestSchema,
  WRAP_UP_PATH,
  wrapUpRequestSchema,
} from '../domain/analysisContract';
import { extractTodos, generateWrapUp } from './analysis';
import { createAuthenticationHook } from './authentication';
import { EndpointError } from './endpointError';
import { handleError } from './errorHandler';
import { LOG_SERIALIZERS } from './logSerializers';
import type { ModelClient } from './modelClient';

export type ServerOptions = {
  modelClient: ModelClient;
  analysisToken: string;
  /** Addresses of the proxies whose X-Forwarded-For header identifies the client. */
  trustedProxies?: string[];
  maxBodyBytes?: number;
  /** Counted for each client address. */
  rateLimitPerMinute?: number;
  deadlineMs?: number;
  /** `false` disables logging. The default stream is standard output. */
  logger?: false | { stream?: { write: (line: string) => void } };
};

const DEFAULT_MAX_BODY_BYTES = 1024 * 1024;
const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;
// Shorter than the app's 30 s timeout, so that the app receives the 504.
const DEFAULT_DEADLINE_MS = 27_000;
const UPLOAD_TIMEOUT_MS = 30_000;

/** Runs `analyze` with a signal that aborts after `deadlineMs`, or when the client disconnects. */
async function runWithDeadline<Result>(
  reply: FastifyReply,
  deadlineMs: number,
  analyze: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    const message = `The model did not respond within ${deadlineMs} ms`;
    controller.abort(new EndpointError('deadline_exceeded', message));
  }, deadlineMs);
  const abortOnDisconnect = (): void =>
    controller.abort(new EndpointError('client_disconnected', 'The client closed the connection'));
  // Fastify's request.signal follows the request stream, which closes once the body is read.
  reply.raw.once('close', abortOnDisconnect);

  try {
    return await analyze(controller.signal);
  } catch (error) {
    throw controller.signal.reason ?? error;
  } finally {
    clearTimeout(timer);
    reply.raw.off('close', abortOnDisconnect);
  }
}

/** Returns the analysis endpoint, not yet listening. */
export async function createServer({
  modelClient,
  analysisToken,
  trustedProxies,
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  deadlineMs = DEFAULT_DEADLINE_MS,
  logger = {},
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: maxBodyBytes,
    frameworkErrors: handleError,
    logger: logger && { ...logger, serializers: LOG_SERIALIZERS },
    requestTimeout: UPLOAD_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new EndpointError('not_found', `Expected POST ${EXTRACT_TODOS_PATH} or ${WRAP_UP_PATH}`);
  });
  // Otherwise close() waits for the keep-alive timeout of each connection that was in use.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new EndpointError('rate_limited', `The limit of ${max} requests per minute is exceeded`),
  });

  // preParsing runs after the rate limiter and before the body is read.
  const preParsing = createAuthenticationHook(analysisToken);

  server.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, () => ({
    status: 'ok',
  }));
  server.post(
    EXTRACT_TODOS_PATH,
    { preParsing, schema: { body: extractTodosRequestSchema } },
    ({ body }, reply) =>
      runWithDeadline(reply, deadlineMs, signal => extractTodos(modelClient, body, signal)),
  );
  server.post(
    WRAP_UP_PATH,
    { preParsing, schema: { body: wrapUpRequestSchema } },
    ({ body }, reply) =>
      runWithDeadline(reply, deadlineMs, signal => generateWrapUp(modelClient, body, signal)),
  );
  return server;
}
