import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { GroupedItem } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SkeletonList } from '../../components/Skeleton';
import { useListProps } from '../../components/useScrollProps';
import { filterRecords } from '../../domain/handover';
import { formatCount } from '../../domain/text';
import type { RootScreenProps } from '../../navigation/types';
import { useRecords } from '../../redux/records/hooks';
import { SPACING } from '../../theme/metrics';
import { RecordProblems } from './RecordProblems';
import { RecordRow } from './RecordRow';

export function RecordsScreen({ route, navigation }: RootScreenProps<'Records'>): ReactElement {
  const recordList = useRecords({ carrierId: route.params?.carrierId });
  const listProps = useListProps();
  const [filter, setFilter] = useState('');
  const { status, records, unreadableCount } = recordList;
  const visibleRecords = filterRecords(records, filter);

  if (records.length === 0) {
    return (
      <Screen>
        <ScrollContent>
          <RecordProblems recordList={recordList} />
          {status === 'loading' && <SkeletonList label="Loading your records" />}
          {status === 'loaded' && unreadableCount === 0 && (
            <EmptyState
              icon="clipboard-outline"
              title="No handovers recorded yet"
              message="Check a carrier, then tap Record a handover. The record keeps what the registers said that day."
            >
              <Button
                label="Check a carrier"
                onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
              />
            </EmptyState>
          )}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <Column style={styles.header}>
        <SearchField
          label="Filter records"
          placeholder="Filter records"
          value={filter}
          onChangeText={setFilter}
        />
      </Column>
      <FlashList
        {...listProps}
        data={visibleRecords}
        keyExtractor={(record) => record.id}
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === visibleRecords.length - 1}>
            <RecordRow hasSubject record={item} />
          </GroupedItem>
        )}
        ListHeaderComponent={
          <Column style={styles.listHeader}>
            <RecordProblems recordList={recordList} />
            <Footnote>
              {formatCount(visibleRecords.length, 'record')} · Each shows what the registers said on
              its day
            </Footnote>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No record matches"
            message="Try part of a name, a vehicle registration, a job or a month such as Jan 2027."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  listHeader: { paddingBottom: SPACING.md },
});
