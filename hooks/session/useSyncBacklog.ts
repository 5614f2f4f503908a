import type { Reader, Topic } from '@/services/core/database';
import { listRefused, readUnsynced, type Refused, type Unsynced } from '@/services/core/sync/queue';
import { listLostEdits, type LostEdit } from '@/services/entities/lostEdits';
import { useLiveQuery } from '../core/useLiveQuery';

export interface SyncBacklog {
  unsynced: Unsynced;
  /** The first few. */
  refused: Refused[];
  lostEdits: LostEdit[];
}

const MOST_REFUSED_SHOWN = 10;
const TOPICS: readonly Topic[] = ['edit', 'syncState'];

export async function readSyncBacklog(sql: Reader): Promise<SyncBacklog> {
  const unsynced = await readUnsynced(sql);
  const refused = unsynced.refused > 0 ? await listRefused(sql, MOST_REFUSED_SHOWN) : [];
  return { unsynced, refused, lostEdits: await listLostEdits(sql) };
}

/** What sync has left on this device: waiting, refused or replaced. */
export function useSyncBacklog(): SyncBacklog | undefined {
  return useLiveQuery(readSyncBacklog, TOPICS).data;
}
