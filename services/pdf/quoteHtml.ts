import { Markup, markup } from './markup';
import { pageRule } from './pageRule';
import type { Paper } from './paper';
import { PRINT_STYLES } from './printStyles';
import { hasHeader, type DocumentLine, type Labelled, type QuoteDocument } from './quoteDocument';

/** Data addresses by media id. An image that is not among them is left out. */
export type InlineImages = ReadonlyMap<string, string>;

// A figure broken over two lines can be misread, so a long one is set smaller. Only a quantity can outgrow that too.
const LONGEST_AT_FULL_SIZE = 16;
const LONGEST_UNBROKEN = 26;

/** Isolated, so that right-to-left text neither reorders its neighbours nor leaves its column. */
function typed(text: string): Markup[] {
  return text.split('\n').map((line, index) => markup`${index > 0 && markup`<br>`}<bdi class="typed">${line}</bdi>`);
}

function header(quote: QuoteDocument, images: InlineImages): Markup {
  const logo = quote.logo && images.get(quote.logo);
  return markup`<header>
    <div class="identity">
      ${logo && markup`<img class="logo" alt="Logo" src="${logo}">`}
      <p class="business">${typed(quote.businessName)}</p>
    </div>
    <address class="quiet">${quote.businessDetails.map((detail) => markup`<p>${typed(detail)}</p>`)}</address>
  </header>`;
}

function parties({ customerName, customerContact, dates }: QuoteDocument): Markup {
  return markup`<section class="parties">
    <div class="customer">
      <h2>Prepared for</h2>
      <strong>${typed(customerName)}</strong>
      ${customerContact && markup`<p class="quiet">${typed(customerContact)}</p>`}
    </div>
    <dl class="dates">${dates.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
  </section>`;
}

function figure(text: string): Markup {
  const fit = text.length > LONGEST_UNBROKEN ? 'long wrapped' : text.length > LONGEST_AT_FULL_SIZE && 'long';
  return markup`<td class="figure ${fit}">${text}</td>`;
}

function lineTable(lines: DocumentLine[], images: InlineImages): Markup {
  const photos = lines.map(({ photo }) => photo && images.get(photo));
  const hasPhotos = photos.some(Boolean);
  const rows = lines.map(
    (line, index) => markup`<tr>
      ${hasPhotos && markup`<td class="photo">${photos[index] && markup`<img alt="" src="${photos[index]}">`}</td>`}
      <td class="name">${typed(line.name)}</td>${[line.qty, line.unitPrice, line.amount].map(figure)}
    </tr>`,
  );
  return markup`<table class="lines">
    <thead><tr>
      <th colspan="${hasPhotos ? '2' : '1'}">Item</th>
      ${['Qty', 'Unit price', 'Amount'].map((title) => markup`<th class="figure">${title}</th>`)}
    </tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}

function totalRow({ label, value }: Labelled): Markup {
  return markup`<tr><th>${label}</th><td>${value}</td></tr>`;
}

/** One page of HTML that needs no network. A browser offers its title as the name of the file. */
export function quoteHtml(quote: QuoteDocument, images: InlineImages, paper: Paper): string {
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${quote.fileName}</title>
  <style>${new Markup(pageRule(paper, quote.title) + PRINT_STYLES)}</style>
</head>
<body>
  ${hasHeader(quote) && header(quote, images)}
  <h1>${quote.title}</h1>
  ${parties(quote)}
  ${lineTable(quote.lines, images)}
  <section class="totals">
    <table><tbody>${quote.steps.map(totalRow)}</tbody><tfoot>${totalRow(quote.total)}</tfoot></table>
  </section>
  ${quote.notes && markup`<section class="notes"><h2>Notes</h2><p class="typed">${quote.notes}</p></section>`}
</body>
</html>`.source;
}
