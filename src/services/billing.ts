import type { Billing } from './types';

/** No store is connected, so there is nothing to buy or restore. */
export const unconnectedBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) =>
    Promise.reject(new Error(`Cannot purchase planId "${planId}": no store is connected`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
  onEntitlementChange: () => () => undefined,
};
