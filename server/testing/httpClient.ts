import { randomUUID } from 'node:crypto';
import { readRowsText } from '../../models/rowsText';
import type { ErrorReply, MediaReply, PullReply, PullRequest, SessionReply, SyncApi } from '../../models/wire';
import { BackendError } from '../../services/core/backendError';
import { sha256 } from '../auth/hashing';

/** Throws what the server refused with, as the app's own client and the in-memory stand-in do. */
async function replyOf<Reply>(pending: Promise<Response>, read: (text: string) => Reply = JSON.parse): Promise<Reply> {
  const response = await pending;
  if (response.ok) return (response.status === 204 ? undefined : read(await response.text())) as Reply;
  const { error, message } = (await response.json()) as ErrorReply;
  throw new BackendError(message, response.status, error);
}

export function postJson<Reply>(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Reply> {
  return replyOf(
    fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    }),
  );
}

/** Signs in to a local-mode server. Each `account` is its own owner; without one it is "Use on this computer". */
export async function signIn(url: string, account?: string): Promise<SessionReply> {
  const secret = randomUUID();
  const { idToken } = await postJson<{ idToken: string }>(`${url}/auth/local`, { nonce: sha256(secret), account });
  return postJson(`${url}/auth/google`, { idToken, secret });
}

export interface HttpClient extends SyncApi {
  pull(request: PullRequest): Promise<PullReply>;
  upload(id: string, content: Uint8Array): Promise<MediaReply>;
  download(id: string): Promise<Response>;
}

export function clientFor(url: string, { sessionToken }: Pick<SessionReply, 'sessionToken'>): HttpClient {
  const headers = { authorization: `Bearer ${sessionToken}` };
  const pull = (request: object): Promise<Response> => {
    const query = new URLSearchParams(Object.entries(request).filter(([, value]) => value != null));
    return fetch(`${url}/sync/pull?${query}`, { headers });
  };
  return {
    push: (request) => postJson(`${url}/sync/push`, request, headers),
    pull: (request) => replyOf(pull(request)),
    pullRows: (request) => replyOf(pull({ ...request, as: 'rows' }), readRowsText),
    upload(id, content) {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
      return replyOf(fetch(`${url}/media?id=${id}`, { method: 'POST', headers, body }));
    },
    download: (id) => fetch(`${url}/media/${id}`, { headers }),
  };
}
