import { DEFAULT_PROFILE } from '@/models/profile';
import type { TableName } from '@/models/wire';
import type { Account } from '@/services/core/account';
import { readRecord } from '@/services/core/records';
import { deleteMaterial, saveMaterial } from '@/services/entities/materialCommands';
import { deleteProduct, saveProduct } from '@/services/entities/productCommands';
import { saveProfile } from '@/services/entities/profileCommands';
import { closeQuote, renumberQuote, saveQuote, setQuoteStatus } from '@/services/entities/quoteCommands';
import { materialInput, productInput, quoteInput, quoteLine, recipeLine } from '../accounts';
import type { Random } from './random';

export interface OwnerEdit {
  table: TableName;
  id: string;
  make(): Promise<unknown>;
}

/** Few records, so that devices often edit the same one. */
export type RecordIds = Record<'materials' | 'products' | 'quotes', string[]>;

/** Something that the owner could do on this device now, through the commands that the screens call. */
export async function chooseEdit(random: Random, account: Account, ids: RecordIds): Promise<OwnerEdit> {
  const { db } = account;
  const some = async (table: TableName) => {
    const live = await db.read((sql) =>
      sql.all<{ id: string }>(`SELECT id FROM ${table} WHERE deleted = 0 ORDER BY id`),
    );
    return live.filter(() => random.chance(70)).map(({ id }) => id);
  };
  const amount = () => `${1 + random.below(9)}`;
  const kind = random.below(100);

  if (kind < 30) {
    const id = random.pick(ids.materials);
    const input = materialInput({
      name: random.pick(['Flour', 'Sugar', 'Butter', 'Milk']),
      purchasePrice: random.below(100_000),
      packageQty: amount(),
      packageUnit: random.chance(90) ? 'kg' : 'l',
    });
    return {
      table: 'materials',
      id,
      make: () => (kind < 3 ? deleteMaterial(account, id) : saveMaterial(account, id, input)),
    };
  }
  if (kind < 52) {
    const id = random.pick(ids.products);
    const lines = (await some('materials')).map((material) => ({
      ...recipeLine(material, amount(), 'g'),
      id: random.uuid(),
    }));
    const input = productInput({
      name: `Bread ${amount()}`,
      overheadFixed: random.below(999),
      marginPct: amount(),
      lines,
    });
    return {
      table: 'products',
      id,
      make: () => (kind < 33 ? deleteProduct(account, id) : saveProduct(account, id, input)),
    };
  }
  if (kind < 58) {
    const input = { ...DEFAULT_PROFILE, name: `Bakery ${amount()}`, currency: random.pick(['USD', 'EUR', 'JPY']) };
    return { table: 'profiles', id: account.ownerId, make: () => saveProfile(account, input) };
  }

  const id = random.pick(ids.quotes);
  const quote = await db.read((sql) => readRecord(sql, 'quotes', id));
  const onQuote = (make: OwnerEdit['make']): OwnerEdit => ({ table: 'quotes', id, make });
  if (quote && kind < 72) return onQuote(() => closeQuote(account, id, quote.total));
  if (quote && kind < 77)
    return onQuote(() => setQuoteStatus(account, id, quote.status === 'open' ? 'accepted' : 'open'));
  if (quote && kind < 80) return onQuote(() => renumberQuote(account, id));
  const lines = (await some('products')).map((product) => ({
    ...quoteLine(product, amount(), random.chance(20) ? random.below(5000) : null),
    id: random.uuid(),
  }));
  return onQuote(() => saveQuote(account, id, quoteInput({ lines, vatEnabled: true, vatRate: amount() })));
}
