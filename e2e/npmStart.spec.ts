import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/appDriver';

test('npm start prints the address of the app, and its server ends when npm is stopped', async ({ page }) => {
  test.skip(process.platform === 'win32', 'Windows has no signals');
  const env = { ...process.env, PORT: '0', DATA_DIR: test.info().outputPath('data') };
  const npm = spawn('npm', ['start'], { env });
  let output = '';
  npm.stdout.on('data', (chunk) => (output += chunk));
  try {
    await expect.poll(() => output, { timeout: 90_000 }).toContain('Press Ctrl+C');
    await new AppDriver(page).open(/http:\S+/.exec(output)![0]);
  } finally {
    npm.kill();
  }
  // The server shares npm's output, so that closes only when both have ended.
  await once(npm, 'close');
});
