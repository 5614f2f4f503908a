import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { AuthConfig } from '@/models/wire';
import type { Backend } from '../backend';
import { ReplyError } from '../replyError';
import { readInput } from '../input';
import { verifyIdToken, type Issuer } from './idTokens';
import { endSession, ownerOfSession, refreshSession, startSession } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    ownerId: string;
  }
}

const signInRequest = z.object({ idToken: z.string(), secret: z.string().min(1) });
const refreshRequest = z.object({ refreshToken: z.string().min(1) });

export async function addAuthRoutes(app: FastifyInstance, backend: Backend, issuer: Issuer): Promise<void> {
  const { googleClientId, signInsPerMinute } = backend.settings;
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new ReplyError(429, 'tooManyTries', 'Too many tries. Wait a minute, then try again.'),
  });
  const limited = { config: { rateLimit: { max: signInsPerMinute, timeWindow: 60_000 } } };

  app.get('/auth/config', (): AuthConfig => ({
    googleClientId,
    local: app.hasRoute({ method: 'POST', url: '/auth/local' }),
  }));

  app.post('/auth/google', limited, async ({ body }) =>
    startSession(backend, await verifyIdToken(issuer, readInput(signInRequest, body), backend.now())),
  );

  app.post('/auth/refresh', limited, ({ body }) =>
    refreshSession(backend, readInput(refreshRequest, body).refreshToken),
  );

  app.post('/auth/sign-out', limited, async ({ body }, reply) => {
    await endSession(backend, readInput(refreshRequest, body).refreshToken);
    return reply.code(204).send();
  });
}

/** Runs before the body is read, so that a stranger's upload costs nothing. */
export function requireSession(app: FastifyInstance, backend: Backend): void {
  app.decorateRequest('ownerId', '');
  app.addHook('onRequest', async (request) => {
    request.ownerId = await ownerOfSession(backend, request.headers.authorization);
  });
}
