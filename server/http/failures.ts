import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorReply } from '@/models/wire';
import { ReplyError } from '../replyError';

function refusalFor(error: FastifyError, request: FastifyRequest): ReplyError {
  if (error instanceof ReplyError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new ReplyError(413, 'tooLarge', `The body may be at most ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (status >= 400 && status < 500) return new ReplyError(status, 'badRequest', error.message);
  return new ReplyError(500, 'serverError', 'The server could not do this. Try again.');
}

export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message } = refusalFor(error, request);
  if (status >= 500) {
    // A database's message can quote the values that it was given, so only the kind and the place are logged.
    const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
    request.log.error({ kind: error.name, code: error.code, frames }, 'failed');
  }
  reply.code(status).send({ error: code, message } satisfies ErrorReply);
}

/** Logs the route's pattern, and never the address, query, headers or body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'answered'),
  );
}
