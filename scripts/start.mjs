// The materials-quoting command for a checkout: it installs and builds first, and keeps its data in .data.
import { join } from 'node:path';
import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { ROOT } from './commands.mjs';
import { installDependencies } from './dependencies.mjs';

// npm passes a signal on to its shell only, and Debian's then ends and would leave the server running.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 500).unref();
}

installDependencies();
await buildServer();
if (process.argv[2] !== 'backup') await buildWeb();
process.env.DATA_DIR ||= join(ROOT, '.data');
// npm runs a script in the package's folder, and INIT_CWD is where the user was.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../bin/materials-quoting.mjs');
