import type { FastifyInstance } from 'fastify';
import { writeRowsText } from '@/models/rowsText';
import { WIRE_LIMITS } from '@/models/wire';
import type { Backend } from '../backend';
import { readPull, readPush } from './protocol';
import { answerPull } from './pull';
import { applyPush } from './push';

export function addSyncRoutes(app: FastifyInstance, backend: Backend): void {
  app.post('/sync/push', { bodyLimit: WIRE_LIMITS.pushBytes }, async ({ ownerId, body }) =>
    applyPush(backend, ownerId, readPush(ownerId, body)),
  );

  app.get('/sync/pull', async ({ ownerId, query }, reply) => {
    const page = await answerPull(backend, ownerId, readPull(query));
    return 'rows' in page ? reply.type('application/x-ndjson; charset=utf-8').send(writeRowsText(page)) : page;
  });
}
