import { fireEvent, screen } from '@testing-library/react-native';
import { listMaterials } from '@/services/entities/materialQueries';
import { saveMaterial } from '@/services/entities/materialCommands';
import { saveProduct } from '@/services/entities/productCommands';
import { saveQuote } from '@/services/entities/quoteCommands';
import { materialInput, openTestAccount, productInput, quoteInput, quoteLine, recipeLine } from '@/testing/accounts';
import { openNodeConnection } from '@/testing/nodeSqlite';
import { expectFigures, fill, renderApp, select, settled, tap } from '@/testing/renderApp';
import type { Account } from '@/services/core/account';

const ESSENCE = { Name: 'Essence', 'Purchase price': '1500.00', 'Package quantity': '200' };

async function startMaterial(account?: Account) {
  const opened = await renderApp(account);
  await tap('Materials');
  await tap('Add material');
  return opened;
}

async function openUsedFlour() {
  const account = await openTestAccount();
  const [flour, bread] = [account.newId(), account.newId()];
  const equivalences = [{ qty: '1', unit: 'cup_us', equalsQty: '120', equalsUnit: 'g' } as const];
  await saveMaterial(account, flour, materialInput({ equivalences }));
  await saveProduct(account, bread, productInput({ lines: [recipeLine(flour, '3', 'cup_us')] }));
  await saveQuote(account, account.newId(), quoteInput({ lines: [quoteLine(bread)] }));
  await renderApp(account);
  await tap('Materials');
  await tap(/^Flour, /);
}

const storedNames = async ({ db }: Account) =>
  (await db.read((sql) => listMaterials(sql, '', 10))).map(({ name }) => name);

test('a package price becomes a unit price, and a double tap on Save makes one material', async () => {
  const account = await startMaterial();
  await fill(ESSENCE);
  await select('Package unit', 'ml');
  expect(screen.getByText('1,500.00 ÷ 200 ml = 7.50 / ml')).toBeOnTheScreen();

  const save = screen.getByRole('button', { name: 'Save' });
  await settled(() => [fireEvent.press(save), fireEvent.press(save)]);

  expect(await screen.findByLabelText('Essence, 200 ml for 1,500.00, 7.50 / ml')).toBeOnTheScreen();
  expect(await storedNames(account)).toEqual(['Essence']);
});

test('bad input is named at each field, and the form keeps it', async () => {
  const account = await startMaterial();
  await fill({ 'Purchase price': '-5', 'Package quantity': '1000001' });
  await tap('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText("Can't be negative.")).toBeOnTheScreen();
  expect(screen.getByText('Must be at most 1 million.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('-5');
  expect(await storedNames(account)).toEqual([]);
});

test('a doubtful quantity is settled in one tap, and the keypad gains / and ×', async () => {
  await startMaterial();
  await fill({ 'Package quantity': '1,500' });
  expect(await screen.findByText('1500 or 1.5?')).toBeOnTheScreen();
  await tap('1500');

  fireEvent(screen.getByLabelText('Package quantity'), 'focus');
  await tap('Type a fraction bar');
  expect(screen.getByLabelText('Package quantity')).toHaveDisplayValue('1500/');
});

test('a failed save says so, stores nothing, and can be tried again', async () => {
  const connection = openNodeConnection();
  const account = await startMaterial(await openTestAccount({}, connection));
  await fill(ESSENCE);
  await connection.execAsync(
    "CREATE TRIGGER full BEFORE INSERT ON sync_state BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await tap('Save');

  expect(await screen.findByText(/^Couldn't save, so nothing was changed/)).toBeOnTheScreen();
  expect(await storedNames(account)).toEqual([]);

  await connection.execAsync('DROP TRIGGER full');
  await tap('Save');
  expect(await screen.findByLabelText(/^Essence, /)).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await startMaterial();
  await fill({ Name: 'Wax' });
  await tap('Cancel');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wax');

  await tap('Cancel');
  await tap('Discard');
  expect(await screen.findByText('Add your first material.')).toBeOnTheScreen();
});

test('a smaller package at the same price is a price change, which runs the chain update', async () => {
  await openUsedFlour();
  await fill({ 'Package quantity': '0.8' });
  await expectFigures({ Was: '1.00 / g', Now: '1.25 / g', Change: '+25%', 'To compare': '1,250.00 / kg' });
  expect(screen.getByText('Saving recalculates Bread.')).toBeOnTheScreen();

  await tap('Save');
  expect(await screen.findByText('Recalculated 1 product, 1 open quote.')).toBeOnTheScreen();
});

test('a material in use cannot be deleted, or lose the equivalence that a recipe needs', async () => {
  await openUsedFlour();
  await tap('Delete');
  expect(await screen.findByText(/^It is used by Bread\./)).toBeOnTheScreen();
  await tap('OK');

  await tap('Equivalences, 1 US cup = 120 g');
  await tap('Remove equivalence 1');
  await tap('Save');
  expect(await screen.findByText(/the recipe of Bread would no longer match/)).toBeOnTheScreen();
});
