import { randomUUID } from 'node:crypto';
import { timeOrderedId } from './ids';

test('ids are version 7 UUIDs that sort by time and differ within a millisecond', () => {
  const ids = [-5, 255, 256, 1_799_000_000_000, 1_799_000_000_001].map((now) => timeOrderedId(now, randomUUID()));
  for (const id of ids) expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect([...ids].sort()).toEqual(ids);
  expect(timeOrderedId(1, randomUUID())).not.toBe(timeOrderedId(1, randomUUID()));
});
