import { useAppSelector } from '../hooks';
import { selectHistoryItems, type HistoryItem } from './selectors';

/** This phone's searches and opened carriers, newest first. */
export function useHistory(): HistoryItem[] {
  return useAppSelector(selectHistoryItems);
}
