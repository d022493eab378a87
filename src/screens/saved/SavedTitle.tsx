import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { formatCount } from '../../domain/text';
import { useUnreadAlertCount } from '../../redux/alerts/hooks';
import { useSavedRefresh } from '../../redux/saved/hooks';
import type { SavedRow } from '../../redux/saved/selectors';
import { useProGate } from '../paywall/useProGate';
import { useRecheckSummary } from './useRecheckSummary';

function useSubtitle(rows: SavedRow[]): string | undefined {
  const { isRefreshing } = useSavedRefresh();
  const recheckSummary = useRecheckSummary(rows);
  const countText = formatCount(rows.length, 'carrier');

  if (rows.length === 0) return undefined;
  return isRefreshing ? `Re-checking ${countText}…` : (recheckSummary ?? countText);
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
