import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '../../services/types';

interface SessionState {
  /** The date in London. */
  today: string;
  isOnline: boolean;
  notificationPermission: NotificationPermission;
}

const initialState: SessionState = {
  today: '',
  isOnline: true,
  notificationPermission: 'undetermined',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    todayChanged(state, { payload }: PayloadAction<string>) {
      state.today = payload;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    notificationPermissionChanged(state, { payload }: PayloadAction<NotificationPermission>) {
      state.notificationPermission = payload;
    },
  },
});

export const { todayChanged, connectivityChanged, notificationPermissionChanged } =
  sessionSlice.actions;
