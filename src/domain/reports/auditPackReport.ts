import { formatAddress } from '../carriers';
import { formatDate, getLondonDate } from '../dates';
import { ENFORCEMENT_COVERAGE } from '../enforcement';
import { formatSnapshotAge } from '../snapshotAge';
import { DISCLAIMER, listSnapshotSources } from '../sources';
import { formatCount, formatList, formatNumber, joinParts } from '../text';
import {
  countByTone,
  getNumberFromId,
  listAuditEntries,
  NOT_CHECKED_LABEL,
  type AuditEntry,
  type AuditPackInput,
} from './auditPack';
import { renderRegistrationLine, renderSignals } from './checkSections';
import { buildFileName } from './fileNames';
import { html, type Html } from './html';
import {
  createReport,
  formatUkTime,
  renderHeadline,
  renderNotice,
  renderStatus,
  type PdfReport,
} from './layout';

function renderCounts(entries: AuditEntry[]): Html {
  return html`<div class="counts">
    ${countByTone(entries).map(
      (group) =>
        html`<div class="count ${group.tone}">
          <b>${formatNumber(group.count)}</b>${renderStatus(group)}
        </div>`,
    )}
  </div>`;
}

function listPackNotices({ savedChecks, unreadableIds, failedCount }: AuditPackInput): string[] {
  return [
    failedCount > 0 &&
      `${formatNumber(failedCount)} of ${formatCount(savedChecks.length, 're-check')} failed for this pack. Those carriers are listed with the date of their last check, or as “${NOT_CHECKED_LABEL}”.`,
    unreadableIds.length > 0 &&
      `${NOT_CHECKED_LABEL}, because their saved details are damaged on the phone: ${formatList(unreadableIds.map(getNumberFromId))}.`,
  ].filter((notice) => notice !== false);
}

function renderCheckDate({ snapshot }: AuditEntry, exportedAt: Date): Html {
  if (snapshot === null) return html`<strong>${NOT_CHECKED_LABEL}</strong>`;
  const age = formatSnapshotAge(snapshot, exportedAt);
  return html`${formatDate(getLondonDate(snapshot.takenAt))}${age && html`<p><strong>${age} old</strong></p>`}`;
}

function renderSummaryRow(entry: AuditEntry, index: number, exportedAt: Date): Html {
  const { carrier, snapshot, assessment } = entry;
  const { tone, title } = assessment.headline;
  const detail = joinParts([
    carrier.expiryDate && `Expiry date ${formatDate(carrier.expiryDate)}`,
    snapshot?.companyLookupStatus === 'unavailable' && 'Company status unavailable',
    carrier.nation === 'ENG' &&
      snapshot?.enforcementLookupStatus === 'not_loaded' &&
      'Enforcement not checked',
  ]);
  return html`<tr>
    <td class="secondary">${String(index + 1)}</td>
    <td>
      <strong>${carrier.name}</strong>
      <p class="secondary">${renderRegistrationLine(carrier)}</p>
    </td>
    <td>${renderStatus({ tone, label: title }, detail)}</td>
    <td>${renderCheckDate(entry, exportedAt)}</td>
  </tr>`;
}

function describeProvenance({ snapshot }: AuditEntry): string {
  if (snapshot === null)
    return `${NOT_CHECKED_LABEL}. This is the register entry stored on the phone.`;
  return joinParts([
    `Checked ${formatUkTime(snapshot.takenAt)}`,
    ...listSnapshotSources(snapshot).map(({ label, value }) => `${label}: ${value}`),
  ]);
}

function renderEntry(entry: AuditEntry, index: number): Html {
  const { carrier, assessment, note } = entry;
  const details = joinParts([
    carrier.tradingName && `Trading as ${carrier.tradingName}`,
    formatAddress(carrier),
  ]);
  return html`<section class="entry">
    <h3><span class="secondary">${String(index + 1)}.</span> ${carrier.name}</h3>
    <p class="secondary">${renderRegistrationLine(carrier)}${details && ` · ${details}`}</p>
    ${renderHeadline(assessment.headline)} ${renderSignals(assessment.signals)}
    ${note && html`<p><strong>Note:</strong> ${note}</p>`}
    <p class="secondary small">${describeProvenance(entry)}</p>
    <p class="secondary small">${assessment.notices.join(' ')}</p>
  </section>`;
}

export function buildAuditPackReport(input: AuditPackInput, exportedAt: Date): PdfReport {
  const entries = listAuditEntries(input, exportedAt);
  return createReport({
    title: 'Waste carrier audit pack',
    fileName: buildFileName(['audit-pack'], exportedAt, 'pdf'),
    exportedAt,
    body: html`<h2 class="name">${formatCount(entries.length, 'saved carrier')}</h2>
      <p class="secondary">
        A summary, worst first, then each carrier’s signals and source dates.<br />${DISCLAIMER}
      </p>
      ${renderCounts(entries)} ${listPackNotices(input).map(renderNotice)}
      <h2>Summary</h2>
      <table class="summary">
        <thead>
          <tr>
            <th class="index">No.</th>
            <th class="carrier">Carrier</th>
            <th>Result</th>
            <th class="checked">Checked</th>
          </tr>
        </thead>
        <tbody>
          ${entries.map((entry, index) => renderSummaryRow(entry, index, exportedAt))}
        </tbody>
      </table>
      <div class="entries">
        <h2>Signals and source dates</h2>
        ${entries.map(renderEntry)}
      </div>
      <p class="caption secondary small">Enforcement: ${ENFORCEMENT_COVERAGE}</p>`,
  });
}
