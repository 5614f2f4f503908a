import type { FastifyInstance } from 'fastify';
import { WIRE_LIMITS } from '@/models/wire';
import type { Backend } from '../backend';
import { readPull, readPush } from './protocol';
import { answerPull } from './pull';
import { applyPush } from './push';

export function addSyncRoutes(app: FastifyInstance, backend: Backend): void {
  app.post('/sync/push', { bodyLimit: WIRE_LIMITS.pushBytes }, async ({ ownerId, body }, reply) => {
    const text = await applyPush(backend, ownerId, readPush(ownerId, body));
    return reply.type('application/json').send(text);
  });

  app.get('/sync/pull', async ({ ownerId, query }, reply) => {
    const text = await answerPull(backend, ownerId, readPull(query));
    return reply.type('application/json').send(text);
  });
}
