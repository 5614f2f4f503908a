import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE } from '@/models/profile';
import { discardLostEdit, listLostEdits, restoreLostEdit } from '@/services/entities/lostEdits';
import { deleteMaterial, saveMaterial } from '@/services/entities/materialCommands';
import { listMaterials } from '@/services/entities/materialQueries';
import { deleteProduct, saveProduct } from '@/services/entities/productCommands';
import { saveProfile } from '@/services/entities/profileCommands';
import { readProfile } from '@/services/entities/profileQueries';
import { closeQuote, renumberQuote, saveQuote, setQuoteStatus } from '@/services/entities/quoteCommands';
import { listQuotes } from '@/services/entities/quoteQueries';
import { materialInput, productInput, quoteInput, quoteLine } from '@/testing/accounts';
import { addBakery, addSugarWhile, sharedBakery, twoDevices } from '@/testing/twoDevices';
import type { Account } from '../account';
import { readRecord } from '../records';
import { pullChanges } from './pull';

const materials = ({ db }: Account) => db.read((sql) => listMaterials(sql, '', 9));
const quotes = ({ db }: Account) => db.read((sql) => listQuotes(sql, null, '', 9));
const lostEdits = ({ db }: Account) => db.read(listLostEdits);

test('a deleted material that is still used goes on pricing', async () => {
  const { phone, tablet } = await addSugarWhile(deleteMaterial);
  for (const device of [phone, tablet]) {
    expect(await materials(device)).toMatchObject([{ name: 'Flour' }, { name: 'Sugar', deleted: true }]);
    expect(await quotes(device)).toMatchObject([{ total: 20000 }]);
  }
});

test('a line that cannot be priced gives its reason, and its quote cannot close until it is mended', async () => {
  const litre = materialInput({ name: 'Sugar', packageUnit: 'l' });
  const { phone, tablet, quote, sugar, syncBoth } = await addSugarWhile((device, id) =>
    saveMaterial(device, id, litre),
  );
  for (const device of [phone, tablet]) {
    expect(await quotes(device)).toMatchObject([{ total: null, problem: 'mismatch' }]);
    await expect(closeQuote(device, quote, null)).rejects.toThrow('Bread has no price.');
  }
  await saveMaterial(phone, sugar, materialInput({ name: 'Sugar' }));
  await syncBoth();
  expect(await closeQuote(tablet, quote, 20000)).toMatchObject({ closed: true });
});

test('two materials with one name are both kept and flagged', async () => {
  const { phone, tablet, sync } = await twoDevices();
  await saveMaterial(phone, randomUUID(), materialInput({ name: 'Éclair mix' }));
  await saveMaterial(tablet, randomUUID(), materialInput({ name: 'éclair mix' }));
  await sync(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect(await materials(device)).toMatchObject([{ sharesName: true }, { sharesName: true }]);
  }
});

test('two quotes with one number are both kept and flagged until the owner renumbers one', async () => {
  const { phone, tablet, syncBoth } = await sharedBakery();
  await saveQuote(phone, randomUUID(), quoteInput());
  const twin = await saveQuote(tablet, randomUUID(), quoteInput());
  await syncBoth();
  const numbers = async () =>
    (await quotes(phone)).map(({ number, sharesNumber }) => `${number}${sharesNumber ? '!' : ''}`);
  expect(await numbers()).toEqual(['2!', '2!', '1']);
  await renumberQuote(tablet, twin.id);
  await syncBoth();
  expect(await numbers()).toEqual(['3', '2', '1']);
});

