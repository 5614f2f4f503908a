import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { postJson, signIn } from '@/server/testing/httpClient';
import { startServer, type ServerProcess } from '@/server/testing/serverProcess';
import { createBackendApi } from './backendApi';
import { SessionExpired } from './backendError';
import { createHttp } from './http';

let server: ServerProcess;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.dispose());

/** A client whose session token the server no longer knows, and the addresses that it calls. */
async function staleClient() {
  const session = { ...(await signIn(server.url)), sessionToken: 'stale' };
  const http = createHttp(server.url);
  const calls: string[] = [];
  http.interceptors.request.use((request) => (calls.push(request.url), request));
  const keep = jest.fn(async (_renewed) => undefined);
  return { session, http, calls, keep, api: createBackendApi(http, session, keep) };
}

test("a refused pull keeps the server's code and words", async () => {
  const api = createBackendApi(createHttp(server.url), await signIn(server.url));
  const refusal = { status: 409, code: 'restored', message: expect.stringContaining('backup') };
  await expect(api.pullRows({ checkpoint: 'unknown' })).rejects.toMatchObject(refusal);
});

test('calls that get a 401 together share one refresh, and are sent again', async () => {
  const { session, calls, keep, api } = await staleClient();
  await Promise.all([api.pullRows({}), api.pullRows({}), api.push({ records: [] })]);
  await api.pullRows({});
  expect(calls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  expect(keep).toHaveBeenCalledTimes(1);
  expect(keep.mock.calls[0][0].refreshToken).not.toBe(session.refreshToken);
});

test('a refused refresh ends the session', async () => {
  const { session, calls, api } = await staleClient();
  await postJson(`${server.url}/auth/sign-out`, { refreshToken: session.refreshToken });
  await expect(api.pullRows({})).rejects.toBeInstanceOf(SessionExpired);
  expect(calls).toEqual(['/sync/pull', '/auth/refresh']);
});

test('a refresh that cannot reach the server does not', async () => {
  const { http, api } = await staleClient();
  const outage = http.interceptors.request.use(async (request) => {
    if (request.url === '/auth/refresh') await server.stop();
    return request;
  });
  await expect(api.pullRows({})).rejects.toMatchObject({ status: null, isPassing: true });
  http.interceptors.request.eject(outage);
  await server.restart();
  expect(await api.pullRows({})).toMatchObject({ rows: {}, cursor: null });
});

test('a slow server times out, gets longer on each try, and can be given up on at once', async () => {
  const slow = createServer((_, response) => setTimeout(() => response.end('{"batches":[]}'), 500));
  await once(slow.listen(0, '127.0.0.1'), 'listening');
  const http = createHttp(`http://127.0.0.1:${(slow.address() as AddressInfo).port}`, 100);
  const api = createBackendApi(http, await signIn(server.url));
  const outcomes: unknown[] = [];
  for (let tries = 0; tries < 8 && outcomes.at(-1) !== 'answered'; tries++) {
    outcomes.push(
      await api.pullRows({}).then(
        () => 'answered',
        ({ isPassing }) => isPassing && 'offline',
      ),
    );
  }
  expect([outcomes[0], outcomes.at(-1)]).toEqual(['offline', 'answered']);

  const abandoned = api.pullRows({});
  api.abort();
  await expect(abandoned).rejects.toMatchObject({ status: null });
  slow.closeAllConnections();
  slow.close();
});
