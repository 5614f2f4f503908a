import assert from 'node:assert/strict';
import type { Quote } from '@/models/quote';
import { TABLE_NAMES, type SyncRecord } from '@/models/wire';
import type { Account } from '@/services/core/account';
import { readSyncRecords } from '@/services/core/sync/merge';
import { readUnsynced } from '@/services/core/sync/queue';
import { runChainUpdate } from '@/services/entities/chainUpdate';
import { listLostEdits } from '@/services/entities/lostEdits';

// Nothing here calls the app's own order of versions: what should survive is worked out from the owner's edits alone.

export interface MadeEdit {
  device: Account;
  record: SyncRecord;
  /** The edit id of the version that it was made on. */
  madeOn: string | undefined;
  trueTime: number;
  /** Whether the device had ever heard the server's time. */
  knewTheTime: boolean;
}

const closedAtOf = (record: SyncRecord) => (record.table === 'quotes' ? record.closedAt : null);

/** What the owner entered. An unclosed quote's prices and names follow its products. */
function entered(record: SyncRecord): unknown {
  if (record.table !== 'quotes' || record.closed) return record;
  const { currency, subtotal, discount, vat, total, lines, ...rest } = record;
  return [rest, lines.map((line) => [line.id, line.productId, line.qty, line.priceOverridden && line.unitPrice])];
}

/** As text, since objects made inside and outside Jest's sandbox never count as equal. */
function assertSame(actual: unknown, expected: unknown, complaint: string): void {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  assert.ok(got === wanted, `${complaint}\n  got    ${got}\n  wanted ${wanted}`);
}

function dump({ db }: Account): Promise<unknown[]> {
  const tables = [...TABLE_NAMES, 'material_uses', 'product_uses'];
  return db.read((sql) => Promise.all(tables.map((table) => sql.all(`SELECT * FROM ${table} ORDER BY 1, 2`))));
}

/** Returns a check to run after every step: a closed quote may only give way to an earlier closing of itself. */
export function watchClosedQuotes(device: Account, ids: string[], edits: MadeEdit[]): () => Promise<void> {
  const seen = new Map<string, Quote>();
  let hasWritten = false;
  device.db.subscribe(() => (hasWritten = true));
  return async () => {
    if (!hasWritten) return;
    hasWritten = false;
    for (const quote of (await device.db.read((sql) => readSyncRecords(sql, 'quotes', ids))) as Quote[]) {
      const before = seen.get(quote.id);
      assert.ok(!before || quote.closed, 'A closed quote reopened.');
      if (!quote.closed) continue;
      assert.ok(!before || quote.closedAt! <= before.closedAt!, 'A closed quote gave way to a later closing.');
      const closing = edits.find(({ record }) => record.editId === quote.editId);
      assertSame(quote, closing?.record, 'A closed quote is not as it was closed.');
      seen.set(quote.id, quote);
    }
  };
}

export async function expectDevicesEqual([first, ...others]: Account[]): Promise<void> {
  const state = await dump(first!);
  for (const other of others) assertSame(await dump(other), state, 'Two devices ended unequal.');
  for (const { db } of [first!, ...others]) assert.equal((await db.read(readUnsynced)).records, 0, 'Still pending.');
  await first!.db.write((sql) => runChainUpdate(sql, { currency: true }));
  assertSame(state, await dump(first!), 'A derived value was stale.');
}

/** `clockError` is the most that a corrected clock can be wrong by. */
export async function expectLatestEditsSurvive(device: Account, edits: MadeEdit[], clockError: number): Promise<void> {
  for (const id of new Set(edits.map(({ record }) => record.id))) {
    const all = edits.filter(({ record }) => record.id === id);
    const [stored] = await device.db.read((sql) => readSyncRecords(sql, all[0]!.record.table, [id]));
    const survivor = all.find(({ record }) => record.editId === stored?.editId);
    assert.ok(stored && survivor, 'A record is missing, or in a version that the owner never made.');
    assertSame(entered(stored), entered(survivor.record), 'A record is a mix of versions.');

    const closings = all.flatMap(({ record }) => closedAtOf(record) ?? []).sort();
    if (closings.length > 0) {
      assert.equal(closedAtOf(stored), closings[0], 'The earliest closing did not stand.');
      continue;
    }
    assert.ok(!all.some(({ madeOn }) => madeOn === stored.editId), 'An edit lost to the version that it was made on.');
    assert.ok(!all.some(({ record }) => record.updatedAt > stored.updatedAt), 'The latest updatedAt did not win.');
    if (all.every(({ knewTheTime }) => knewTheTime)) {
      const lead = Math.max(...all.map(({ trueTime }) => trueTime)) - survivor.trueTime;
      assert.ok(lead <= 2 * clockError, `An edit lost to one made ${lead} ms earlier.`);
    }
  }
}

/** Every edit reached the server, was edited again where it was made, or is on offer there. Returns how many are. */
export async function expectNoSilentLoss(device: Account, edits: MadeEdit[], stored: Set<string>): Promise<number> {
  const offered = (await device.db.read(listLostEdits)).map(({ record }) => record.editId);
  const own = edits.filter((edit) => edit.device === device);
  for (const { editId, deleted } of own.map(({ record }) => record)) {
    const isKept = stored.has(editId) || offered.includes(editId) || own.some(({ madeOn }) => madeOn === editId);
    assert.ok(isKept || deleted, 'An unsent edit vanished without a notice.');
  }
  assert.ok(
    offered.every((editId) => own.some(({ record }) => record.editId === editId)),
    'A notice names an edit that was not made on its device.',
  );
  return offered.length;
}
