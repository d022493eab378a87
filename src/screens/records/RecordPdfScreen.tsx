import type { ReactElement } from 'react';

import { buildRecordReport } from '../../domain/reports/recordReport';
import type { RootScreenProps } from '../../navigation/types';
import { PdfPreview } from '../pdfPreview/PdfPreview';
import { RecordScreen } from './RecordScreen';

export function RecordPdfScreen({ route }: RootScreenProps<'RecordPdf'>): ReactElement {
  return (
    <RecordScreen
      recordId={route.params.recordId}
      renderScreen={(record) => (
        <PdfPreview kind="pdf" input={record} buildReport={buildRecordReport} />
      )}
    />
  );
}
