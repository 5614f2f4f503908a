import axios, { AxiosError, type AxiosInstance, type AxiosStatic } from 'axios';
import type { ServerProcess } from '@/server/testing/serverProcess';

// The phone presets have no XMLHttpRequest, so requests leave through axios's own adapter for Node.
const nodeAxios: AxiosStatic = jest.requireActual('../../node_modules/axios/dist/node/axios.cjs');

export const CLIENT_ID = 'test.apps.example';

/** Calls a server as something other than the app under test. */
export function directHttp(server: ServerProcess): AxiosInstance {
  return nodeAxios.create({ baseURL: server.url, adapter: 'http', proxy: false });
}

/** Points the app at a local-mode server, whose issuer plays Google. Clear `online` for airplane mode. */
export function connectTo(server: ServerProcess): { online: boolean } {
  const connection = { online: true };
  process.env.EXPO_PUBLIC_BACKEND_URL = server.url;
  axios.defaults.adapter = async (request) => {
    if (!connection.online) throw new AxiosError('Network Error', 'ERR_NETWORK', request);
    const response = await nodeAxios.getAdapter('http')({ ...request, proxy: false });
    return request.url === '/auth/config'
      ? { ...response, data: { googleClientId: CLIENT_ID, local: false } }
      : response;
  };
  return connection;
}
