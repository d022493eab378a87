import { createSelector } from '@reduxjs/toolkit';

import { api, UNTRACKED } from '../../api/api';
import type { AppThunk, RootState } from '../types';
import { saveCarriers, type SaveOutcome } from './thunks';

/** The saves whose stored value is damaged, and that have not been saved again since. */
export const selectUnreadableSavedIds = createSelector(
  [(state: RootState) => state.saved.unreadableIds, (state: RootState) => state.saved.byId],
  (unreadableIds, savedById) => unreadableIds.filter((id) => !(id in savedById)),
);

/** Saves the damaged carriers again from the server's data. Their notes cannot be recovered. */
export function recoverUnreadableSaves(): AppThunk<Promise<SaveOutcome | 'failed' | 'not_found'>> {
  return async (dispatch, getState) => {
    const carrierIds = selectUnreadableSavedIds(getState());
    const { data } = await dispatch(api.endpoints.listSnapshots.initiate(carrierIds, UNTRACKED));
    if (!data) return 'failed';
    return data.snapshots.length === 0 ? 'not_found' : dispatch(saveCarriers(data.snapshots));
  };
}
