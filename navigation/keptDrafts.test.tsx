import { screen, waitFor } from '@testing-library/react-native';
import { readRecord } from '@/services/core/records';
import { readKeptScreens } from '@/services/drafts/keptScreens';
import { deleteMaterial } from '@/services/entities/materialCommands';
import { deleteProduct } from '@/services/entities/productCommands';
import { closeQuote } from '@/services/entities/quoteCommands';
import { answer, appBecomes, endAbruptly, expectFigures, fill, renderApp, settled, tap } from '@/testing/renderApp';
import { sharedBakery } from '@/testing/twoDevices';

const RESTORED = 'Your unsaved changes were restored.';

let world, account, flour;

beforeEach(async () => {
  world = await sharedBakery();
  ({ phone: account, flour } = world);
  await renderApp(account);
});

const keptText = async () => JSON.stringify(await account.db.read(readKeptScreens));
const toBackground = () => settled(() => appBecomes('background'));

async function open(...labels: (string | RegExp)[]) {
  for (const label of labels) await tap(label);
}

async function restart(meanwhile?: () => Promise<unknown>) {
  await endAbruptly(account);
  await meanwhile?.();
  await renderApp(account);
}

async function expectTyped(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields))
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
}

async function expectPlainStart() {
  expect(await screen.findByLabelText('Previous month')).toBeOnTheScreen();
  expect(screen.queryByText(RESTORED)).toBeNull();
}

test.each([
  [['Materials', 'Add material'], { Name: 'Sugar', 'Purchase price': '1,5,' }],
  [['Products', 'Add product'], { Name: 'Lemon tart' }],
  [['Quotes', /^#1 /], { 'Customer contact': '12 Mill Lane', 'Quantity of Bread': '1/' }],
  [['Settings', /^Business profile/], { Phone: '555 0100' }],
  [['Settings', /^Defaults/], { 'Margin %': '35' }],
])('%s comes back as typed when the app is ended in the background', async (path, typed) => {
  await open(...path);
  await fill(typed);
  await toBackground();
  await restart();
  await expectTyped(typed);
  expect(await screen.findByText(RESTORED)).toBeOnTheScreen();

  await restart();
  await expectTyped(typed);
});

test('typing is kept shortly after, in fewer writes than keystrokes, and nothing hears of it', async () => {
  await open('Quotes', 'Add quote');
  await screen.findByLabelText('Customer name');
  const heard = jest.fn();
  account.db.subscribe(heard);
  const write = jest.spyOn(account.db, 'write');
  const field = screen.getByLabelText('Customer name');
  await settled(() =>
    [...'Harbour Deli'].forEach((_, at) => field.props.onChangeText('Harbour Deli'.slice(0, at + 1))),
  );
  await waitFor(async () => expect(await keptText()).toContain('Harbour Deli'));
  expect(write).toHaveBeenCalledTimes(1);
  expect(heard).not.toHaveBeenCalled();
});

test('a quote, its new product and that one’s new material reopen, and each save lands in the form below', async () => {
  await open('Quotes', 'Add quote');
  await fill({ 'Customer name': 'Harbour Deli' });
  await open('Add items', 'New product');
  await fill({ Name: 'Lemon tart' });
  await open('Add recipe line', 'New material');
  await fill({ Name: 'Lemons', 'Purchase price': '10', 'Package quantity': '1000' });
  await toBackground();

  await restart();
  await expectTyped({ Name: 'Lemons' });
  await tap('Save');
  await fill({ 'Quantity of Lemons': '300' });
  await toBackground();

  await restart();
  await expectTyped({ Name: 'Lemon tart', 'Quantity of Lemons': '300' });
  await tap('Save');
  await expectTyped({ 'Customer name': 'Harbour Deli', 'Quantity of Lemon tart': '1' });
  await expectFigures({ Total: '$3.00' });
  await tap('Save');
  expect(await screen.findByLabelText(/^#2 Harbour Deli, /)).toBeOnTheScreen();

  await restart();
  await expectPlainStart();
});

test.each([
  ['discarding', 'Cancel', 'Discard'],
  ['deleting', 'Delete', 'Delete'],
])('%s drops the draft', async (_, button, reply) => {
  await open('Products', /^Bread, /);
  await fill({ Name: 'Rye bread' });
  await toBackground();
  await tap(button);
  await answer(reply);
  await restart();
  await expectPlainStart();
});

test('no write from a save onwards holds the draft, even if the app goes to the background during it', async () => {
  await open('Materials', /^Flour, /);
  await fill({ 'Purchase price': '2000' });
  const states = [];
  const write = account.db.write.bind(account.db);
  jest.spyOn(account.db, 'write').mockImplementation((work: any) =>
    write(async (sql) => {
      const result = await work(sql);
      const { purchasePrice } = await readRecord(sql, 'materials', flour);
      states.push({ purchasePrice, drafts: (await readKeptScreens(sql)).length });
      if (result) appBecomes('background');
      return result;
    }),
  );
  await tap('Save');
  await screen.findByLabelText('Add material');
  await toBackground();
  const saved = states.filter(({ purchasePrice }) => purchasePrice === 200000);
  expect(new Set(saved.map(({ drafts }) => drafts))).toEqual(new Set([0]));
});

test('a refused save keeps the draft, and saving without leaving drops it', async () => {
  await open('Quotes', /^#1 /);
  await fill({ 'Quantity of Bread': 'many' });
  await tap('Save');
  await toBackground();
  await restart();
  await expectTyped({ 'Quantity of Bread': 'many' });

  await fill({ 'Quantity of Bread': '3.0' });
  await tap('Mark accepted');
  await screen.findByText('Accepted');
  await restart();
  await expectPlainStart();
});

test('text for a quote that was closed meanwhile can go on a new one', async () => {
  await open('Quotes', /^#1 /);
  await fill({ 'Quantity of Bread': '7' });
  await toBackground();
  await restart(() => closeQuote(world.tablet, world.quote, 50000).then(world.syncBoth));
  await tap('Save as a new quote');
  await screen.findByText(/^Duplicated as quote #2/);
  await expectFigures({ Total: '$1,750.00' });
  await restart();
  await expectPlainStart();
});

test('text for a material that was deleted meanwhile can bring it back', async () => {
  await open('Materials', /^Flour, /);
  await fill({ Name: 'Rye flour' });
  await toBackground();
  await restart(async () => {
    await deleteProduct(world.tablet, world.bread);
    await deleteMaterial(world.tablet, flour);
    await world.syncBoth();
  });
  await screen.findByText(/was deleted on another device/);
  await tap('Save');
  expect(await screen.findByLabelText(/^Rye flour, /)).toBeOnTheScreen();
});

test.each([
  ['breaks its form', `json_set(screen, '$.edits.lines', 7)`],
  ['cannot be read', `'{'`],
])('a draft that %s is given up, once', async (_, spoiled) => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await open('Quotes', 'Add quote');
  await fill({ 'Customer name': 'Harbour Deli' });
  await toBackground();
  await restart(() => account.db.write((sql) => sql.run(`UPDATE drafts SET screen = ${spoiled}`)));
  expect(await screen.findByText("Couldn't restore your unsaved changes.")).toBeOnTheScreen();
  await expectPlainStart();
  expect(await keptText()).toBe('[]');
  logged.mockRestore();
});
