import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CheckSnapshot } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../domain/dates';
import { describeRegisterChange } from '../../domain/registerChanges';
import { joinParts } from '../../domain/text';

export function HistorySummary({ snapshot }: { snapshot: CheckSnapshot }): ReactElement {
  const navigation = useNavigation();
  const { carrier, history } = snapshot;
  const [latestChange] = history.changes;
  const summary = latestChange
    ? joinParts([
        describeRegisterChange(latestChange, carrier.nation).title,
        formatDate(latestChange.date),
      ])
    : `No changes seen since ${formatDate(history.observedSince)}`;

  return (
    <ListRow
      title="Register history"
      subtitle={summary}
      onPress={() => navigation.navigate('RegisterHistory', { carrierId: carrier.id })}
    />
  );
}
