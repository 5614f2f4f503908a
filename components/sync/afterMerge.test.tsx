import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteMaterial, saveMaterial } from '@/services/entities/materialCommands';
import { closeQuote, saveQuote } from '@/services/entities/quoteCommands';
import { listQuotes } from '@/services/entities/quoteQueries';
import { materialInput, quoteInput, quoteLine } from '@/testing/accounts';
import { renderApp, tap } from '@/testing/renderApp';
import { addSugarWhile, sharedBakery } from '@/testing/twoDevices';

test('a deleted material that is still used is marked, and its quote keeps a price', async () => {
  await renderApp((await addSugarWhile(deleteMaterial)).phone);
  await tap('Materials');
  expect(await screen.findByLabelText(/^Sugar, /)).toHaveTextContent(/Deleted, still used/);
  await tap('Quotes');
  expect(await screen.findByLabelText(/Corner Café/)).toHaveTextContent(/200\.00/);
});

test('an open list follows the merge, and flags both materials of one name', async () => {
  const { phone, tablet, syncBoth } = await sharedBakery();
  for (const device of [phone, tablet]) await saveMaterial(device, randomUUID(), materialInput({ name: 'Salt' }));
  await renderApp(phone);
  await tap('Materials');
  await screen.findByText('Salt');
  expect(screen.queryByText('Duplicate name')).toBeNull();
  await act(syncBoth);
  expect(await screen.findAllByText('Duplicate name')).toHaveLength(2);
});

test('two quotes of one number are flagged, and one tap renumbers', async () => {
  const { phone, tablet, syncBoth } = await sharedBakery();
  await saveQuote(phone, randomUUID(), quoteInput({ customerName: 'Harbour Hotel' }));
  await saveQuote(tablet, randomUUID(), quoteInput({ customerName: 'Mill Deli' }));
  await syncBoth();
  await renderApp(phone);
  await tap('Quotes');
  expect(await screen.findAllByText('Duplicate number')).toHaveLength(2);
  await tap(/Mill Deli/);
  await tap('Renumber');
  await waitFor(() => expect(screen.queryByText(/^Another quote is also/)).toBeNull());
  await act(syncBoth);
  const numbered = await tablet.db.read((sql) => listQuotes(sql, null, '', 2));
  expect(numbered).toMatchObject([
    { number: 3, customerName: 'Mill Deli' },
    { number: 2, sharesNumber: false },
  ]);
});

test.each(['Close quote', 'Export PDF'])(
  'a line that cannot be priced gives its reason, and stops %s',
  async (action) => {
    const litre = materialInput({ name: 'Sugar', packageUnit: 'l' });
    await renderApp((await addSugarWhile((device, id) => saveMaterial(device, id, litre))).tablet);
    await tap('Products');
    expect(await screen.findByLabelText(/^Bread, /)).toHaveTextContent(/Unit doesn't match material\./);
    await tap('Quotes');
    await tap(/Corner Café.*Unit doesn't match material/);
    await tap(action);
    expect(await screen.findByText(/^Bread has no price\./)).toBeOnTheScreen();
  },
);

describe('an unsent edit to a quote that another device closed', () => {
  const NOTICE = 'Another device replaced your change to quote #1 for Corner Café.';

  async function loseEdit() {
    const { phone, tablet, bread, quote, sync } = await sharedBakery();
    await closeQuote(tablet, quote, 50000);
    await saveQuote(phone, quote, quoteInput({ lines: [quoteLine(bread, '10')] }));
    await renderApp(phone);
    await tap('Quotes');
    await act(() => sync(tablet, phone));
    await screen.findByText(NOTICE);
    await tap('Review replaced changes');
  }

  test('comes back as a duplicate', async () => {
    await loseEdit();
    expect(await screen.findByText(/^Yours: 1 item, open \(/)).toBeOnTheScreen();
    await tap('Duplicate my version');
    expect(await screen.findByLabelText(/#2/)).toHaveTextContent(/2,500\.00/);
    expect(screen.getByLabelText(/#1/)).toHaveTextContent(/Closed/);
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('stays on offer until it is discarded', async () => {
    await loseEdit();
    await tap('Decide later');
    await tap('Review replaced changes');
    await tap('Discard my version');
    await screen.findByLabelText(/#1/);
    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(screen.queryByLabelText(/#2/)).toBeNull();
  });
});

test('a refused record is announced, and Settings names it with the reason', async () => {
  const { server, phone, flour, sync } = await sharedBakery();
  server.switches.refusal = () => 'Not a known unit.';
  await saveMaterial(phone, flour, materialInput());
  await renderApp(phone);
  await act(() => sync(phone));
  await screen.findByText('The server refused 1 change. See Settings.');
  await tap('Settings');
  expect(await screen.findByText('The server refused the material Flour. Not a known unit.')).toBeOnTheScreen();
  expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
});
