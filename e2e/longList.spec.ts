import { randomUUID } from 'node:crypto';
import { saveMaterial } from '@/services/entities/materialCommands';
import { materialInput } from '@/testing/accounts';
import { expect, test } from './support/fixtures';
import { openSeeded } from './support/seededApp';

test('a covered list keeps its place, and draws no more rows', async ({ page, server }) => {
  const app = await openSeeded(page, server.url, async (account) => {
    for (let size = 100; size < 300; size++) {
      await saveMaterial(account, randomUUID(), materialInput({ name: `Tile ${size}` }));
    }
  });
  const cards = page.locator('[aria-label^="Tile "]');
  const wanted = page.locator('[aria-label^="Tile 200,"]');
  await app.tab('Materials');
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(wanted).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await wanted.click();
  await app.field('Notes').fill('Glazed');
  expect(await cards.count()).toBeLessThan(40);
  await app.tap('Save');
  await expect(wanted).toBeInViewport();

  await app.tab('Quotes');
  await expect(app.button('Add quote')).toBeVisible();
  expect(await cards.count()).toBeLessThan(40);
  await app.tab('Materials');
  await expect(wanted).toBeInViewport();
});
