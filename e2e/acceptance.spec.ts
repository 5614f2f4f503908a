import { expect, test } from './support/fixtures';

const FLOUR = { name: 'Flour', price: '1000.00', qty: '1', unit: 'kg' };

test('check 1: a package gives a unit price, which survives a reload', async ({ app, page }) => {
  await app.tab('Materials');
  await expect(app.text('Add your first material.')).toBeVisible();
  await app.addMaterial({ name: 'Essence', price: '1500.00', qty: '200', unit: 'ml' });
  await expect(app.row('Essence')).toContainText('7.50 / ml');

  await page.reload();
  await expect(app.row('Essence')).toHaveAccessibleName('Essence, 200 ml for 1,500.00, 7.50 / ml');
});

test('check 2: a recipe in grams is costed from a package in kilograms', async ({ app }) => {
  await app.addMaterial(FLOUR);
  await app.startProduct({ name: 'Bread', lines: [['Flour', '250', 'g']] });
  await app.expectFigures({ 'Materials cost': '250.00' });
});

test('check 3: a unit of another dimension blocks saving', async ({ app }) => {
  await app.addMaterial(FLOUR);
  await app.startProduct({ name: 'Bread', lines: [['Flour', '250', 'ml']] });
  await app.tap('Save');
  await expect(app.text('Check the fields marked in red.')).toBeVisible();
  await expect(app.text("Unit doesn't match material.")).toBeInViewport();

  await app.tap('Cancel');
  await app.answer('Discard');
  await expect(app.text('Add your first product.')).toBeVisible();
});

test('check 4: overhead and margin follow the formula', async ({ app, page }) => {
  await app.addMaterial(FLOUR);
  await app.startProduct({ name: 'Bread', lines: [['Flour', '100']], overhead: '10', fixed: '20.00', margin: '50' });
  await app.expectFigures({
    'Materials cost': '100.00',
    Overhead: '30.00',
    'Total cost': '130.00',
    'Selling price': '195.00',
  });
  await expect(app.text('50% on cost = 33.3% of price')).toBeVisible();
  await app.save();

  await page.reload();
  await expect(app.row('Bread')).toHaveAccessibleName('Bread, Product, Cost 130.00, 195.00');
});

test('checks 5 and 7: a new price reaches the open quote and the duplicate, never the closed one', async ({
  app,
  page,
}) => {
  await app.addMaterial(FLOUR);
  await app.addProduct({ name: 'Bread', lines: [['Flour', '250']] });
  await app.addQuote({ customer: 'Corner Café', items: [['Bread', '2']] });
  await app.startQuote({ customer: 'Harbour Hotel', items: [['Bread', '3']] });
  await page.getByLabel('Date', { exact: true }).fill('2026-03-01');
  await app.save();
  await app.row('#2 Harbour Hotel').click();
  await app.closeQuote();
  await app.tap('Back');

  await app.edit('Materials', 'Flour');
  await app.fill({ 'Purchase price': '2000.00' });
  await app.save();
  await expect(app.text('Recalculated 1 product, 1 open quote.')).toBeVisible();
  await app.tab('Quotes');
  await expect(app.row('#1 Corner Café')).toContainText('$1,000.00');
  await expect(app.row('#2 Harbour Hotel')).toContainText('$750.00');

  await app.row('#2 Harbour Hotel').click();
  await expect(page.getByRole('button')).toHaveText([/./, 'Duplicate', 'Export PDF']);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await app.tap('Duplicate');
  await expect(page.getByRole('heading', { name: 'Quote #3' })).toBeVisible();
  await expect(app.button('Mark accepted')).toBeEnabled();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(
    await page.evaluate(() => new Date().toLocaleDateString('sv')),
  );
  await expect(app.headline).toHaveText('$1,500.00');
  await app.tap('One more Bread');
  await app.save();
  await expect(app.row('#3 Harbour Hotel')).toContainText('$2,000.00');
});

test('check 6: VAT is charged after the discount, and the total survives a reload', async ({ app, page }) => {
  await app.addProduct({ name: 'Catering', service: true, fixed: '1000' });
  await app.startQuote({ customer: 'Corner Café', items: [['Catering']] });
  await app.choose('Percent');
  await app.fill({ 'Discount %': '10' });
  await app.chargeVat('21');
  await app.expectFigures({
    Subtotal: '1,000.00',
    'Discount (10%)': '−100.00',
    'Before VAT': '900.00',
    'VAT (21%)': '189.00',
    Total: '$1,089.00',
  });
  await app.save();

  await page.reload();
  await expect(app.row('#1 Corner Café')).toContainText('$1,089.00');
});

test('check 8: a material in use cannot be deleted, and the product is named', async ({ app }) => {
  await app.addMaterial(FLOUR);
  await app.addProduct({ name: 'Bread', lines: [['Flour', '250']] });
  await app.edit('Materials', 'Flour');
  await app.tap('Delete');
  await expect(app.dialog).toContainText('It is used by Bread.');
  await app.answer('OK');
  await app.tap('Cancel');

  await app.edit('Products', 'Bread');
  await app.tap('Delete');
  await app.answer('Delete');
  await app.edit('Materials', 'Flour');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.text('Add your first material.')).toBeVisible();
});
