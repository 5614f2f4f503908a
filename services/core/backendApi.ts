import type { AxiosInstance, AxiosRequestConfig, AxiosResponseTransformer } from 'axios';
import { readRowsText } from '@/models/rowsText';
import type { SessionReply, SyncApi } from '@/models/wire';
import { BackendError, SessionExpired } from './backendError';

export type Session = Omit<SessionReply, 'serverTime'>;

export interface MediaApi {
  upload(id: string, body: FormData): Promise<void>;
  download(id: string): Promise<Uint8Array>;
}

export interface BackendApi extends SyncApi, MediaApi {
  /** Fails the calls under way, and all later ones. */
  abort(): void;
}

const LONGEST_TIMEOUT_MS = 4 * 60_000;

function isUnauthorized(error: unknown): boolean {
  return error instanceof BackendError && error.status === 401;
}

/** Leaves an error's body to axios. */
const readRows: AxiosResponseTransformer = (text: string, _, status) => (status === 200 ? readRowsText(text) : text);

/** The calls that need a session. `keep` stores a renewed one, before it is used. */
export function createBackendApi(
  http: AxiosInstance,
  signedIn: Session,
  keep: (renewed: Session) => Promise<void> = async () => undefined,
): BackendApi {
  const controller = new AbortController();
  const { signal } = controller;
  let session = signedIn;
  let renewal: Promise<void> | null = null;

  async function renew(): Promise<void> {
    try {
      const { refreshToken } = session;
      const { data } = await http.post<SessionReply>('/auth/refresh', { refreshToken }, { signal });
      await keep(data);
      session = data;
    } catch (error) {
      throw isUnauthorized(error) ? new SessionExpired() : error;
    } finally {
      renewal = null;
    }
  }

  async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const headers = { Authorization: `Bearer ${session.sessionToken}` };
    return (await http.request<Reply>({ ...request, headers, signal })).data;
  }

  async function call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const used = session;
    try {
      return await send(request);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      // Calls that were refused together share one renewal, since a refresh token works only once.
      if (session === used) await (renewal ??= renew());
      return send(request);
    }
  }

  /** Allows each call twice what the last of its kind took, so that a full page gets through a slow link in the end. */
  function patientCall(): typeof call {
    const usual = http.defaults.timeout ?? 0;
    let timeout = usual;
    return async (request) => {
      const start = Date.now();
      try {
        return await call({ ...request, timeout });
      } finally {
        timeout = Math.min(Math.max(usual, 2 * (Date.now() - start)), LONGEST_TIMEOUT_MS);
      }
    };
  }

  const [push, pull, upload, download] = [patientCall(), patientCall(), patientCall(), patientCall()];
  return {
    push: (data) => push({ method: 'POST', url: '/sync/push', data }),
    pullRows: (params) =>
      pull({
        url: '/sync/pull',
        params: { ...params, as: 'rows' },
        transformResponse: [readRows].concat(http.defaults.transformResponse ?? []),
      }),
    upload: (id, data) => upload({ method: 'POST', url: '/media', params: { id }, data }),
    download: async (id) =>
      new Uint8Array(await download<ArrayBuffer>({ url: `/media/${id}`, responseType: 'arraybuffer' })),
    abort: () => controller.abort(),
  };
}
