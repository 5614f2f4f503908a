#!/usr/bin/env node
import { createRequire } from 'node:module';

const HELP = `Materials Quoting: exact material costing and PDF quotes.

Usage
  materials-quoting               Run the app for this computer only, and print its address
  materials-quoting serve         Run the backend for phones and browsers, with Google sign-in
  materials-quoting backup FILE   Copy the SQLite database to a new file, even while it is in use
  materials-quoting --help | --version

Settings, from the environment
  PORT                  Default 3000
  DATA_DIR              Default materials-quoting in your user data folder
  DATABASE_URL          A postgres:// address, to use in place of SQLite in DATA_DIR
  GOOGLE_CLIENT_ID      The OAuth web client; serve needs it
  HOST                  The address that serve listens on; default 0.0.0.0
  ALLOWED_EMAILS        Who may sign in, with commas; default every Google account
  TRUSTED_PROXIES       Addresses or ranges of your reverse proxy, with commas
  OWNER_STORAGE_MB      Storage for each owner; default 1024
  SIGN_INS_PER_MINUTE   For each caller's address; default 30
  LOG_LEVEL             silent, error, warn or info

The package's docs/server.md has the rest.`;

const require = createRequire(import.meta.url);
const args = process.argv.slice(2);
const [command] = args;

if (args.includes('--help') || args.includes('-h')) {
  console.log(HELP);
} else if (command === '--version') {
  console.log(require('../package.json').version);
} else if (args.length === 0) {
  require('../dist/server/local.js');
} else if (command === 'serve' && args.length === 1) {
  require('../dist/server/production.js');
} else if (command === 'backup' && args.length === 2) {
  require('../dist/server/backup.js');
} else {
  console.error(`Not understood: ${args.join(' ')}\n\n${HELP}`);
  process.exitCode = 2;
}
