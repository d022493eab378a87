import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatNumber } from '../../domain/text';
import { useRecords } from '../../redux/records/hooks';
import { useSavedCarrier } from '../../redux/saved/hooks';
import { RecordProblems } from '../records/RecordProblems';
import { RecordRow } from '../records/RecordRow';
import type { CheckProps } from './CheckProps';

const MAX_VISIBLE_RECORD_COUNT = 3;

export function ResultRecords({ carrier, snapshot, query }: CheckProps): ReactElement {
  const navigation = useNavigation();
  const recordList = useRecords({ carrierId: carrier.id });
  const { records } = recordList;
  const saved = useSavedCarrier(carrier.id);

  return (
    <>
      <SectionHeader title="Your records" />
      <RecordProblems recordList={recordList} />
      <GroupedList>
        {saved && (
          <ListRow
            icon="create-outline"
            title={saved.note === '' ? 'Add a note' : 'Your note'}
            subtitle={saved.note || undefined}
            onPress={() => navigation.navigate('Note', { carrier })}
          />
        )}
        <ListRow
          icon="clipboard-outline"
          title="Record a handover"
          subtitle="Keeps what the registers say now"
          onPress={() =>
            navigation.navigate('HandoverForm', {
              subject: { kind: 'carrier', carrier, snapshot },
              query: query ?? null,
            })
          }
        />
        {records.slice(0, MAX_VISIBLE_RECORD_COUNT).map((record) => (
          <RecordRow key={record.id} record={record} hasSubject={false} />
        ))}
        {records.length > MAX_VISIBLE_RECORD_COUNT && (
          <ListRow
            title={`See all ${formatNumber(records.length)} records`}
            onPress={() => navigation.navigate('Records', { carrierId: carrier.id })}
          />
        )}
      </GroupedList>
    </>
  );
}
