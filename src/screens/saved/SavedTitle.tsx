import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { formatRelativeDateTime } from '../../domain/dates';
import { formatCount, formatNumber } from '../../domain/text';
import { useUnreadAlertCount } from '../../redux/alerts/hooks';
import { useSavedRefresh } from '../../redux/saved/hooks';
import type { SavedRow } from '../../redux/saved/selectors';
import { useToday } from '../../redux/session/hooks';
import { useProGate } from '../paywall/useProGate';

function useSubtitle(rows: SavedRow[]): string | undefined {
  const { isRefreshing, lastRefresh } = useSavedRefresh();
  const today = useToday();
  const countText = formatCount(rows.length, 'carrier');

  if (rows.length === 0) return undefined;
  if (isRefreshing) return `Re-checking ${countText}…`;
  const isEveryRowRechecked =
    lastRefresh?.failedCount === 0 &&
    rows.length <= lastRefresh.carrierCount &&
    rows.every(({ savedAt }) => savedAt <= lastRefresh.finishedAt);
  if (!isEveryRowRechecked) return countText;
  const subject = rows.length === 1 ? countText : `All ${formatNumber(rows.length)}`;
  return `${subject} re-checked ${formatRelativeDateTime(lastRefresh.finishedAt, today)}`;
}

export function SavedTitle({ rows }: { rows: SavedRow[] }): ReactElement {
  const navigation = useNavigation();
  const { runWithPro } = useProGate();
  const unreadCount = useUnreadAlertCount();
  const subtitle = useSubtitle(rows);

  return (
    <LargeTitle
      title="Saved"
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon="add"
            label="Import a list"
            onPress={() => runWithPro('import', () => navigation.navigate('ImportList'))}
          />
          <IconButton
            icon="notifications-outline"
            label={unreadCount === 0 ? 'Alerts' : `Alerts, ${unreadCount} unread`}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Alerts')}
          />
        </>
      }
    />
  );
}
