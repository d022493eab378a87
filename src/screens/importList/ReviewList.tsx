import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit/math';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FilterChips } from '../../components/FilterChips';
import { Footnote } from '../../components/Footnote';
import { GroupedItem } from '../../components/GroupedList';
import { PageHeading } from '../../components/PageHeading';
import { SectionHeader } from '../../components/SectionHeader';
import { useListProps } from '../../components/useScrollProps';
import {
  describeUnsearchedNations,
  REVIEW_GROUPS,
  type ReviewGroup,
  type ReviewRow,
  type Selection,
} from '../../domain/importReview';
import type { RegisterDates } from '../../domain/sources';
import { formatCount, formatNumber, joinParts } from '../../domain/text';
import { SPACING } from '../../theme/metrics';
import { ReviewRowView } from './ReviewRowView';

interface Section {
  group: ReviewGroup;
  rows: ReviewRow[];
}

type ListItem =
  | ({ kind: 'header' } & Section)
  | { kind: 'row'; row: ReviewRow; isFirst: boolean; isLast: boolean };

interface ReviewListProps {
  rows: ReviewRow[];
  dates: RegisterDates;
  selection: Selection;
  onToggle: (rowNumber: number, carrierId: string) => void;
  onChangeList: () => void;
}

function listSections(rows: ReviewRow[]): Section[] {
  return (Object.keys(REVIEW_GROUPS) as ReviewGroup[])
    .map((group) => ({ group, rows: rows.filter((row) => row.group === group) }))
    .filter((section) => section.rows.length > 0);
}

function listItems({ group, rows }: Section): ListItem[] {
  return [
    { kind: 'header', group, rows },
    ...rows.map((row, index): ListItem => ({
      kind: 'row',
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/** The chips that hold the same counts scroll out of view. */
function summariseSections(sections: Section[]): string {
  const countRows = (...groups: ReviewGroup[]): number =>
    sumBy(sections, ({ group, rows }) => (groups.includes(group) ? rows.length : 0));
  const unmatchedCount = countRows('name_mismatch', 'ambiguous', 'not_found');
  return joinParts([
    `${formatNumber(countRows('matched', 'already_saved', 'duplicate'))} matched`,
    unmatchedCount > 0 && `${formatCount(unmatchedCount, 'needs', 'need')} a look`,
  ]);
}

export function ReviewList({
  rows,
  dates,
  selection,
  onToggle,
  onChangeList,
}: ReviewListProps): ReactElement {
  const listProps = useListProps();
  const [visibleGroup, setVisibleGroup] = useState<ReviewGroup | null>(null);
  const sections = useMemo(() => listSections(rows), [rows]);
  const items = useMemo(
    () => sections.filter(({ group }) => group === (visibleGroup ?? group)).flatMap(listItems),
    [sections, visibleGroup],
  );
  const unsearchedMessage = describeUnsearchedNations(dates);
  const groupOptions = sections.map((section) => ({
    value: section.group,
    label: `${REVIEW_GROUPS[section.group].title} (${formatNumber(section.rows.length)})`,
  }));

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'header') {
      const { title, explanation } = REVIEW_GROUPS[item.group];
      return (
        <Column gap="xxs" style={styles.groupHeader}>
          <SectionHeader title={title} trailing={formatCount(item.rows.length, 'row')} />
          <Footnote>{explanation}</Footnote>
        </Column>
      );
    }
    return (
      <GroupedItem isFirst={item.isFirst} isLast={item.isLast}>
        <ReviewRowView
          row={item.row}
          dates={dates}
          selectedIds={selection[item.row.rowNumber]}
          onToggle={onToggle}
        />
      </GroupedItem>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={(item) => (item.kind === 'header' ? item.group : String(item.row.rowNumber))}
      getItemType={(item) => (item.kind === 'header' ? item.kind : item.row.group)}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="sm">
          <View style={styles.summary}>
            <View style={styles.heading}>
              <PageHeading title={`${formatCount(rows.length, 'row')} read`}>
                <AppText variant="small" color="textSecondary">
                  {summariseSections(sections)}
                </AppText>
              </PageHeading>
            </View>
            <Button variant="plain" label="Change list" onPress={onChangeList} />
          </View>
          {unsearchedMessage !== null && <Banner tone="warning" message={unsearchedMessage} />}
          {sections.length > 1 && (
            <FilterChips
              label="Show rows"
              options={[{ value: null, label: 'All' }, ...groupOptions]}
              selectedValue={visibleGroup}
              onSelect={setVisibleGroup}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: { flexShrink: 1 },
  groupHeader: { paddingVertical: SPACING.sm },
});
