import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '@/models/wire';
import { clientFor, signIn } from '../server/testing/httpClient';
import { AppDriver } from './support/appDriver';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 740 } });

const LONG_NAME = 'Stoneground-organic-wholemeal-spelt-flour-from-the-mill-by-the-old-harbour-road';
const LONG_WORD = 'purchasingdepartment@harboursideconferencecentre.example';

for (const fontSize of [16, 32]) {
  test.describe(`with a font size of ${fontSize}`, () => {
    test.use({ fontSize });

    test('the empty tabs and the settings screens', async ({ app, page }) => {
      await expect(app.text('New quote')).toHaveCSS('font-size', `${fontSize}px`);
      for (const tab of ['Dashboard', 'Quotes', 'Products', 'Materials', 'Settings']) {
        await app.tab(tab);
        await audit(page, tab);
        const label = page.getByRole('tab', { name: tab }).getByText(tab);
        expect(await label.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth), tab).toBe(0);
      }
      for (const editor of ['Business profile', 'Defaults']) {
        await app.row(editor).click();
        await expect(app.button('Save')).toBeVisible();
        await audit(page, editor);
        await app.tap('Back');
      }
      await app.tap('Sign out');
      await audit(page, 'Sign out');
      await app.dialog.getByRole('button').last().click();
      await expect(app.button('Use on this computer')).toBeVisible();
      await audit(page, 'Sign-in');
    });

    test('the editors, sheets and full lists, with long names and huge amounts', async ({ app, page }) => {
      test.slow();
      await app.startMaterial({ name: LONG_NAME, price: '9999999999.99', qty: '1,500', unit: 'kg' });
      await app.row('Equivalences').click();
      await app.tap('Add equivalence');
      await app.tap('Save');
      await audit(page, 'Material editor with errors');
      await app.tap('1.5');
      await app.fill({ 'Equal quantity of equivalence 1': '0.6' });
      await audit(page, 'Material editor');
      await app.save();
      await expect(app.row(LONG_NAME)).toBeVisible();
      await audit(page, 'Materials');

      await app.startProduct({ name: LONG_NAME, lines: [[LONG_NAME, '100/3', 'm2']], margin: '50' });
      await audit(page, 'Product editor with a mismatch');
      await app.select(`Unit of ${LONG_NAME}`).selectOption('l');
      await app.tap('Add recipe line');
      await expect(app.dialog.getByRole('checkbox')).toBeVisible();
      await audit(page, 'Material sheet');
      await app.answer('Done');
      await audit(page, 'Product editor');
      await app.save();
      await expect(app.row(LONG_NAME)).toBeVisible();
      await audit(page, 'Products');

      await app.startQuote({ customer: LONG_NAME, items: [[LONG_NAME, '12.5']] });
      await app.fill({ 'Customer contact': LONG_WORD, [`Unit price of ${LONG_NAME}`]: '99999999999' });
      await app.chargeVat('21');
      await app.choose('Percent');
      await app.fill({ 'Wanted total': '1499999999999' });
      await app.tap('Set total');
      await app.save();
      await expect(app.row(`#1 ${LONG_NAME}`)).toBeVisible();
      await audit(page, 'Quotes');
      await app.row(`#1 ${LONG_NAME}`).click();
      await app.tap('Mark accepted');
      await expect(app.button('Back to open')).toBeEnabled();
      await audit(page, 'Quote editor');
      await app.closeQuote();
      await audit(page, 'Closed quote');
      await app.tap('Export PDF');
      await expect(page.getByTestId('document')).toBeVisible();
      await audit(page, 'PDF preview');
      await app.tap('Back');
      await app.tap('Back');
      await app.tab('Dashboard');
      await expect(app.text('Most quoted items')).toBeVisible();
      await audit(page, 'Dashboard');
      await app.edit('Materials', LONG_NAME);
      await app.tap('Delete');
      await audit(page, 'A long question');
    });

    test('the sync banners, the replaced changes and a refusal', async ({ page, server }) => {
      const app = new AppDriver(page);
      const owner = randomUUID();
      await app.open(server.url, owner);
      let connected = false;
      let unsent: SyncRecord[] = [];
      await page.route('**/sync/push', async (route) => {
        unsent = route.request().postDataJSON().records;
        if (!connected) return route.abort();
        // The server itself then refuses it.
        const records = unsent.map((record) =>
          'name' in record && record.name === 'Sugar' ? { ...record, name: '' } : record,
        );
        await route.continue({ postData: { records } });
      });
      for (const name of [LONG_NAME, 'Sugar']) await app.addMaterial({ name, price: '2', qty: '1', unit: 'kg' });
      await expect(app.text('Offline – changes saved on this phone.')).toBeVisible();
      await audit(page, 'Offline');

      const later = { updatedAt: new Date().toISOString(), editId: randomUUID(), purchasePrice: 300 };
      const rivals = unsent.filter((record) => 'name' in record && record.name === LONG_NAME);
      await clientFor(server.url, await signIn(server.url, owner)).push({
        records: rivals.map((record) => ({ ...record, ...later })),
      });
      connected = true;
      await app.tab('Settings');
      await app.tap('Sync now');
      await expect(app.text(/^The server refused the material Sugar/)).toBeVisible();
      await expect(app.button('Review replaced changes')).toBeVisible();
      await audit(page, 'Settings with a refused and a replaced change');
      await app.tap('Review replaced changes');
      await expect(app.text(/^Yours: 1 kg for 2\.00 \(/)).toBeVisible();
      await audit(page, 'Replaced changes');
    });
  });
}
