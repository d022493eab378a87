import type { ReactElement } from 'react';

import { getRetryableKind } from '../../api/failure';
import { EmptyState } from '../../components/EmptyState';
import { RegulatorFallback } from '../../components/RegulatorFallback';
import { RequestFailure } from '../../components/RequestFailure';
import { ScrollContent } from '../../components/ScrollContent';
import { SlowNotice } from '../../components/SlowNotice';
import { EMPTY_SEARCH_MESSAGE } from '../../domain/sources';
import type { CarrierCheck } from '../../redux/checks/hooks';
import { ResultSkeleton } from './ResultSkeleton';

/** Result while the phone knows nothing about the carrier but its id. */
export function UnknownCarrier({ check }: { check: CarrierCheck }): ReactElement {
  const { failure, isRefreshing, recheck } = check;

  if (failure === null) {
    return (
      <ScrollContent>
        <SlowNotice />
        <ResultSkeleton />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      {failure.kind === 'not_found' ? (
        <EmptyState icon="search" tone="warning" title={EMPTY_SEARCH_MESSAGE}>
          <RegulatorFallback />
        </EmptyState>
      ) : (
        <RequestFailure
          kind={getRetryableKind(failure)}
          onRetry={recheck}
          isRetrying={isRefreshing}
          alternative={<RegulatorFallback />}
        />
      )}
    </ScrollContent>
  );
}
