import * as fc from 'fast-check';
import type { MaterialInput } from '@/models/material';
import type { ProductInput } from '@/models/product';
import { DEFAULT_PROFILE } from '@/models/profile';
import type { Quote, QuoteInput, QuoteStatus } from '@/models/quote';
import type { UnitId } from '@/pricing/units';
import { openTestAccount, productInput, quoteInput, quoteLine, recipeLine } from '@/testing/accounts';
import { bought, currency, percent, quantity, quoteTerms } from '@/testing/arbitraries';
import { expectedCost, expectedPrice, expectedTotals, packagesUsed } from '@/testing/oracle';
import { Refusal } from '@/utils/refusal';
import type { Account } from '../core/account';
import { readRecords } from '../core/records';
import { deleteMaterial, saveMaterial } from './materialCommands';
import { deleteProduct, duplicateProduct, saveProduct } from './productCommands';
import { listProducts } from './productQueries';
import { saveProfile } from './profileCommands';
import { closeQuote, duplicateQuote, saveQuote, setQuoteStatus } from './quoteCommands';

/** What the owner entered, and nothing derived but what a delete or a closing froze. */
class Books {
  currency = 'USD';
  materials = new Map<string, MaterialInput>();
  products = new Map<string, ProductInput & { last?: ReturnType<typeof expectedPrice> }>();
  quotes = new Map<string, { input: QuoteInput; number: number; status: QuoteStatus; frozen?: Quote }>();

  live() {
    return [...this.products].filter(([, product]) => !product.last);
  }

  priceOf(id: string) {
    const product = this.products.get(id)!;
    if (product.last) return product.last;
    const uses = product.lines.map((line) => ({ ...line, material: this.materials.get(line.materialId)! }));
    return expectedPrice(uses, product, this.currency);
  }

  expected(id: string) {
    const { input, number, status } = this.quotes.get(id)!;
    const lines = input.lines.map(({ productId, qty, unitPrice, priceOverridden }) => ({
      qty,
      nameSnapshot: this.products.get(productId!)!.name,
      unitPrice: priceOverridden ? unitPrice! : this.priceOf(productId!).sellPrice,
    }));
    const { lineTotals, ...totals } = expectedTotals(lines, input, this.currency);
    const totalled = lines.map((line, index) => ({ ...line, lineTotal: lineTotals[index] }));
    return { ...totals, number, status, currency: this.currency, lines: totalled };
  }
}

type Step = (account: Account, books: Books) => Promise<void>;

// Units of like size and markups that are modest, so that no sequence nears the amount limit.
const UNITS: UnitId[][] = [
  ['kg', 'lb', 'oz'],
  ['l', 'cup_us', 'pt_uk'],
  ['unit', 'pair'],
];
const qty = fc.constantFrom('1', '3', '1.44', '0.75', '1/3', '2 1/7', '2x1.5');

function pick<Item>(items: Iterable<Item>, choice: number): Item | undefined {
  const list = [...items];
  return list[choice % list.length];
}

const choice = fc.nat(999);
const slot = (prefix: string, slots: number) => fc.nat(slots - 1).map((index) => `${prefix}${index}`);

/** Runs a command that the rules allow, and insists that any other is refused. */
async function allowedIf(isAllowed: boolean, command: Promise<unknown>): Promise<boolean> {
  await (isAllowed ? command : expect(command).rejects.toBeInstanceOf(Refusal));
  return isAllowed;
}

function step<Given>(
  weight: number,
  given: fc.Arbitrary<Given>,
  run: (given: Given, account: Account, books: Books) => Promise<unknown>,
) {
  const bind = (value: Given): Step => {
    const bound: Step = async (account, books) => void (await run(value, account, books));
    return Object.assign(bound, { [fc.toStringMethod]: () => fc.stringify(value) });
  };
  return { weight, arbitrary: given.map(bind) };
}

const usesOf = (books: Books, id: string) =>
  books.live().flatMap(([, { lines }]) => lines.filter(({ materialId }) => materialId === id));

