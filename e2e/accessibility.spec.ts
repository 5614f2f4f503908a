import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 740 } });

const LONG_NAME = 'Stoneground-organic-wholemeal-spelt-flour-from-the-mill-by-the-old-harbour-road';

test('the empty tabs and the settings screens', async ({ app, page }) => {
  for (const tab of ['Dashboard', 'Quotes', 'Products', 'Materials', 'Settings']) {
    await app.tab(tab);
    await audit(page, tab);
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
  await audit(page, 'Products');

  await app.startQuote({ customer: LONG_NAME, items: [[LONG_NAME, '12.5']] });
  await app.fill({ [`Unit price of ${LONG_NAME}`]: '99999999999' });
  await app.chargeVat('21');
  await app.choose('Percent');
  await app.save();
  await audit(page, 'Quotes');
  await app.row(`#1 ${LONG_NAME}`).click();
  await app.tap('Mark accepted');
  await expect(app.button('Back to open')).toBeEnabled();
  await audit(page, 'Quote editor');
  await app.closeQuote();
  await audit(page, 'Closed quote');
  await app.tap('Export PDF');
  await expect(page.getByRole('heading', { name: 'PDF preview' })).toBeVisible();
  await audit(page, 'PDF preview');
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Dashboard');
  await audit(page, 'Dashboard');
});
