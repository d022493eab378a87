import { addMonths } from 'date-fns/addMonths';

import type { Billing, DeviceServices, Entitlement, Plan, PlanId } from '../src/services/types';
import { createEmitter } from './emitter';

/** Outside the app's own keys, as a store's receipt is outside the app's data. */
const STORAGE_KEY = 'dev/entitlement';

const PLANS: Plan[] = [
  { id: 'yearly', price: '£29.99', pricePerMonth: '£2.50' },
  { id: 'monthly', price: '£3.99', pricePerMonth: null },
  { id: 'lifetime', price: '£69.99', pricePerMonth: null },
];

const PLAN_MONTH_COUNTS: Record<PlanId, number | null> = { monthly: 1, yearly: 12, lifetime: null };

export interface FakeBillingOptions {
  purchaseOutcome: 'grant' | 'pending' | 'fail' | 'cancel';
  /** `lifetime` acts as a store account that bought the lifetime plan on another install. */
  restoreOutcome: 'lifetime' | 'nothing' | 'fail';
  isStoreAvailable: boolean;
}

export interface BillingControls {
  getOptions: () => FakeBillingOptions;
  setOptions: (options: Partial<FakeBillingOptions>) => void;
  /** Grants a plan outside the Paywall, as when a pending purchase completes. */
  grant: (planId: PlanId) => Promise<void>;
  /** The store reports that the plan has ended. */
  expire: () => Promise<void>;
  /** The store still reports a plan, with a token that the server refuses. */
  expireOnServer: () => Promise<void>;
}

export function createFakeBilling({
  storage,
  clock,
  createUuid,
}: Pick<DeviceServices, 'storage' | 'clock' | 'createUuid'>): Billing & BillingControls {
  const changes = createEmitter();
  let options: FakeBillingOptions = {
    purchaseOutcome: 'grant',
    restoreOutcome: 'lifetime',
    isStoreAvailable: true,
  };

  function assertStoreAvailable(): void {
    if (!options.isStoreAvailable) throw new Error('Fake billing: isStoreAvailable is false');
  }

  async function readEntitlement(): Promise<Entitlement | null> {
    const [entry] = await storage.multiGet([STORAGE_KEY]);
    return JSON.parse(entry?.[1] ?? 'null') as Entitlement | null;
  }

  async function issueEntitlement(
    planId: PlanId,
    tokenLabel: string = planId,
  ): Promise<Entitlement> {
    const monthCount = PLAN_MONTH_COUNTS[planId];
    const entitlement = {
      planId,
      purchaseToken: `dev-${tokenLabel}-${createUuid()}`,
      expiresAt: monthCount === null ? null : addMonths(clock.now(), monthCount).toISOString(),
    };
    await storage.multiSet([[STORAGE_KEY, JSON.stringify(entitlement)]]);
    return entitlement;
  }

  return {
    getPlans: () =>
      Promise.resolve()
        .then(assertStoreAvailable)
        .then(() => PLANS),
    async purchase(planId) {
      assertStoreAvailable();
      switch (options.purchaseOutcome) {
        case 'grant':
          return { status: 'purchased', ...(await issueEntitlement(planId)) };
        case 'pending':
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          throw new Error('Fake billing: purchaseOutcome is "fail"');
      }
    },
    async restore() {
      assertStoreAvailable();
      if (options.restoreOutcome === 'fail')
        throw new Error('Fake billing: restoreOutcome is "fail"');
      return options.restoreOutcome === 'lifetime' ? issueEntitlement('lifetime') : null;
    },
    async getEntitlement() {
      assertStoreAvailable();
      return readEntitlement();
    },
    onEntitlementChange: changes.subscribe,

    getOptions: () => options,
    setOptions(changedOptions) {
      options = { ...options, ...changedOptions };
    },
    async grant(planId) {
      await issueEntitlement(planId);
      changes.emit();
    },
    async expire() {
      await storage.multiRemove([STORAGE_KEY]);
      changes.emit();
    },
    async expireOnServer() {
      await issueEntitlement('monthly', 'expired');
      changes.emit();
    },
  };
}
