import { formatDate, getLondonDate } from '../dates';
import {
  EMPTY_SEARCH_HEADLINE,
  getSubjectTitle,
  listAnswers,
  listAnswerWarnings,
} from '../handover';
import type { CarrierSubject, EmptySearchSubject, HandoverRecord } from '../records';
import { listRegisterSources } from '../sources';
import { renderCheckEvidence, renderCheckSummary } from './checkSections';
import { createExportedCheck } from './exportedCheck';
import { buildFileName } from './fileNames';
import { html, type Html } from './html';
import {
  createReport,
  formatUkTime,
  renderFactSection,
  renderHeadline,
  renderStatus,
  type PdfReport,
} from './layout';

function renderHandover(record: HandoverRecord): Html {
  return html`${listAnswerWarnings(record).map(
    (warning) => html`<div class="caption">${renderStatus(warning)}</div>`,
  )}
  ${renderFactSection('Recorded at the handover', listAnswers(record))}`;
}

function renderCarrierRecord(record: HandoverRecord, subject: CarrierSubject): Html {
  const recordDate = getLondonDate(record.recordedAt);
  const check = createExportedCheck(subject, recordDate, record.leadDays);
  return html`${renderCheckSummary(check, record.recordedAt)} ${renderHandover(record)}
  ${renderCheckEvidence(check, `What the registers said on ${formatDate(recordDate)}`, record.query)}`;
}

function renderEmptySearchRecord(record: HandoverRecord, subject: EmptySearchSubject): Html {
  return html`<h2 class="name">${getSubjectTitle(record)}</h2>
    ${renderHeadline(EMPTY_SEARCH_HEADLINE)} ${renderHandover(record)}
    ${renderFactSection('Registers searched', listRegisterSources(subject))}`;
}

/** The file is named after the day of the handover, so that it files with its transfer note. */
export function buildRecordReport(record: HandoverRecord, exportedAt: Date): PdfReport {
  const { subject, recordedAt } = record;
  const isCarrier = subject.kind === 'carrier';
  const identifier = isCarrier ? subject.carrier.regNumber : 'not-found';
  return createReport({
    title: 'Waste handover record',
    fileName: buildFileName(['handover', identifier], recordedAt, 'pdf'),
    exportedAt,
    body: html`<div class="handover">
      <p class="dateline">As of ${formatUkTime(recordedAt)}</p>
      ${isCarrier ? renderCarrierRecord(record, subject) : renderEmptySearchRecord(record, subject)}
    </div>`,
  });
}
