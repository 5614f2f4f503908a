import { setQuoteStatus } from '@/services/entities/quoteCommands';
import { saveQuoteOf } from '@/testing/sampleQuote';
import { today } from '@/utils/calendar';
import { expect, test } from './support/fixtures';
import { openSeeded } from './support/seededApp';

test('acceptance 11: two accepted, one rejected and one open show 67%, without the rejected total', async ({
  page,
  server,
}) => {
  const app = await openSeeded(page, server.url, async (account) => {
    for (const [status, qty] of [
      ['accepted', '1'],
      ['accepted', '2'],
      ['rejected', '4'],
      ['open', '8'],
    ] as const) {
      const { id } = await saveQuoteOf(account, [['Cake', qty, 10000]], { date: today() });
      if (status !== 'open') await setQuoteStatus(account, id, status);
    }
  });
  await app.expectFigures({
    'Acceptance rate': '67%, 2 of 3 answered',
    'Accepted and closed': '$300.00',
    'Total quoted': '$1,100.00',
  });
  await expect(page.getByRole('img', { name: 'Cake: 15 quoted' })).toBeVisible();

  await app.tap('Next month');
  await expect(app.text('No quotes this month')).toBeVisible();
  await app.tap('New quote');
  await expect(app.field('Customer name')).toBeVisible();
});
