import { test as base, expect } from '@playwright/test';
import { startServer, type ServerProcess } from '../../server/testing/serverProcess';
import { AppDriver } from './appDriver';

/** `app` is the built web app on a real server, opened on an empty account. An uncaught error fails the test. */
export const test = base.extend<{ app: AppDriver; fontSize: number }, { server: ServerProcess }>({
  /** The browser's own setting. */
  fontSize: [16, { option: true }],
  page: async ({ page, context, fontSize }, provide) => {
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await provide(page);
  },
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to learn which fixtures are needed
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, server }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new AppDriver(page);
    await app.open(server.url);
    await provide(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
