import { hash, timingSafeEqual } from 'node:crypto';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { EndpointError } from './endpointError';

type AuthenticationHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

// timingSafeEqual needs inputs of equal length.
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function createAuthenticationHook(analysisToken: string): AuthenticationHook {
  const expectedHash = hashToken(analysisToken);
  return async (request, reply) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!token || !timingSafeEqual(hashToken(token), expectedHash)) {
      reply.header('WWW-Authenticate', 'Bearer');
      throw new EndpointError('unauthorized', 'The bearer token is missing or incorrect');
    }
  };
}
