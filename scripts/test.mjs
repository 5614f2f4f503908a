// npm test [-- app | server | browser]: sets up what is missing, then runs the named suites, or all three.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { findChromium } from './chromium.mjs';
import { fail, ROOT, runNode, runTool } from './commands.mjs';
import { installDependencies } from './dependencies.mjs';

// Only the server's suite may see DATABASE_URL, because it alone makes databases of its own to work in.
const env = { DATABASE_URL: undefined, EXPO_OFFLINE: '1' };

const SUITES = {
  app: () => runTool('jest', [], { env }),

  server() {
    // Node 20 takes no pattern.
    const files = readdirSync(join(ROOT, 'server'), { recursive: true })
      .filter((path) => path.endsWith('.test.ts') && !path.includes('node_modules'))
      .map((path) => join('server', path));
    return runNode(['--import', 'tsx', '--test', '--test-reporter', 'spec', ...files]);
  },

  async browser() {
    await buildWeb();
    return runTool('@playwright/test', ['test'], { env: { ...env, CHROMIUM_PATH: await findChromium() } });
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => Object.hasOwn(SUITES, name))) fail(`The suites are ${Object.keys(SUITES).join(', ')}.`);

installDependencies();
await buildServer();
const failed = [];
for (const name of chosen) if (!(await SUITES[name]())) failed.push(name);

if (chosen.includes('server') && !process.env.DATABASE_URL) {
  console.log('Skipped the PostgreSQL tests. Set DATABASE_URL to run them.');
}
if (failed.length > 0) fail(`Failed: ${failed.join(', ')}.`);
console.log(`Passed: ${chosen.join(', ')}.`);
