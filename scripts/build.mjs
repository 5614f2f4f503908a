// node scripts/build.mjs [server | web]: installs and builds what is missing or stale.
import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { installDependencies } from './dependencies.mjs';

const [only] = process.argv.slice(2);

installDependencies();
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
