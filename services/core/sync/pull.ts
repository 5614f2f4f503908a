import type { RowsReply, SyncApi } from '@/models/wire';
import type { Account } from '../account';
import { readDeviceState, type DeviceState } from '../deviceState';
import { mergeRows } from './merge';

export interface PullProgress {
  received: number;
  remaining: number;
}

interface Page extends RowsReply {
  clockOffset: number;
}

/** How far the corrected clock may stray before it is worth a write. */
const CLOCK_SLACK_MS = 250;

type Position = Omit<DeviceState, 'highestQuoteNumber'>;

async function fetchPage(account: Account, api: SyncApi, from: Position): Promise<Page> {
  const sentAt = account.now();
  const reply = await api.pullRows({ since: from.cursor ?? undefined, checkpoint: from.checkpoint ?? undefined });
  // The server read its clock at some point of the round trip, so a slow reply only widens what counts as right.
  const halfTrip = (account.now() - sentAt) / 2;
  const measured = Math.round(Date.parse(reply.serverTime) - sentAt - halfTrip);
  const isRight = Math.abs(measured - from.clockOffset) <= halfTrip + CLOCK_SLACK_MS;
  return { ...reply, clockOffset: isRight ? from.clockOffset : measured };
}

function sizeOf({ rows }: Page): number {
  return Object.values(rows).reduce((size, { count }) => size + count, 0);
}

function isIdle(page: Page, from: Position): boolean {
  const unmoved = page.cursor === from.cursor && page.checkpoint === from.checkpoint;
  return sizeOf(page) === 0 && unmoved && page.clockOffset === from.clockOffset;
}

function applyPage({ db }: Account, { rows, cursor, checkpoint, clockOffset }: Page): Promise<void> {
  return db.write(async (sql) => {
    await mergeRows(sql, rows);
    await sql.run(
      'UPDATE device_state SET cursor = ?, checkpoint = ?, clockOffset = ?',
      cursor,
      checkpoint,
      clockOffset,
    );
  });
}

/** Fetches each page while the one before is being stored. `onProgress` hears only of pulls that take several. */
export async function pullChanges(
  account: Account,
  api: SyncApi,
  onProgress?: (progress: PullProgress) => void,
): Promise<void> {
  const start = await account.db.read(readDeviceState);
  let page = await fetchPage(account, api, start);
  if (isIdle(page, start)) return;
  let received = 0;
  while (page.remaining > 0) {
    onProgress?.({ received, remaining: sizeOf(page) + page.remaining });
    const next = fetchPage(account, api, page);
    // Its failure is met below, unless storing this page fails first.
    next.catch(() => undefined);
    await applyPage(account, page);
    received += sizeOf(page);
    page = await next;
  }
  await applyPage(account, page);
}
