import type { ReactElement } from 'react';

import { getRetryableKind, type ApiFailure } from '../../api/failure';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { FailureBanner } from '../../components/FailureBanner';
import { RequestFailure } from '../../components/RequestFailure';
import { Skeleton } from '../../components/Skeleton';
import { SlowNotice } from '../../components/SlowNotice';
import { useIsOnline } from '../../redux/session/hooks';
import { PLOT_HEIGHT } from './charts/useAxes';
import { FigureTilesSkeleton } from './FigureTiles';

interface RequestStatusProps {
  failure: ApiFailure | null;
  hasData: boolean;
  isFetching: boolean;
  onRetry: () => void;
}

/** A notice above the figures, or what stands in for them until they have loaded. */
export function RequestStatus({
  failure,
  hasData,
  isFetching,
  onRetry,
}: RequestStatusProps): ReactElement {
  const isOnline = useIsOnline();
  const failureKind = isOnline ? failure && getRetryableKind(failure) : 'offline';

  if (failureKind !== null) {
    const failureProps = { kind: failureKind, isRetrying: isFetching, onRetry };
    return hasData ? (
      <FailureBanner message="Showing the figures you last loaded." {...failureProps} />
    ) : (
      <RequestFailure {...failureProps} />
    );
  }
  return (
    <>
      {isFetching && <SlowNotice />}
      {!hasData && <StatisticsSkeleton />}
    </>
  );
}

function StatisticsSkeleton(): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading statistics">
      <FigureTilesSkeleton />
      <Skeleton width="80%" height={12} />
      {['first', 'second'].map((key) => (
        <Card key={key}>
          <Skeleton width="45%" />
          <Skeleton height={PLOT_HEIGHT} />
          <Skeleton width="70%" height={12} />
        </Card>
      ))}
    </Column>
  );
}
