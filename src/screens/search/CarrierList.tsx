import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedItem } from '../../components/GroupedList';
import { useListProps } from '../../components/useScrollProps';
import type { CachedRow } from '../../redux/history/selectors';
import { SPACING } from '../../theme/metrics';
import { AssessedCarrierRow } from './AssessedCarrierRow';

interface CarrierListProps {
  rows: readonly CachedRow[];
  query: string;
  header: ReactElement;
  footer: ReactElement;
  onEndReached?: () => void;
}

export function CarrierList({
  rows,
  query,
  header,
  footer,
  onEndReached,
}: CarrierListProps): ReactElement {
  const listProps = useListProps();
  const listRef = useRef<FlashListRef<CachedRow>>(null);
  const firstCarrierId = rows[0]?.carrier.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstCarrierId]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.carrier.id}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <AssessedCarrierRow carrier={item.carrier} dates={item.dates} query={query} />
        </GroupedItem>
      )}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
