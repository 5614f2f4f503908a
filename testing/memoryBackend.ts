import { randomUUID } from 'node:crypto';
import { storedRowOf, syncRecordOf, type StoredRow } from '@/models/rowBatches';
import type { PullReply, PullRequest, PushReply, PushRequest, RowsReply, SyncApi, SyncRecord } from '@/models/wire';
import { ReplyError } from '@/server/replyError';
import {
  cursorOf,
  firstStamp,
  judgePush,
  pageOf,
  pullReplyOf,
  readPull,
  readPush,
  restoredError,
  type HeldVersion,
} from '@/server/sync/protocol';
import { BackendError } from '@/services/core/backendError';

interface Stored extends HeldVersion, StoredRow {
  stamp: number;
}

/** A backup: all that one owner has on the server. */
export interface Snapshot {
  /** In the order of their stamps. */
  records: Map<string, Stored>;
  commits: string[];
  lastStamp: number;
}

export interface Switches {
  /** Milliseconds that each call waits before it reaches the server. */
  delay: number;
  /** `unreachable` loses the request, `lostReply` loses the answer to a call that worked, and `serverError` is a 500. */
  failure: 'unreachable' | 'lostReply' | 'serverError' | null;
  /** `session` answers 401 to every call. A function refuses each pushed record for which it gives a reason. */
  refusal: 'session' | ((record: SyncRecord) => string | null) | null;
}

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

const copyOf = ({ records, commits, lastStamp }: Snapshot): Snapshot => ({
  records: new Map(records),
  commits: [...commits],
  lastStamp,
});

/** One owner's backend, in memory. It fails with a `BackendError`, as the app's client does. */
export class MemoryBackend implements SyncApi {
  readonly switches: Switches = { delay: 0, failure: null, refusal: null };
  private state: Snapshot = { records: new Map(), commits: [], lastStamp: 0 };

  constructor(
    readonly ownerId: string,
    private readonly options: { now?: () => number; pageRecords?: number } = {},
  ) {}

  push = (request: PushRequest): Promise<PushReply> => this.call(request, (body) => this.applyPush(body));

  pull = (request: PullRequest): Promise<PullReply> =>
    this.call(request, (query) => this.answerPull(query) as PullReply);

  pullRows = (request: PullRequest): Promise<RowsReply> =>
    this.call({ ...request, as: 'rows' }, (query) => this.answerPull(query) as RowsReply);

  /** What the server holds, for a test to look at. */
  records(): SyncRecord[] {
    return [...this.state.records.values()].map(syncRecordOf);
  }

  snapshot(): Snapshot {
    return copyOf(this.state);
  }

  restore(snapshot: Snapshot): void {
    this.state = copyOf(snapshot);
  }

  private now(): number {
    return (this.options.now ?? Date.now)();
  }

  private async call<Reply>(request: object, answer: (input: unknown) => Reply): Promise<Reply> {
    const input = overTheWire(request);
    if (this.switches.delay > 0) await new Promise((resolve) => setTimeout(resolve, this.switches.delay));
    const { failure, refusal } = this.switches;
    if (failure === 'unreachable') throw new BackendError("Can't reach the server.");
    if (failure === 'serverError') throw new BackendError('The server could not do this.', 500, 'serverError');
    if (refusal === 'session') throw new BackendError('Sign in again.', 401, 'unauthorized');
    let reply: Reply;
    try {
      reply = answer(input);
    } catch (error) {
      throw error instanceof ReplyError ? new BackendError(error.message, error.status, error.code) : error;
    }
    if (failure === 'lostReply') throw new BackendError("Can't reach the server.");
    return reply;
  }

  private refuseLostCommit(checkpoint: string | null): void {
    if (checkpoint !== null && !this.state.commits.includes(checkpoint)) throw restoredError();
  }

  private position(): Pick<PullReply, 'checkpoint' | 'serverTime'> {
    return { checkpoint: this.state.commits.at(-1) ?? null, serverTime: new Date(this.now()).toISOString() };
  }

  private applyPush(body: unknown): PushReply {
    const push = readPush(this.ownerId, body);
    this.refuseLostCommit(push.checkpoint);
    const { refusal } = this.switches;
    push.records = push.records.filter((record) => {
      const reason = typeof refusal === 'function' && refusal(record);
      if (reason) push.refused.push({ id: record.id, reason });
      return !reason;
    });
    const { records } = this.state;
    const { winners, supersededIds, accepted, refused } = judgePush(push, records);
    if (winners.length > 0) this.commit(winners);
    const superseded = supersededIds.map((id) => syncRecordOf(records.get(id)!));
    return { accepted, superseded, refused, ...this.position() };
  }

  private commit(winners: SyncRecord[]): void {
    const { state } = this;
    const first = firstStamp(this.now(), state.lastStamp);
    winners.forEach((record, index) => {
      const { id, updatedAt, editId } = record;
      const closedAt = record.table === 'quotes' ? record.closedAt : null;
      const row = storedRowOf(record);
      const stamp = (state.lastStamp = first + index);
      state.records.delete(id);
      state.records.set(id, { ...row, updatedAt, editId, closedAt, stamp, bytes: Buffer.byteLength(row.json) });
    });
    state.commits.push(randomUUID());
  }

  private answerPull(query: unknown): PullReply | RowsReply {
    const pull = readPull(query);
    this.refuseLostCommit(pull.checkpoint);
    const unseen = [...this.state.records.values()].filter(({ stamp }) => stamp > pull.since);
    const page = pageOf(unseen, this.options.pageRecords);
    return pullReplyOf(pull, page, {
      cursor: cursorOf(page.at(-1)?.stamp ?? this.state.lastStamp),
      remaining: unseen.length - page.length,
      ...this.position(),
    });
  }
}
