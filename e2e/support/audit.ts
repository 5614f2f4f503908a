import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { source } from 'axe-core';

const CONTROLS =
  'button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/**
 * No axe violation, no control under 44 by 44, nothing past the side of the screen, no text that spills out of its
 * box, and no number that is split over two lines.
 */
export async function audit(page: Page, screen: string) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(source);
  const findings = () =>
    page.evaluate(async (controls) => {
      const { violations } = await (window as unknown as { axe: typeof Axe }).axe.run({ resultTypes: ['violations'] });
      const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

      for (const element of document.querySelectorAll(`${controls}, [dir=auto]`)) {
        if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
        const { width, height, left, right } = element.getBoundingClientRect();
        const name = element.getAttribute('aria-label') ?? element.textContent;
        if (element.matches(controls) && Math.min(width, height) < 43.5) found.push(`${width} × ${height}: ${name}`);
        if (left < 0 || right > innerWidth + 0.5) found.push(`off the screen: ${name}`);
        if (element.matches(controls) || !(element.firstChild instanceof Text)) continue;

        const { overflowX, fontSize } = getComputedStyle(element);
        const spill = Math.max(element.scrollWidth - width, element.scrollHeight - height);
        if (overflowX === 'visible' && spill > parseFloat(fontSize) / 4) found.push(`spills: ${name}`);
        for (const { 0: number, index } of element.firstChild.data.matchAll(/\d[\d.,]+\d/g)) {
          const range = new Range();
          range.setStart(element.firstChild, index);
          range.setEnd(element.firstChild, index + number.length);
          if (range.getClientRects().length > 1) found.push(`split: ${number} in ${name}`);
        }
      }
      return found;
    }, CONTROLS);
  // Polled, since a toast has too little contrast while it fades.
  await expect.configure({ soft: true }).poll(findings, { message: screen, timeout: 10_000 }).toEqual([]);
}
