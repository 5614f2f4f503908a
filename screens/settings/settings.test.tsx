import { screen } from '@testing-library/react-native';
import { readProfile } from '@/services/entities/profileQueries';
import { saveProfile } from '@/services/entities/profileCommands';
import { fill, renderApp, select, settled, tap } from '@/testing/renderApp';
import { BAKERY } from '@/testing/sampleQuote';

let account;

beforeEach(async () => {
  account = await renderApp();
  await tap('Settings');
});

test('new products and quotes start from the defaults', async () => {
  await tap(/^Defaults/);
  await select('Currency', 'EUR');
  await fill({ 'VAT rate %': '21', 'Margin %': '37,5', 'Overhead %': '10' });
  await tap('Save');
  expect(await screen.findByText('EUR, VAT 21%, margin 37.5%, overhead 10%')).toBeOnTheScreen();

  await tap('Products');
  await tap('Add product');
  expect(await screen.findByLabelText('Margin %')).toHaveDisplayValue('37.5');
  expect(screen.getByLabelText('Overhead %')).toHaveDisplayValue('10');
  await tap('Cancel');

  await tap('Quotes');
  await tap('Add quote');
  await tap('VAT');
  expect(await screen.findByLabelText('VAT rate %')).toHaveDisplayValue('21');
  expect(screen.getByTestId('headline')).toHaveTextContent('€0.00');
});

test('a rate out of range is refused at its field, and nothing is saved', async () => {
  await tap(/^Defaults/);
  await fill({ 'VAT rate %': '101', 'Margin %': '50' });
  await tap('Save');
  expect(await screen.findByText('Must be from 0 to 100%.')).toBeOnTheScreen();
  expect((await account.db.read(readProfile)).defaultMarginPct).toBe('0');
});

test('saving the profile keeps what changed elsewhere meanwhile', async () => {
  await tap(/^Business profile/);
  await fill({ 'Business name': ' Hill Bakery ', 'Tax ID': '' });
  await settled(() => saveProfile(account, { ...BAKERY, defaultVatRate: '21' }));
  await tap('Save');
  expect(await screen.findByLabelText('Business profile, Hill Bakery')).toBeOnTheScreen();
  expect(await account.db.read(readProfile)).toEqual({
    ...BAKERY,
    name: 'Hill Bakery',
    taxId: null,
    defaultVatRate: '21',
  });
});

test('leaving a changed profile asks first', async () => {
  await tap(/^Business profile/);
  await fill({ Phone: '+1 555 0100' });
  await tap('Cancel');
  await tap('Keep editing');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+1 555 0100');
});
