import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buildApp, type AppOptions } from '../app';
import { openStore } from '../database/open';
import { SERVER_LIMITS } from '../limits';
import type { Settings } from '../settings';

// Entry points run from dist/server.
const WEB_ROOT = join(__dirname, '..', 'web');

/** Serves until SIGINT or SIGTERM, then finishes the requests under way. Returns the port. */
export async function serve(settings: Settings, options: Omit<AppOptions, 'webRoot'>): Promise<number> {
  const store = await openStore(settings);
  const app = await buildApp({ store, settings, now: Date.now }, { ...options, webRoot: WEB_ROOT });
  app.addHook('onClose', () => store.destroy());
  await app.listen({ host: settings.host, port: settings.port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${settings.port} is in use. Set PORT to another.`) : error;
  });

  const stop = (): void => {
    // A connection is kept alive past its last reply, and would hold the exit up.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    setTimeout(() => app.server.closeAllConnections(), SERVER_LIMITS.shutdownMs).unref();
    void app.close();
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return (app.server.address() as AddressInfo).port;
}
