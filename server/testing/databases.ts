import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import type { Engine } from '../database/migrations';

const ADMIN_URL = process.env.DATABASE_URL;

export const ENGINES: Engine[] = ['sqlite', 'postgres'];

/** Options for a test or suite that needs `engine`. */
export function needing(engine: Engine): { skip: string | false } {
  return { skip: engine === 'postgres' && !ADMIN_URL && 'DATABASE_URL is not set' };
}

export async function runOnPostgres(statement: string, connectionString = ADMIN_URL): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  /** The settings that point a server at it. SQLite needs none: each server has its own folder. */
  env: Record<string, string>;
  drop(): Promise<void>;
}

/** An empty database beside the one that DATABASE_URL names, which is never written to. */
export async function scratchDatabase(engine: Engine): Promise<ScratchDatabase> {
  if (engine === 'sqlite') return { env: {}, drop: async () => {} };
  const name = `materials_quoting_test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_URL!);
  url.pathname = name;
  return { env: { DATABASE_URL: url.href }, drop: () => runOnPostgres(`DROP DATABASE ${name} WITH (FORCE)`) };
}
