import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { startServer } from '../server/testing/serverProcess';
import { AppDriver } from './support/appDriver';
import { printPreview } from './support/printedPdf';

// scripts/checkInstall.mjs runs this file on an installed package too.

test("the command goes from a material to a PDF, and keeps the data in the user's folder", async ({
  page,
  browser,
}) => {
  const home = test.info().outputPath('home');
  const server = await startServer({ DATA_DIR: '', HOME: home, LOCALAPPDATA: home });
  const app = new AppDriver(page);
  await app.open(server.url, '');
  await app.addMaterial({ name: 'Flour', price: '1.29', qty: '1', unit: 'kg' });
  // 750 × 1.29 / 1000 = 0.9675; × 1.1 + 2.00 = 3.06425; × 1.5 = 4.596375.
  await app.addProduct({ name: 'Bread', lines: [['Flour', '750', 'g']], overhead: '10', fixed: '2', margin: '50' });
  await app.startQuote({ customer: 'Corner Café', items: [['Bread', '12']] });
  await app.choose('Percent');
  await app.fill({ 'Discount %': '10' });
  await app.chargeVat('21');
  // 12 × 4.60 = 55.20, less 5.52 is 49.68, and 21% of that is 10.4328.
  await expect(app.headline).toHaveText('$60.11');
  await app.save();

  await app.row('#1 Corner Café').click();
  await app.tap('Export PDF');
  const { name, pages } = await printPreview(app);
  expect(name).toBe('Quote-1');
  expect(pages[0].text).toContain('Bread 12 $4.60 $55.20');
  expect(pages[0].text).toContain('Total (USD) $60.11');
  await app.tap('Back');
  await app.tab('Settings');
  await expect(app.text('Everything is synced')).toBeVisible();
  await page.close();

  expect(await server.stop()).toBe(0);
  expect(readdirSync(home, { recursive: true })).toContainEqual(expect.stringMatching(/materials-quoting\.sqlite$/));
  await server.restart();
  // A new browser profile, which can have the quote from the server alone.
  const later = new AppDriver(await browser.newPage());
  await later.open(server.url, '');
  await later.tab('Quotes');
  await expect(later.row('#1 Corner Café')).toContainText('$60.11');
  await later.page.close();
  await server.dispose();
});

test('serve needs a Google client, and offers no other way in', async ({ page }) => {
  await expect(startServer({}, 'production')).rejects.toThrow('needs GOOGLE_CLIENT_ID');
  const server = await startServer({ GOOGLE_CLIENT_ID: 'client' }, 'production');
  await page.goto(server.url, { waitUntil: 'networkidle' });
  await expect(page.getByRole('button')).toHaveText([/Continue with Google/]);
  await server.dispose();
});
