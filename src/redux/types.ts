import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { ApiContext } from '../api/baseQuery';
import type { Services } from '../services/types';
import type { rootReducer } from './rootReducer';
import type { Persistence } from './storage/persistence';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkContext extends ApiContext {
  services: Services;
  persistence: Persistence;
  /** Each one serialises a job that the screens, the lifecycle and the background task all start. */
  mutexes: Record<'rehydration' | 'device' | 'alerts' | 'saved' | 'records', Mutex>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
