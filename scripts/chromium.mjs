import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fail, runTool } from './commands.mjs';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

function usualPlaces(env) {
  const { PATH = '', ProgramFiles, 'ProgramFiles(x86)': programFiles32, LOCALAPPDATA } = env;
  const windowsFolders = [ProgramFiles, programFiles32, LOCALAPPDATA].filter(Boolean);
  return [
    ...COMMANDS.flatMap((command) => PATH.split(delimiter).map((folder) => join(folder, command))),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    ...windowsFolders.map((folder) => join(folder, 'Google', 'Chrome', 'Application', 'chrome.exe')),
  ];
}

/** The path of a Chromium or Chrome: the one in CHROMIUM_PATH, one already installed, or else Playwright's own. */
export async function findChromium() {
  const found = process.env.CHROMIUM_PATH || usualPlaces(process.env).find(existsSync);
  if (found) return found;
  const { chromium } = await import('@playwright/test');
  const path = chromium.executablePath();
  if (existsSync(path) || runTool('@playwright/test', ['install', '--no-shell', 'chromium'])) return path;
  fail('The browser tests need Chromium or Chrome. Install one, or set CHROMIUM_PATH.');
}
