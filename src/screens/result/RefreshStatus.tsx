import type { ReactElement } from 'react';

import { getRetryableKind } from '../../api/failure';
import { FailureBanner } from '../../components/FailureBanner';
import { SlowNotice } from '../../components/SlowNotice';
import { formatDateTime } from '../../domain/dates';
import type { CarrierCheck } from '../../redux/checks/hooks';

/** Says that a refresh is slow, or that it failed and how old the signals on screen are. */
export function RefreshStatus({ check }: { check: CarrierCheck }): ReactElement | null {
  const { failure, snapshot, isRefreshing, recheck } = check;

  // The headline already reports a carrier that the server no longer knows.
  if (failure === null || failure.kind === 'not_found') {
    return isRefreshing ? <SlowNotice /> : null;
  }
  return (
    <FailureBanner
      kind={getRetryableKind(failure)}
      message={
        snapshot
          ? `Showing your last check, as of ${formatDateTime(snapshot.takenAt)}.`
          : 'Showing the register entry only.'
      }
      onRetry={recheck}
      isRetrying={isRefreshing}
    />
  );
}
