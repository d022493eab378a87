import { formatRelativeDateTime } from '../../domain/dates';
import { formatCount, formatNumber } from '../../domain/text';
import { useSavedRefresh } from '../../redux/saved/hooks';
import type { SavedRow } from '../../redux/saved/selectors';
import { useToday } from '../../redux/session/hooks';

/** "All 24 re-checked today at 06:10". Null unless the last re-check covered each of `rows`. */
export function useRecheckSummary(rows: SavedRow[]): string | null {
  const { lastRefresh } = useSavedRefresh();
  const today = useToday();
  const isEveryRowRechecked =
    lastRefresh?.failedCount === 0 &&
    rows.length <= lastRefresh.carrierCount &&
    rows.every(({ savedAt }) => savedAt <= lastRefresh.finishedAt);

  if (!isEveryRowRechecked) return null;
  const subject =
    rows.length === 1 ? formatCount(1, 'carrier') : `All ${formatNumber(rows.length)}`;
  return `${subject} re-checked ${formatRelativeDateTime(lastRefresh.finishedAt, today)}`;
}