describe("an unsent edit that lost to another device's", () => {
  test.each(['push', 'pull'])('is kept when a %s brings the winner, and can be taken back', async (way) => {
    const { server, phone, tablet, flour, sync, syncBoth } = await sharedBakery();
    await saveMaterial(phone, flour, materialInput({ purchasePrice: 200000 }));
    await saveMaterial(tablet, flour, materialInput({ purchasePrice: 300000 }));
    await sync(tablet);
    await (way === 'push' ? sync(phone) : pullChanges(phone, server));

    expect(await quotes(phone)).toMatchObject([{ total: 150000 }]);
    const [lost, ...others] = await lostEdits(phone);
    expect([lost, others]).toMatchObject([{ closed: false, record: { purchasePrice: 200000 } }, []]);

    await restoreLostEdit(phone, lost.record);
    await syncBoth();
    expect(await quotes(tablet)).toMatchObject([{ total: 100000 }]);
    expect([await lostEdits(phone), await lostEdits(tablet)]).toEqual([[], []]);
  });

  test('comes back with its status, as a quote', async () => {
    const { phone, tablet, quote, sync } = await sharedBakery();
    await setQuoteStatus(phone, quote, 'accepted');
    await setQuoteStatus(tablet, quote, 'rejected');
    await sync(tablet, phone);
    await restoreLostEdit(phone, (await lostEdits(phone))[0].record);
    expect(await quotes(phone)).toMatchObject([{ status: 'accepted', total: 50000 }]);
  });

  test('comes back as a duplicate if the quote was closed, however late the edit', async () => {
    const { phone, tablet, bread, quote, sync } = await sharedBakery();
    const closed = await closeQuote(tablet, quote, 50000);
    await saveQuote(phone, quote, quoteInput({ lines: [quoteLine(bread, '10')] }));
    await sync(tablet, phone);
    const [lost] = await lostEdits(phone);
    expect(lost.closed).toBe(true);

    await restoreLostEdit(phone, lost.record);
    expect(await quotes(phone)).toMatchObject([{ number: 2, closed: false, total: 250000 }, { number: 1 }]);
    expect(await phone.db.read((sql) => readRecord(sql, 'quotes', quote))).toEqual(closed);
  });

  test('comes back as a profile, or as a deletion', async () => {
    const { phone, tablet, bread, sync } = await sharedBakery();
    await saveProfile(phone, { ...DEFAULT_PROFILE, name: 'Mine' });
    await deleteProduct(phone, bread);
    await saveProfile(tablet, { ...DEFAULT_PROFILE, name: 'Theirs' });
    await saveProduct(tablet, bread, productInput());
    await sync(tablet, phone);
    for (const { record } of await lostEdits(phone)) await restoreLostEdit(phone, record);
    expect((await phone.db.read(readProfile)).name).toBe('Mine');
    expect(await phone.db.read((sql) => readRecord(sql, 'products', bread))).toMatchObject({ deleted: true });
  });

  test('stays on offer if a rule refuses it, until it is discarded', async () => {
    const { phone, tablet, flour, sync } = await sharedBakery();
    await saveMaterial(phone, flour, materialInput({ name: 'Rye' }));
    await saveMaterial(tablet, flour, materialInput({ name: 'Wheat' }));
    await saveMaterial(tablet, randomUUID(), materialInput({ name: 'Rye' }));
    await sync(tablet, phone);
    const [{ record }] = await lostEdits(phone);
    await expect(restoreLostEdit(phone, record)).rejects.toThrow('You already have a material named Rye.');
    expect(await lostEdits(phone)).toHaveLength(1);
    await discardLostEdit(phone, record);
    expect(await lostEdits(phone)).toEqual([]);
  });

  test('needs no notice if both devices deleted the record', async () => {
    const { phone, tablet, bread, sync } = await sharedBakery();
    await deleteProduct(phone, bread);
    await deleteProduct(tablet, bread);
    await sync(tablet, phone);
    expect(await lostEdits(phone)).toEqual([]);
  });
});

test('a product that arrived before its material is priced once the material is saved here', async () => {
  const { server, phone, tablet, sync } = await twoDevices();
  const { flour } = await addBakery(phone);
  server.switches.refusal = ({ id }) => (id === flour ? 'Not today.' : null);
  await sync(phone, tablet);
  expect(await quotes(tablet)).toMatchObject([{ problem: 'missing' }]);
  await saveMaterial(tablet, flour, materialInput());
  expect(await quotes(tablet)).toMatchObject([{ total: 50000 }]);
});
