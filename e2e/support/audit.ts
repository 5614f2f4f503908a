import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { source } from 'axe-core';

const CONTROLS =
  'button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** No serious axe violation, no control under 44 by 44, and no text or control past the side of the screen. */
export async function audit(page: Page, screen: string) {
  await page.evaluate(source);
  const findings = () =>
    page.evaluate(async (controls) => {
      const { violations } = await (window as unknown as { axe: typeof Axe }).axe.run({ iframes: false });
      const found = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

      for (const element of document.querySelectorAll(`${controls}, [dir=auto]`)) {
        if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
        const { width, height, left, right } = element.getBoundingClientRect();
        const name = element.getAttribute('aria-label') ?? element.textContent;
        if (element.matches(controls) && Math.min(width, height) < 43.5) found.push(`${width} × ${height}: ${name}`);
        if (left < 0 || right > innerWidth + 0.5) found.push(`off the screen: ${name}`);
      }
      return found;
    }, CONTROLS);
  // Polled, since a toast has too little contrast while it fades.
  await expect.configure({ soft: true }).poll(findings, { message: screen, timeout: 10_000 }).toEqual([]);
}
