/** In points, 72 to the inch. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const PAGE_MARGIN = 48;

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };

const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function paperFor(locale: string = new Intl.NumberFormat().resolvedOptions().locale): Paper {
  const region = /[-_]([A-Z]{2})(?![A-Za-z])/.exec(locale)?.[1];
  return region && LETTER_REGIONS.has(region) ? LETTER : A4;
}
