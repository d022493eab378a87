import { createSelector } from '@reduxjs/toolkit';
import { union } from 'es-toolkit/array';

import type { DeviceUpdate } from '../../api/types';
import type { RootState } from '../types';

/** The body of PUT /device for the current state. */
export const selectDeviceUpdate = createSelector(
  [
    (state: RootState) => state.device.stored?.pushToken ?? null,
    (state: RootState) => state.settings.leadDays,
    (state: RootState) => state.pro.entitlement?.purchaseToken ?? null,
    (state: RootState) => state.saved.byId,
    (state: RootState) => state.saved.unreadableIds,
  ],
  (pushToken, leadDays, purchaseToken, savedById, unreadableIds): DeviceUpdate => ({
    pushToken,
    leadDays,
    isPro: purchaseToken !== null,
    purchaseToken,
    watchlist: union(Object.keys(savedById), unreadableIds),
  }),
);
