import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Carrier } from '../../api/types';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { useSavedCarrier } from '../../redux/saved/hooks';

/** Renders nothing unless the carrier is saved. */
export function SavedNote({ carrier }: { carrier: Carrier }): ReactElement | null {
  const navigation = useNavigation();
  const saved = useSavedCarrier(carrier.id);

  return saved ? (
    <GroupedList>
      <ListRow
        icon="create-outline"
        title={saved.note === '' ? 'Add a note' : 'Your note'}
        subtitle={saved.note || undefined}
        onPress={() => navigation.navigate('Note', { carrier })}
      />
    </GroupedList>
  ) : null;
}