const anyStep = fc.oneof(
  step(4, fc.tuple(slot('m', 4), bought(qty, UNITS)), async ([id, item], account, books) => {
    const material = { ...item, name: id, notes: null };
    const keepsLines = usesOf(books, id).every((line) => packagesUsed({ ...line, material }));
    if (await allowedIf(keepsLines, saveMaterial(account, id, material))) books.materials.set(id, material);
  }),
  step(4, fc.tuple(choice, fc.nat(500_000)), async ([which, purchasePrice], account, books) => {
    const [id, material] = pick(books.materials, which) ?? [];
    if (!id || !material) return;
    books.materials.set(id, { ...material, purchasePrice });
    await saveMaterial(account, id, { ...material, purchasePrice });
  }),
  step(1, choice, async (which, account, books) => {
    const id = pick(books.materials.keys(), which);
    if (id && (await allowedIf(usesOf(books, id).length === 0, deleteMaterial(account, id))))
      books.materials.delete(id);
  }),
  step(
    5,
    fc.tuple(
      slot('p', 5),
      fc.record({
        name: slot('Name ', 99),
        overheadPct: percent(50),
        overheadFixed: fc.nat(9999),
        marginPct: percent(99),
      }),
      fc.array(fc.tuple(choice, qty, choice), { maxLength: 4 }),
    ),
    async ([id, fields, uses], account, books) => {
      const lines = uses.flatMap(([which, amount, unitChoice]) => {
        const [materialId, material] = pick(books.materials, which) ?? [];
        const usable = UNITS.flat().filter((unit) => material && packagesUsed({ material, qty: '1', unit }));
        return materialId ? [recipeLine(materialId, amount, pick(usable, unitChoice)!)] : [];
      });
      books.products.set(id, productInput({ ...fields, lines }));
      await saveProduct(account, id, books.products.get(id)!);
    },
  ),
  step(1, choice, async (which, account, books) => {
    const [id, product] = pick(books.live(), which) ?? [];
    if (!id || !product) return;
    books.products.set(await duplicateProduct(account, id), { ...product, name: `${product.name} (copy)` });
  }),
  step(1, choice, async (which, account, books) => {
    const [id, product] = pick(books.live(), which) ?? [];
    if (!id || !product) return;
    books.products.set(id, { ...product, last: books.priceOf(id) });
    await deleteProduct(account, id);
  }),
  step(
    5,
    fc.tuple(
      slot('q', 8),
      quoteTerms,
      fc.array(fc.tuple(choice, quantity(20, 2), fc.option(fc.nat(99_999), { freq: 2 })), { maxLength: 4 }),
    ),
    async ([id, terms, items], account, books) => {
      const lines = items.flatMap(([which, amount, price]) => {
        const productId = pick(books.products.keys(), which);
        return productId ? [quoteLine(productId, amount, price)] : [];
      });
      const input = quoteInput({ ...terms, lines });
      const held = books.quotes.get(id) ?? { number: books.quotes.size + 1, status: 'open', frozen: undefined };
      if (await allowedIf(!held.frozen, saveQuote(account, id, input))) books.quotes.set(id, { ...held, input });
    },
  ),
  step(2, choice, async (which, account, books) => {
    const [id, quote] = pick(books.quotes, which) ?? [];
    if (!id || !quote) return;
    const [stored] = await account.db.read((sql) => readRecords(sql, 'quotes', [id]));
    const copy = await duplicateQuote(account, stored!);
    books.quotes.set(copy.id, { input: quote.input, number: books.quotes.size + 1, status: 'open' });
  }),
  step(
    2,
    fc.tuple(choice, fc.constantFrom('open', 'accepted', 'rejected')),
    async ([which, status], account, books) => {
      const [id, quote] = pick(books.quotes, which) ?? [];
      if (!id || !quote) return;
      const isAllowed = !quote.frozen && [quote.status, status].filter((each) => each === 'open').length === 1;
      if (await allowedIf(isAllowed, setQuoteStatus(account, id, status))) quote.status = status;
    },
  ),
  step(2, choice, async (which, account, books) => {
    const [id, quote] = pick(books.quotes, which) ?? [];
    if (!id || !quote) return;
    const expected = books.expected(id);
    const closing = closeQuote(account, id, expected.total);
    if (!(await allowedIf(!quote.frozen && quote.input.lines.length > 0, closing))) return;
    const costs = quote.input.lines.map((line) => ({ ...line, ...books.priceOf(line.productId!) }));
    quote.frozen = await closing;
    expect(quote.frozen).toMatchObject({ ...expected, closed: true, cost: expectedCost(costs, books.currency) });
  }),
  step(1, fc.tuple(currency, slot('Shop ', 9)), async ([code, name], account, books) => {
    books.currency = code;
    await saveProfile(account, { ...DEFAULT_PROFILE, currency: code, name });
  }),
);

test('after each of many random edits, unclosed quotes equal a recomputation and closed ones are unchanged', async () => {
  const checked = { open: 0, closed: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 80, size: 'max' }), async (steps) => {
      const account = await openTestAccount();
      const books = new Books();
      for (const run of steps) {
        await run(account, books);
        const quotes = await account.db.read((sql) => readRecords(sql, 'quotes', books.quotes.keys()));
        expect(quotes).toHaveLength(books.quotes.size);
        for (const quote of quotes) {
          const { frozen } = books.quotes.get(quote.id)!;
          checked[frozen ? 'closed' : 'open'] += 1;
          if (frozen) expect(quote).toEqual(frozen);
          else expect(quote).toMatchObject({ ...books.expected(quote.id), closed: false });
        }
        const listed = await account.db.read((sql) => listProducts(sql, '', 999));
        expect(new Map(listed.map(({ id, sellPrice }) => [id, sellPrice]))).toEqual(
          new Map(books.live().map(([id]) => [id, books.priceOf(id).sellPrice])),
        );
      }
      await account.db.close();
    }),
    { seed: 20270106, numRuns: 25 },
  );
  expect(Math.min(checked.open, checked.closed)).toBeGreaterThan(500);
});
