import { uniqBy } from 'es-toolkit/array';

import type { Carrier } from '../../api/types';
import { FREE_SAVED_LIMIT, PRO_SAVED_LIMIT } from '../../domain/limits';
import { selectIsPro } from '../pro/selectors';
import type { SavedCarrier } from '../storage/schemas';
import { flushStorage, rehydrateState } from '../storage/thunks';
import type { AppThunk } from '../types';
import { trackEvent } from '../usage/thunks';
import { refreshOutdatedSnapshots } from './refresh';
import { selectSavedIds } from './selectors';
import { carriersRemoved, carriersSaved, noteChanged, truncateNote } from './slice';

/** `storage_failed` has already been reported to the user. Only `saved` changes the list. */
export type SaveOutcome = 'saved' | 'pro_required' | 'limit_reached' | 'storage_failed';

/** Saves all of `entries` or none. A carrier that is already saved keeps its date and any note. */
export function saveCarriers(
  entries: { carrier: Carrier; note?: string | null }[],
): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { services: { clock } }) => {
    if (!(await dispatch(rehydrateState()))) return 'storage_failed';
    const state = getState();
    const savedAt = clock.now().toISOString();
    const saves = uniqBy(entries, ({ carrier }) => carrier.id).map(({ carrier, note }) => ({
      carrier,
      savedAt,
      note: truncateNote(note ?? ''),
    }));
    const newSaves = saves.filter(({ carrier }) => !(carrier.id in state.saved.byId));
    const totalCount = selectSavedIds(state).length + newSaves.length;
    if (newSaves.length > 0) {
      if (totalCount > FREE_SAVED_LIMIT && !selectIsPro(state)) return 'pro_required';
      if (totalCount > PRO_SAVED_LIMIT) return 'limit_reached';
    }

    dispatch(carriersSaved(newSaves));
    if (!(await dispatch(flushStorage()))) {
      dispatch(carriersRemoved(newSaves.map(({ carrier }) => carrier.id)));
      return 'storage_failed';
    }
    const addedNotes = saves.flatMap(({ carrier, note }) => {
      const saved = state.saved.byId[carrier.id];
      return saved?.note === '' && note !== '' ? [{ ...saved, note }] : [];
    });
    dispatch(carriersSaved(addedNotes));
    dispatch(trackEvent('carrier_saved'));
    void dispatch(refreshOutdatedSnapshots());
    return 'saved';
  };
}

/** Returns what `undoRemoveCarrier` needs, or undefined if the carrier was not saved. */
export function removeCarrier(carrierId: string): AppThunk<SavedCarrier | undefined> {
  return (dispatch, getState) => {
    const removed = getState().saved.byId[carrierId];
    dispatch(carriersRemoved([carrierId]));
    return removed;
  };
}

/** Ignores the free limit, so a list that is kept after Pro has ended can be put back as it was. */
export function undoRemoveCarrier(removed: SavedCarrier): AppThunk {
  return (dispatch) => {
    dispatch(carriersSaved([removed]));
  };
}

/** Resolves to whether the note reached storage. */
export function saveNote(carrierId: string, note: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    if (!(await dispatch(rehydrateState()))) return false;
    dispatch(noteChanged({ carrierId, note }));
    return dispatch(flushStorage());
  };
}
