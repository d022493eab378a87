import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { HandoverRecord } from '../../domain/records';
import type { RecordReference } from '../storage/keys';
import { deviceDataDeleted, stateRehydrated } from '../storage/slice';

interface RecordsState {
  /** Every stored record. Rehydration takes these from the keys, and reads no record. */
  references: RecordReference[];
  /** The records that have been read. Null marks one whose stored value is damaged. */
  byId: Record<string, HandoverRecord | null>;
}

const initialState: RecordsState = { references: [], byId: {} };

export function getRecordReference({ id, subject }: HandoverRecord): RecordReference {
  return { id, carrierId: subject.kind === 'carrier' ? subject.carrier.id : null };
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordAdded(state, { payload: record }: PayloadAction<HandoverRecord>) {
      state.references.push(getRecordReference(record));
      state.byId[record.id] = record;
    },
    recordsLoaded(state, { payload }: PayloadAction<RecordsState['byId']>) {
      Object.assign(state.byId, payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(stateRehydrated, (state, { payload }) => {
        state.references = payload.recordReferences;
      })
      .addCase(deviceDataDeleted, () => initialState);
  },
});

export const { recordAdded, recordsLoaded } = recordsSlice.actions;
