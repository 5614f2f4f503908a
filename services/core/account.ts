import type { Database } from './database';

/** One owner's data on this device, with the clock and the randomness that edits need. */
export interface Account {
  ownerId: string;
  db: Database;
  /** The device's own clock, in milliseconds. */
  now(): number;
  newId(): string;
}
