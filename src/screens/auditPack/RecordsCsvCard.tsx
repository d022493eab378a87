import type { ReactElement } from 'react';

import { buildRecordsCsv } from '../../domain/reports/csvReports';
import { formatCount } from '../../domain/text';
import { useRecordCount, useRecords } from '../../redux/records/hooks';
import { RecordProblems } from '../records/RecordProblems';
import { CsvCard } from './CsvCard';

export function RecordsCsvCard(): ReactElement {
  const recordList = useRecords();
  const recordCount = useRecordCount();

  return (
    <CsvCard
      title="Handover records"
      description={
        recordCount === 0
          ? 'None yet. Record a handover from a carrier’s result.'
          : `${formatCount(recordCount, 'record')}, with what the registers said on the day.`
      }
      buttonLabel="Share handovers CSV"
      isDisabled={recordList.status !== 'loaded' || recordList.records.length === 0}
      buildReport={(exportedAt) => buildRecordsCsv(recordList.records, exportedAt)}
    >
      <RecordProblems recordList={recordList} />
    </CsvCard>
  );
}
