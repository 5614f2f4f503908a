import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../database/open';
import { readSettings } from '../settings';
import { runCommand } from './command';

runCommand(async () => {
  const { databaseUrl, dataDir } = readSettings('production', process.env);
  const source = sqliteFileIn(dataDir);
  const target = resolve(process.argv.at(-1) ?? '');
  if (databaseUrl) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (!existsSync(source)) throw new Error(`There is no database in ${dataDir}. Set DATA_DIR.`);
  if (existsSync(target)) throw new Error(`${target} exists already. Name a new file.`);

  // Made first, so that a failure removes no file but this one.
  writeFileSync(target, '', { flag: 'wx' });
  try {
    const database = new Sqlite(source);
    database.prepare('VACUUM INTO ?').run(target);
    database.close();
  } catch (error) {
    rmSync(target);
    throw error;
  }
  console.log(`Backed up to ${target}`);
});
