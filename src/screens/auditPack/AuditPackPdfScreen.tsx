import type { ReactElement } from 'react';

import { buildAuditPackReport } from '../../domain/reports/auditPackReport';
import { PdfPreview } from '../pdfPreview/PdfPreview';
import { useAuditPackInput } from './useAuditPackInput';

export function AuditPackPdfScreen(): ReactElement {
  const input = useAuditPackInput();

  return <PdfPreview kind="auditPack" input={input} buildReport={buildAuditPackReport} />;
}
