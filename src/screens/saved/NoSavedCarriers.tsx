import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch } from '../../redux/hooks';
import { useIsPro } from '../../redux/pro/hooks';
import { useHasStorageFailed } from '../../redux/storage/hooks';
import { rehydrateState } from '../../redux/storage/thunks';
import { useProGate } from '../paywall/useProGate';

export function NoSavedCarriers(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runWithPro } = useProGate();
  const hasStorageFailed = useHasStorageFailed();
  const proLabel = useIsPro() ? undefined : 'Pro';

  if (hasStorageFailed) {
    return (
      <EmptyState
        tone="neutral"
        icon="warning-outline"
        title="Couldn’t read your saved carriers"
        message="This phone’s storage didn’t answer. Nothing has been deleted."
      >
        <Button label="Retry" icon="refresh" onPress={() => void dispatch(rehydrateState())} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="bookmark-outline"
      title="Save carriers you use to track them."
      message="Check a carrier, then tap Save. Anything that needs attention rises to the top."
    >
      <Button
        label="Find a carrier"
        icon="search"
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      />
      <GroupedList>
        <ListRow
          icon="cloud-upload-outline"
          title="Import a spreadsheet"
          value={proLabel}
          onPress={() => runWithPro('import', () => navigation.navigate('ImportList'))}
        />
        <ListRow
          icon="clipboard-outline"
          title="Handover records"
          onPress={() => navigation.navigate('Records')}
        />
        <ListRow
          icon="folder-outline"
          title="Audit pack"
          value={proLabel}
          onPress={() => runWithPro('auditPack', () => navigation.navigate('AuditPack'))}
        />
      </GroupedList>
    </EmptyState>
  );
}
