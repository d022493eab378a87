import { useMemo, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { PdfReport } from '../../domain/reports/layout';
import { useServices } from '../../services/ServicesContext';
import { ShareFailure } from './ShareFailure';
import { useShare, type ExportKind } from './useShare';

interface PdfPreviewProps<Input> {
  kind: ExportKind;
  /** The preview reloads when its identity changes. */
  input: Input;
  buildReport: (input: Input, exportedAt: Date) => PdfReport;
}

export function PdfPreview<Input>({
  kind,
  input,
  buildReport,
}: PdfPreviewProps<Input>): ReactElement {
  const { clock, documents, DocumentPreview } = useServices();
  const report = useMemo(() => buildReport(input, clock.now()), [buildReport, input, clock]);
  // The preview can stay open for hours, so the file is built again with the time of sharing.
  const share = useShare(kind, () => documents.sharePdf(buildReport(input, clock.now())));

  return (
    <Screen>
      <DocumentPreview html={report.html} title={report.title} />
      <BottomBar>
        {share.status === 'failed' && <ShareFailure format="PDF" />}
        <Button
          icon="share-outline"
          label="Share PDF"
          isLoading={share.status === 'sharing'}
          onPress={share.start}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {report.fileName}
        </AppText>
      </BottomBar>
    </Screen>
  );
}
