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
