import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { api } from '../../api/api';
import { getFailure, getRetryableKind } from '../../api/failure';
import { FailureBanner } from '../../components/FailureBanner';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { AssessedCarrierRow } from './AssessedCarrierRow';

export function RecentSection(): ReactElement {
  const [fetchRecent, { data, error, isFetching }] = api.useLazyListRecentQuery();
  const failure = getFailure(error);
  const refresh = useCallback(() => void fetchRecent(), [fetchRecent]);
  useFocusEffect(refresh);

  function renderContent(): ReactElement {
    if (data) {
      return (
        <GroupedList>
          {data.carriers.length === 0 && (
            <ListRow
              icon="people-outline"
              title="No checks yet"
              subtitle="Carriers that people check appear here."
            />
          )}
          {data.carriers.map((carrier) => (
            <AssessedCarrierRow key={carrier.id} carrier={carrier} />
          ))}
        </GroupedList>
      );
    }
    if (failure) {
      return (
        <FailureBanner
          kind={getRetryableKind(failure)}
          message="Recent checks couldn’t be loaded."
          onRetry={refresh}
          isRetrying={isFetching}
        />
      );
    }
    return <SkeletonList label="Loading recent checks" rowCount={2} />;
  }

  return (
    <>
      <SectionHeader title="Recently checked" trailing="by all users, last 24 hours" />
      {renderContent()}
    </>
  );
}
