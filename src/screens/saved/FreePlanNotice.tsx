import type { ReactElement } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { FREE_SAVED_LIMIT } from '../../domain/limits';
import { useProStatus } from '../../redux/pro/hooks';
import { useProGate } from '../paywall/useProGate';

/** Tells a free user that nothing is watching the list for them. */
export function FreePlanNotice({ savedCount }: { savedCount: number }): ReactElement | null {
  const { kind } = useProStatus();
  const { openPaywall } = useProGate();

  return kind === 'free' ? (
    <GroupedList>
      <ListRow
        icon="bookmark-outline"
        title={`${savedCount} of ${FREE_SAVED_LIMIT} free saves used`}
        subtitle="These update only when you check them. Pro checks daily and alerts you."
        onPress={() => openPaywall('upgrade')}
      />
    </GroupedList>
  ) : null;
}
