import { randomUUID } from 'node:crypto';
import { postJson } from '../server/testing/httpClient';
import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const RESTORED = 'Your unsaved changes were restored.';

/** Ends the session on the server, and has the app find that out. */
async function expire(app: AppDriver, url: string) {
  await postJson(`${url}/auth/sign-out`, await app.page.evaluate(() => JSON.parse(localStorage.getItem('session'))));
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.text(/^Your sign-in has expired/)).toBeVisible({ timeout: 60_000 });
}

async function reloadOverQuote(app: AppDriver) {
  app.page.on('dialog', (dialog) => dialog.accept());
  await app.startQuote({ customer: 'Harbour Deli', items: [] });
  await app.tap('Add items');
  await app.answer('New product');
  await app.fill({ 'Fixed overhead amount': '12.50', Name: 'Lemon tart' });
  await expect(async () => expect((await app.storedText()).includes('Lemon tart')).toBe(true)).toPass();
  await app.page.reload();
  await expect(app.field('Name')).toHaveValue('Lemon tart');
}

test('a half-typed quote and the product on top of it outlive a reload', async ({ app, page }) => {
  await reloadOverQuote(app);
  await expect(app.text(RESTORED)).toBeVisible();
  await app.tap('Save');
  await expect(app.field('Customer name')).toHaveValue('Harbour Deli');
  await expect(app.headline).toHaveText('$12.50');
  await app.save();
  await expect(app.row('#1 Harbour Deli')).toBeVisible();

  await page.reload();
  await expect(app.row('#1 Harbour Deli')).toBeVisible();
  await expect(app.text(RESTORED)).toHaveCount(0);
});

test('after a reload, Back discards the front form and keeps the one under it', async ({ app, page }) => {
  await reloadOverQuote(app);
  await page.evaluate(() => history.back());
  await app.answer('Discard');
  await expect(app.field('Customer name')).toHaveValue('Harbour Deli');
  await expect(app.dialog).toHaveCount(0);
  await app.save();
  await expect(page).toHaveURL(/\/quotes$/);
});

test('six owners whose sign-in expired in one browser each get their unsaved quote back', async ({ page, server }) => {
  const app = new AppDriver(page);
  const owners = Array.from({ length: 6 }, () => randomUUID());
  for (const owner of owners) {
    await app.open(server.url, owner);
    await app.startQuote({ customer: `Customer of ${owner}`, items: [] });
    await expire(app, server.url);
  }
  for (const owner of [owners[0], owners[5]]) {
    await app.signInAs(owner);
    await expect(app.field('Customer name')).toHaveValue(`Customer of ${owner}`);
    await app.save();
    await expire(app, server.url);
  }
});
