import { spawnSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import type { ProfileInput } from '@/models/profile';
import type { QuoteInput } from '@/models/quote';
import { saveProfile } from '@/services/entities/profileCommands';
import { BAKERY, saveQuoteOf, type Item } from '@/testing/sampleQuote';
import { chooseFile, drawImage, type Drawing } from './support/drawnImages';
import { expect, test } from './support/fixtures';
import { printPreview } from './support/printedPdf';
import { openSeeded } from './support/seededApp';

interface Sample {
  profile?: Partial<ProfileInput>;
  logo?: [width: number, height: number];
  items: [name: string, qty: string, cents: number, photo?: Drawing][];
  quote?: Partial<QuoteInput>;
}

const logoOf = (page: Page, width: number, height: number) =>
  drawImage(page, { motif: 'logo', type: 'png', width, height });
const cake = (hue: number): Drawing => ({ motif: 'cake', width: 1200, height: 900, hue });
const TERMS = { discountType: 'pct', discountValue: '10', vatEnabled: true, vatRate: '21' } as const;

/** A PDF takes its letters from the machine's fonts. macOS and Windows have these, and a bare Linux may not. */
const lacksFontFor = (language: string) =>
  process.platform === 'linux' && !spawnSync('fc-list', [`:lang=${language}`]).stdout?.length;

async function printSample(page: Page, url: string, { profile, logo, items, quote }: Sample) {
  const app = await openSeeded(page, url, async (account, upload) => {
    const logoPath = logo ? await upload(await logoOf(page, ...logo)) : null;
    await saveProfile(account, { ...BAKERY, ...profile, logoPath });
    const stored: Item[] = [];
    for (const [name, qty, cents, photo] of items)
      stored.push([name, qty, cents, photo && (await upload(await drawImage(page, photo)))]);
    await saveQuoteOf(account, stored, quote);
  });
  await app.tab('Quotes');
  await page.getByRole('button', { name: /#1/ }).click();
  await app.tap('Export PDF');
  const images = items.filter(([, , , photo]) => photo).length + (logo ? 1 : 0);
  await expect(page.getByRole('group', { name: /^Total \(/ })).toBeVisible();
  await expect(page.getByTestId('document').locator('img')).toHaveCount(images, { timeout: 60_000 });
  return printPreview(app);
}

test('acceptance 9: with a logo and phone set, a one-line quote prints offline with both', async ({ app, page }) => {
  await app.tab('Settings');
  await app.row('Business profile').click();
  await app.fill({ 'Business name': 'Harbour Bakery', Phone: '+1 555 0100' });
  await chooseFile(page, 'Add logo', 'logo.png', await logoOf(page, 600, 600));
  await expect(app.button('Change logo')).toBeVisible();
  await app.save();
  await app.addProduct({ name: 'Lemon tart', fixed: '10' });
  await app.startQuote({ customer: '<b>A & B</b>', items: [['Lemon tart', '1/3']] });

  await page.context().setOffline(true);
  await app.tap('Export PDF');
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();
  const { name, pages } = await printPreview(app);

  expect(name).toBe('Quote-1');
  expect(pages).toMatchObject([{ size: [612, 792], images: 1 }]);
  for (const text of [
    'Harbour Bakery',
    '+1 555 0100',
    '<b>A & B</b>',
    'Lemon tart 1/3 $10.00 $3.33',
    'Total (USD) $3.33',
  ]) {
    expect(pages[0].text).toContain(text);
  }
  expect(await page.title()).not.toBe('Quote-1');
});

test.describe('in a region that uses A4', () => {
  test.use({ locale: 'en-GB' });

  test("the manual's sample", async ({ page, server }) => {
    const { pages } = await printSample(page, server.url, {
      logo: [600, 600],
      items: [
        ['Chocolate layer cake, 20 portions', '2', 6400, cake(20)],
        ['Raspberry sponge', '3', 3850, cake(340)],
        ['Lemon drizzle tray', '1.5', 3200, cake(48)],
        ['Delivery and set-up', '1', 2500],
      ],
      quote: {
        ...TERMS,
        customerContact: 'events@cafe.example',
        notes: 'Delivery on Saturday before 9:00.\nA 30% deposit confirms the order.',
      },
    });
    expect(pages).toMatchObject([{ size: [595, 842], images: 4 }]);
    expect(pages[0].text).toContain('Subtotal $316.50 Discount (10%) −$31.65 VAT (21%) $59.82 Total (USD) $344.67');
    expect(pages[0].text).toMatch(/6 Jan 2027.*5 Feb 2027/);
  });

  test('40 lines with photos and two pages of notes: no row split, nothing lost, under 2 MB', async ({
    page,
    server,
  }) => {
    test.slow();
    const names = Array.from(
      { length: 40 },
      (_, index) => `Tray ${index + 1} ${'with roasted hazelnuts '.repeat(index % 3)}and cream`,
    );
    const clauses = Array.from(
      { length: 45 },
      (_, index) =>
        `Clause ${index + 1}. ${'Orders are baked on the day and delivered chilled. '.repeat(3)}End ${index + 1}.`,
    );
    // Noise compresses worst, and PNG worst of all.
    const noise = (hue: number): Drawing => ({
      motif: 'noise',
      width: 400,
      height: 400,
      hue,
      type: hue % 2 ? 'png' : 'jpeg',
    });
    const { pages, bytes } = await printSample(page, server.url, {
      logo: [1600, 400],
      items: names.map((name, index) => [name, '2', 1000, noise(index)]),
      quote: { ...TERMS, notes: clauses.join('\n') },
    });

    expect(bytes).toBeLessThan(2_000_000);
    const rowsOn = pages.map(({ text }) => names.filter((name) => text.includes(`${name} 2 $10.00 $20.00`)));
    expect(rowsOn.flat()).toEqual(names);
    expect(pages.map(({ images }) => images)).toEqual(rowsOn.map((rows, index) => rows.length + (index === 0 ? 1 : 0)));
    pages.forEach(({ text }, index) => {
      expect(text).toContain(`Quote #1 · Page ${index + 1} of ${pages.length}`);
      expect(text.includes('UNIT PRICE')).toBe(rowsOn[index].length > 0);
    });
    expect(pages.flatMap(({ text }) => text.match(/(Clause|End) \d+/g) ?? [])).toHaveLength(90);
    expect(pages.filter(({ text }) => text.includes('Clause')).length).toBeGreaterThanOrEqual(2);
    expect(pages.at(-1)!.text).toContain('End 45.');
  });

  test('a tall logo, with Arabic, Chinese and Cyrillic names', async ({ page, server }) => {
    test.skip(['ar', 'zh', 'ru'].some(lacksFontFor), 'Needs the fonts that .ci/run installs.');
    const { pages } = await printSample(page, server.url, {
      profile: { name: 'Пекарня «Гавань»', address: 'شارع الميناء 12\n港口路 12 号', currency: 'JPY' },
      logo: [300, 1200],
      items: [
        ['كعكة الشوكولاتة (كبيرة)', '2', 640000],
        ['月饼礼盒', '12', 85000],
        ['Медовик', '1', 320000],
      ],
      quote: {
        customerName: 'مقهى الزاوية',
        customerContact: '+971 4 555 0100',
        notes: 'التوصيل يوم السبت.\n周六送货。\nДоставка в субботу.',
      },
    });
    expect(pages).toMatchObject([{ images: 1 }]);
    for (const text of [
      'Пекарня «Гавань»',
      '月饼礼盒 12 ¥850 ¥10,200',
      'Медовик 1 ¥3,200',
      '+971 4 555 0100',
      'Total (JPY) ¥26,200',
    ]) {
      expect(pages[0].text).toContain(text);
    }
    expect(pages[0].text).toMatch(/[\u0621-\u064a]{4}/);
  });

  test('the longest words and amounts stay inside the margins', async ({ page, server }) => {
    const word = 'W'.repeat(80);
    const { pages } = await printSample(page, server.url, {
      profile: { name: word, email: `${word}@bakery.example`, currency: 'XAF' },
      logo: [1600, 100],
      items: [
        [word, '1', 899_999_999_999_900, cake(20)],
        ['Sprinkles', '123456789012.123456', 100],
        ['Air', '9'.repeat(40), 0],
        ['Tray', '123456/1234567', 9_999_999_900],
      ],
      quote: { ...TERMS, customerName: word, customerContact: word.repeat(2), notes: word.repeat(4) },
    });
    expect(pages[0].text).toContain('FCFA 8,999,999,999,999 FCFA 8,999,999,999,999');
  });
});
