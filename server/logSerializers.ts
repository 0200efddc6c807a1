import type { FastifyRequest } from 'fastify';

/** Returns the stack without its first lines, which repeat the message. */
function getStackFrames({ stack = '', message = '' }: Error): string {
  return stack.split('\n').slice(message.split('\n').length).join('\n');
}

/** Fastify's default serializers log the client's address, the full URL and error messages. */
export const LOG_SERIALIZERS = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: Error) => ({
    type: error.name,
    message: '[redacted]',
    stack: getStackFrames(error),
  }),
};
