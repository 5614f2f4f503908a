import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { startServer } from '../server/testing/serverProcess';
import { AppDriver } from './support/appDriver';

test('the kept app stands in for a server that is down, and not for another site on its port', async ({ page }) => {
  const server = await startServer();
  await new AppDriver(page).open(server.url);
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await server.dispose();

  const other = createServer(({ url }, response) => {
    if (url === '/') response.writeHead(302, { location: '/login' }).end();
    else if (url === '/login') response.end('Another site');
    else response.writeHead(502).end('Bad gateway');
  });
  await once(other.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
  try {
    await page.goto(`${server.url}/materials`);
    await expect(page.getByText('Add your first material.')).toBeVisible();
    await page.goto(server.url);
    await expect(page.getByText('Another site')).toBeVisible();
  } finally {
    other.close().closeAllConnections();
  }
});
