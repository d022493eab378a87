import type { SignalResult } from './types';

/** The card of a source that only a snapshot can answer, while there is none. */
export function createNotCheckedResult(isLoading: boolean): SignalResult {
  return isLoading
    ? { tone: 'neutral', title: 'Checking…', isPending: true }
    : { tone: 'neutral', title: 'Not checked', detail: 'Re-check when you have a connection' };
}
