import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { APP_SIGN_IN_ADDRESS } from '@/models/wire';

// Google's answer is in the fragment, which no server sees. It only ever goes on to one of two fixed addresses.
const SCRIPT = `
const answer = location.hash.slice(1);
const isWeb = (new URLSearchParams(answer).get('state') || '').startsWith('web.');
const address = (isWeb ? '/' : ${JSON.stringify(APP_SIGN_IN_ADDRESS)}) + '#' + answer;
document.querySelector('a').href = address;
history.replaceState(null, '', location.pathname);
location.replace(address);
`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Materials Quoting</title>
<style>
  body { font: 1rem system-ui, sans-serif; color: #11181c; max-width: 22rem; margin: 20vh auto 0; padding: 1rem; text-align: center }
  a { display: block; margin-top: 1.5rem; padding: 0.875rem; border-radius: 0.5rem; background: #0a7ea4; color: #fff; font-weight: 600; text-decoration: none }
</style>
<main>
  <h1>Almost there</h1>
  <p>Go back to the app to finish signing in.</p>
  <a>Open Materials Quoting</a>
</main>
<script>${SCRIPT}</script>
</html>`;

const SCRIPT_HASH = createHash('sha256').update(SCRIPT).digest('base64');
const POLICY = `default-src 'none'; script-src 'sha256-${SCRIPT_HASH}'; style-src 'unsafe-inline'; frame-ancestors 'none'`;

export function addReturnPage(app: FastifyInstance): void {
  app.get('/auth/return', (_, reply) =>
    reply.header('content-security-policy', POLICY).type('text/html; charset=utf-8').send(PAGE),
  );
}
