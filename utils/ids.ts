/**
 * A version 7 UUID, from a time and a random UUID. Ids that rise with time keep a table's new rows together, so that a
 * first sync appends pages where random ids would rewrite most of the file with every batch.
 */
export function timeOrderedId(now: number, randomId: string): string {
  const time = Math.max(0, Math.floor(now)).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${randomId.slice(15)}`;
}
