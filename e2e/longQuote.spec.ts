import { randomUUID } from 'node:crypto';
import { saveProduct } from '@/services/entities/productCommands';
import { saveQuote } from '@/services/entities/quoteCommands';
import { productInput, quoteInput, quoteLine } from '@/testing/accounts';
import { expect, test } from './support/fixtures';
import { openSeeded } from './support/seededApp';

test.use({ viewport: { width: 360, height: 740 }, fontSize: 32 });

test('Save scrolls to an error in a line that has never been on screen', async ({ page, server }) => {
  const app = await openSeeded(page, server.url, async (account) => {
    const [tile, grout] = [randomUUID(), randomUUID()];
    await saveProduct(account, tile, productInput({ name: 'Tile' }));
    await saveProduct(account, grout, productInput({ name: 'Grout' }));
    const lines = Array.from({ length: 200 }, (_, index) => quoteLine(index === 170 ? grout : tile, '1', 50));
    await saveQuote(account, randomUUID(), quoteInput({ lines }));
  });
  await app.edit('Quotes', '#1 Corner Café');
  const quantity = page.locator('[aria-label="Quantity of Grout"]');
  // As when a draft is restored: typing there would scroll to it.
  await quantity.evaluate((input: HTMLInputElement) => {
    input.setRangeText('', 0, input.value.length);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  });
  await expect(app.headline).toHaveText('—');
  await expect(quantity).not.toBeInViewport();

  await app.tap('Save');
  await expect(app.text('Enter a quantity.')).toBeInViewport({ ratio: 1 });
  await expect(quantity).toBeInViewport({ ratio: 1 });

  await quantity.fill('2');
  await expect(app.headline).toHaveText('$100.50');
  await expect(quantity).toBeInViewport({ ratio: 1 });
});
