import type { RowBatch } from './rowBatches';
import type { PullPosition, RowsReply, TableName } from './wire';

// A reply of rows travels as lines of JSON: a head, then one line for each batch that the head lists. JSON text holds no
// raw line break, so a device can cut the batches out without parsing them.

interface Head extends PullPosition {
  batches: (Omit<RowBatch, 'json'> & { table: TableName })[];
}

export function writeRowsText({ rows, ...position }: RowsReply): string {
  const entries = Object.entries(rows) as [TableName, RowBatch][];
  const head: Head = { ...position, batches: entries.map(([table, { count, media }]) => ({ table, count, media })) };
  return [JSON.stringify(head), ...entries.map(([, { json }]) => json)].join('\n');
}

export function readRowsText(text: string): RowsReply {
  const [head = '', ...lines] = text.split('\n');
  const { batches, ...position } = JSON.parse(head) as Head;
  // Otherwise the cursor would move past rows that never came.
  if (lines.length !== batches.length) throw new Error("The server's reply was cut short.");
  const rows = batches.map(({ table, ...batch }, at) => [table, { ...batch, json: lines[at] }]);
  return { ...position, rows: Object.fromEntries(rows) };
}
