import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signIn } from '@/server/testing/httpClient';
import { startServer, type ServerProcess } from '@/server/testing/serverProcess';
import { listLostEdits, restoreLostEdit } from '@/services/entities/lostEdits';
import { saveProduct } from '@/services/entities/productCommands';
import { openTestAccount, productInput } from '@/testing/accounts';
import { memoryMedia } from '@/testing/memoryMedia';
import { createBackendApi } from '../backendApi';
import { createHttp } from '../http';
import { transferMedia } from './mediaTransfer';
import { listRefused, readUnsynced } from './queue';
import { syncOnce } from './syncOnce';

const IMAGE = new Uint8Array(readFileSync(join(__dirname, '../../../assets/favicon.png')));

let server: ServerProcess;
let owner: string;
let waited = 0;
beforeAll(async () => void (server = await startServer()));
beforeEach(() => void (owner = randomUUID()));
afterAll(() => server.dispose());

async function openDevice() {
  const session = await signIn(server.url, owner);
  const account = await openTestAccount({ ownerId: session.ownerId, now: () => Date.now() + waited });
  const api = createBackendApi(createHttp(server.url), session);
  const media = memoryMedia();
  const syncRecords = () => syncOnce(account, api);
  return {
    account,
    api,
    files: media.files,
    syncRecords,
    async sync() {
      await syncRecords();
      if (await transferMedia(account, media, api)) await syncRecords();
    },
    async addPhoto(productId: string = randomUUID(), bytes = IMAGE) {
      const photoPath = randomUUID();
      await media.save(photoPath, bytes);
      await saveProduct(account, productId, productInput({ photoPath }));
      return photoPath;
    },
    unsynced: () => account.db.read(readUnsynced),
  };
}

test('a photo goes up once, and arrives whole on the other device', async () => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  const photo = await phone.addPhoto();
  expect(await phone.unsynced()).toMatchObject({ records: 1, photos: 1 });
  const upload = jest.spyOn(phone.api, 'upload');
  const heard = jest.fn();
  tablet.account.db.subscribe(heard);
  for (const device of [phone, tablet, phone]) await device.sync();

  expect(tablet.files.get(photo)).toEqual(IMAGE);
  expect(heard).toHaveBeenCalledWith('media');
  expect(upload).toHaveBeenCalledTimes(1);
  expect(await phone.unsynced()).toMatchObject({ records: 0, photos: 0 });
});

test('a photo that is not on the server yet blocks nothing, and is asked for again later', async () => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  const early = await phone.addPhoto();
  await phone.sync();
  const product = randomUUID();
  const late = await phone.addPhoto(product);
  await phone.syncRecords();
  await tablet.sync();
  expect([...tablet.files.keys()]).toEqual([early]);

  // Saving the product here must not make this device think that it owes the server the photo.
  await saveProduct(tablet.account, product, productInput({ photoPath: late }));
  expect((await tablet.unsynced()).photos).toBe(0);
  await phone.sync();
  waited += 30_000;
  await tablet.sync();
  expect(tablet.files.get(late)).toEqual(IMAGE);
});

test('the photo of an edit that lost is there when the owner takes the edit back', async () => {
  const [phone, tablet] = [await openDevice(), await openDevice()];
  const product = randomUUID();
  const photo = await phone.addPhoto(product);
  waited += 60_000;
  await tablet.addPhoto(product);
  for (const device of [tablet, phone]) await device.sync();
  await restoreLostEdit(phone.account, (await phone.account.db.read(listLostEdits))[0].record);
  for (const device of [phone, tablet]) await device.sync();
  expect(tablet.files.get(photo)).toEqual(IMAGE);
});

test('a refused photo is reported, and holds up no other', async () => {
  const phone = await openDevice();
  await phone.addPhoto(randomUUID(), new Uint8Array(100));
  await phone.addPhoto();
  const upload = jest.spyOn(phone.api, 'upload');
  await phone.sync();
  waited += 60_000;
  await phone.sync();
  expect(upload).toHaveBeenCalledTimes(2);
  expect(await phone.unsynced()).toEqual({ records: 0, photos: 1, refused: 1 });
  expect(await phone.account.db.read((sql) => listRefused(sql, 9))).toMatchObject([
    { record: null, reason: 'An image must be a JPEG, PNG or WebP file.' },
  ]);
});

test.each(['before the record', 'between the record and its photo'])(
  'a server restored from a backup made %s gets both back',
  async (moment) => {
    const phone = await openDevice();
    const photo = await phone.addPhoto();
    if (moment.startsWith('between')) await phone.syncRecords();
    const backup = mkdtempSync(join(tmpdir(), 'backup-'));
    await server.stop();
    cpSync(server.dataDir, backup, { recursive: true });
    await server.restart();
    await phone.sync();

    await server.stop();
    rmSync(server.dataDir, { recursive: true });
    cpSync(backup, server.dataDir, { recursive: true });
    rmSync(backup, { recursive: true });
    await server.restart();
    await phone.sync();

    const replacement = await openDevice();
    await replacement.sync();
    expect(replacement.files.get(photo)).toEqual(IMAGE);
  },
);
