import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

// Each expected amount was worked out apart from the app, with the sums shown beside it.

/** From a mismatched recipe line to the material's editor and back. */
async function addEquivalence(app: AppDriver, material: string, equalQuantity: string) {
  await expect(app.page.getByRole('group', { name: material, exact: true })).toContainText(
    "Unit doesn't match material.",
  );
  await app.tap(`Add equivalence to ${material}`);
  await app.fill({ 'Equal quantity of equivalence 1': equalQuantity });
  await app.tap('Save');
  await expect(app.field(`Quantity of ${material}`)).toBeVisible();
}

test.describe('on a decimal-comma device', () => {
  test.use({ locale: 'de-DE' });

  test('a baker buys by the kg and by 30, and bakes in cups and grams', async ({ app }) => {
    await app.addMaterial({ name: 'Flour', price: '1,29 €', qty: '1', unit: 'kg' });
    await app.addMaterial({ name: 'Eggs', price: '7,90', qty: '30', unit: 'unit' });
    await app.addMaterial({ name: 'Cream', price: '4.58', qty: '2 x 0,5', unit: 'l' });
    await expect(app.row('Flour')).toContainText('0,00129 / g');
    await expect(app.row('Cream')).toContainText('2 × 0,5 l for 4,58');

    const lines = [
      ['Flour', '3', 'cup_us'],
      ['Eggs', '220', 'g'],
      ['Cream', '1/3', 'l'],
    ] as [string, string, string][];
    await app.startProduct({ name: 'Cake', lines, overhead: '12,5', fixed: '2,50', margin: '60 %' });
    await addEquivalence(app, 'Flour', '120');
    await addEquivalence(app, 'Eggs', '55');

    await expect(app.text('3 US cups = 360 g · ≈ 0,46')).toBeVisible(); // 360 × 1.29 / 1000 = 0.4644
    await expect(app.text('220 g = 4 units · ≈ 1,05')).toBeVisible(); // 4 × 7.90 / 30 = 1.05333…
    await expect(app.text('1/3 l ≈ 333,333 ml · ≈ 1,53')).toBeVisible(); // 4.58 / 3 = 1.52666…
    // 3.0444 × 1.125 + 2.50 = 5.92495, and × 1.6 = 9.47992. From a cost rounded first it would be 9.47.
    await app.expectFigures({ 'Materials cost': '≈ 3,04', 'Total cost': '≈ 5,92', 'Selling price': '9,48' });
    await app.save();

    await app.row('Cake').click();
    await expect(app.field('Quantity of Cream')).toHaveValue('1/3');
    await expect(app.field('Overhead %')).toHaveValue('12,5');
  });

  test('a point before three digits is thousands in money, and a question in a quantity', async ({ app }) => {
    await app.startMaterial({ name: 'Wax', price: '1.500', qty: '1.250', unit: 'g' });
    await expect(app.text('1250 or 1,25?')).toBeVisible();
    await app.tap('1250');
    await expect(app.text('1.500,00 ÷ 1.250 g = 1,20 / g')).toBeVisible();
  });
});

test('a candle maker buys by the lb and the US fl oz, and pours a batch of 24 by weight', async ({ app }) => {
  await app.addMaterial({ name: 'Wax', price: '$32.50', qty: '10', unit: 'lb' });
  await app.addMaterial({ name: 'Fragrance', price: '24.99', qty: '16', unit: 'floz_us' });
  await app.addMaterial({ name: 'Wicks', price: '8.40', qty: '100', unit: 'unit' });

  const lines = [
    ['Wax', '4800/24', 'g'],
    ['Fragrance', '384/24', 'g'],
    ['Wicks', '1'],
  ] as [string, string][];
  await app.startProduct({ name: 'Candle', lines, overhead: '15', fixed: '1.75', margin: '120' });
  await addEquivalence(app, 'Fragrance', '28');

  await expect(app.text('4800/24 g = 200 g · ≈ 1.43')).toBeVisible(); // 200 / 4535.9237 × 32.50 = 1.43300…
  await expect(app.text('384/24 g ≈ 16.899 ml · ≈ 0.89')).toBeVisible(); // 16 / 28 × 24.99 / 16 = 0.8925
  // 2.40950… × 1.15 + 1.75 = 4.52093…, and × 2.2 = 9.94604…
  await app.expectFigures({ 'Materials cost': '≈ 2.41', 'Total cost': '≈ 4.52', 'Selling price': '9.95' });
  await app.save();

  await app.startQuote({ customer: 'Harbour Hotel', items: [['Candle', '24']] });
  await expect(app.headline).toHaveText('$238.80');
  await app.expectFigures({ 'Your cost': '108.50', 'Your profit': '130.30' }); // 24 × 4.52093… = 108.5023…
});

test('a tiler buys boxes of 1.44 m², paint by the litre and labour by the hour', async ({ app }) => {
  await app.addMaterial({ name: 'Tiles', price: '38.90', qty: '1.44', unit: 'm2' });
  await app.addMaterial({ name: 'Paint', price: '48', qty: '5', unit: 'l' });
  await app.addMaterial({ name: 'Labour', price: '45', qty: '1', unit: 'h' });
  await expect(app.row('Tiles')).toContainText('27.01 / m²');

  const lines = [
    ['Tiles', '12 1/2'],
    ['Paint', '30', 'm2'],
    ['Labour', '400', 'min'],
  ] as [string, string][];
  await app.startProduct({ name: 'Bathroom', service: true, lines, overhead: '8', margin: '25' });
  await addEquivalence(app, 'Paint', '12');

  await expect(app.text('30 m² = 2,500 ml · 24.00')).toBeVisible();
  await expect(app.text('400 min ≈ 6.667 h · 300.00')).toBeVisible();
  // 12.5 / 1.44 × 38.90 = 337.67361…; 661.67361… × 1.08 = 714.6075, and × 1.25 = 893.259375.
  await app.expectFigures({ 'Materials cost': '≈ 661.67', 'Total cost': '≈ 714.61', 'Selling price': '893.26' });
  await app.save();

  await app.edit('Materials', 'Paint');
  await app.tap('Equivalences, 1 l = 12 m²');
  await app.fill({ 'Equal quantity of equivalence 1': '10' });
  await app.save();
  await expect(app.text('Recalculated 1 product, 0 open quotes.')).toBeVisible();
  await app.tab('Products');
  await expect(app.row('Bathroom')).toContainText('899.74'); // 4.80 more paint, × 1.08 × 1.25 = 6.48 more
});
