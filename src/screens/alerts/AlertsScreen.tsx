import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRetryableKind } from '../../api/failure';
import { Column } from '../../components/Column';
import { FailureBanner } from '../../components/FailureBanner';
import { GroupedItem } from '../../components/GroupedList';
import { RequestFailure } from '../../components/RequestFailure';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { SlowNotice } from '../../components/SlowNotice';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useListProps } from '../../components/useScrollProps';
import { useAlertInbox } from '../../redux/alerts/hooks';
import { useIsPro } from '../../redux/pro/hooks';
import { SPACING } from '../../theme/metrics';
import { ProEndedBanner } from '../paywall/ProEndedBanner';
import { AlertRow } from './AlertRow';
import { NoAlerts } from './NoAlerts';
import { NotificationPrompt } from './NotificationPrompt';
import { UnreadSummary } from './UnreadSummary';

export function AlertsScreen(): ReactElement {
  const isPro = useIsPro();
  const { alerts, isRefreshing, failure, refresh } = useAlertInbox();
  const listProps = useListProps(usePullToRefresh(refresh, isRefreshing));
  const retryProps = failure && {
    kind: getRetryableKind(failure),
    isRetrying: isRefreshing,
    onRetry: refresh,
  };

  // An inbox that could not be fetched must not read as "No alerts".
  function renderEmptyInbox(): ReactElement {
    if (retryProps) return <RequestFailure {...retryProps} />;
    return isRefreshing ? <SkeletonList label="Loading alerts" /> : <NoAlerts />;
  }

  return (
    <Screen>
      <FlashList
        {...listProps}
        data={alerts}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === alerts.length - 1}>
            <AlertRow alert={item} />
          </GroupedItem>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {isPro ? <NotificationPrompt /> : <ProEndedBanner />}
            {retryProps && alerts.length > 0 && (
              <FailureBanner {...retryProps} message="There may be newer alerts than these." />
            )}
            {isRefreshing && !failure && <SlowNotice />}
            {alerts.length > 0 && <UnreadSummary alerts={alerts} />}
          </Column>
        }
        ListEmptyComponent={renderEmptyInbox()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
});
