import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonList } from '../../components/Skeleton';
import type { HandoverRecord } from '../../domain/records';
import { useRecords } from '../../redux/records/hooks';
import { RecordProblems } from './RecordProblems';

interface RecordScreenProps {
  recordId: string;
  renderScreen: (record: HandoverRecord) => ReactElement;
}

/** Reads one record from storage, and stands in for its screen until it is there. */
export function RecordScreen({ recordId, renderScreen }: RecordScreenProps): ReactElement {
  const recordList = useRecords({ recordId });
  const [record] = recordList.records;

  if (record) return renderScreen(record);
  return (
    <Screen>
      <ScrollContent>
        <RecordProblems recordList={recordList} />
        {recordList.status === 'loading' ? (
          <SkeletonList label="Loading the record" />
        ) : (
          <EmptyState icon="clipboard-outline" tone="neutral" title="This record isn’t available" />
        )}
      </ScrollContent>
    </Screen>
  );
}
