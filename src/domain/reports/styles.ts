import { COLOR_SCHEMES } from '../../theme/colors';
import { TONE_STYLES } from '../../theme/tones';
import { PAGE_MARGIN } from './paper';

const colors = COLOR_SCHEMES.light;

const SANS_SERIF = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

const TONE_RULES = Object.entries(TONE_STYLES)
  .map(
    ([tone, { color, tint }]) => `.${tone} { --tone: ${colors[color]}; --tint: ${colors[tint]}; }`,
  )
  .join('\n');

/**
 * iOS takes its margins from the print options. Recent WebKit would subtract these as well, and
 * enlarge the narrower layout to fit. Only iOS supports the property in the condition.
 */
const MARGIN_RULE = `@supports not (-webkit-touch-callout: none) { @page { margin: ${PAGE_MARGIN}pt; } }`;

/** Nothing depends on a background, so a page stays legible if a printer omits them. */
export const STYLE_SHEET = `
${MARGIN_RULE}
@page {
  size: A4;
  @bottom-left { font: 8pt ${SANS_SERIF}; color: ${colors.textSecondary}; }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 8pt ${SANS_SERIF};
    color: ${colors.textSecondary};
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  font: 9.5pt/1.4 ${SANS_SERIF};
  color: ${colors.text};
  background: ${colors.surface};
  overflow-wrap: anywhere;
}
${TONE_RULES}
h1 { font-size: 13pt; line-height: 1.2; }
h2 { margin: 11pt 0 3pt; font-size: 11pt; break-after: avoid; }
h3 { font-size: 9pt; line-height: 1.25; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: top; }
th { font-weight: 400; color: ${colors.textSecondary}; }
thead th { font-size: 8pt; font-weight: 600; border-bottom: 1pt solid ${colors.text}; }
tbody tr { border-bottom: 0.75pt solid ${colors.border}; }
tr, footer, .headline, .notice, .entry, .unbroken { break-inside: avoid; page-break-inside: avoid; }
footer { break-before: avoid; margin-top: 11pt; font-size: 8pt; color: ${colors.textSecondary}; }
footer strong { display: block; margin-bottom: 2pt; font-size: 9.5pt; color: ${colors.text}; }
header {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8pt;
  margin-bottom: 11pt; padding-bottom: 8pt; border-bottom: 1.5pt solid ${colors.brand};
}
.brand { display: flex; align-items: center; gap: 8pt; font-size: 16pt; font-weight: 700; color: ${colors.brand}; }
.brand svg { width: 32pt; height: 32pt; }
.title { text-align: right; }
.name { margin: 0 0 2pt; font-size: 18pt; line-height: 1.2; }
.secondary { color: ${colors.textSecondary}; font-weight: 400; }
.small { font-size: 8pt; }
.caption { margin-top: 5pt; }
.number { font-family: ui-monospace, Menlo, 'Roboto Mono', monospace; color: ${colors.text}; }
.icon { flex: none; width: 1.25em; height: 1.25em; color: var(--tone); }
.status { display: flex; gap: 0.5em; }
.status strong { color: var(--tone); }
.status.neutral strong { color: ${colors.text}; }
.headline {
  display: flex; gap: 8pt; margin-top: 10pt; padding: 10pt 12pt; font-size: 13pt;
  border: 1pt solid var(--tone); border-radius: 8pt; background: var(--tint);
}
.headline .icon { width: 18pt; height: 18pt; }
.headline strong { color: var(--tone); }
.headline p { font-size: 9.5pt; }
.notice { margin-top: 6pt; padding: 3pt 8pt; border-left: 2.5pt solid ${colors.neutral}; }
.facts th, .action-type { width: 34%; }
.action-fine { width: 15%; }
.dateline { margin-bottom: 2pt; font-weight: 600; color: ${colors.brand}; }
.columns { display: flex; gap: 18pt; font-size: 8.5pt; }
.columns th, .columns td { padding-top: 2pt; padding-bottom: 2pt; }
.columns > * { flex: 1; }
.columns > :first-child th { width: 28%; }
.columns > :nth-child(2) th { width: 48%; }
.counts { display: flex; flex-wrap: wrap; gap: 6pt; margin: 10pt 0; }
.count { flex: 1 1 80pt; padding: 7pt 10pt; border: 1pt solid var(--tone); border-radius: 8pt; background: var(--tint); }
.count b { display: block; font-size: 18pt; line-height: 1.2; color: var(--tone); }
.summary, .entry { font-size: 8pt; line-height: 1.3; }
.summary th, .summary td { padding: 2.5pt 4pt 2.5pt 0; }
.summary .index { width: 5%; }
.summary .registration { width: 20%; }
.summary .date { width: 10%; }
.entries { break-before: page; page-break-before: always; }
.entry { padding: 4pt 0; border-top: 0.75pt solid ${colors.controlBorder}; }
.entry-columns { display: flex; align-items: flex-start; gap: 10pt; }
.identity { flex: 0 0 38%; }
.identity .status { margin-top: 2pt; }
.entry tr { border: 0; }
.entry th { width: 54pt; }
.entry th, .entry td { padding: 0 0 1pt; }
:is(.entry, .handover) .detail { display: inline; }
:is(.entry, .handover) .detail::before { content: ' · '; }
.provenance { margin-top: 1pt; font-size: 7pt; }
@media screen { body { max-width: 595pt; margin: auto; padding: 14pt; } }
@media screen and (max-width: 400pt) {
  .columns, .entry-columns { display: block; }
  .title { text-align: left; }
  .name { font-size: 15pt; }
  .count { flex-basis: 0; padding: 6pt; font-size: 8pt; }
  .identity { margin-bottom: 4pt; }
  .summary thead { display: none; }
  .summary tr { display: block; position: relative; padding: 4pt 0 4pt 24pt; }
  .summary td { display: block; padding: 0; }
  .summary td:first-child { position: absolute; left: 0; }
  .summary td[data-label] { display: inline-block; margin-right: 8pt; }
  .summary td[data-label]::before { content: attr(data-label) ' '; color: ${colors.textSecondary}; }
}
`;
