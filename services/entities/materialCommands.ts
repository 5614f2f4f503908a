import type { Material, MaterialInput } from '@/models/material';
import { nameKey, searchKey } from '@/models/textKeys';
import { Refusal } from '@/utils/refusal';
import { namesText } from '@/utils/wording';
import type { Account } from '../core/account';
import type { Reader } from '../core/database';
import { commitEdit, mustExist } from '../core/edits';
import { runChainUpdate, runCheckedChainUpdate, type ChainReport } from './chainUpdate';
import { namesOfProductsUsing, TWINS_OF_PARAMS } from './materialQueries';

async function refuseTakenName(sql: Reader, id: string, name: string): Promise<void> {
  const [twin] = await sql.all<{ name: string }>(
    `SELECT name FROM ${TWINS_OF_PARAMS}`,
    searchKey(name),
    nameKey(name),
    id,
  );
  if (twin) throw new Refusal(`You already have a material named ${twin.name}.`, 'name');
}

function pricingKey({ purchasePrice, packageQty, packageUnit, equivalences }: MaterialInput): string {
  const links = equivalences.map(({ qty, unit, equalsQty, equalsUnit }) => [qty, unit, equalsQty, equalsUnit]);
  return JSON.stringify([purchasePrice, packageQty, packageUnit, links]);
}

/** Creates, changes or restores a material. Returns what was recalculated if its price, package or equivalences changed. */
export function saveMaterial(account: Account, id: string, input: MaterialInput): Promise<ChainReport | null> {
  return account.db.write(async (sql) => {
    let isNew = false;
    let repriced = false;
    await commitEdit(sql, account, 'materials', id, async (previous: Material | null) => {
      // Twins left by a merge can still be edited, as long as the name is not new.
      const keepsName = previous && !previous.deleted && nameKey(previous.name) === nameKey(input.name);
      if (!keepsName) await refuseTakenName(sql, id, input.name);
      isNew = previous === null;
      repriced = previous !== null && pricingKey(previous) !== pricingKey(input);
      return { ...input, deleted: false };
    });
    // A pulled recipe may already name a material that this device is only now making.
    if (isNew) await runChainUpdate(sql, { materials: [id] });
    return repriced ? runCheckedChainUpdate(sql, { materials: [id] }) : null;
  });
}

export function usedByText(productNames: readonly string[]): string {
  const recipes = productNames.length === 1 ? 'that recipe' : 'those recipes';
  return `It is used by ${namesText(productNames)}. Take it out of ${recipes} first.`;
}

export function deleteMaterial(account: Account, id: string): Promise<void> {
  return account.db.write(async (sql) => {
    const users = await namesOfProductsUsing(sql, id);
    if (users.length > 0) throw new Refusal(usedByText(users));
    await commitEdit(sql, account, 'materials', id, (previous) => ({ ...mustExist(previous), deleted: true }));
  });
}
