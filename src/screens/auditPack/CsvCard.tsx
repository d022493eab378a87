import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RowText } from '../../components/RowText';
import type { CsvReport } from '../../domain/reports/csvReports';
import { useServices } from '../../services/ServicesContext';
import { ShareFailure } from '../pdfPreview/ShareFailure';
import { useShare } from '../pdfPreview/useShare';

interface CsvCardProps extends PropsWithChildren {
  title: string;
  description: string;
  buttonLabel: string;
  isDisabled: boolean;
  buildReport: (exportedAt: Date) => CsvReport;
}

export function CsvCard({
  title,
  description,
  buttonLabel,
  isDisabled,
  buildReport,
  children,
}: CsvCardProps): ReactElement {
  const { clock, documents } = useServices();
  const share = useShare('auditPack', () => documents.shareCsv(buildReport(clock.now())));

  return (
    <Card>
      <RowText title={title} subtitle={description} />
      {children}
      {share.status === 'failed' && <ShareFailure format="CSV" />}
      <Button
        variant="secondary"
        icon="share-outline"
        label={buttonLabel}
        isDisabled={isDisabled}
        isLoading={share.status === 'sharing'}
        onPress={share.start}
      />
    </Card>
  );
}
