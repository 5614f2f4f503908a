import { googleIssuer } from '../auth/idTokens';
import { localIssuer } from '../auth/localIssuer';
import { refuseOutsiders } from '../http/loopbackOnly';
import { readSettings, type Settings } from '../settings';
import { runCommand } from './command';
import { serve } from './run';

function serveWithoutGoogle(settings: Settings): Promise<number> {
  const issuer = localIssuer();
  return serve(
    // The list is of Google accounts, and nobody here has one.
    { ...settings, allowedEmails: null },
    {
      issuer,
      extend(app) {
        refuseOutsiders(app);
        issuer.addRoute(app);
      },
    },
  );
}

runCommand(async () => {
  const settings = readSettings('local', process.env);
  const port = settings.googleClientId
    ? await serve(settings, { issuer: googleIssuer(settings.googleClientId), extend: refuseOutsiders })
    : await serveWithoutGoogle(settings);
  console.log(`Materials Quoting is running at http://localhost:${port}`);
  console.log(`Its data is in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}. Press Ctrl+C to stop.`);
});
