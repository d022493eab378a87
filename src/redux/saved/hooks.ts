import { useAppSelector } from '../hooks';
import type { SavedCarrier, SavedRefresh } from '../storage/schemas';
import { selectSavedRows, type SavedRow } from './selectors';

/** Worst first. A row is a new object only when its own data has changed. */
export function useSavedRows(): SavedRow[] {
  return useAppSelector(selectSavedRows);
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
