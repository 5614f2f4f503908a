/** A call that did not succeed. `status` is null when no answer came, and `code` is the reply's `error`. */
export class BackendError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
    readonly code: string | null = null,
  ) {
    super(message);
  }

  /** Slow, unreachable, busy or down: the same call may well work later. */
  get isPassing(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }

  /** The server will not take what was sent, as when the owner's storage is full. Other calls may still work. */
  get isRefusal(): boolean {
    return [400, 409, 413, 415].includes(this.status ?? 0) && this.code !== 'restored';
  }
}

/** The backend refused to renew the session, so the owner has to sign in again. */
export class SessionExpired extends Error {}
