import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';

export interface MaterialEntry {
  name: string;
  price: string;
  qty: string;
  /** A unit id, such as `floz_us`. */
  unit: string;
}

export interface ProductEntry {
  name: string;
  service?: boolean;
  lines?: [material: string, qty: string, unit?: string][];
  fixed?: string;
  overhead?: string;
  margin?: string;
}

export interface QuoteEntry {
  customer: string;
  items: [product: string, qty?: string][];
}

function startingWith(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Uses the app by its roles and labels, as a screen reader would. Screens behind the front one do not match. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async open(url: string, account?: string) {
    await this.page.goto(url);
    await this.signIn(account);
  }

  async signIn(account: string = randomUUID()) {
    await this.signInAs(account);
    await expect(this.page.getByRole('tab', { name: 'Materials' })).toBeVisible();
  }

  /** Local mode gives each `account` its own owner. */
  async signInAs(account: string) {
    await this.page.route(
      '**/auth/local',
      (route) => route.continue({ postData: { ...route.request().postDataJSON(), account } }),
      { times: 1 },
    );
    await this.tap('Use on this computer');
  }

  /** Every byte that the site keeps in this profile, as text. */
  storedText() {
    return this.page.evaluate(async () => {
      const parts = [JSON.stringify(localStorage), ...(await caches.keys())];
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of (folder as any).values()) parts.push(await (await file.getFile()).text());
      return parts.join('\n');
    });
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  select(name: string): Locator {
    return this.page.getByRole('combobox', { name, exact: true });
  }

  /** A list's card, by its title. */
  row(title: string): Locator {
    return this.page.getByRole('button', { name: startingWith(title) });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  /** The figure in the editor's footer, or at the top of a closed quote. */
  get headline(): Locator {
    return this.page.getByTestId('headline').filter({ visible: true });
  }

  tap(name: string) {
    return this.button(name).click();
  }

  answer(name: string) {
    return this.dialog.getByRole('button', { name, exact: true }).click();
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  choose(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fill(fields: Record<string, string | undefined>) {
    for (const [name, text] of Object.entries(fields)) if (text !== undefined) await this.field(name).fill(text);
  }

  /** Label and value rows, such as `{ Subtotal: '1,000.00' }`. */
  async expectFigures(figures: Record<string, string>) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.page.getByRole('group', { name: `${label}: ${value}`, exact: true })).toBeVisible();
    }
  }

  /** Saves, and waits to be back on a list. */
  async save() {
    await this.tap('Save');
    await expect(this.page.getByRole('tab', { name: 'Materials' })).toBeVisible();
    // The address follows a moment later, and a reload before that would open an editor.
    await expect(this.page).toHaveURL(({ pathname }) => pathname.lastIndexOf('/') === 0);
  }

  async pick(names: string[]) {
    for (const name of names) await this.dialog.getByRole('checkbox', { name: startingWith(name) }).click();
    await this.dialog.getByRole('button', { name: /^Done/ }).click();
  }

  async edit(tab: string, title: string) {
    await this.tab(tab);
    await this.row(title).click();
  }

  async startMaterial({ name, price, qty, unit }: MaterialEntry) {
    await this.tab('Materials');
    await this.tap('Add material');
    await this.fill({ Name: name, 'Purchase price': price, 'Package quantity': qty });
    await this.select('Package unit').selectOption(unit);
  }

  async addMaterial(material: MaterialEntry) {
    await this.startMaterial(material);
    await this.save();
  }

  async startProduct({ name, service, lines = [], fixed, overhead, margin }: ProductEntry) {
    await this.tab('Products');
    await this.tap('Add product');
    await this.fill({ Name: name, 'Fixed overhead amount': fixed, 'Overhead %': overhead, 'Margin %': margin });
    if (service) await this.choose('Service');
    if (lines.length === 0) return;
    await this.tap('Add recipe line');
    await this.pick(lines.map(([material]) => material));
    for (const [material, qty, unit] of lines) {
      await this.field(`Quantity of ${material}`).fill(qty);
      if (unit) await this.select(`Unit of ${material}`).selectOption(unit);
    }
  }

  async addProduct(product: ProductEntry) {
    await this.startProduct(product);
    await this.save();
  }

  async startQuote({ customer, items }: QuoteEntry) {
    await this.tab('Quotes');
    await this.tap('Add quote');
    await this.fill({ 'Customer name': customer });
    if (items.length === 0) return;
    await this.tap('Add items');
    await this.pick(items.map(([product]) => product));
    for (const [product, qty] of items) await this.fill({ [`Quantity of ${product}`]: qty });
  }

  async addQuote(quote: QuoteEntry) {
    await this.startQuote(quote);
    await this.save();
  }

  async chargeVat(rate: string) {
    await this.page.getByRole('switch', { name: 'VAT' }).click();
    await this.fill({ 'VAT rate %': rate });
  }

  /** Closes the quote whose editor is open. */
  async closeQuote() {
    await this.tap('Close quote');
    await this.answer('Close quote');
    await expect(this.text('Closed')).toBeVisible();
  }
}
