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
}

/** The backend refused to renew the session, so the owner has to sign in again. */
export class SessionExpired extends Error {}
