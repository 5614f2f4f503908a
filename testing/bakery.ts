import type { Account } from '@/services/core/account';
import { readRecord } from '@/services/core/records';
import { saveMaterial } from '@/services/entities/materialCommands';
import { saveProduct } from '@/services/entities/productCommands';
import { closeQuote, saveQuote } from '@/services/entities/quoteCommands';
import { materialInput, productInput, quoteInput, quoteLine, recipeLine } from './accounts';

export const FLOUR = materialInput({
  equivalences: [{ qty: '1', unit: 'cup_us', equalsQty: '120', equalsUnit: 'g' }],
});
export const BREAD = productInput({ lines: [recipeLine('flour', '250', 'g')], marginPct: '50' });
export const CAKE = productInput({ name: 'Cake', lines: [recipeLine('flour', '3', 'cup_us')] });
export const TWO_BREADS = quoteInput({ lines: [quoteLine('bread', '2')] });

/** `flour` makes `bread` (375.00) and `cake` (360.00). Quotes `open` (#1) and `closed` (#2) each hold two breads. */
export async function stockBakery(account: Account): Promise<Account> {
  await saveMaterial(account, 'flour', FLOUR);
  await saveProduct(account, 'bread', BREAD);
  await saveProduct(account, 'cake', CAKE);
  await saveQuote(account, 'open', TWO_BREADS);
  await saveQuote(account, 'closed', TWO_BREADS);
  await closeQuote(account, 'closed', 75000);
  return account;
}

export async function storedQuote({ db }: Account, id: string) {
  return (await db.read((sql) => readRecord(sql, 'quotes', id)))!;
}
