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

/** Nothing depends on a background, so a page stays legible if a printer omits them. */
export const STYLE_SHEET = `
@page {
  size: A4;
  margin: ${PAGE_MARGIN}pt;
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
h3 { font-size: 10.5pt; line-height: 1.25; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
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
.summary, .entry { font-size: 8.5pt; }
.summary td { padding-top: 3.5pt; padding-bottom: 3.5pt; }
.summary .index { width: 6%; }
.summary .carrier { width: 39%; }
.summary .checked { width: 14%; }
.entries { break-before: page; page-break-before: always; }
.entry { margin-bottom: 7pt; padding: 7pt 9pt; border: 0.75pt solid ${colors.controlBorder}; border-radius: 6pt; }
.entry table { margin: 4pt 0; }
.entry th { width: 15%; }
.entry th, .entry td { padding-top: 2pt; padding-bottom: 2pt; }
.entry .detail::before { content: ' · '; }
.entry p.detail { display: inline; }
.entry .headline { margin-top: 4pt; padding: 3pt 6pt; gap: 5pt; font-size: 8.5pt; border-radius: 4pt; }
.entry .headline .icon { width: 11pt; height: 11pt; }
.entry .headline p { display: inline; margin-left: 4pt; font-size: inherit; }
@media screen { body { max-width: 595pt; margin: auto; padding: 14pt; } }
@media screen and (max-width: 400pt) {
  .columns { display: block; }
  .title { text-align: left; }
  .name { font-size: 15pt; }
  .entry th { width: 28%; }
  .summary .index { width: 9%; }
  .summary .carrier { width: 37%; }
  .summary .checked { width: 20%; }
  .summary th, .summary td { padding-right: 3pt; }
}
`;
