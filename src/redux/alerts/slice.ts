import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit/array';

import { api } from '../../api/api';
import type { AlertsState } from '../storage/schemas';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

const initialState: AlertsState = { inbox: [], pendingReadIds: [], notifiedIds: [] };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    /** An id need not be in the inbox yet: a tapped push can arrive before the next fetch. */
    alertsRead(state, { payload: alertIds }: PayloadAction<string[]>) {
      state.pendingReadIds = union(state.pendingReadIds, alertIds);
      for (const alert of state.inbox) alert.read ||= alertIds.includes(alert.id);
    },
    alertsNotified(state, { payload: alertIds }: PayloadAction<string[]>) {
      state.notifiedIds.push(...alertIds);
    },
  },
  extraReducers: (builder) => {
    const { listAlerts, markAlertsRead } = api.endpoints;
    builder
      .addCase(stateRehydrated, (state, { payload }) => payload.alerts ?? state)
      .addCase(deviceDataDeleted, () => initialState)
      .addMatcher(listAlerts.matchFulfilled, (state, { payload: { alerts } }) => {
        const pendingReadIds = new Set(state.pendingReadIds);
        const alertIds = new Set(alerts.map((alert) => alert.id));
        state.inbox = alerts.map((alert) => ({
          ...alert,
          read: alert.read || pendingReadIds.has(alert.id),
        }));
        state.notifiedIds = state.notifiedIds.filter((id) => alertIds.has(id));
      })
      .addMatcher(markAlertsRead.matchFulfilled, (state, { meta }) => {
        const confirmedIds = new Set(meta.arg.originalArgs);
        state.pendingReadIds = state.pendingReadIds.filter((id) => !confirmedIds.has(id));
      });
  },
});

export const { alertsRead, alertsNotified } = alertsSlice.actions;
