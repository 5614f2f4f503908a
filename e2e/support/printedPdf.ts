import { expect, test } from '@playwright/test';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import type { AppDriver } from './appDriver';

export interface PrintedPage {
  /** In points. */
  size: [width: number, height: number];
  text: string;
  images: number;
  /** Text that crosses the left or right margin. */
  strays: string[];
}

export interface PrintedPdf {
  /** What the browser would offer as the file's name. */
  name: string;
  html: string;
  bytes: number;
  pages: PrintedPage[];
}

const MARGIN = 47;

// PDF.js needs this to read a page's drawing, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, length) {
  return this.slice(0, length);
};

async function readPages(pdf: Buffer): Promise<PrintedPage[]> {
  const [document, { OPS }] = [await getDocumentProxy(new Uint8Array(pdf)), await getResolvedPDFJS()];
  const pages: PrintedPage[] = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const page = await document.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const runs = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const isStray = ({ transform: [, , , , x], width: across }: (typeof runs)[number]) =>
      x < MARGIN || x + across > width - MARGIN;
    pages.push({
      size: [Math.round(width), Math.round(height)],
      text: runs
        .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
        .join('')
        .normalize('NFKC')
        .replace(/\s+/g, ' '),
      images: (await page.getOperatorList()).fnArray.filter((operation) => operation === OPS.paintImageXObject).length,
      strays: runs.filter((run) => run.str.trim() && isStray(run)).map(({ str }) => str),
    });
  }
  return pages;
}

/** From the preview: has the app print, and makes a PDF of the very page that it sent to the print dialog. */
export async function printPreview(app: AppDriver): Promise<PrintedPdf> {
  const sent = await app.page.evaluateHandle(() => ({
    job: new Promise<{ name: string; html: string }>((resolve) => {
      const watch = ({ target: frame }: Event) => {
        if (!(frame instanceof HTMLIFrameElement)) return;
        frame.contentWindow!.addEventListener('beforeprint', () =>
          resolve({ name: document.title, html: frame.srcdoc }),
        );
      };
      document.addEventListener('load', watch, true);
    }),
  }));
  await app.tap('Print or save as PDF');
  const { name, html } = await sent.evaluate(({ job }) => job);
  // Nobody closes a headless browser's print dialog, and the page hears nothing while the dialog is opening.
  await expect(async () => {
    await app.page.evaluate(() =>
      document.querySelector('iframe')?.contentWindow!.dispatchEvent(new Event('afterprint')),
    );
    await expect(app.button('Export PDF')).toBeVisible({ timeout: 1000 });
  }).toPass();

  const paper = await app.page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${name}.pdf`) });
  await paper.close();
  const pages = await readPages(pdf);
  expect(pages.flatMap(({ strays }) => strays)).toEqual([]);
  return { name, html, bytes: pdf.length, pages };
}
