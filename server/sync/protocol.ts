import { z } from 'zod';
import { outranks, type Version } from '@/models/record';
import { batchesOf, syncRecordOf, type StoredRow } from '@/models/rowBatches';
import {
  WIRE_LIMITS,
  type PullPosition,
  type PullReply,
  type PushReply,
  type RowsReply,
  type SyncRecord,
  type TableName,
} from '@/models/wire';
import { ReplyError } from '../replyError';
import { firstFault, readInput } from '../input';
import { SERVER_LIMITS } from '../limits';
import { recordSchema } from './recordSchema';

// The rules of sync that need no database, which the server and its in-memory stand-in share.

const checkpoint = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .nullish();
const pushRequest = z.object({ records: z.array(z.unknown()), checkpoint });
const pullRequest = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
  checkpoint,
  as: z.literal('rows').optional(),
});
const named = z.object({ id: z.string().max(64) });

export interface Push {
  checkpoint: string | null;
  /** The best version of each id. */
  records: SyncRecord[];
  refused: PushReply['refused'];
}

export function readPush(ownerId: string, body: unknown): Push {
  const request = readInput(pushRequest, body);
  if (request.records.length > WIRE_LIMITS.pushRecords) {
    throw new ReplyError(413, 'tooManyRecords', `Push at most ${WIRE_LIMITS.pushRecords} records at a time.`);
  }
  const best = new Map<string, SyncRecord>();
  const refused: Push['refused'] = [];
  for (const sent of request.records) {
    const { data: record, error } = recordSchema.safeParse(sent);
    if (error) {
      refused.push({ id: named.safeParse(sent).data?.id ?? '', reason: firstFault(error) });
    } else if (record.ownerId !== ownerId) {
      refused.push({ id: record.id, reason: 'It belongs to another account.' });
    } else {
      const twin = best.get(record.id);
      if (!twin || outranks(record, twin)) best.set(record.id, record);
    }
  }
  return { checkpoint: request.checkpoint ?? null, records: [...best.values()], refused };
}

export interface Pull {
  checkpoint: string | null;
  /** In milliseconds, and 0 on the first pull. */
  since: number;
  asRows: boolean;
}

export function readPull(query: unknown): Pull {
  const request = readInput(pullRequest, query);
  return {
    checkpoint: request.checkpoint ?? null,
    since: request.since ? Date.parse(request.since) : 0,
    asRows: request.as === 'rows',
  };
}

export function pullReplyOf({ asRows }: Pull, page: StoredRow[], position: PullPosition): PullReply | RowsReply {
  return asRows ? { ...position, rows: batchesOf(page) } : { ...position, records: page.map(syncRecordOf) };
}

export interface HeldVersion extends Version {
  table: TableName;
  bytes: number;
}

export interface Verdict extends Pick<PushReply, 'accepted' | 'refused'> {
  winners: SyncRecord[];
  supersededIds: string[];
}

export function judgePush(push: Push, held: ReadonlyMap<string, HeldVersion>): Verdict {
  const verdict: Verdict = { accepted: [], refused: [...push.refused], winners: [], supersededIds: [] };
  let replyBytes = 0;
  for (const record of push.records) {
    const holder = held.get(record.id);
    if (holder && holder.table !== record.table) {
      verdict.refused.push({ id: record.id, reason: 'A record of another kind has this id.' });
      continue;
    }
    if (!holder || outranks(record, holder)) {
      verdict.winners.push(record);
    } else if (outranks(holder, record)) {
      // Once the reply is full the record goes unanswered, so it stays pending and is sent again.
      if (replyBytes >= WIRE_LIMITS.pushBytes) continue;
      replyBytes += holder.bytes;
      verdict.supersededIds.push(record.id);
    }
    verdict.accepted.push(record.id);
  }
  return verdict;
}

/** The stamp of a commit's first record. The rest follow a millisecond apart, so that a page can end at any of them. */
export function firstStamp(now: number, lastStamp: number): number {
  return Math.max(now, lastStamp + 1);
}

/** The leading rows that fill one page. */
export function pageOf<Row extends { bytes: number }>(
  rows: readonly Row[],
  mostRecords: number = SERVER_LIMITS.pageRecords,
): Row[] {
  let bytes = 0;
  const overflow = rows.findIndex((row, index) => (bytes += row.bytes) > SERVER_LIMITS.pageBytes && index > 0);
  return rows.slice(0, overflow < 0 ? mostRecords : Math.min(overflow, mostRecords));
}

export function cursorOf(stamp: number): string | null {
  return stamp > 0 ? new Date(stamp).toISOString() : null;
}

export function restoredError(): ReplyError {
  return new ReplyError(409, 'restored', 'The server was restored from a backup. Push everything and pull again.');
}
