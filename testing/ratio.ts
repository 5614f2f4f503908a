// Exact arithmetic for test oracles. It shares nothing with pricing/, so that a mistake there is not repeated here.

export type Ratio = [top: bigint, bottom: bigint];

function lowest(top: bigint, bottom: bigint): Ratio {
  let [a, b] = [top, bottom];
  while (b !== 0n) [a, b] = [b, a % b];
  return [top / a, bottom / a];
}

export const plus = ([a, b]: Ratio, [c, d]: Ratio): Ratio => lowest(a * d + c * b, b * d);
export const times = ([a, b]: Ratio, [c, d]: Ratio): Ratio => lowest(a * c, b * d);
export const over = (value: Ratio, [c, d]: Ratio): Ratio => times(value, [d, c]);

/** Reads 12, "1.44", "1/3", "1 1/2" and "12x330". */
export function ratio(value: string | number): Ratio {
  return String(value)
    .split('x')
    .map((factor) => {
      const [, mixed = '0', top = '', bottom = '1'] = /^(?:(\d+) )?([\d.]+)(?:\/([\d.]+))?$/.exec(factor)!;
      const decimal = (text: string): Ratio =>
        lowest(BigInt(text.replace('.', '')), BigInt('1'.padEnd((text.split('.')[1]?.length ?? 0) + 1, '0')));
      return plus(decimal(mixed), over(decimal(top), decimal(bottom)));
    })
    .reduce(times);
}

/** Half-up to a multiple of `step` cents. */
export function nearest([top, bottom]: Ratio, step: number): number {
  const size = bottom * BigInt(step);
  return (Number(top / size) + ((top % size) * 2n >= size ? 1 : 0)) * step;
}
