import { addDays } from 'date-fns';
import type { Clock } from '../src/clock.ts';
import type { EntitlementVerifier, Verification } from '../src/devices/entitlementVerifier.ts';

const SUBSCRIPTION_DAY_COUNT = 32;

function verifyDevToken(purchaseToken: string, now: Date): Verification {
  if (!purchaseToken.startsWith('dev-') || purchaseToken.startsWith('dev-expired')) {
    return { outcome: 'invalid' };
  }
  const isLifetime = purchaseToken.startsWith('dev-lifetime');
  return { outcome: 'valid', expiresAt: isLifetime ? null : addDays(now, SUBSCRIPTION_DAY_COUNT) };
}

/** Accepts tokens that start with `dev-`, but not with `dev-expired`. Subscriptions always renew. */
export function createFakeEntitlementVerifier(clock: Clock): EntitlementVerifier {
  return {
    verifyPurchase: (purchaseToken) => Promise.resolve(verifyDevToken(purchaseToken, clock.now())),
  };
}
