import { palette } from '@/styles/tokens';
import { PAGE_MARGIN, type Paper } from './paper';

/** The empty box at the top keeps a browser from printing its own date and title there. `title` is never typed text. */
export function pageRule(paper: Paper, title: string): string {
  return `@page { size: ${paper.name}; margin: ${PAGE_MARGIN}pt;
    @top-center { content: ''; }
    @bottom-right { content: '${title} · Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; color: ${palette.secondary}; } }`;
}
