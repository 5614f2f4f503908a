import { googleIssuer } from '../auth/idTokens';
import { readSettings } from '../settings';
import { runCommand } from './command';
import { serve } from './run';

runCommand(async () => {
  const settings = readSettings('production', process.env);
  if (!settings.googleClientId) {
    throw new Error('Production mode needs GOOGLE_CLIENT_ID. See docs/server.md for how to make one.');
  }
  const port = await serve(settings, { issuer: googleIssuer(settings.googleClientId) });
  console.error(`Materials Quoting is serving on ${settings.host}:${port}`);
});
