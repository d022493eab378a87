import { formatAddress } from '../carriers';
import { formatDate, getLondonDate } from '../dates';
import { ENFORCEMENT_COVERAGE } from '../enforcement';
import { formatSnapshotAge } from '../snapshotAge';
import { DISCLAIMER, listSnapshotSources } from '../sources';
import { formatCount, formatList, formatNumber, joinParts } from '../text';
import {
  countByTone,
  formatSourceLine,
  getNumberFromId,
  listAuditEntries,
  NOT_CHECKED_LABEL,
  type AuditEntry,
  type AuditPackInput,
} from './auditPack';
import { renderRegistrationLine, renderSignals } from './checkSections';
import { buildFileName } from './fileNames';
import { html, type Html } from './html';
import { createReport, formatUkTime, renderNotice, renderStatus, type PdfReport } from './layout';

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
  const { expiryDate } = carrier;
  const uncheckedSources = joinParts([
    snapshot?.companyLookupStatus === 'unavailable' && 'Company status unavailable',
    carrier.nation === 'ENG' &&
      snapshot?.enforcementLookupStatus === 'not_loaded' &&
      'Enforcement not checked',
  ]);
  return html`<tr>
    <td class="secondary">${formatNumber(index + 1)}</td>
    <td><strong>${carrier.name}</strong></td>
    <td class="secondary">${renderRegistrationLine(carrier)}</td>
    <td>${renderStatus({ tone, label: title }, uncheckedSources)}</td>
    <td data-label="Expiry date">${expiryDate ? formatDate(expiryDate) : 'Not given'}</td>
    <td data-label="Checked">${renderCheckDate(entry, exportedAt)}</td>
  </tr>`;
}

function describeProvenance({ snapshot }: AuditEntry): string {
  return snapshot
    ? joinParts(listSnapshotSources(snapshot).map(formatSourceLine))
    : `${NOT_CHECKED_LABEL}. This is the register entry stored on the phone.`;
}

function renderEntry(entry: AuditEntry, index: number): Html {
  const { carrier, snapshot, assessment, note } = entry;
  const { tone, title, nextStep } = assessment.headline;
  return html`<section class="entry">
    <div class="entry-columns">
      <div class="identity">
        <h3><span class="secondary">${formatNumber(index + 1)}.</span> ${carrier.name}</h3>
        <p class="secondary">${renderRegistrationLine(carrier)}</p>
        ${carrier.tradingName && html`<p class="secondary">Trading as ${carrier.tradingName}</p>`}
        <p class="secondary">${formatAddress(carrier)}</p>
        ${snapshot && html`<p class="secondary">Checked ${formatUkTime(snapshot.takenAt)}</p>`}
        ${renderStatus({ tone, label: title }, tone === 'success' ? null : nextStep)}
      </div>
      ${renderSignals(assessment.signals)}
    </div>
    ${note && html`<p><strong>Note:</strong> ${note}</p>`}
    <div class="provenance secondary">
      <p>${describeProvenance(entry)}</p>
      <p>${assessment.notices.join(' ')}</p>
    </div>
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
            <th>Carrier</th>
            <th class="registration">Registration</th>
            <th>Result</th>
            <th class="date">Expiry date</th>
            <th class="date">Checked</th>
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
