import type { SyncRecord } from '@/models/wire';
import type { Account } from '../core/account';
import { jsonBoolean, jsonObject, selectObjects } from '../core/bulkSql';
import type { Reader } from '../core/database';
import { readRecord } from '../core/records';
import { deleteMaterial, saveMaterial } from './materialCommands';
import { deleteProduct, saveProduct } from './productCommands';
import { saveProfile } from './profileCommands';
import { duplicateQuote, reinstateQuote } from './quoteCommands';

/** An edit made here that another device's version replaced before it was sent. */
export interface LostEdit {
  record: SyncRecord;
  /** The quote has been closed, so the edit can only come back as a duplicate. */
  closed: boolean;
}

const LOST_EDIT = jsonObject([], {
  record: 'json(record)',
  closed: jsonBoolean(`EXISTS (SELECT 1 FROM quotes WHERE quotes.id = record ->> 'id' AND closed = 1)`),
});

export function listLostEdits(sql: Reader): Promise<LostEdit[]> {
  return selectObjects(sql, LOST_EDIT, 'lost_edits');
}

export function discardLostEdit({ db }: Account, { editId }: SyncRecord): Promise<void> {
  return db.write(async (sql) => {
    await sql.run('DELETE FROM lost_edits WHERE editId = ?', editId);
    sql.announce('syncState');
  });
}

async function saveAgain(account: Account, record: SyncRecord): Promise<unknown> {
  const { id, deleted } = record;
  switch (record.table) {
    case 'profiles':
      return saveProfile(account, record);
    case 'materials':
      return deleted ? deleteMaterial(account, id) : saveMaterial(account, id, record);
    case 'products':
      return deleted ? deleteProduct(account, id) : saveProduct(account, id, record);
    case 'quotes': {
      const current = await account.db.read((sql) => readRecord(sql, 'quotes', id));
      return current?.closed ? duplicateQuote(account, record) : reinstateQuote(account, record);
    }
  }
}

/** Makes the edit again, under the usual rules. If one of them refuses, the edit stays listed. */
export async function restoreLostEdit(account: Account, record: SyncRecord): Promise<void> {
  await saveAgain(account, record);
  await discardLostEdit(account, record);
}
