export type Verification =
  /** `expiresAt` is null for a lifetime purchase. */
  | { outcome: 'valid'; expiresAt: Date | null }
  | { outcome: 'invalid' }
  | { outcome: 'unavailable' };

/** Asks the app store whether a purchase token grants Pro. */
export interface EntitlementVerifier {
  /** Never rejects: a timeout or a store error is `unavailable`. */
  verifyPurchase(purchaseToken: string): Promise<Verification>;
}

/** No store is connected, so no token is valid. */
export const rejectingVerifier: EntitlementVerifier = {
  verifyPurchase: () => Promise.resolve({ outcome: 'invalid' }),
};
