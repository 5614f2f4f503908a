import { palette } from '@/styles/tokens';
import { PAGE_MARGIN, type Paper } from './paper';

/** The empty box at the top keeps a browser from printing its own date and title there. */
export function pageRule(paper: Paper): string {
  return `@page { size: ${paper.name}; margin: ${PAGE_MARGIN}pt;
    @top-center { content: ''; }
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; color: ${palette.secondary}; } }`;
}
