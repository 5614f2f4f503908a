import { randomUUID } from 'node:crypto';
import type { Account } from '@/services/core/account';
import { syncOnce } from '@/services/core/sync/syncOnce';
import { saveMaterial } from '@/services/entities/materialCommands';
import { saveProduct } from '@/services/entities/productCommands';
import { saveQuote } from '@/services/entities/quoteCommands';
import { materialInput, openTestAccount, productInput, quoteInput, quoteLine, recipeLine } from './accounts';
import { MemoryBackend } from './memoryBackend';

/** Flour at 1,000.00 a kilo, Bread of 250 g, and quote #1 for two of them: 500.00. */
export async function addBakery(account: Account) {
  const [flour, bread, quote] = [randomUUID(), randomUUID(), randomUUID()];
  await saveMaterial(account, flour, materialInput());
  await saveProduct(account, bread, productInput({ lines: [recipeLine(flour, '250', 'g')] }));
  await saveQuote(account, quote, quoteInput({ lines: [quoteLine(bread, '2')] }));
  return { flour, bread, quote };
}

/** One owner's phone and tablet, and their backend. Every reading of the clock is later than the one before. */
export async function twoDevices(pageRecords?: number) {
  let time = Date.UTC(2027, 0, 6);
  const now = () => (time += 10);
  const ownerId = randomUUID();
  const server = new MemoryBackend(ownerId, { now, pageRecords });
  const phone = await openTestAccount({ ownerId, now });
  const tablet = await openTestAccount({ ownerId, now });
  const sync = async (...devices: Account[]) => {
    for (const device of devices) await syncOnce(device, server);
  };
  return { server, phone, tablet, sync };
}

/** Both devices hold the bakery. */
export async function sharedBakery() {
  const world = await twoDevices();
  const ids = await addBakery(world.phone);
  const syncBoth = () => world.sync(world.phone, world.tablet, world.phone);
  await syncBoth();
  return { ...world, ...ids, syncBoth };
}

/** The tablet puts Sugar in Bread while the phone, which cannot know that, changes Sugar. */
export async function addSugarWhile(change: (phone: Account, sugar: string) => Promise<unknown>) {
  const world = await sharedBakery();
  const sugar = randomUUID();
  await saveMaterial(world.phone, sugar, materialInput({ name: 'Sugar' }));
  await world.syncBoth();
  await saveProduct(world.tablet, world.bread, productInput({ lines: [recipeLine(sugar, '100', 'g')] }));
  await change(world.phone, sugar);
  await world.syncBoth();
  return { ...world, sugar };
}
