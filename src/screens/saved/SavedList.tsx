import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useListProps } from '../../components/useScrollProps';
import { filterSavedEntries, getSavedGroup, type SavedGroup } from '../../domain/savedList';
import { useAppDispatch } from '../../redux/hooks';
import { useSavedRefresh } from '../../redux/saved/hooks';
import { refreshSavedCarriers } from '../../redux/saved/refresh';
import type { SavedRow } from '../../redux/saved/selectors';
import { SPACING } from '../../theme/metrics';
import { ProEndedBanner } from '../paywall/ProEndedBanner';
import { useProGate } from '../paywall/useProGate';
import { EvidenceButtons } from './EvidenceButtons';
import { FreePlanNotice } from './FreePlanNotice';
import { listSavedItems, type SavedListItem } from './listItems';
import { RecheckStatus } from './RecheckStatus';
import { SavedCarrierRow } from './SavedCarrierRow';
import { SavedTitle } from './SavedTitle';
import { SummaryTiles } from './SummaryTiles';
import { UnreadableSaves } from './UnreadableSaves';

/** A shorter list is quicker to scan than to filter. */
const MIN_FILTERABLE_COUNT = 8;

function renderItem({ item }: ListRenderItemInfo<SavedListItem>): ReactElement {
  return item.type === 'heading' ? (
    <View style={styles.heading}>
      <SectionHeader title={item.title} />
    </View>
  ) : (
    <SavedCarrierRow row={item.row} isFirst={item.isFirst} isLast={item.isLast} />
  );
}

export function SavedList({ rows }: { rows: SavedRow[] }): ReactElement {
  const dispatch = useAppDispatch();
  const { openPaywall } = useProGate();
  const { isRefreshing } = useSavedRefresh();
  const listProps = useListProps(usePullToRefresh(recheckAll, isRefreshing));
  const [group, setGroup] = useState<SavedGroup | null>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const list = useRef<FlashListRef<SavedListItem>>(null);
  useScrollToTop(list);

  const items = useMemo(() => {
    const groupRows = rows.filter((row) => group === null || getSavedGroup(row) === group);
    return listSavedItems(filterSavedEntries(groupRows, deferredQuery));
  }, [rows, group, deferredQuery]);

  function recheckAll(): void {
    void dispatch(refreshSavedCarriers()).then((outcome) => {
      if (outcome === 'pro_required') openPaywall('recheck', recheckAll);
    });
  }

  function clearFilters(): void {
    setGroup(null);
    setQuery('');
  }

  return (
    <FlashList
      {...listProps}
      ref={list}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column>
          <SavedTitle rows={rows} />
          <ProEndedBanner />
          <UnreadableSaves />
          <RecheckStatus onRetry={recheckAll} />
          <SummaryTiles rows={rows} selectedGroup={group} onSelect={setGroup} />
          <EvidenceButtons />
          {(rows.length >= MIN_FILTERABLE_COUNT || query !== '') && (
            <SearchField
              label="Filter saved carriers"
              placeholder="Filter carriers"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="funnel-outline"
          title="No saved carrier matches"
          message="The filter looks at names, numbers, postcodes and notes."
        >
          <Button variant="secondary" label="Show all" onPress={clearFilters} />
        </EmptyState>
      }
      ListFooterComponent={
        items.length === 0 ? null : (
          <Column style={styles.footer}>
            <Footnote>Swipe left to delete a carrier.</Footnote>
            <Button
              variant="secondary"
              icon="refresh"
              label="Re-check all"
              isLoading={isRefreshing}
              onPress={recheckAll}
            />
            <FreePlanNotice savedCount={rows.length} />
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
