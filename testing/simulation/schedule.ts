import assert from 'node:assert/strict';
import { setImmediate as everythingSettles } from 'node:timers/promises';
import type { SyncApi } from '@/models/wire';
import type { Account } from '@/services/core/account';
import { BackendError } from '@/services/core/backendError';
import { readSyncRecords } from '@/services/core/sync/merge';
import { syncOnce } from '@/services/core/sync/syncOnce';
import { Refusal } from '@/utils/refusal';
import { openTestAccount } from '../accounts';
import { MemoryBackend, type Snapshot } from '../memoryBackend';
import {
  expectDevicesEqual,
  expectLatestEditsSurvive,
  expectNoSilentLoss,
  watchClosedQuotes,
  type MadeEdit,
} from './expectations';
import { Network } from './network';
import { chooseEdit, type RecordIds } from './ownerEdits';
import { Random } from './random';

const DAY = 24 * 60 * 60_000;
const STEPS = 120;

interface Device {
  account: Account;
  syncing: boolean;
  pushing: boolean;
  knowsTheTime: boolean;
  checkClosedQuotes(): Promise<void>;
}

/** How often each hazard came up, so that a test can tell that the schedules still reach it. */
export type Hazards = Record<string, number>;

/** Three devices with clocks a day apart, one server, and a seeded order for all that happens between them. */
class Schedule {
  private time = Date.UTC(2027, 0, 6);
  private longestSync = 0;
  private readonly devices: Device[] = [];
  private readonly edits: MadeEdit[] = [];
  /** The edit ids that the server has held at some time. */
  private readonly stored = new Set<string>();
  private readonly crashes: unknown[] = [];
  private backup: Snapshot | null = null;
  private readonly hazards = { editsDuringPush: 0, rivalClosings: 0, pricesRacingClosings: 0, restores: 0, notices: 0 };
  private readonly ids: RecordIds;
  private readonly server: MemoryBackend;
  private readonly direct: SyncApi;
  private readonly network: Network;

  constructor(private readonly random: Random) {
    const some = (count: number) => Array.from({ length: count }, random.uuid);
    this.ids = { materials: some(3), products: some(2), quotes: some(3) };
    this.server = new MemoryBackend(random.uuid(), { now: () => this.time, pageRecords: 2 + random.below(6) });
    this.direct = {
      pullRows: this.server.pullRows,
      push: (request) =>
        this.server.push(request).then((reply) => {
          assert.equal(reply.refused.length, 0, JSON.stringify(reply.refused));
          this.server.records().forEach(({ editId }) => this.stored.add(editId));
          return reply;
        }),
    };
    this.network = new Network(random, this.direct);
  }

  async run(): Promise<Hazards> {
    for (const skew of [-DAY, 0, DAY]) await this.addDevice(skew);
    // Half of the schedules start from shared records, and half from devices that have never heard the server's time.
    if (this.random.chance(50)) {
      await this.syncAll();
      for (let count = 0; count < 10; count++) await this.edit(this.devices[0]!);
      await this.syncAll();
    }
    const mayRestore = this.random.chance(20);
    for (let count = 0; count < STEPS; count++) await this.act(() => this.step(mayRestore));
    while (!this.network.isQuiet) await this.act(() => this.network.deliverOne());
    await this.syncAll();
    await this.syncAll();

    const accounts = this.devices.map(({ account }) => account);
    await expectDevicesEqual(accounts);
    await expectLatestEditsSurvive(accounts[0]!, this.edits, this.longestSync + 250);
    for (const account of accounts) this.hazards.notices += await expectNoSilentLoss(account, this.edits, this.stored);
    return { ...this.hazards, ...this.network.counts };
  }

  async close(): Promise<void> {
    for (const { account } of this.devices) await account.db.close();
  }

  private async addDevice(skew: number): Promise<void> {
    const { ownerId } = this.server;
    const account = await openTestAccount({ ownerId, now: () => this.time + skew, newId: this.random.uuid });
    const checkClosedQuotes = watchClosedQuotes(account, this.ids.quotes, this.edits);
    this.devices.push({ account, syncing: false, pushing: false, knowsTheTime: false, checkClosedQuotes });
  }

  /** Nothing in a device waits for a timer, so one turn of the event loop runs it up to its next message. */
  private async act(action: () => Promise<void>): Promise<void> {
    await action();
    await everythingSettles();
    if (this.crashes.length > 0) throw this.crashes[0];
    for (const device of this.devices) await device.checkClosedQuotes();
  }

  private async step(mayRestore: boolean): Promise<void> {
    const { random, network } = this;
    // Often no time passes at all, which is how two edits get the same stamp.
    if (random.chance(40)) this.time += network.isQuiet ? random.below(600_000) : random.below(1000);
    const choice = random.below(100);
    if (choice < 30) await this.edit(random.pick(this.devices));
    else if (choice < 45) this.startSync(random.pick(this.devices));
    else if (choice < 86) await network.deliverOne();
    else if (choice < 91) network.loseOne();
    else if (choice < 97) await network.deliverStray();
    else if (mayRestore) this.backUpOrRestore();
  }

  private backUpOrRestore(): void {
    if (this.backup) {
      this.server.restore(this.backup);
      this.hazards.restores += 1;
    }
    this.backup = this.backup ? null : this.server.snapshot();
  }

  private async edit(device: Device): Promise<void> {
    const { account, knowsTheTime: knewTheTime } = device;
    const { table, id, make } = await chooseEdit(this.random, account, this.ids);
    const read = async () => (await account.db.read((sql) => readSyncRecords(sql, table, [id])))[0];
    const before = await read();
    await make().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    const record = await read();
    if (!record || record.editId === before?.editId) return;

    const closings = this.edits.filter((edit) => edit.record.table === 'quotes' && edit.record.closed);
    const unsent = closings.filter((edit) => edit.device !== account && !this.stored.has(edit.record.editId));
    if (device.pushing) this.hazards.editsDuringPush += 1;
    if (table === 'materials' && unsent.length > 0) this.hazards.pricesRacingClosings += 1;
    if (record.table === 'quotes' && record.closed && closings.some((edit) => edit.record.id === id)) {
      this.hazards.rivalClosings += 1;
    }
    this.edits.push({ device: account, record, madeOn: before?.editId, trueTime: this.time, knewTheTime });
  }

  private startSync(device: Device): void {
    if (device.syncing) return;
    device.syncing = true;
    const start = this.time;
    const { push, pullRows } = this.network.api;
    const watchedPush: SyncApi['push'] = (request) => {
      device.pushing = true;
      return push(request).finally(() => (device.pushing = false));
    };
    syncOnce(device.account, { push: watchedPush, pullRows })
      .then(() => (device.knowsTheTime = true))
      .catch((error) => error instanceof BackendError || this.crashes.push(error))
      .finally(() => {
        device.syncing = false;
        this.longestSync = Math.max(this.longestSync, this.time - start);
      });
  }

  private async syncAll(): Promise<void> {
    for (const device of this.devices) {
      await this.act(() => syncOnce(device.account, this.direct));
      device.knowsTheTime = true;
    }
  }
}

/** Throws if anything is lost, reopened or left unequal. */
export async function runSchedule(seed: number): Promise<Hazards> {
  const schedule = new Schedule(new Random(seed));
  try {
    return await schedule.run();
  } catch (error) {
    throw new Error(`Schedule ${seed}: ${(error as Error).message}`, { cause: error });
  } finally {
    await schedule.close();
  }
}
