import type { Tone } from '../../domain/tone';
import { useAppSelector } from '../hooks';
import type { SavedCarrier, SavedRefresh } from '../storage/schemas';
import { selectSavedRows, selectSavedToneCounts, type SavedRow } from './selectors';

/** Worst first. A row is a new object only when its own data has changed. */
export function useSavedRows(): SavedRow[] {
  return useAppSelector(selectSavedRows);
}

export function useSavedToneCounts(): Record<Tone, number> {
  return useAppSelector(selectSavedToneCounts);
}

/** Undefined if the carrier is not saved. */
export function useSavedCarrier(carrierId: string): SavedCarrier | undefined {
  return useAppSelector((state) => state.saved.byId[carrierId]);
}

export function useSavedRefresh(): { isRefreshing: boolean; lastRefresh: SavedRefresh } {
  const isRefreshing = useAppSelector((state) => state.saved.isRefreshing);
  const lastRefresh = useAppSelector((state) => state.saved.lastRefresh);
  return { isRefreshing, lastRefresh };
}
