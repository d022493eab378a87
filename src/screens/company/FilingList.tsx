import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api';
import { getFailure, getRetryableKind } from '../../api/failure';
import type { Filing } from '../../api/types';
import { Column } from '../../components/Column';
import { FailureBanner } from '../../components/FailureBanner';
import { GroupedItem, GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { NextPageStatus } from '../../components/NextPageStatus';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { SlowNotice } from '../../components/SlowNotice';
import { useListProps } from '../../components/useScrollProps';
import { formatDate } from '../../domain/dates';
import { formatCount, joinParts } from '../../domain/text';
import { SPACING } from '../../theme/metrics';

interface FilingListProps {
  companyNumber: string;
  /** Scrolls with the list. */
  header: ReactElement;
}

/** The date, and the category unless the description names it already. */
function describeFiling({ date, description, category }: Filing): string {
  const isCategoryNamed = description.toLowerCase().includes(category.toLowerCase());
  return joinParts([formatDate(date), isCategoryNamed ? null : category]);
}

export function FilingList({ companyNumber, header }: FilingListProps): ReactElement {
  const listProps = useListProps();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    api.useListFilingsInfiniteQuery(companyNumber);
  const filings = useMemo(() => data?.pages.flatMap((page) => page.filings) ?? [], [data]);
  const totalCount = data?.pages[0]?.totalCount;
  const failure = getFailure(error);

  function loadMore(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  function retryRequest(): void {
    void (hasNextPage ? fetchNextPage() : refetch());
  }

  function renderEmptyList(): ReactElement {
    if (data) {
      return (
        <GroupedList>
          <ListRow icon="document-outline" title="Companies House lists no filings" />
        </GroupedList>
      );
    }
    if (failure) {
      return (
        <FailureBanner
          kind={getRetryableKind(failure)}
          message="The filings couldn’t be loaded. You can also read them at Companies House."
          onRetry={retryRequest}
          isRetrying={isFetching}
        />
      );
    }
    return (
      <Column>
        <SlowNotice />
        <SkeletonList label="Loading filings" />
      </Column>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={filings}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === filings.length - 1}>
          <ListRow title={item.description} subtitle={describeFiling(item)} />
        </GroupedItem>
      )}
      onEndReached={loadMore}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          <SectionHeader
            title="Filings"
            trailing={totalCount ? `${formatCount(totalCount, 'filing')}, newest first` : null}
          />
        </Column>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        data && <NextPageStatus failure={failure} isFetching={isFetching} onRetry={retryRequest} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
