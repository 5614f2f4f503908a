import type { Database, Reader } from '../core/database';

/** What one editor holds that is not in its record. */
export interface Unsaved {
  recordId?: string;
  /** The fields that were touched. */
  edits?: object;
  /** Whether `edits` differ from the record. */
  dirty?: boolean;
  /** The new record that an editor on top of this one is making for it. */
  awaitedId?: string;
  /** An image is on its way to it, from the camera or the gallery. */
  picking?: boolean;
}

/** As much of a navigator's route as it takes to open it again. */
export interface KeptRoute {
  key: string;
  name: string;
  params?: object;
  state?: { routes: { name: string }[] };
}

export interface KeptScreen extends Unsaved {
  route: KeptRoute;
}

export function isWorthKeeping(screens: readonly KeptScreen[]): boolean {
  return screens.some(({ dirty, picking }) => dirty || picking);
}

/** The screens to reopen, bottom first. None once the last draft among them was saved. */
export async function readKeptScreens(sql: Reader): Promise<KeptScreen[]> {
  const rows = await sql.all<{ screen: string }>('SELECT screen FROM drafts ORDER BY position');
  const screens = rows.map(({ screen }) => JSON.parse(screen) as KeptScreen);
  return isWorthKeeping(screens) ? screens : [];
}

/** Announces nothing: a draft is no reason to sync, or for a screen to read again. */
export function replaceKeptScreens(db: Database, screens: readonly KeptScreen[]): Promise<void> {
  return db.write(async (sql) => {
    await sql.run('DELETE FROM drafts');
    for (const screen of screens) {
      await sql.run(
        'INSERT INTO drafts (recordId, screen) VALUES (?, ?)',
        screen.recordId ?? null,
        JSON.stringify(screen),
      );
    }
  });
}
