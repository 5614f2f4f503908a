import { sql } from 'kysely';
import type { Store } from './tables';

export type Engine = 'sqlite' | 'postgres';

const firstSchema = (engine: Engine): string[] => [
  `CREATE TABLE owners (id TEXT PRIMARY KEY, last_stamp BIGINT NOT NULL, checkpoint TEXT,
    stored_bytes BIGINT NOT NULL)`,

  `CREATE TABLE records (owner_id TEXT NOT NULL, id TEXT NOT NULL, stamp BIGINT NOT NULL, bytes INTEGER NOT NULL,
    table_name TEXT NOT NULL, updated_at TEXT NOT NULL, edit_id TEXT NOT NULL, closed_at TEXT,
    media TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (owner_id, id))`,
  'CREATE INDEX records_by_stamp ON records (owner_id, stamp, bytes)',

  'CREATE TABLE commits (owner_id TEXT NOT NULL, checkpoint TEXT NOT NULL, PRIMARY KEY (owner_id, checkpoint))',

  `CREATE TABLE media (owner_id TEXT NOT NULL, id TEXT NOT NULL, mime_type TEXT NOT NULL,
    content ${engine === 'postgres' ? 'BYTEA' : 'BLOB'} NOT NULL, PRIMARY KEY (owner_id, id))`,

  `CREATE TABLE sessions (id TEXT PRIMARY KEY, owner_id TEXT NOT NULL, email TEXT,
    session_hash TEXT NOT NULL UNIQUE, session_expires BIGINT NOT NULL,
    refresh_hash TEXT NOT NULL UNIQUE, refresh_expires BIGINT NOT NULL,
    parent_hash TEXT NOT NULL UNIQUE, salt TEXT NOT NULL)`,
  'CREATE INDEX sessions_by_expiry ON sessions (refresh_expires)',

  'CREATE TABLE spent_tokens (hash TEXT PRIMARY KEY, expires BIGINT NOT NULL)',
];

/** Migration N is at index N - 1. A released one is never edited. */
const MIGRATIONS = [firstSchema];

// Any number serves, as long as every instance takes the same.
const MIGRATION_LOCK = 7_209_114;

/** One transaction, so that a crash leaves no half schema and instances that start together take turns. */
export function migrate(store: Store, engine: Engine): Promise<void> {
  return store.transaction().execute(async (trx) => {
    if (engine === 'postgres') await sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await sql`CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)`.execute(trx);
    const done = (await trx.selectFrom('migrations').select('version').execute()).length;
    if (done > MIGRATIONS.length) throw new Error('The database was written by a newer version of this server.');
    for (const [index, statementsFor] of [...MIGRATIONS.entries()].slice(done)) {
      for (const statement of statementsFor(engine)) await sql.raw(statement).execute(trx);
      await trx
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
