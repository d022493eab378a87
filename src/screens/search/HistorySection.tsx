import { useState, type ReactElement } from 'react';

import type { Nation } from '../../api/types';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatRelativeDate, getLondonDate } from '../../domain/dates';
import { NATION_DETAILS } from '../../domain/nations';
import { useHistory } from '../../redux/history/hooks';
import type { HistoryItem } from '../../redux/history/selectors';
import { useToday } from '../../redux/session/hooks';
import { AssessedCarrierRow } from './AssessedCarrierRow';

/** Leaves room for "Recently checked" beneath. */
const COLLAPSED_ITEM_COUNT = 4;

interface HistorySectionProps {
  onRepeatSearch: (query: string, nation: Nation | null) => void;
}

/** A search with one result adds nothing to that carrier's own row. */
function omitRedundantSearches(items: HistoryItem[]): HistoryItem[] {
  const carrierIds = new Set(
    items.flatMap((item) => (item.kind === 'carrier' ? item.carrier.id : [])),
  );
  return items.filter((item) => {
    if (item.kind === 'carrier') return true;
    const { results } = item.page;
    return results.length > 1 || !results.some(({ id }) => carrierIds.has(id));
  });
}

export function HistorySection({ onRepeatSearch }: HistorySectionProps): ReactElement {
  const items = omitRedundantSearches(useHistory());
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderItem(item: HistoryItem): ReactElement {
    if (item.kind === 'carrier') {
      return <AssessedCarrierRow key={item.key} carrier={item.carrier} />;
    }
    return (
      <ListRow
        key={item.key}
        kind="action"
        icon="time-outline"
        title={item.query}
        subtitle={item.nation ? `In ${NATION_DETAILS[item.nation].name}` : undefined}
        value={formatRelativeDate(getLondonDate(item.at), today)}
        onPress={() => onRepeatSearch(item.query, item.nation)}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Your history" />
      <GroupedList>
        {items.length === 0 && (
          <ListRow
            icon="time-outline"
            title="No searches yet"
            subtitle="Type the name on the van or the number on the paperwork."
          />
        )}
        {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map(renderItem)}
        {items.length > COLLAPSED_ITEM_COUNT && (
          <ListRow
            kind="action"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            title={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </GroupedList>
    </>
  );
}
