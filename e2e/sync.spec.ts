import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { postJson, signIn, clientFor } from '../server/testing/httpClient';
import { materialInput } from '../testing/accounts';
import { AppDriver } from './support/appDriver';
import { expect, test as base } from './support/fixtures';

const OFFLINE = 'Offline – changes saved on this phone.';
const FLOUR = { name: 'Flour', price: '1000', qty: '1', unit: 'kg' };
const PHOTO = join(__dirname, '..', 'assets', 'icon.png');

/** `openDevice` signs the test's owner in on another browser profile, which shares nothing but the server. */
const test = base.extend<{ owner: string; openDevice: () => Promise<AppDriver> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  owner: ({}, provide) => provide(randomUUID()),
  openDevice: async ({ browser, server, owner }, provide) => {
    const devices: AppDriver[] = [];
    const errors: Error[] = [];
    await provide(async () => {
      const device = new AppDriver(await (await browser.newContext()).newPage());
      device.page.on('pageerror', (error) => errors.push(error));
      devices.push(device);
      await device.open(server.url, owner);
      return device;
    });
    for (const { page } of devices) await page.context().close();
    expect(errors).toEqual([]);
  },
});

const setOffline = ({ page }: AppDriver, offline: boolean) => page.context().setOffline(offline);
const sessionOf = ({ page }: AppDriver) => page.evaluate(() => JSON.parse(localStorage.getItem('session')));
const appIsKept = ({ page }: AppDriver) => page.evaluate(async () => void (await navigator.serviceWorker.ready));

async function addPhotoProduct(device: AppDriver) {
  await device.startProduct({ name: 'Bread', fixed: '5' });
  const chooser = device.page.waitForEvent('filechooser');
  await device.tap('Add photo');
  await (await chooser).setFiles(PHOTO);
  await expect(device.button('Change photo')).toBeVisible();
  await device.save();
}

async function expectSynced(device: AppDriver) {
  await device.tab('Settings');
  await expect(device.text('Everything is synced')).toBeVisible();
}

test('check 10: a material and a photo made offline reach a second device within a minute', async ({ openDevice }) => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await tablet.tab('Materials');
  await setOffline(phone, true);
  await phone.addMaterial(FLOUR);
  await addPhotoProduct(phone);
  await expect(phone.text(OFFLINE)).toBeVisible();
  await expect(tablet.text('Add your first material.')).toBeVisible();

  await setOffline(phone, false);
  await expect(tablet.row('Flour')).toContainText('1.00 / g', { timeout: 60_000 });
  await expect(phone.text(OFFLINE)).toBeHidden();
  await tablet.tab('Products');
  const photo = tablet.row('Bread').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1024, { timeout: 60_000 });
});

test('a long first download shows its progress, then the whole account', async ({ page, server, owner }) => {
  const session = await signIn(server.url, owner);
  const time = session.serverTime;
  const stamps = { ownerId: session.ownerId, createdAt: time, updatedAt: time, editId: randomUUID(), deleted: false };
  for (let batch = 0; batch < 15; batch++) {
    const records = Array.from({ length: 500 }, (_, index) => ({
      table: 'materials' as const,
      id: randomUUID(),
      ...stamps,
      ...materialInput({ name: `Tile ${batch}-${index}` }),
    }));
    await clientFor(server.url, session).push({ records });
  }
  const app = new AppDriver(page);
  let pulls = 0;
  await page.route('**/sync/pull*', async (route) => {
    if (++pulls === 3) await expect(app.text('Loading your data… 40%')).toBeVisible();
    await route.continue();
  });
  await app.open(server.url, owner);
  expect(pulls).toBeGreaterThanOrEqual(3);
  await app.tab('Materials');
  await expect(app.text(/^7,?500 materials$/)).toBeVisible();
});

test('the app reopens with its server down, and syncs when it is back', async ({ openDevice, server }) => {
  const phone = await openDevice();
  await appIsKept(phone);
  await server.stop();
  try {
    await phone.addMaterial(FLOUR);
    await phone.page.reload();
    await expect(phone.row('Flour')).toBeVisible();
    await expect(phone.text(OFFLINE)).toBeVisible();
  } finally {
    await server.restart();
  }
  await phone.tab('Settings');
  await phone.tap('Sync now');
  await expectSynced(phone);

  const kept = await phone.page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/index.html']);
});

test('online, the page comes from the server and not from the kept copy', async ({ app }) => {
  await appIsKept(app);
  await app.page.evaluate(async () => {
    for (const name of await caches.keys()) await (await caches.open(name)).put('/index.html', new Response('Stale'));
  });
  await app.page.reload();
  await expect(app.text('No quotes this month')).toBeVisible();
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({ app, context, server }) => {
  const second = new AppDriver(await context.newPage());
  await second.page.goto(server.url);
  await expect(second.text(/^The app is open in another tab/)).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.text('No quotes this month')).toBeVisible();
});

