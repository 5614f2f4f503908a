import { expect, test } from './support/fixtures';

const CATERING = { name: 'Catering', service: true, fixed: '650', margin: '25' };
const QUOTE = { customer: 'Corner Café', items: [['Catering']] as [string][] };

test('Set total finds the discount, and says when the total cannot be had', async ({ app }) => {
  await app.addProduct(CATERING);
  await app.startQuote(QUOTE);
  await app.chargeVat('20');
  const setTotal = async (wanted: string) => {
    await app.fill({ 'Wanted total': wanted });
    await app.tap('Set total');
  };

  await setTotal('900');
  await expect(app.field('Discount amount')).toHaveValue('62.50');
  await expect(app.text('≈ 7.7% off')).toBeVisible();
  await expect(app.headline).toHaveText('$900.00');
  await app.expectFigures({ 'Your cost': '650.00', 'Your profit': '100.00' });

  await app.fill({ 'VAT rate %': '21' });
  await setTotal('899');
  await expect(app.text(/^899\.00 cannot be reached.* makes the total 898\.99\.$/)).toBeVisible();

  await setTotal('2000');
  await expect(app.text('2,000.00 is above the price of 983.13, so there is no discount.')).toBeVisible();

  await setTotal('605');
  await expect(app.text('Below cost: you lose 150.00 on this quote.')).toBeVisible();
});

test('a first-time owner reaches a quote without leaving it', async ({ app }) => {
  await app.startQuote({ customer: 'Corner Café', items: [] });
  await app.tap('Add items');
  await app.dialog.getByRole('searchbox').fill('Bread');
  await expect(app.text('No products match')).toBeVisible();
  await app.answer('New product');
  await expect(app.field('Name')).toHaveValue('Bread');
  await app.tap('Add recipe line');
  await app.answer('New material');
  await expect(app.field('Purchase price')).toBeVisible();
  await app.fill({ Name: 'Flour', 'Purchase price': '2', 'Package quantity': '1000' });
  await app.tap('Save');
  await app.fill({ 'Quantity of Flour': '500', 'Margin %': '200' });
  await app.tap('Save');

  await expect(app.field('Customer name')).toHaveValue('Corner Café');
  await expect(app.field('Unit price of Bread')).toHaveValue('3.00');
  await app.save();
  await expect(app.row('#1 Corner Café')).toContainText('$3.00');
});

test('the / key keeps the focus, and a double click on Save makes one quote', async ({ app, page }) => {
  await app.addProduct(CATERING);
  await app.startQuote(QUOTE);
  await app.field('Quantity of Catering').press('End');
  await app.tap('Type a fraction bar');
  await page.keyboard.type('3');
  await expect(app.headline).toHaveText('$270.83');

  await app.button('Save').dblclick();
  await app.tab('Quotes');
  await expect(app.text('1 quote')).toBeVisible();
});

test("the browser's Back asks before it leaves a changed form", async ({ app, page }) => {
  await app.startQuote({ customer: 'Corner Café', items: [] });
  await page.goBack();
  await app.answer('Keep editing');
  await expect(app.field('Customer name')).toHaveValue('Corner Café');

  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.text('Make your first quote.')).toBeVisible();
  await expect(page).toHaveURL(/\/quotes$/);
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a date saved three times stays put', async ({ app, page }) => {
    await app.startQuote({ customer: 'Corner Café', items: [] });
    await page.getByLabel('Date', { exact: true }).fill('2027-03-28');
    for (const notes of ['one', 'two', 'three']) {
      await app.fill({ Notes: notes });
      await app.save();
      await expect(app.row('#1 Corner Café')).toContainText('28 Mar 2027');
      await app.row('#1 Corner Café').click();
    }
    await expect(app.text('Valid until 27 Apr 2027')).toBeVisible();
  });
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('a quote made at 00:30 on the 1st belongs to the new month', async ({ app, page }) => {
    await page.clock.setSystemTime(new Date('2027-01-31T13:30:00Z'));
    await app.addQuote({ customer: 'Corner Café', items: [] });
    await expect(app.row('#1 Corner Café')).toContainText('1 Feb 2027');
  });
});
