import type { ReactElement } from 'react';

import { api } from '../../api/api';
import { getFailure, getRetryableKind } from '../../api/failure';
import type { SourceId } from '../../api/types';
import { AppText } from '../../components/AppText';
import { FailureBanner } from '../../components/FailureBanner';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SlowNotice } from '../../components/SlowNotice';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { NATIONS } from '../../domain/nations';
import {
  DISCLAIMER,
  ENVIRONMENT_AGENCY_ATTRIBUTION,
  INDEPENDENCE_STATEMENT,
} from '../../domain/sources';
import { SourceCard } from './SourceCard';

const SOURCE_IDS: SourceId[] = [...NATIONS, 'enforcement', 'companies'];

export function DataSourcesScreen(): ReactElement {
  const { data, error, isFetching, refetch } = api.useGetHealthQuery();
  const failure = getFailure(error);
  const retry = (): void => void refetch();
  const refreshOptions = usePullToRefresh(retry, isFetching);

  return (
    <Screen>
      <ScrollContent {...refreshOptions}>
        <AppText variant="small" color="textSecondary">
          We work from copies of the public registers, so a change made since the date shown won’t
          appear yet. {INDEPENDENCE_STATEMENT}
        </AppText>
        {failure ? (
          <FailureBanner
            kind={getRetryableKind(failure)}
            message="The latest dates couldn’t be loaded."
            onRetry={retry}
            isRetrying={isFetching}
          />
        ) : (
          isFetching && <SlowNotice />
        )}
        {SOURCE_IDS.map((sourceId) => (
          <SourceCard
            key={sourceId}
            sourceId={sourceId}
            health={data?.sources.find(({ source }) => source === sourceId)}
            isLoading={isFetching && data === undefined}
          />
        ))}
        <Footnote>
          {ENVIRONMENT_AGENCY_ATTRIBUTION}. {DISCLAIMER}
        </Footnote>
      </ScrollContent>
    </Screen>
  );
}
