import type { TestContext } from 'node:test';
import type { Engine } from '../database/migrations';
import { scratchDatabase } from './databases';
import { times } from './records';
import { startServer } from './serverProcess';

/** Server processes that start at the same moment on one empty database, and end with the test. */
export async function startInstances(t: TestContext, engine: Engine, count: number = 1) {
  const { env, drop } = await scratchDatabase(engine);
  const starts = times(count, () => startServer(env));
  t.after(async () => {
    await Promise.allSettled(starts.map(async (server) => (await server).dispose()));
    await drop();
  });
  return { servers: await Promise.all(starts), env };
}
