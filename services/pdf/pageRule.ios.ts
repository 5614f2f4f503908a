import type { Paper } from './paper';

/** iOS takes its paper and margins from the print options, and a rule here could add to them. */
export function pageRule(_paper: Paper, _title: string): string {
  return '';
}
