import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Settings } from '../settings';
import { migrate } from './migrations';
import type { Store, Tables } from './tables';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'materials-quoting.sqlite');
}

function sqliteDialect(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqliteFileIn(dataDir), { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // Below FULL, a commit is acknowledged before it reaches the disk.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString: string): Dialect {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: 30_000,
    // Frees an owner's lock if the instance that holds it has vanished.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its query, which is logged, and the pool replaces it. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

export async function openStore({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Store> {
  const store = new Kysely<Tables>({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir) });
  try {
    await migrate(store, databaseUrl ? 'postgres' : 'sqlite');
  } catch (error) {
    await store.destroy();
    throw error;
  }
  return store;
}
