// Starts Metro for a development build. Arguments go to `expo start`.
import { runTool } from './commands.mjs';
import { installDependencies } from './dependencies.mjs';

installDependencies();
process.exitCode = runTool('expo', ['start', '--dev-client', ...process.argv.slice(2)]) ? 0 : 1;
