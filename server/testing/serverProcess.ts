import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '..', '..');
/** The checkout's `materials-quoting`, unless scripts/checkInstall.mjs names an installed one. */
const COMMAND = process.env.INSTALLED_COMMAND ?? join(ROOT, 'bin', 'materials-quoting.mjs');

export interface ServerProcess {
  /** The same after a restart. */
  url: string;
  dataDir: string;
  readonly pid: number;
  /** All that it has printed, over every run. */
  output(): string;
  /** Keeps the data. Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
  /** Starts it again on the same port and data, stopping it first if it runs. */
  restart(): Promise<void>;
  /** Stops it and deletes its data. */
  dispose(): Promise<void>;
}

let isBuilt = false;

/** The web app is not built here: run `npm run build` first for tests that open it. */
export function builtCommand(): string {
  if (!isBuilt) execFileSync(process.execPath, [join(ROOT, 'scripts', 'build.mjs'), 'server'], { stdio: 'pipe' });
  isBuilt = true;
  return COMMAND;
}

/**
 * A real server in its own process, on a free loopback port with empty data. `env` holds its settings: the caller's
 * own are not passed on, so it uses SQLite unless `env` names a DATABASE_URL.
 */
export async function startServer(
  env: Record<string, string> = {},
  mode: 'local' | 'production' = 'local',
): Promise<ServerProcess> {
  const dataDir = mkdtempSync(join(tmpdir(), 'materials-quoting-'));
  let child: ChildProcess;
  let port = '0';
  let output = '';

  const launch = () =>
    new Promise<void>((resolve, reject) => {
      const settings = { HOST: '127.0.0.1', PORT: port, DATA_DIR: dataDir, ...env };
      const start = output.length;
      const args = [builtCommand(), ...(mode === 'production' ? ['serve'] : [])];
      child = spawn(process.execPath, args, { cwd: tmpdir(), env: settings as unknown as NodeJS.ProcessEnv });
      let isReady = false;
      const listen = (chunk: Buffer) => {
        output += chunk;
        const address = isReady ? null : /Materials Quoting is .*:(\d+)\n/.exec(output.slice(start));
        if (!address) return;
        isReady = true;
        port = address[1]!;
        resolve();
      };
      child.stdout!.on('data', listen);
      child.stderr!.on('data', listen);
      child.on('error', reject).on('close', () => reject(new Error(`The server ended:\n${output.slice(start)}`)));
    });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child.exitCode;
  }

  const killOnExit = () => child.kill('SIGKILL');
  async function dispose() {
    process.off('exit', killOnExit);
    await stop('SIGKILL');
    rmSync(dataDir, { recursive: true, force: true });
  }

  process.on('exit', killOnExit);
  await launch().catch(async (error) => {
    await dispose();
    throw error;
  });
  return {
    url: `http://127.0.0.1:${port}`,
    dataDir,
    get pid() {
      return child.pid!;
    },
    output: () => output,
    stop,
    restart: () => stop().then(launch),
    dispose,
  };
}
