import type { SyncApi } from '@/models/wire';
import { BackendError } from '@/services/core/backendError';
import type { Random } from './random';

interface Message {
  arrive(): Promise<void> | void;
  /** The sender gives up waiting. */
  fail(): void;
  isRequest: boolean;
}

/** Holds every request and reply until the schedule moves it, so that anything can happen in between. */
export class Network {
  private readonly inFlight: Message[] = [];
  /** Requests that nobody waits for any more, which may still reach the server, late and more than once. */
  private readonly strays: (() => Promise<unknown>)[] = [];
  readonly counts = { lostRequests: 0, lostReplies: 0, lateRequests: 0 };

  constructor(
    private readonly random: Random,
    private readonly server: SyncApi,
  ) {}

  get isQuiet(): boolean {
    return this.inFlight.length === 0;
  }

  readonly api: SyncApi = {
    push: (request) => this.send(() => this.server.push(structuredClone(request))),
    pullRows: (request) => this.send(() => this.server.pullRows(request)),
  };

  private send<Reply>(serve: () => Promise<Reply>): Promise<Reply> {
    if (this.random.chance(25)) this.strays.push(serve);
    return new Promise((resolve, reject) => {
      const fail = () => reject(new BackendError('Timed out.'));
      const arrive = async () => {
        const answer = await serve().then(
          (reply) => () => resolve(reply),
          (error) => () => reject(error),
        );
        this.inFlight.push({ arrive: answer, fail, isRequest: false });
      };
      this.inFlight.push({ arrive, fail, isRequest: true });
    });
  }

  private take(): Message | undefined {
    return this.inFlight.splice(this.random.below(this.inFlight.length), 1)[0];
  }

  async deliverOne(): Promise<void> {
    await this.take()?.arrive();
  }

  loseOne(): void {
    const message = this.take();
    if (message) this.counts[message.isRequest ? 'lostRequests' : 'lostReplies'] += 1;
    message?.fail();
  }

  async deliverStray(): Promise<void> {
    if (this.strays.length === 0) return;
    this.counts.lateRequests += 1;
    await this.random
      .pick(this.strays)()
      .catch(() => undefined);
  }
}
