import { getLondonDate } from '../dates';
import { renderCheckEvidence, renderCheckSummary } from './checkSections';
import { createExportedCheck, type StoredCheck } from './exportedCheck';
import { buildFileName } from './fileNames';
import { html } from './html';
import { createReport, type PdfReport } from './layout';

interface CheckReportInput extends StoredCheck {
  query: string | null;
  leadDays: number;
}

export function buildCheckReport(input: CheckReportInput, exportedAt: Date): PdfReport {
  const check = createExportedCheck(input, getLondonDate(exportedAt), input.leadDays);
  return createReport({
    title: 'Waste carrier check',
    fileName: buildFileName(['check', check.carrier.regNumber], exportedAt, 'pdf'),
    exportedAt,
    body: html`${renderCheckSummary(check, exportedAt)}
    ${renderCheckEvidence(check, 'What the registers said', input.query)}`,
  });
}
