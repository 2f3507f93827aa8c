import { lightColors as colors } from '@/ui/tokens';

import { buildMarkup } from './markup';

// WebKit has no page margin boxes, so only Android numbers the pages.
export const STYLESHEET = buildMarkup`
@page {
  @bottom-right {
    content: counter(page) " / " counter(pages);
    color: ${colors.textSecondary};
    font: 8pt sans-serif;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.text};
  font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { margin: 2pt 0; font-size: 22pt; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 12pt; }
section { margin-top: 18pt; }
section > header { margin-bottom: 4pt; break-inside: avoid; break-after: avoid; }
p, th, .detail { color: ${colors.textSecondary}; }
table { width: 100%; border-collapse: collapse; }
tr, figure { break-inside: avoid; }
th, td { padding: 3.5pt 0 3.5pt 14pt; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 1pt solid ${colors.text}; font-size: 8.5pt; white-space: nowrap; }
td { border-bottom: 0.75pt solid ${colors.border}; }
td.text { min-width: 84pt; white-space: pre-line; }
.number, .compact { width: 1%; white-space: nowrap; }
.number { min-width: 56pt; text-align: right; }
.period { width: 24%; white-space: nowrap; }
.period strong { display: inline-block; min-width: 26pt; margin-right: 5pt; }
.detail { font-size: 8.5pt; font-weight: 400; }
.overline { color: ${colors.accent}; font-weight: 600; }
.overview { margin: 12pt 0 6pt; padding: 10pt 14pt; border-radius: 8pt; background: ${colors.background}; }
.overview strong { font-size: 14pt; }
.taken { color: ${colors.success}; }
.skipped { color: ${colors.neutral}; font-weight: 700; }
.missed { color: ${colors.danger}; font-weight: 700; }
.unbroken { break-inside: avoid; }
figure { display: inline-block; max-width: 47%; margin: 4pt 12pt 0 0; vertical-align: bottom; }
img { display: block; max-width: 100%; max-height: 250pt; margin-bottom: 4pt; border-radius: 8pt; }
`;
