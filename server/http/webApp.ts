import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ReplyError } from '../replyError';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;
/** Not the API's and not a file's, so the app's own router reads it. */
const APP_PATH = /^\/(?!(auth|sync|media|health)\b)[^.?]*(\?|$)/;

export async function addWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
  });
  app.addHook('onSend', async (request, reply) => {
    const isFile = request.is404 || request.routeOptions.url === '/*';
    if (!isFile || reply.statusCode >= 400) return;
    const isHashed = HASHED_NAME.test(request.url);
    reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('vary', 'accept-encoding');
  });

  app.setNotFoundHandler((request, reply) => {
    if (['GET', 'HEAD'].includes(request.method) && APP_PATH.test(request.url)) return reply.sendFile('index.html');
    throw new ReplyError(404, 'notFound', 'There is nothing at this address.');
  });
}
