import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit/array';

import type { Carrier, CheckSnapshot } from '../../api/types';
import { assessCarrier, type Assessment } from '../../domain/assessment';
import type { Check, SavedCarrier } from '../storage/schemas';
import type { RootState } from '../types';

export interface SavedRow {
  carrier: Carrier;
  snapshot: CheckSnapshot | null;
  assessment: Assessment;
  savedAt: string;
  note: string;
}

/** A row keeps its identity until its own data changes, so a memoised component can skip it. */
const getSavedRow = weakMapMemoize(
  (saved: SavedCarrier, check: Check | undefined, today: string, leadDays: number): SavedRow => {
    const { carrier, snapshot } = check ?? { carrier: saved.carrier, snapshot: null };
    const assessment = assessCarrier({ carrier, snapshot, today, leadDays });
    return { ...saved, carrier, snapshot, assessment };
  },
);

function getUrgentExpiryDate({ assessment, carrier }: SavedRow): string {
  return assessment.chips[0]?.tone === 'warning' ? (carrier.expiryDate ?? '') : '';
}

/** Worst first. Within a rank, the first to expire among those expiring, then by name. */
export const selectSavedRows = createSelector(
  [
    (state: RootState) => state.saved.byId,
    (state: RootState) => state.checks,
    (state: RootState) => state.session.today,
    (state: RootState) => state.settings.leadDays,
  ],
  (savedById, checks, today, leadDays): SavedRow[] =>
    sortBy(
      Object.entries(savedById).map(([id, saved]) =>
        getSavedRow(saved, checks[id], today, leadDays),
      ),
      [
        (row) => row.assessment.severityRank,
        getUrgentExpiryDate,
        (row) => row.carrier.name.toLowerCase(),
      ],
    ),
);

export const selectSavedIds = createSelector([(state: RootState) => state.saved.byId], (byId) =>
  Object.keys(byId),
);
