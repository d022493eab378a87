import { combineSlices } from '@reduxjs/toolkit';

import { api } from '../api/api';
import { alertsSlice } from './alerts/slice';
import { checksSlice } from './checks/slice';
import { deviceSlice } from './device/slice';
import { historySlice } from './history/slice';
import { proSlice } from './pro/slice';
import { recordsSlice } from './records/slice';
import { savedSlice } from './saved/slice';
import { sessionSlice } from './session/slice';
import { settingsSlice } from './settings/slice';
import { storageSlice } from './storage/slice';
import { usageSlice } from './usage/slice';

export const rootReducer = combineSlices(
  api,
  alertsSlice,
  checksSlice,
  deviceSlice,
  historySlice,
  proSlice,
  recordsSlice,
  savedSlice,
  sessionSlice,
  settingsSlice,
  storageSlice,
  usageSlice,
);
