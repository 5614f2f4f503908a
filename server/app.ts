import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Issuer } from './auth/idTokens';
import { addReturnPage } from './auth/returnPage';
import { addAuthRoutes, requireSession } from './auth/routes';
import type { Backend } from './backend';
import { logRequests, sendFailure } from './http/failures';
import { addSecurityHeaders } from './http/headers';
import { addWebApp } from './http/webApp';
import { SERVER_LIMITS } from './limits';
import { addMediaRoutes } from './media/routes';
import { addSyncRoutes } from './sync/routes';

export interface AppOptions {
  issuer: Issuer;
  webRoot: string;
  /** Adds what only one entry point has, ahead of every route. */
  extend?(app: FastifyInstance): void;
}

export async function buildApp(backend: Backend, { issuer, webRoot, extend }: AppOptions): Promise<FastifyInstance> {
  const { store, settings } = backend;
  const app = fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: SERVER_LIMITS.smallBodyBytes,
    requestTimeout: SERVER_LIMITS.requestMs,
    frameworkErrors: sendFailure,
  });
  app.setErrorHandler(sendFailure);
  logRequests(app);
  await addSecurityHeaders(app);
  extend?.(app);

  app.get('/health', async () => {
    await store.selectFrom('migrations').select('version').execute();
    return { ok: true };
  });
  await addAuthRoutes(app, backend, issuer);
  addReturnPage(app);
  await app.register(async (signedIn) => {
    requireSession(signedIn, backend);
    addSyncRoutes(signedIn, backend);
    await addMediaRoutes(signedIn, backend);
  });
  await addWebApp(app, webRoot);
  return app;
}
