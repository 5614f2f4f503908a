import { isDeepStrictEqual } from 'node:util';
import type { SyncApi, SyncRecord } from '@/models/wire';
import { clientFor, signIn } from '../testing/httpClient';
import { edited, line, quote, Replica, times } from '../testing/records';

export interface Plan {
  owners: number;
  busySeconds: number;
  idleSeconds: number;
}

export interface Phase {
  perSecond: number;
  medianMs: number;
  p99Ms: number;
  errors: number;
}

export interface Outcome {
  /** Each round is a push and a pull. */
  busy: Phase;
  /** Each round is a pull with nothing new. */
  idle: Phase;
  records: number;
  lost: number;
}

/** An owner whose app saves without a pause, and syncs after each save. */
class BusyOwner {
  readonly acknowledged = new Map<string, SyncRecord>();
  private readonly device = new Replica();
  private previous: SyncRecord[] = [];

  constructor(
    private readonly id: string,
    private readonly api: SyncApi,
  ) {}

  /** A new quote of six lines, and an edit of the one before. */
  async saveAndSync(): Promise<void> {
    const added = quote(this.id, { lines: times(6, () => line()) });
    const records = [added, ...this.previous.map((record) => edited(record))];
    const { accepted } = await this.api.push({ records });
    if (accepted.length < records.length) throw new Error('A record was not accepted.');
    for (const record of records) this.acknowledged.set(record.id, record);
    this.previous = [added];
    await this.poll();
  }

  async poll(): Promise<void> {
    await this.device.catchUp(this.api);
  }

  /** Acknowledged records that are missing or different, on the device that followed along or on a new one. */
  async countLost(): Promise<number> {
    const devices = [this.device, await new Replica().catchUp(this.api)];
    const isKept = (record: SyncRecord): boolean =>
      devices.every(({ records }) => isDeepStrictEqual(records.get(record.id), record));
    return [...this.acknowledged.values()].filter((record) => !isKept(record)).length;
  }
}

async function repeatFor(seconds: number, rounds: (() => Promise<void>)[]): Promise<Phase> {
  const start = performance.now();
  const durations: number[] = [];
  let errors = 0;
  await Promise.all(
    rounds.map(async (round) => {
      for (let began = start; began - start < seconds * 1000; began = performance.now()) {
        try {
          await round();
        } catch (error) {
          if (errors++ === 0) console.error(error);
          return;
        }
        durations.push(performance.now() - began);
      }
    }),
  );
  const elapsed = (performance.now() - start) / 1000;
  durations.sort((a, b) => a - b);
  const percentile = (share: number): number => Math.round(durations[Math.floor(share * durations.length)] ?? 0);
  return {
    perSecond: Math.floor(durations.length / elapsed),
    medianMs: percentile(0.5),
    p99Ms: percentile(0.99),
    errors,
  };
}

export async function runLoad(url: string, plan: Plan): Promise<Outcome> {
  const sessions = await Promise.all(times(plan.owners, (index) => signIn(url, `load ${index}`)));
  const owners = sessions.map((session) => new BusyOwner(session.ownerId, clientFor(url, session)));
  const busy = await repeatFor(
    plan.busySeconds,
    owners.map((owner) => () => owner.saveAndSync()),
  );
  const idle = await repeatFor(
    plan.idleSeconds,
    owners.map((owner) => () => owner.poll()),
  );
  const outcome = { busy, idle, records: 0, lost: 0 };
  for (const owner of owners) {
    outcome.records += owner.acknowledged.size;
    outcome.lost += await owner.countLost();
  }
  return outcome;
}
