import type { SyncApi } from '@/models/wire';
import type { OpenAccount } from '../../media/types';
import type { MediaApi } from '../backendApi';
import { BackendError, SessionExpired } from '../backendError';
import { transferMedia } from './mediaTransfer';
import type { PullProgress } from './pull';
import { retryHeldBack } from './queue';
import { syncOnce } from './syncOnce';

export type SyncProblem = { kind: 'offline' } | { kind: 'expired' } | { kind: 'failed'; message: string };

export interface SyncStatus {
  running: boolean;
  /** Why the last run failed. */
  problem: SyncProblem | null;
  /** By the device's clock, since the app was opened. */
  syncedAt: number | null;
  progress: PullProgress | null;
}

export interface SyncScheduler {
  /** Runs now, or straight after the run under way. */
  request(): void;
  /** The same, with another try for whatever was refused or put off. */
  retryAll(): void;
  /** Resolves once the run under way has let go of the database. */
  stop(): Promise<void>;
}

const INTERVAL_MS = 30_000;
const FIRST_RETRY_MS = 2000;

/** Doubles up to the usual interval. The jitter keeps devices from returning all at once after an outage. */
function waitAfter(failures: number): number {
  if (failures === 0) return INTERVAL_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), INTERVAL_MS) * (1 - Math.random() / 4);
}

function problemOf(error: unknown): SyncProblem {
  if (error instanceof SessionExpired) return { kind: 'expired' };
  if (error instanceof BackendError && error.isPassing) return { kind: 'offline' };
  return { kind: 'failed', message: error instanceof Error ? error.message : String(error) };
}

/** Syncs at once, after each save and every 30 seconds, one run at a time, until stopped or the session expires. */
export function startSync(
  account: OpenAccount,
  api: SyncApi & MediaApi,
  report: (change: Partial<SyncStatus>) => void,
): SyncScheduler {
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  let retrying = false;
  let stopped = false;
  let failures = 0;

  function tell(change: Partial<SyncStatus>): void {
    if (!stopped) report(change);
  }

  function scheduleNext(): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(request, waitAfter(failures));
  }

  async function run(): Promise<void> {
    // Counted from the start, so that a long queue of images gives way to records on time.
    clearTimeout(timer);
    timer = setTimeout(request, INTERVAL_MS);
    try {
      if (retrying) {
        retrying = false;
        await account.db.write(retryHeldBack);
      }
      await syncOnce(account, api, (progress) => tell({ progress, problem: null }));
      tell({ problem: null, progress: null, syncedAt: account.now() });
      // An upload is a commit, and this device must hear its checkpoint to notice a restore that loses the image.
      if (await transferMedia(account, account.media, api, () => wanted || stopped)) wanted = true;
      failures = 0;
    } catch (error) {
      const problem = problemOf(error);
      tell({ problem, progress: null, running: false });
      stopped ||= problem.kind === 'expired';
      failures += 1;
      scheduleNext();
    }
  }

  async function runWhileWanted(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      tell({ running: true });
      await run();
    }
    running = null;
    tell({ running: false });
  }

  function request(): void {
    wanted = true;
    if (!stopped) running ??= runWhileWanted();
  }

  function retryAll(): void {
    retrying = true;
    request();
  }

  const unsubscribe = account.db.subscribe((topic) => topic === 'edit' && request());
  retryAll();

  return {
    request,
    retryAll,
    async stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(timer);
      await running;
    },
  };
}
