import type { Headline } from '../assessment';
import { formatDateTime } from '../dates';
import {
  DISCLAIMER,
  ENVIRONMENT_AGENCY_ATTRIBUTION,
  INDEPENDENCE_STATEMENT,
  TRANSFER_NOTE_STATEMENT,
} from '../sources';
import type { Chip } from '../tone';
import { BRAND_MARK, renderToneIcon } from './graphics';
import { html, type Html } from './html';
import { STYLE_SHEET } from './styles';

export interface PdfReport {
  title: string;
  fileName: string;
  html: string;
}

export interface Fact {
  label: string;
  value: string | Html;
}

interface ReportContent extends Omit<PdfReport, 'html'> {
  exportedAt: Date;
  body: Html;
}

export function formatUkTime(instant: Date | string): string {
  return `${formatDateTime(instant)} UK time`;
}

export function renderStatus({ tone, label }: Chip, detail: string | null = null): Html {
  return html`<div class="status ${tone}">
    ${renderToneIcon(tone)}
    <div><strong>${label}</strong>${detail && html`<p class="detail secondary">${detail}</p>`}</div>
  </div>`;
}

export function renderHeadline({ tone, title, nextStep }: Headline): Html {
  return html`<div class="headline ${tone}">
    ${renderToneIcon(tone)}
    <div>
      <strong>${title}</strong>
      <p>${nextStep}</p>
    </div>
  </div>`;
}

export function renderNotice(text: string): Html {
  return html`<p class="notice">${text}</p>`;
}

export function renderFacts(facts: readonly Fact[]): Html {
  return html`<table class="facts">
    ${facts.map(
      ({ label, value }) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

export function renderFactSection(heading: string, facts: readonly Fact[]): Html {
  return html`<section class="unbroken">
    <h2>${heading}</h2>
    ${renderFacts(facts)}
  </section>`;
}

/** A complete page that loads nothing, since iOS cannot print a local asset. */
export function createReport({ title, fileName, exportedAt, body }: ReportContent): PdfReport {
  const styleElement: Html = { markup: `<style>${STYLE_SHEET}</style>` };
  const { markup } = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
        <style>
          @page {
            @bottom-left {
              content: 'Kerbcheck · ${fileName}';
            }
          }
        </style>
      </head>
      <body>
        <header>
          <div class="brand">${BRAND_MARK}Kerbcheck</div>
          <div class="title">
            <h1>${title}</h1>
            <p class="secondary">Exported ${formatUkTime(exportedAt)}</p>
          </div>
        </header>
        <main>${body}</main>
        <footer>
          <strong>${DISCLAIMER}</strong>
          ${TRANSFER_NOTE_STATEMENT} ${INDEPENDENCE_STATEMENT} ${ENVIRONMENT_AGENCY_ATTRIBUTION}.
        </footer>
      </body>
    </html>`;
  return { title, fileName, html: markup };
}
