import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { sqliteFileIn } from './database/open';
import { startInstances } from './testing/cluster';
import { ENGINES, needing, runOnPostgres } from './testing/databases';
import { clientFor, signIn } from './testing/httpClient';
import { byId, jpeg, material, Replica } from './testing/records';
import { builtCommand } from './testing/serverProcess';

function backUpSqlite(env: Record<string, string>, file: string) {
  execFileSync(process.execPath, [builtCommand(), 'backup', file], { env: env as never, stdio: 'pipe' });
}

function backupFile(t: TestContext): string {
  const folder = mkdtempSync(join(tmpdir(), 'materials-quoting-backup-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return join(folder, 'backup');
}

// The steps of docs/server.md.
const STEPS = {
  sqlite: {
    backUp: backUpSqlite,
    async restore({ DATA_DIR }: Record<string, string>, file: string) {
      rmSync(DATA_DIR, { recursive: true });
      mkdirSync(DATA_DIR);
      copyFileSync(file, sqliteFileIn(DATA_DIR));
    },
  },
  postgres: {
    backUp: ({ DATABASE_URL }: Record<string, string>, file: string) =>
      execFileSync('pg_dump', ['--format', 'custom', '--file', file, DATABASE_URL]),
    async restore({ DATABASE_URL }: Record<string, string>, file: string) {
      const name = new URL(DATABASE_URL).pathname.slice(1);
      await runOnPostgres(`DROP DATABASE ${name} WITH (FORCE)`);
      await runOnPostgres(`CREATE DATABASE ${name}`);
      execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', DATABASE_URL, file]);
    },
  },
};

for (const engine of ENGINES) {
  test(`a live backup of ${engine} restores, and a device that saw more is told`, needing(engine), async (t) => {
    const { servers, env } = await startInstances(t, engine);
    const [server] = servers;
    const settings = { DATA_DIR: server.dataDir, ...env };
    const session = await signIn(server.url);
    const client = clientFor(server.url, session);
    const [before, after, sinceRestore] = [1, 2, 3].map(() => material(session.ownerId));
    const [photoId, photo, file] = [randomUUID(), jpeg(), backupFile(t)];

    const early = await client.push({ records: [before] });
    await client.upload(photoId, photo);
    STEPS[engine].backUp(settings, file);
    const late = await client.push({ records: [after] });
    await server.stop();
    await STEPS[engine].restore(settings, file);
    await server.restart();

    assert.deepEqual((await client.pull({})).records, [before]);
    assert.deepEqual(Buffer.from(await (await client.download(photoId)).arrayBuffer()), photo);
    // A device that saw nothing after the backup carries on, and pushes past the lost commit.
    await client.push({ records: [sinceRestore], checkpoint: early.checkpoint });
    await assert.rejects(client.pull({ checkpoint: late.checkpoint! }), { status: 409, code: 'restored' });
    await client.push({ records: [before, after] });
    assert.deepEqual((await new Replica().catchUp(client)).records, byId([before, after, sinceRestore]));
  });
}

test('a backup overwrites nothing, and is never made from the wrong place', async (t) => {
  const [{ dataDir }] = (await startInstances(t, 'sqlite')).servers;
  const file = backupFile(t);
  assert.throws(() => backUpSqlite({ DATA_DIR: join(dataDir, 'typo') }, file), /no database in/);
  assert.throws(() => backUpSqlite({ DATA_DIR: dataDir, DATABASE_URL: 'postgres://' }, file), /pg_dump/);
  backUpSqlite({ DATA_DIR: dataDir }, file);
  const first = readFileSync(file);
  assert.throws(() => backUpSqlite({ DATA_DIR: dataDir }, file), /exists already/);
  assert.deepEqual(readFileSync(file), first);
});

test('no other user can read the database or its backup', { skip: process.platform === 'win32' }, async (t) => {
  const [{ dataDir }] = (await startInstances(t, 'sqlite')).servers;
  backUpSqlite({ DATA_DIR: dataDir }, join(dataDir, 'backup'));
  const modes = readdirSync(dataDir).map((name) => statSync(join(dataDir, name)).mode & 0o777);
  assert.deepEqual(modes, [0o600, 0o600, 0o600, 0o600]);
});

test('npm run backup reads its paths from where it was typed', async (t) => {
  const [{ dataDir }] = (await startInstances(t, 'sqlite')).servers;
  const env = { ...process.env, DATA_DIR: '.', DATABASE_URL: '' };
  execSync(`npm run --prefix "${dirname(__dirname)}" backup -- copy.sqlite`, { cwd: dataDir, env, stdio: 'pipe' });
  assert(readdirSync(dataDir).includes('copy.sqlite'));
});
