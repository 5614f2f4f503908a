import { palette } from '@/styles/tokens';

// Rules and type carry the design, not fills, so it holds on a printer that leaves backgrounds out.
export const PRINT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.45 -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif; color: ${palette.text}; overflow-wrap: anywhere; }
table { border-collapse: collapse; }
.typed { white-space: pre-wrap; }
.quiet { color: ${palette.secondary}; }
h2, thead th, .dates dt { font-size: 8pt; font-weight: 600; text-transform: uppercase; letter-spacing: 0.04em; color: ${palette.secondary}; }

header { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; padding-bottom: 18pt; margin-bottom: 26pt; border-bottom: 1.5pt solid ${palette.accent}; }
.identity { flex: 1; }
.logo { display: block; max-width: 190pt; max-height: 76pt; margin-bottom: 8pt; }
.business { font-size: 15pt; font-weight: 700; line-height: 1.25; }
address { max-width: 45%; font-size: 9pt; font-style: normal; text-align: right; }

h1 { font-size: 24pt; line-height: 1.2; letter-spacing: -0.01em; margin-bottom: 16pt; }
.parties { display: flex; gap: 24pt; margin-bottom: 26pt; }
.customer { flex: 1; }
.customer strong, .dates dd { display: block; margin-top: 2pt; font-size: 11pt; font-weight: 600; }
.dates { display: flex; gap: 28pt; text-align: right; white-space: nowrap; }

.lines { width: 100%; }
.lines tr { break-inside: avoid; page-break-inside: avoid; }
.lines th, .lines td { padding: 7pt 0; text-align: left; border-bottom: 0.75pt solid ${palette.cardBorder}; }
.lines thead th { padding-top: 0; border-bottom-color: ${palette.text}; white-space: nowrap; }
.lines .photo { width: 50pt; min-width: 50pt; padding: 5pt 0; }
.photo img { display: block; width: 40pt; height: 40pt; object-fit: cover; border-radius: 4pt; }
.lines .name { min-width: 90pt; }
.lines .figure { width: 1%; padding-left: 22pt; text-align: right; font-variant-numeric: tabular-nums; white-space: nowrap; }
.lines .long { padding-left: 10pt; font-size: 7.5pt; }
.lines .wrapped { min-width: 90pt; white-space: normal; }
.lines td:last-child { font-weight: 600; }

.totals { break-inside: avoid; page-break-inside: avoid; break-before: avoid; padding-top: 10pt; }
.totals table { margin-left: auto; min-width: 230pt; }
.totals tr { vertical-align: baseline; }
.totals th { padding: 3pt 24pt 3pt 0; text-align: left; font-weight: 400; }
.totals td { padding: 3pt 0; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.totals tbody tr:last-child > * { padding-bottom: 9pt; border-bottom: 0.75pt solid ${palette.text}; }
.totals tfoot th { padding-top: 8pt; font-size: 11pt; font-weight: 700; }
.totals tfoot td { padding-top: 5pt; font-size: 17pt; font-weight: 700; color: ${palette.accent}; }

.notes { margin-top: 26pt; }
.notes h2 { margin-bottom: 4pt; break-after: avoid; page-break-after: avoid; }
.notes p { unicode-bidi: plaintext; }
`;
