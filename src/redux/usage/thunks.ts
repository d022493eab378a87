import { api, UNTRACKED } from '../../api/api';
import type { EventName } from '../../api/types';
import { selectIsStorageReady } from '../storage/slice';
import type { AppThunk } from '../types';
import { eventsCleared, eventsCounted } from './slice';

export function trackEvent(name: EventName): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.isDiagnosticsEnabled) dispatch(eventsCounted([{ name, count: 1 }]));
  };
}

/** Sends nothing until the stored settings show that the user has not opted out. */
export function sendUsageCounts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { appInfo } }) => {
    const state = getState();
    const events = state.usage;
    if (!selectIsStorageReady(state) || events.length === 0) return;
    dispatch(eventsCleared());
    if (!state.settings.isDiagnosticsEnabled) return;
    const batch = { ...appInfo, events };
    const { error } = await dispatch(api.endpoints.recordEvents.initiate(batch, UNTRACKED));
    if (error) dispatch(eventsCounted(events));
  };
}
