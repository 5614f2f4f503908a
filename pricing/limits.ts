export const LIMITS = {
  /** In cents. It is below 2^53, so a JavaScript number holds every amount exactly. */
  amount: 1_000_000_000_000_000,
  decimals: 6,
  numberLength: 40,
  packageQty: 1_000_000,
  markupPct: 1000,
  vatPct: 100,
  lines: 1000,
  nameLength: 80,
  textLength: 10_000,
  validDays: 3650,
} as const;

/** `LIMITS.amount` as messages give it. */
export const AMOUNT_LIMIT_TEXT = 'the limit of 10 trillion';

const LARGEST_AMOUNT = BigInt(LIMITS.amount);

export function isPastLimit(cents: bigint): boolean {
  return cents > LARGEST_AMOUNT;
}

/** Why something has no price. `missing` is a material that has not arrived, or a product deleted while it had none. */
export type PriceProblem = 'mismatch' | 'tooLarge' | 'missing';
