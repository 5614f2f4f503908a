import type { ProductInput } from '@/models/product';
import { fractionText } from '@/pricing/exactText';
import { LIMITS } from '@/pricing/limits';
import type { Account } from '../core/account';
import type { Transaction } from '../core/database';
import { commitEdit, mustExist } from '../core/edits';
import { readRecord } from '../core/records';
import { runChainUpdate, runCheckedChainUpdate, type ChainReport } from './chainUpdate';
import { readCostedProducts } from './productQueries';

async function writeProduct(sql: Transaction, account: Account, id: string, input: ProductInput): Promise<ChainReport> {
  await commitEdit(sql, account, 'products', id, () => ({ ...input, lastPrice: null, deleted: false }));
  return runCheckedChainUpdate(sql, { products: [id] });
}

/** Creates, changes or restores a product. */
export function saveProduct(account: Account, id: string, input: ProductInput): Promise<ChainReport> {
  return account.db.write((sql) => writeProduct(sql, account, id, input));
}

const COPY_SUFFIX = ' (copy)';

/** Returns the copy's id. */
export function duplicateProduct(account: Account, sourceId: string): Promise<string> {
  return account.db.write(async (sql) => {
    const source = mustExist(await readRecord(sql, 'products', sourceId));
    const id = account.newId();
    const hasRoom = [...source.name].length + COPY_SUFFIX.length <= LIMITS.nameLength;
    const lines = source.lines.map((line) => ({ ...line, id: account.newId() }));
    await writeProduct(sql, account, id, { ...source, name: hasRoom ? source.name + COPY_SUFFIX : source.name, lines });
    return id;
  });
}

export function deleteProduct(account: Account, id: string): Promise<void> {
  return account.db.write(async (sql) => {
    const { sellPrice, unitCost } = mustExist((await readCostedProducts(sql, [id])).get(id) ?? null);
    const lastPrice = sellPrice !== null && unitCost ? { sellPrice, totalCost: fractionText(unitCost) } : null;
    await commitEdit(sql, account, 'products', id, (previous) => ({
      ...mustExist(previous),
      lastPrice,
      deleted: true,
    }));
    await runChainUpdate(sql, { products: [id] });
  });
}
