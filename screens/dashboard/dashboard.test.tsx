import { screen, waitFor } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { setQuoteStatus } from '@/services/entities/quoteCommands';
import { openTestAccount } from '@/testing/accounts';
import { expectFigures, fill, renderApp, settled, tap } from '@/testing/renderApp';
import { saveQuoteOf } from '@/testing/sampleQuote';
import { addMonths, monthText, thisMonth, today } from '@/utils/calendar';

test('acceptance 11: two accepted, one rejected and one open show 67%, without the rejected total', async () => {
  const account = await openTestAccount();
  for (const [status, cents] of [
    ['accepted', 10000],
    ['accepted', 20000],
    ['rejected', 40000],
    ['open', 80000],
  ]) {
    const { id } = await saveQuoteOf(account, [['Cake', '1', cents]], { date: today() });
    if (status !== 'open') await setQuoteStatus(account, id, status);
  }
  await renderApp(account);
  await expectFigures({
    'Acceptance rate': '67%, 2 of 3 answered',
    'Accepted and closed': '$300.00',
    'Total quoted': '$1,100.00',
    'Quotes issued': '4, 1 unanswered',
  });
});

test('the figures follow a change, and each bar is in proportion and can be read out', async () => {
  const account = await renderApp();
  await settled(() =>
    saveQuoteOf(
      account,
      [
        ['Tart', '1/4', 100],
        ['Roll', '1', 100],
      ],
      { date: today() },
    ),
  );
  await expectFigures({ 'Acceptance rate': '—, No answers yet', Roll: '1 quoted', Tart: '0.25 quoted' });
  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.width)).toEqual(['100%', '100%', '100%', '25%']);
});

test('the picker moves between months, and an empty one offers a new quote', async () => {
  const account = await openTestAccount();
  const lastMonth = addMonths(thisMonth(), -1);
  await saveQuoteOf(account, [['Cake', '1', 500]], { date: `${lastMonth}-15` });
  await renderApp(account);

  await tap('Previous month');
  expect(screen.getByText(monthText(lastMonth))).toBeOnTheScreen();
  await expectFigures({ 'Total quoted': '$5.00' });

  await tap('Back to this month');
  expect(await screen.findByText('No quotes this month')).toBeOnTheScreen();
  await tap('New quote');
  expect(await screen.findByLabelText('Customer name')).toBeOnTheScreen();
});

test('first steps lead to the editors, are ticked off, and go once there is a quote', async () => {
  const account = await renderApp();
  await tap(/^Add a material, What/);
  await fill({ Name: 'Flour', 'Purchase price': '2', 'Package quantity': '500' });
  await tap('Save');
  expect(await screen.findByLabelText(/^Add a material, done/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Set your currency and VAT|Build a product), done/)).toBeNull();

  await settled(() => saveQuoteOf(account, [['Cake', '1', 500]], { date: '2020-01-15' }));
  await waitFor(() => expect(screen.queryByText('First steps')).toBeNull());
  expect(screen.getByText('No quotes this month')).toBeOnTheScreen();
});
