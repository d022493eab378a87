import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { PageHeading } from '../../components/PageHeading';
import { SkeletonList } from '../../components/Skeleton';
import { ToneChip } from '../../components/ToneChip';
import { formatRelativeDateTime } from '../../domain/dates';
import { countByTone } from '../../domain/reports/auditPack';
import { formatCount, formatNumber } from '../../domain/text';
import { useSavedRefresh, useSavedRows } from '../../redux/saved/hooks';
import { useToday } from '../../redux/session/hooks';
import { RecheckStatus } from '../saved/RecheckStatus';

interface PackSummaryProps {
  isRechecking: boolean;
  unreadableCount: number;
  onRetry: () => void;
}

export function PackSummary({
  isRechecking,
  unreadableCount,
  onRetry,
}: PackSummaryProps): ReactElement {
  const rows = useSavedRows();
  const { lastRefresh } = useSavedRefresh();
  const today = useToday();
  const recheckedMessage =
    lastRefresh?.failedCount === 0
      ? `All re-checked ${formatRelativeDateTime(lastRefresh.finishedAt, today)}`
      : 'The pack gives the date of each carrier’s last check.';

  return (
    <>
      <PageHeading title={formatCount(rows.length, 'saved carrier')}>
        <AppText aria-live="polite" variant="small" color="textSecondary">
          {isRechecking ? 'Re-checking them first…' : recheckedMessage}
        </AppText>
      </PageHeading>
      <RecheckStatus onRetry={onRetry} />
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unreadableCount, 'more saved carrier')} couldn’t be read on this phone. The pack lists only their numbers.`}
        />
      )}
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
