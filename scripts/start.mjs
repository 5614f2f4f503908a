// node scripts/start.mjs <entry>: builds what is stale, then runs one of server/entries in this process.
import { buildServer } from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { installDependencies } from './dependencies.mjs';

const [entry] = process.argv.slice(2);

installDependencies();
await buildServer();
await buildWeb();
await import(`../dist/server/${entry}.js`);
