import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ReplyError } from '../replyError';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

function isFromThisComputer({ headers }: FastifyRequest): boolean {
  const { host = '', origin } = headers;
  if (Object.keys(headers).some((name) => PROXY_HEADER.test(name))) return false;
  return LOOPBACK_HOST.test(host) && (origin === undefined || origin === `http://${host}`);
}

/** Listening on loopback is not enough: a proxy or tunnel, a rebound name or another site's page can still reach it. */
export function refuseOutsiders(app: FastifyInstance): void {
  app.addHook('onRequest', async (request) => {
    if (isFromThisComputer(request)) return;
    throw new ReplyError(403, 'localOnly', 'Local mode serves this computer only. Use production mode to share it.');
  });
}
