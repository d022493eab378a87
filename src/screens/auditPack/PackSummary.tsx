import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { PageHeading } from '../../components/PageHeading';
import { SkeletonList } from '../../components/Skeleton';
import { ToneChip } from '../../components/ToneChip';
import { countByTone } from '../../domain/reports/auditPack';
import { formatCount, formatNumber } from '../../domain/text';
import { useSavedRows } from '../../redux/saved/hooks';
import { RecheckStatus } from '../saved/RecheckStatus';
import { useRecheckSummary } from '../saved/useRecheckSummary';

interface PackSummaryProps {
  isRechecking: boolean;
  onRetry: () => void;
}

export function PackSummary({ isRechecking, onRetry }: PackSummaryProps): ReactElement {
  const rows = useSavedRows();
  const recheckedMessage =
    useRecheckSummary(rows) ?? 'The pack gives the date of each carrier’s last check.';

  return (
    <>
      <PageHeading title={formatCount(rows.length, 'saved carrier')}>
        <AppText aria-live="polite" variant="small" color="textSecondary">
          {isRechecking ? 'Re-checking them first…' : recheckedMessage}
        </AppText>
      </PageHeading>
      <RecheckStatus onRetry={onRetry} />
      {isRechecking ? (
        <SkeletonList label="Re-checking your carriers" rowCount={2} />
      ) : (
        <GroupedList>
          {countByTone(rows).map(({ tone, label, count }) => (
            <ListRow
              key={tone}
              title={label}
              value={<ToneChip tone={tone} label={formatNumber(count)} />}
            />
          ))}
        </GroupedList>
      )}
    </>
  );
}
