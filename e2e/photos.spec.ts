import type { Page } from '@playwright/test';
import { chooseFile, drawImage, turnedClockwise, type Drawing } from './support/drawnImages';
import { expect, test } from './support/fixtures';

/** Every image that the browser keeps, with the colours at its top left and bottom right. */
function storedImages(page: Page) {
  return page.evaluate(async () => {
    const found = [];
    for (const name of (await caches.keys()).filter((cache) => cache.startsWith('media-'))) {
      for (const response of await (await caches.open(name)).matchAll()) {
        const file = await response.blob();
        const bitmap = await createImageBitmap(file);
        const { width, height } = bitmap;
        const pen = new OffscreenCanvas(width, height).getContext('2d')!;
        pen.drawImage(bitmap, 0, 0);
        const at = (x: number, y: number) =>
          [...pen.getImageData(x, y, 1, 1).data].map((part) => Math.round(part / 255)).join('');
        const hasExif = (await file.slice(0, 64).text()).includes('Exif');
        found.push({
          type: file.type,
          bytes: file.size,
          width,
          height,
          hasExif,
          corners: [at(0, 0), at(width - 1, height - 1)],
        });
      }
    }
    return found;
  });
}

const [RED, BLUE, CLEAR] = ['1001', '0011', '0000'];

const AWKWARD: [string, Drawing, object][] = [
  [
    'a 48-megapixel photo',
    { motif: 'halves', width: 8000, height: 6000 },
    { width: 1600, height: 1200, corners: [RED, BLUE] },
  ],
  ['a photo of pure noise', { motif: 'noise', width: 1700, height: 1700 }, { type: 'image/jpeg' }],
  ['a PNG of pure noise', { motif: 'noise', width: 1200, height: 1200, type: 'png' }, { type: 'image/png' }],
  [
    'a transparent PNG',
    { motif: 'logo', width: 2000, height: 2000, type: 'png' },
    { width: 1600, corners: [CLEAR, CLEAR] },
  ],
];

test.beforeEach(({ app }) => app.startProduct({ name: 'Lemon tart', fixed: '10' }));

for (const [title, drawing, expected] of AWKWARD) {
  test(`${title} is kept within 1600 px and 500 KB`, async ({ app, page }) => {
    await chooseFile(page, 'Add photo', drawing.type ? 'photo.png' : 'photo.jpg', await drawImage(page, drawing));
    await expect(app.button('Change photo')).toBeVisible();
    const [image] = await storedImages(page);
    expect(image).toMatchObject(expected);
    expect(image.bytes).toBeLessThanOrEqual(500_000);
    expect(Math.max(image.width, image.height)).toBeLessThanOrEqual(1600);
  });
}

test('a photo taken sideways is turned upright, and loses its metadata', async ({ app, page }) => {
  const sideways = turnedClockwise(await drawImage(page, { motif: 'halves', width: 400, height: 200 }));
  await chooseFile(page, 'Add photo', 'photo.jpg', sideways);
  await expect(app.button('Change photo')).toBeVisible();
  expect(await storedImages(page)).toMatchObject([{ width: 200, height: 400, corners: [BLUE, RED], hasExif: false }]);
});

for (const name of ['letter.jpg', 'letter.txt']) {
  test(`text in ${name} gets a message, and the form stays`, async ({ app, page }) => {
    await chooseFile(page, 'Add photo', name, Buffer.from('Dear customer'));
    await expect(page.getByRole('alert')).toHaveText("That file can't be read as an image. Choose a JPEG or PNG.");
    await expect(app.field('Name')).toHaveValue('Lemon tart');
    expect(await storedImages(page)).toEqual([]);
  });
}

test('the saved photo shows in the list and on a quote after a reload, and the one it replaced is gone', async ({
  app,
  page,
}) => {
  const shown = page.locator('img[src^="blob:"]').filter({ visible: true });
  await chooseFile(page, 'Add photo', 'first.jpg', await drawImage(page, { motif: 'cake', width: 300, height: 300 }));
  await chooseFile(
    page,
    'Change photo',
    'second.jpg',
    await drawImage(page, { motif: 'cake', width: 500, height: 500 }),
  );
  await expect(shown).toHaveJSProperty('naturalWidth', 500);
  await app.save();

  await page.reload();
  await expect(shown).toHaveJSProperty('naturalWidth', 500);
  await expect.poll(() => storedImages(page)).toMatchObject([{ width: 500 }]);
  await app.startQuote({ customer: 'Corner Café', items: [['Lemon tart']] });
  await expect(shown.last()).toHaveJSProperty('naturalWidth', 500);
});
