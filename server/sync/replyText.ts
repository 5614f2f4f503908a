/** A reply as JSON, with stored records spliced in under `key` as they are. Parsing them would be most of the work. */
export function replyText<Reply, Key extends keyof Reply & string>(
  key: Key,
  rows: readonly { json: string }[],
  rest: Omit<Reply, Key>,
): string {
  return `{"${key}":[${rows.map((row) => row.json).join(',')}],${JSON.stringify(rest).slice(1)}`;
}
