import type { SyncRecord } from '@/models/wire';
import type { PullProgress } from '@/services/core/sync/pull';
import type { Unsynced } from '@/services/core/sync/queue';
import type { SyncProblem } from '@/services/core/sync/scheduler';
import { packageSummary, rate } from '@/utils/display';
import { counted } from '@/utils/wording';

export function progressText({ received, remaining }: PullProgress): string {
  return `Loading your data… ${Math.floor((100 * received) / (received + remaining))}%`;
}

export function problemText(problem: SyncProblem): string {
  return problem.kind === 'failed'
    ? `Couldn't sync, so your changes stay on this device. ${problem.message}`
    : 'Offline – changes saved on this phone.';
}

/** "3 changes and 1 photo", or null when everything has been sent. */
export function unsyncedText({ records, photos }: Unsynced): string | null {
  const parts = [records > 0 && counted(records, 'change'), photos > 0 && counted(photos, 'photo')];
  return parts.filter(Boolean).join(' and ') || null;
}

/** Reads within a sentence: "the material Flour", "quote #12". */
export function recordName(record: SyncRecord): string {
  switch (record.table) {
    case 'profiles':
      return 'the business profile';
    case 'materials':
      return `the material ${record.name}`;
    case 'products':
      return `the ${record.kind} ${record.name}`;
    case 'quotes':
      return `quote #${record.number}${record.customerName && ` for ${record.customerName}`}`;
  }
}

/** Enough of a version for the owner to recognise it. */
export function recordGist(record: SyncRecord, currency: string): string {
  switch (record.table) {
    case 'profiles':
      return `${record.name || 'no business name'}, ${record.currency}`;
    case 'materials':
      return packageSummary(record, currency);
    case 'products':
      return `${counted(record.lines.length, 'recipe line')}, margin ${rate(record.marginPct)}`;
    case 'quotes':
      return `${counted(record.lines.length, 'item')}, ${record.status}`;
  }
}
