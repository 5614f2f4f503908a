import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { saveProfile } from '@/services/entities/profileCommands';
import { closeQuote } from '@/services/entities/quoteCommands';
import { openMediaFiles } from '@/services/media/mediaFiles';
import { paperFor } from '@/services/pdf/paper';
import { openTestAccount } from '@/testing/accounts';
import { cacheFile, imageBytes, imageIn, unreleased } from '@/testing/fakeManipulator';
import { expectFigures, fill, renderApp, settled, tap } from '@/testing/renderApp';
import { BAKERY, saveQuoteOf } from '@/testing/sampleQuote';

jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/fakeManipulator'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const print = jest.mocked(printToFileAsync);
const share = jest.mocked(shareAsync);

let account;

beforeEach(async () => {
  print.mockReset().mockImplementation(async ({ html }) => ({ uri: cacheFile('Print', html), numberOfPages: 1 }));
  share.mockReset().mockResolvedValue();
  const base = await openTestAccount();
  account = { ...base, media: openMediaFiles(base.ownerId) };
});

async function openPreview() {
  await renderApp(account);
  await tap('Quotes');
  await tap(/Corner Café/);
  await tap('Export PDF');
}

/** The HTML in the file that was shared. */
async function shared() {
  share.mockClear();
  await tap('Share PDF');
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  return new File(share.mock.calls[0][0]).textSync();
}

const imagesIn = (html) =>
  [...html.matchAll(/src="data:image\/\w+;base64,(.*?)"/g)].map(([, data]) => imageIn(Buffer.from(data, 'base64')));

test('acceptance 9: the header shows the logo and phone, the share sheet opens, and the quote returns', async () => {
  await saveProfile(account, { ...BAKERY, logoPath: 'logo' });
  await saveQuoteOf(account, [['Cake', '2', 6400, 'photo']]);
  await account.media.save('logo', imageBytes({ format: 'png', width: 1600, height: 400 }));
  await account.media.save('photo', imageBytes({ width: 1600, height: 1200 }));
  await openPreview();
  expect(await screen.findByLabelText('Logo')).toBeOnTheScreen();
  await expectFigures({ 'Total (USD)': '$128.00' });
  const html = await shared();

  expect(html).toMatch(/<header>.*<img class="logo".*\+1 555 0100.*<\/header>/s);
  expect(imagesIn(html)).toMatchObject([
    { format: 'png', width: 800, height: 200 },
    { format: 'jpeg', width: 200, height: 150 },
  ]);
  expect(html).not.toMatch(/(file|https?):/);
  expect(html.includes('@page')).toBe(Platform.OS === 'android');
  expect(unreleased.size).toBe(0);

  const { width, height } = paperFor();
  const margins = { top: 48, right: 48, bottom: 48, left: 48 };
  expect(print).toHaveBeenCalledWith({ html, width, height, margins, textZoom: 100 });
  expect(share).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Quote-1\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Quote-1.pdf',
  });
  await waitFor(() => expect(screen.queryByLabelText('Share PDF')).toBeNull());
  expect(screen.getByLabelText('Export PDF')).toBeOnTheScreen();
});

test('an empty profile prompts and still exports, and a second export replaces the first', async () => {
  await saveQuoteOf(account, [['Cake', '1', 6400]]);
  await openPreview();
  expect(await screen.findByText(/^Your business profile is empty/)).toBeOnTheScreen();
  expect(await shared()).not.toContain('<header>');

  await tap('Export PDF');
  await tap('Fill in your profile');
  await fill({ 'Business name': 'Harbour Bakery' });
  await tap('Save');
  expect(await screen.findByText('Harbour Bakery')).toBeOnTheScreen();
  expect(await shared()).toContain('Harbour Bakery');
});

test('a quote closed with an empty profile says why it has no header', async () => {
  await closeQuote(account, (await saveQuoteOf(account, [['Cake', '1', 6400]])).id, 6400);
  await saveProfile(account, BAKERY);
  await openPreview();
  expect(await screen.findByText(/^This quote was closed while/)).toBeOnTheScreen();
  expect(await shared()).not.toContain('Harbour Bakery');
});

test('a photo still on its way is announced, and shows once it arrives', async () => {
  await saveQuoteOf(account, [['Cake', '1', 6400, 'photo']]);
  await openPreview();
  expect(await screen.findByText(/^1 image from your other device/)).toBeOnTheScreen();

  await account.media.save('photo', imageBytes());
  await settled(() => account.db.write(async (sql) => sql.announce('media')));
  await waitFor(() => expect(screen.queryByText(/^1 image/)).toBeNull());
  expect(screen.getAllByTestId('thumbnail', { includeHiddenElements: true })).toHaveLength(2);
  expect(imagesIn(await shared())).toHaveLength(1);
});

test('a missing or damaged photo does not stop the export', async () => {
  await saveQuoteOf(account, [
    ['Cake', '1', 6400, 'missing'],
    ['Tart', '1', 100, 'damaged'],
  ]);
  await account.media.save('damaged', Uint8Array.of(0xff, 0));
  await openPreview();
  expect(await shared()).not.toContain('<img');
});

test('a failed print says so and can be tried again', async () => {
  await saveQuoteOf(account, [['Cake', '1', 6400]]);
  await openPreview();
  print.mockRejectedValueOnce(new Error('No space left'));
  await tap('Share PDF');
  expect(await screen.findByText(/^Couldn't make the PDF/)).toBeOnTheScreen();
  expect(await shared()).toContain('$64.00');
});
