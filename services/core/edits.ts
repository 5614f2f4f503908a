import { editTime, type Stamps, type Version } from '@/models/record';
import type { RecordsByTable, TableName } from '@/models/wire';
import { Refusal } from '@/utils/refusal';
import type { Account } from './account';
import type { Transaction } from './database';
import { readDeviceState } from './deviceState';
import { readRecord, writeRecords } from './records';

type Content<Name extends TableName> = Omit<RecordsByTable[Name], keyof Stamps> & { deleted?: boolean };

/**
 * The only way that the owner's change reaches a table: it is stamped and marked pending in the same transaction, and
 * a closed quote refuses it. `change` gets the stored version, if any, and the edit's time.
 */
export async function commitEdit<Name extends TableName>(
  sql: Transaction,
  account: Account,
  table: Name,
  id: string,
  change: (previous: RecordsByTable[Name] | null, time: string) => Content<Name> | Promise<Content<Name>>,
): Promise<RecordsByTable[Name]> {
  const previous = await readRecord(sql, table, id);
  if ((previous as Version | null)?.closedAt) {
    throw new Refusal('This quote is closed and cannot change. Duplicate it to make a new one.');
  }
  const { clockOffset } = await readDeviceState(sql);
  const updatedAt = editTime(account.now() + clockOffset, previous);
  const content = await change(previous, updatedAt);
  const stamps: Stamps = {
    id,
    ownerId: account.ownerId,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    editId: account.newId(),
    deleted: content.deleted ?? false,
  };
  const record = { ...content, ...stamps } as unknown as RecordsByTable[Name];
  await writeRecords(sql, table, [record], 'edit');
  await sql.run(
    `INSERT INTO sync_state (recordId, tableName, pending) VALUES (?, ?, 1)
      ON CONFLICT DO UPDATE SET pending = 1, resend = 0, refusal = NULL`,
    id,
    table,
  );
  // Here, so that no crash can leave a kept draft to come back over what was just saved.
  await sql.run('DELETE FROM drafts WHERE recordId = ?', id);
  sql.announce('edit');
  return record;
}

export function mustExist<Row>(record: Row | null): Row {
  if (record === null) throw new Refusal('This has not been saved yet.');
  return record;
}