test('an offline edit that lost is named, and can be taken back', async ({ openDevice }) => {
  const phone = await openDevice();
  await phone.addMaterial(FLOUR);
  await expectSynced(phone);
  const tablet = await openDevice();
  await setOffline(phone, true);
  for (const [device, price] of [[phone, '2000'] as const, [tablet, '3000'] as const]) {
    await device.edit('Materials', 'Flour');
    await device.fill({ 'Purchase price': price });
    await device.save();
  }
  await expectSynced(tablet);
  await setOffline(phone, false);

  await expect(phone.text('Another device replaced your change to the material Flour.')).toBeVisible({
    timeout: 60_000,
  });
  await expect(phone.row('Flour')).toContainText('3.00 / g');
  await phone.tap('Review replaced changes');
  await phone.answer('Use my version');
  await expect(phone.row('Flour')).toContainText('2.00 / g');
  await expect(phone.button('Review replaced changes')).toBeHidden();
});

test('an expired session keeps unsynced work, and another account sees none of it', async ({
  openDevice,
  server,
  owner,
}) => {
  const phone = await openDevice();
  await phone.page.route('**/sync/**', (route) => route.abort());
  await phone.addMaterial(FLOUR);
  await postJson(`${server.url}/auth/sign-out`, await sessionOf(phone));
  await phone.page.unroute('**/sync/**');
  await expect(phone.text(/^Your sign-in has expired/)).toBeVisible({ timeout: 60_000 });

  const stranger = randomUUID();
  await phone.signIn(stranger);
  await phone.tab('Materials');
  await expect(phone.text('Add your first material.')).toBeVisible();
  await expectSynced(phone);
  await phone.tap('Sign out');
  await phone.answer('Yes, sign out');

  await phone.signIn(owner);
  await expectSynced(phone);
  const held = async (account: string) =>
    (await clientFor(server.url, await signIn(server.url, account)).pull({})).records;
  expect([await held(owner), await held(stranger)]).toMatchObject([[{ name: 'Flour' }], []]);
});

test('signing out warns of unsynced records and photos, and leaves nothing in the browser', async ({
  openDevice,
  owner,
}) => {
  const phone = await openDevice();
  const { ownerId } = await sessionOf(phone);
  await setOffline(phone, true);
  await phone.addMaterial({ ...FLOUR, name: 'Secret spice' });
  await addPhotoProduct(phone);
  expect((await phone.storedText()).includes('Secret spice')).toBe(true);

  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.dialog).toContainText('Not synced yet: 2 changes and 1 photo.');
  await phone.answer('Erase anyway');
  await expect(phone.button('Continue with Google')).toBeVisible();
  const left = await phone.storedText();
  expect(['Secret spice', ownerId].filter((trace) => left.includes(trace))).toEqual([]);

  await phone.tap('Continue with Google');
  await expect(phone.text("Can't reach sign-in, try again.")).toBeVisible();
  await setOffline(phone, false);
  await phone.page.reload();
  await phone.signIn(owner);
  await expect(phone.text('No quotes this month')).toBeVisible();
  await phone.tab('Materials');
  await expect(phone.text('Add your first material.')).toBeVisible();
});

test.describe('Continue with Google', () => {
  // The browser's request is answered here and never leaves it. The token comes from the server's local issuer.
  async function visitGoogle(app: AppDriver, url: string, answer: (nonce: string) => Promise<string>) {
    const { page } = app;
    await page.route('**/auth/config', (route) => route.fulfill({ json: { googleClientId: 'test', local: false } }));
    await page.route('https://accounts.google.com/**', async (route) => {
      const { redirect_uri, state, nonce } = Object.fromEntries(new URL(route.request().url()).searchParams);
      const back = `${redirect_uri}#state=${state}&${await answer(nonce)}`;
      await route.fulfill({
        contentType: 'text/html',
        body: `<script>location.replace(${JSON.stringify(back)})</script>`,
      });
    });
    await page.goto(url);
    const returned = page.waitForResponse('**/auth/return');
    await app.tap('Continue with Google');
    await returned;
    await page.waitForURL(({ pathname }) => !pathname.startsWith('/auth'));
  }

  const tokenFor = async (url: string, nonce: string) =>
    `id_token=${(await postJson<{ idToken: string }>(`${url}/auth/local`, { nonce, account: randomUUID() })).idToken}`;

  test('comes back signed in, with no token left in the address', async ({ page, server }) => {
    const app = new AppDriver(page);
    await visitGoogle(app, server.url, (nonce) => tokenFor(server.url, nonce));
    await expect(app.text('No quotes this month')).toBeVisible();
    expect(page.url()).not.toContain('#');
  });

  test('stays on the screen after a cancel', async ({ page, server }) => {
    const app = new AppDriver(page);
    await visitGoogle(app, server.url, async () => 'error=access_denied');
    await expect(app.button('Continue with Google')).toBeEnabled();
    await expect(page).toHaveURL(`${server.url}/`);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('shows a refusal', async ({ page, server }) => {
    await visitGoogle(new AppDriver(page), server.url, () => tokenFor(server.url, 'another nonce'));
    await expect(page.getByRole('alert')).toHaveText('The sign-in was not accepted. Try again.');
  });
});
