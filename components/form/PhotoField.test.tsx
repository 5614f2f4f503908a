import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { NOT_AN_IMAGE } from '@/services/media/compress';
import { cacheFile, imageBytes, imageIn, saves, unreleased } from '@/testing/fakeManipulator';
import { endAbruptly, fill, renderApp, settled, tap } from '@/testing/renderApp';

jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/fakeManipulator'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const picked = (content = imageBytes()) => ({ canceled: false, assets: [{ uri: cacheFile('ImagePicker', content) }] });
const ENTERED = { Name: 'Lemon tart', 'Fixed overhead amount': '12.50' };

let account;

beforeEach(async () => {
  Object.values(picker).forEach((mock) => mock.mockReset?.());
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  saves.length = 0;
  account = await renderApp();
  await tap('Products');
  await tap('Add product');
  await fill(ENTERED);
  await tap('Add photo');
});

async function expectFormKept() {
  for (const [label, text] of Object.entries(ENTERED))
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
}

async function storedImage() {
  await screen.findByLabelText('Change photo');
  const [id] = await account.media.ids();
  const bytes = new File(await account.media.uri(id)).bytesSync();
  return { id, bytes: bytes.length, ...imageIn(bytes) };
}

async function restart() {
  screen.unmount();
  await renderApp(account);
}

test('acceptance 12: with permission denied, the message appears and the form keeps its data', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Camera');

  expect(await screen.findByText('Allow photo access in Settings')).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  await expectFormKept();
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test.each([
  ['Gallery', 'ERR_USER_REJECTED_PERMISSIONS', 'Allow photo access in Settings'],
  ['Camera', 'ERR_MISSING_CAMERA_PERMISSION', 'Allow photo access in Settings'],
  ['Camera', 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', "The camera didn't open. Choose from the gallery instead."],
])('%s failing with %s says "%s"', async (source, code, message) => {
  picker.launchCameraAsync.mockRejectedValue({ code });
  picker.launchImageLibraryAsync.mockRejectedValue({ code });
  await tap(source);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await expectFormKept();
});

test('a camera photo is cut to 1600 px, saved with the product and shown in the list', async () => {
  picker.launchCameraAsync.mockResolvedValue(picked(imageBytes({ width: 3000, height: 4000 })));
  await tap('Camera');
  const { id } = await storedImage();

  expect(picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  expect(saves).toEqual([{ width: 1200, height: 1600, format: 'jpeg', compress: 0.85 }]);
  expect(unreleased.size).toBe(0);

  await tap('Save');
  await restart();
  await tap('Products');
  const thumbnail = await screen.findByTestId('thumbnail', { includeHiddenElements: true });
  expect(JSON.stringify(thumbnail.props.source)).toContain(await account.media.uri(id));
  expect(await account.db.read((sql) => sql.all('SELECT id, transfer FROM media'))).toEqual([
    { id, transfer: 'upload' },
  ]);
});

test.each([
  ['a small image is not enlarged', { width: 300, height: 200 }, { width: 300, height: 200 }],
  ['a sliver keeps a pixel', { width: 9000, height: 1 }, { width: 1600, height: 1 }],
  ['a busy photo loses quality before pixels', { bytesPerPixel: 0.45 }, { width: 1600, format: 'jpeg' }],
  ['noise loses pixels too', { bytesPerPixel: 2 }, { format: 'jpeg' }],
  ['a PNG stays one, for its clear parts', { format: 'png', bytesPerPixel: 4 }, { format: 'png' }],
])('%s', async (_, image, expected) => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked(imageBytes(image)));
  await tap('Gallery');
  const stored = await storedImage();
  expect(stored).toMatchObject(expected);
  expect(stored.bytes).toBeLessThanOrEqual(500_000);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a file that is no image gets a message, and backing out changes nothing', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked('Dear customer'));
  await tap('Gallery');
  expect(await screen.findByText(NOT_AN_IMAGE)).toBeOnTheScreen();

  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap('Gallery');
  expect(screen.queryByText(NOT_AN_IMAGE)).toBeNull();
  expect(await account.media.ids()).toEqual([]);
  await expectFormKept();
});

test('Save does not leave behind a photo that is still on its way', async () => {
  let deliver;
  picker.launchCameraAsync.mockReturnValue(new Promise((resolve) => (deliver = resolve)));
  await tap('Camera');
  await tap('Save');
  expect(await screen.findByText(/^The image is still being prepared/)).toBeOnTheScreen();

  await settled(() => deliver(picked()));
  const { id } = await storedImage();
  expect(screen.queryByText(/^The image is still being prepared/)).toBeNull();
  await tap('Save');
  expect(await account.db.read((sql) => sql.all('SELECT id FROM media'))).toEqual([{ id }]);
});

test('an unsaved photo outlives a restart for as long as its form has it', async () => {
  picker.launchCameraAsync.mockResolvedValue(picked());
  await tap('Camera');
  const { id } = await storedImage();
  await restart();
  await expectFormKept();
  expect(await storedImage()).toMatchObject({ id });

  await tap('Remove photo');
  await restart();
  await waitFor(async () => expect(await account.media.ids()).toEqual([]));
  expect(await screen.findByLabelText('Add photo')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('when Android ends the app behind the camera', () => {
    beforeEach(async () => {
      picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
      await tap('Camera');
      await endAbruptly(account);
    });

    test('the form comes back with its text and the photo', async () => {
      picker.getPendingResultAsync.mockResolvedValue(picked());
      await renderApp(account);
      await expectFormKept();
      const { id } = await storedImage();
      await tap('Save');
      await settled(() => undefined);
      expect(await account.db.read((sql) => sql.all('SELECT name, photoPath FROM products'))).toEqual([
        { name: 'Lemon tart', photoPath: id },
      ]);
    });

    test('an untouched form comes back too, for the photo', async () => {
      picker.getPendingResultAsync.mockResolvedValue(null);
      await renderApp(account);
      await tap('Save');
      await tap('Settings');
      await tap(/^Business profile/);
      await tap('Add logo');
      await tap('Camera');
      await endAbruptly(account);

      picker.getPendingResultAsync.mockResolvedValue(picked());
      await renderApp(account);
      expect(await screen.findByLabelText('Change logo')).toBeOnTheScreen();
    });

    test('the text comes back even if the photo does not', async () => {
      picker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'Failed' });
      await renderApp(account);
      await expectFormKept();
      expect(screen.getByLabelText('Add photo')).toBeOnTheScreen();
    });
  });
}
