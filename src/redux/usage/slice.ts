import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { EventBatch, EventName } from '../../api/types';
import { diagnosticsToggled } from '../settings/slice';
import { deviceDataDeleted } from '../storage/slice';

/** The limit of POST /events. */
const MAX_EVENT_COUNT = 1000;

/** Counts that have not been sent. They are kept in memory only. */
const initialState: EventBatch['events'] = [];

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    eventsCounted(state, { payload }: PayloadAction<{ name: EventName; count: number }[]>) {
      for (const { name, count } of payload) {
        const event = state.find((candidate) => candidate.name === name);
        if (event) event.count = Math.min(event.count + count, MAX_EVENT_COUNT);
        else state.push({ name, count });
      }
    },
    eventsCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(diagnosticsToggled, deviceDataDeleted), () => initialState);
  },
});

export const { eventsCounted, eventsCleared } = usageSlice.actions;
