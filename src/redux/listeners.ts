import { createListenerMiddleware, isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import { api } from '../api/api';
import type { ApiFailure } from '../api/failure';
import { selectDeviceUpdate } from './device/selectors';
import { refreshPushRegistration, syncDevice } from './device/thunks';
import { selectIsPro } from './pro/selectors';
import { hasStoredStateChanged } from './storage/layout';
import { selectIsStorageReady, storageProblemOccurred } from './storage/slice';
import { flushStorage } from './storage/thunks';
import type { AppDispatch, RootState, ThunkContext } from './types';
import { trackEvent } from './usage/thunks';

/** True once rehydration has succeeded, and from then on whenever the selected value changes. */
function hasChangedSinceRehydration(
  select: (state: RootState) => unknown,
): (action: unknown, state: RootState, previousState: RootState) => boolean {
  return (_action, state, previousState) =>
    selectIsStorageReady(state) &&
    (!selectIsStorageReady(previousState) || select(previousState) !== select(state));
}

/** The reactions to state changes that apply with or without a screen. */
export function createListeners(context: ThunkContext): Middleware {
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkContext>({
    extra: context,
  });

  listeners.startListening({
    predicate: (_action, state, previousState) =>
      selectIsStorageReady(state) && hasStoredStateChanged(state, previousState),
    effect: (_action, { dispatch }) => void dispatch(flushStorage()),
  });

  listeners.startListening({
    predicate: hasChangedSinceRehydration(selectDeviceUpdate),
    effect: (_action, { dispatch }) => void dispatch(syncDevice()),
  });

  listeners.startListening({
    predicate: hasChangedSinceRehydration(selectIsPro),
    effect: async (_action, listenerApi) => {
      const isPro = selectIsPro(listenerApi.getState());
      void listenerApi.dispatch(refreshPushRegistration());
      await context.services.backgroundTask.setEnabled(isPro);
    },
  });

  listeners.startListening({
    actionCreator: storageProblemOccurred,
    effect: (_action, { dispatch }) => dispatch(trackEvent('storage_failed')),
  });

  listeners.startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && !api.endpoints.recordEvents.matchRejected(action),
    effect: (action, { dispatch }) => {
      const { kind } = action.payload as ApiFailure;
      if (kind === 'timeout' || kind === 'server') dispatch(trackEvent('request_failed'));
    },
  });

  return listeners.middleware;
}
