import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { SlowNotice } from '../../components/SlowNotice';
import { formatRelativeDateTime } from '../../domain/dates';
import { formatCount, formatNumber } from '../../domain/text';
import { useSavedRefresh } from '../../redux/saved/hooks';
import { useIsOnline, useToday } from '../../redux/session/hooks';

/** Says why the list may be out of date, so that silence never passes for good news. */
export function RecheckStatus({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { isRefreshing, lastRefresh } = useSavedRefresh();
  const isOnline = useIsOnline();
  const today = useToday();

  if (lastRefresh && lastRefresh.failedCount > 0) {
    const { failedCount, carrierCount, finishedAt } = lastRefresh;
    const cause = isOnline
      ? `Tried ${formatRelativeDateTime(finishedAt, today)}`
      : 'You’re offline';
    return (
      <Banner
        tone="warning"
        title={`${formatNumber(failedCount)} of ${formatCount(carrierCount, 're-check')} failed`}
        message={`${cause}. What you see may be out of date.`}
        action={{ label: 'Retry', onPress: onRetry, isLoading: isRefreshing }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Showing each carrier’s last check."
      />
    );
  }
  return isRefreshing ? <SlowNotice /> : null;
}
