import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { DEFAULT_PROFILE } from '@/models/profile';
import { saveMaterial } from '@/services/entities/materialCommands';
import { deleteProduct, saveProduct } from '@/services/entities/productCommands';
import { saveProfile } from '@/services/entities/profileCommands';
import { closeQuote, saveQuote } from '@/services/entities/quoteCommands';
import { materialInput, openTestAccount, productInput, quoteInput, quoteLine, recipeLine } from '@/testing/accounts';
import { storedQuote } from '@/testing/bakery';
import { answer, expectFigures, fill, renderApp, settled, tap } from '@/testing/renderApp';

/** Bread costs 250.00 and sells at 375.00. Quote #1 holds two. */
async function openQuote() {
  const account = await openTestAccount();
  const [flour, bread, quote] = [account.newId(), account.newId(), account.newId()];
  await saveMaterial(account, flour, materialInput());
  await saveProduct(account, bread, productInput({ lines: [recipeLine(flour, '250', 'g')], marginPct: '50' }));
  await saveQuote(account, quote, quoteInput({ lines: [quoteLine(bread, '2')] }));
  await renderApp(account);
  await tap('Quotes');
  await tap(/^#1 Corner Café, /);
  await expectFigures({ Total: '$750.00', 'Your cost': '500.00' });
  return { account, flour, bread, quote };
}

test('steppers keep a fraction, and an overridden price shows the current one and resets', async () => {
  await openQuote();
  await fill({ 'Quantity of Bread': '1/3' });
  await tap('One more Bread');
  expect(screen.getByLabelText('Quantity of Bread')).toHaveDisplayValue('1 1/3');

  await fill({ 'Unit price of Bread': '200' });
  expect(screen.getByText('Overridden')).toBeOnTheScreen();
  expect(screen.getByText('Current price 375.00')).toBeOnTheScreen();
  await expectFigures({ Total: '$266.67', 'Your profit': '−66.66' });
  expect(screen.getByText('Below cost: you lose 66.66 on this quote.')).toBeOnTheScreen();

  await tap('Reset price of Bread');
  await expectFigures({ Total: '$500.00' });
});

test('each discount shows its other form, explains its cap, and is cleared by a change of type', async () => {
  await openQuote();
  await tap('Percent');
  await fill({ 'Discount %': '10' });
  expect(screen.getByText('= 75.00 off')).toBeOnTheScreen();
  await fill({ 'Discount %': '150' });
  expect(screen.getByText(/^Capped at 100%/)).toBeOnTheScreen();

  await tap('Fixed amount');
  expect(screen.getByLabelText('Discount amount')).toHaveDisplayValue('');
  await fill({ 'Discount amount': '150' });
  expect(screen.getByText('= 20% off')).toBeOnTheScreen();
  await fill({ 'Discount amount': '900' });
  expect(screen.getByText(/^Capped at the subtotal, 750\.00/)).toBeOnTheScreen();
  await expectFigures({ Total: '$0.00' });
});

test('an open editor takes a new price, keeps what was typed, and saves the new one', async () => {
  const { account, flour, quote } = await openQuote();
  await fill({ 'Quantity of Bread': '3', Notes: 'Sliced' });
  await settled(() => saveMaterial(account, flour, materialInput({ purchasePrice: 200000 })));
  await expectFigures({ Total: '$2,250.00' });

  await tap('Save');
  await screen.findByText('Quote #1 saved.');
  expect(await storedQuote(account, quote)).toMatchObject({ total: 225000, notes: 'Sliced' });
});

test('a currency without cents rounds and shows whole units', async () => {
  const { account } = await openQuote();
  await settled(() => saveProfile(account, { ...DEFAULT_PROFILE, currency: 'JPY' }));
  await tap('VAT');
  await fill({ 'VAT rate %': '8.25' });
  await expectFigures({ Subtotal: '750', 'VAT (8.25%)': '62', Total: '¥812' });
});

test('status moves through open, and the chips follow it', async () => {
  await openQuote();
  await tap('Mark rejected');
  await tap('Back to open');
  await tap('Mark accepted');
  await screen.findByLabelText('Back to open');
  await tap('Save');

  await tap('Open');
  expect(await screen.findByText('No open quotes')).toBeOnTheScreen();
  await tap('Accepted');
  expect(await screen.findByLabelText('#1 Corner Café, Accepted, 6 Jan 2027, $750.00')).toBeOnTheScreen();
  await tap('History');
  expect(await screen.findByText('No closed quotes')).toBeOnTheScreen();
});

test('closing needs a customer, a line and a quantity, and says which is missing', async () => {
  await openQuote();
  await fill({ 'Quantity of Bread': '0' });
  await tap('Close quote');
  expect(await screen.findByText('Must be greater than 0.')).toBeOnTheScreen();

  await fill({ 'Quantity of Bread': '99999999999999' });
  expect(screen.getAllByText('The amount is past the limit of 10 trillion.')).toHaveLength(2);

  await tap('Remove Bread');
  await fill({ 'Customer name': ' ' });
  await tap('Close quote');
  expect(await screen.findByText("Enter the customer's name first.")).toBeOnTheScreen();
  expect(screen.getByText('Add at least one item first.')).toBeOnTheScreen();
});

test('closing stores what was typed, and its duplicate says that it kept an overridden price', async () => {
  const { account, bread } = await openQuote();
  await fill({ 'Unit price of Bread': '300' });
  await tap('Close quote');
  await answer('Close quote');
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  await expectFigures({ '2 × 300.00': '600.00', 'Your profit': '100.00' });
  expect(screen.queryByLabelText('Save')).toBeNull();

  await settled(() => deleteProduct(account, bread));
  await tap('Duplicate');
  expect(
    await screen.findByText('Duplicated as quote #2, at current prices. Kept 1 overridden price.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Deleted product')).toBeOnTheScreen();
});

test('what was typed into a quote that is then closed elsewhere goes on a new quote', async () => {
  const { account, quote } = await openQuote();
  await fill({ 'Quantity of Bread': '4' });
  await settled(() => closeQuote(account, quote, 75000));
  await tap('Save as a new quote');

  expect(await screen.findByText(/^Duplicated as quote #2/)).toBeOnTheScreen();
  await expectFigures({ Total: '$1,500.00' });
  expect(await storedQuote(account, quote)).toMatchObject({ closed: true, total: 75000 });
});

test("the platform's date picker sets the local day", async () => {
  await openQuote();
  const timestamp = new Date(2027, 1, 1, 0, 30).getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await tap('Date, 6 Jan 2027');
  if (Platform.OS === 'ios') {
    const picker = screen.getAllByLabelText('Date').find(({ props }) => props.mode === 'date');
    fireEvent(picker!, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    await tap('Done');
  }
  expect(await screen.findByText('Valid until 3 Mar 2027')).toBeOnTheScreen();
});
