// node scripts/build.mjs [server | web]: installs and builds what is missing or stale.
// It is also `prepare`, the one script that npm runs both for `npm pack` and for an install from git.
import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { installDependencies } from './dependencies.mjs';

const [only] = process.argv.slice(2);

installDependencies();
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
