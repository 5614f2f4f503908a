import type { Database } from '../core/database';
import { isWorthKeeping, replaceKeptScreens, type KeptRoute, type KeptScreen, type Unsaved } from './keptScreens';

/** Typing is written this long after its first keystroke, however much of it follows. */
const WRITE_DELAY_MS = 1000;

/** Copies what the open editors have not saved into the owner's database. */
export class DraftKeeper {
  private routes: readonly KeptRoute[];
  private readonly unsaved = new Map<string, Unsaved>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private mayHaveRows = true;
  private actionsRunning = 0;
  private overdue = false;
  /** Whether the forms still hold just what the last run left in them. */
  isAsReopened: boolean;

  constructor(
    private readonly db: Database,
    readonly reopened: readonly KeptScreen[],
  ) {
    this.routes = reopened.map(({ route }) => route);
    for (const { route, ...unsaved } of reopened) this.unsaved.set(route.key, unsaved);
    this.isAsReopened = reopened.length > 0;
  }

  unsavedOn(routeKey: string): Unsaved {
    return this.unsaved.get(routeKey) ?? {};
  }

  /** Cheap enough for every keystroke: it holds on to `changes` and reads nothing in them. */
  note(routeKey: string, changes: Unsaved): void {
    const before = this.unsavedOn(routeKey);
    if (changes.edits && changes.edits !== before.edits) this.isAsReopened = false;
    this.unsaved.set(routeKey, { ...before, ...changes });
    this.writeSoon();
  }

  /** Takes the screens that are open now. A draft goes with its screen. */
  follow(routes: readonly KeptRoute[]): void {
    this.routes = routes;
    for (const key of this.unsaved.keys()) if (!routes.some((route) => route.key === key)) this.unsaved.delete(key);
    this.writeNow();
  }

  /** A save drops its own draft as it commits. Nothing is written while one may run, so nothing puts the draft back. */
  async around(action: () => Promise<void>): Promise<void> {
    if (this.timer !== undefined) this.writeNow();
    this.actionsRunning += 1;
    try {
      await action();
    } finally {
      this.actionsRunning -= 1;
      if (this.overdue) this.writeNow();
      else this.writeSoon();
    }
  }

  writeNow(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.overdue = this.actionsRunning > 0;
    if (this.overdue) return;
    const screens = this.routes.map((route) => ({ ...this.unsavedOn(route.key), route }));
    const wanted = isWorthKeeping(screens);
    if (!wanted && !this.mayHaveRows) return;
    this.mayHaveRows = wanted;
    // The form still has its text and the next change tries again. A full disk is reported by Save.
    replaceKeptScreens(this.db, wanted ? screens : []).catch(() => (this.mayHaveRows = true));
  }

  private writeSoon(): void {
    this.timer ??= setTimeout(() => this.writeNow(), WRITE_DELAY_MS);
  }
}
