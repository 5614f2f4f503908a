import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { NO_HERMES, runOnHermes } from '@/testing/hermes';
import { expectedPrice } from '@/testing/oracle';
import { priceProduct } from './product';

const onHermes = NO_HERMES ? test.skip : test;
if (NO_HERMES) console.warn(`Skipping the Hermes tests: ${NO_HERMES}.`);

onHermes('every pricing case gives its expected result on Hermes', async () => {
  const file = readFileSync(join(__dirname, '../testing/pricing-cases.jsonl'), 'utf8');
  const cases = file
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const source = `import { solveCase } from '@/scripts/cases/solveCase'; print(JSON.stringify(input.map(solveCase)));`;
  expect(await runOnHermes(source, cases)).toEqual(cases.map((given) => given.expect));
});

const MARKUPS = { overheadPct: '12.345678', overheadFixed: 199, marginPct: '33.333333' };

function recipe(packageQty: (index: number) => string) {
  return Array.from({ length: 1000 }, (_, index) => ({
    material: {
      purchasePrice: 99991 + index,
      packageQty: packageQty(index),
      packageUnit: 'lb' as const,
      equivalences: [{ qty: '1', unit: 'cup_us' as const, equalsQty: `${100 + index}.7`, equalsUnit: 'g' as const }],
    },
    qty: `${index + 1}/7`,
    unit: index % 2 ? ('tsp_us' as const) : ('oz' as const),
  }));
}

// All that an editor, a quote and a tombstone do with a product's exact cost.
const PRICE_AND_SHOW = `
  import { exact, fractionText } from '@/pricing/exactText';
  import { costShown, ENGLISH_MARKS } from '@/pricing/format';
  import { compare, subtract } from '@/pricing/fraction';
  import { priceProduct } from '@/pricing/product';
  import { quoteCost } from '@/pricing/quote';
  const price = priceProduct(input.lines, input, 'USD');
  const show = (cents) => costShown(cents, 'USD', ENGLISH_MARKS).text;
  print(JSON.stringify(price.problem ? price : {
    sellPrice: price.sellPrice,
    overhead: show(subtract(price.totalCost, price.materialsCost)),
    order: compare(price.totalCost, price.materialsCost),
    totalCost: fractionText(price.totalCost),
    costOfThree: quoteCost(
      [{ qty: '1', unitCost: price.totalCost }, { qty: '2', unitCost: exact(fractionText(price.totalCost)) }],
      'USD',
    ),
  }));`;

onHermes('a recipe of 1,000 lines with awkward packages is exact on Hermes', async () => {
  const lines = recipe((index) => `${900000 + index * 97}.${100003 + index * 838}`);
  // Reducing at every step would take the oracle minutes, so it prices each line and the sum is made here.
  const parts = lines.map((line) => expectedPrice([line], { ...MARKUPS, overheadFixed: 0 }, 'USD').totalCost);
  const [top, bottom] = parts.reduce(([a, b], [c, d]) => [a * d + c * b, b * d], [199n, 1n]);

  const got = await runOnHermes<{ totalCost: string }>(PRICE_AND_SHOW, { ...MARKUPS, lines });
  const [n = 0n, d = 1n] = got.totalCost.split('/').map(BigInt);
  expect(n * bottom === top * d).toBe(true);
  expect(got).toMatchObject({
    sellPrice: Number((top * 133333333n * 2n + bottom * 100000000n) / (bottom * 200000000n)),
    overhead: expect.stringMatching(/^\d+\.\d\d$/),
    order: 1,
    costOfThree: Number((top * 6n + bottom) / (bottom * 2n)),
  });
});

onHermes('a sum too long for Hermes to hold is refused, there and in Node alike', async () => {
  const lines = recipe((index) => `999999.${100003 + index * 838}`);
  const longer = lines.map((line, index) => ({ ...line, qty: `1/${10n ** 30n + BigInt(index)}` }));
  expect(priceProduct(longer, MARKUPS, 'USD')).toEqual({ problem: 'tooLarge' });
  expect(await runOnHermes(PRICE_AND_SHOW, { ...MARKUPS, lines: longer })).toEqual({ problem: 'tooLarge' });
});
