import { screen } from '@testing-library/react-native';
import { saveMaterial } from '@/services/entities/materialCommands';
import { materialInput, openTestAccount } from '@/testing/accounts';
import { answer, expectFigures, fill, renderApp, select, tap } from '@/testing/renderApp';

async function startBread() {
  const account = await openTestAccount();
  await saveMaterial(account, account.newId(), materialInput({ purchasePrice: 120000 }));
  await renderApp(account);
  await tap('Products');
  await tap('Add product');
  await fill({ Name: 'Bread' });
  await tap('Add recipe line');
  await tap('Flour, 1.20 / g');
  await tap('Done (1)');
}

test('a mismatched line leads to the equivalence that mends it, with nothing lost', async () => {
  await startBread();
  await fill({ 'Quantity of Flour': '3', 'Margin %': '50' });
  await select('Unit of Flour', 'cup_us');
  await tap('Save');
  expect(await screen.findByText("Unit doesn't match material.")).toBeOnTheScreen();

  await tap('Add equivalence to Flour');
  await fill({ 'Equal quantity of equivalence 1': '120' });
  await tap('Save');

  expect(await screen.findByText('3 US cups = 360 g · 432.00')).toBeOnTheScreen();
  await expectFigures({ 'Materials cost': '432.00', Overhead: '0.00', 'Selling price': '648.00' });
  await tap('Save');
  expect(await screen.findByLabelText('Bread, Product, Cost 432.00, 648.00')).toBeOnTheScreen();
});

test('a rate or a price past its limit is named, and blocks saving', async () => {
  await startBread();
  await fill({ 'Quantity of Flour': '1', 'Margin %': '1000.5' });
  await tap('Save');
  expect(await screen.findByText('Must be from 0 to 1000%.')).toBeOnTheScreen();

  await fill({ 'Quantity of Flour': '99999999999999', 'Margin %': '10' });
  await tap('Save');
  expect(await screen.findByText('The amount is past the limit of 10 trillion.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bread');
});

test('a duplicate opens with the same recipe, and deleting it leaves the original', async () => {
  await startBread();
  await fill({ 'Quantity of Flour': '500/24' });
  await tap('Save');
  await tap(/^Bread, /);
  await tap('Duplicate');
  expect(await screen.findByDisplayValue('Bread (copy)')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Quantity of Flour')).toHaveDisplayValue('500/24');

  await tap('Delete');
  await answer('Delete');
  expect(await screen.findByText('1 product')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bread, Product, Cost 25.00, 25.00')).toBeOnTheScreen();
});
