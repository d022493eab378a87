import type { ReactElement } from 'react';

import { AuditPackPdfScreen } from '../../screens/auditPack/AuditPackPdfScreen';
import { AuditPackScreen } from '../../screens/auditPack/AuditPackScreen';
import { HandoverFormScreen } from '../../screens/handover/HandoverFormScreen';
import { ImportListScreen } from '../../screens/importList/ImportListScreen';
import { CheckPdfScreen } from '../../screens/pdfPreview/CheckPdfScreen';
import { RecordDetailScreen } from '../../screens/records/RecordDetailScreen';
import { RecordPdfScreen } from '../../screens/records/RecordPdfScreen';
import { RecordsScreen } from '../../screens/records/RecordsScreen';
import { RootStack } from '../RootStack';

/** PDFs, list import, handover records and the audit pack. */
export function renderEvidenceScreens(): ReactElement {
  return (
    <>
      <RootStack.Group screenOptions={{ title: 'PDF preview' }}>
        <RootStack.Screen name="PdfPreview" component={CheckPdfScreen} />
        <RootStack.Screen name="RecordPdf" component={RecordPdfScreen} />
        <RootStack.Screen name="AuditPackPdf" component={AuditPackPdfScreen} />
      </RootStack.Group>
      <RootStack.Screen
        name="ImportList"
        component={ImportListScreen}
        options={{ title: 'Import a list' }}
      />
      <RootStack.Screen
        name="HandoverForm"
        component={HandoverFormScreen}
        options={{ title: 'Record a handover' }}
      />
      <RootStack.Screen
        name="Records"
        component={RecordsScreen}
        options={{ title: 'Handover records' }}
      />
      <RootStack.Screen
        name="RecordDetail"
        component={RecordDetailScreen}
        options={{ title: 'Handover record' }}
      />
      <RootStack.Screen
        name="AuditPack"
        component={AuditPackScreen}
        options={{ title: 'Audit pack' }}
      />
    </>
  );
}
