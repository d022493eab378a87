import type { RootState } from '../types';

/** The store's word stands until the server refuses it, so a purchase works at once and offline. */
export function selectIsPro({ pro: { entitlement, refusedToken } }: RootState): boolean {
  return entitlement !== null && entitlement.purchaseToken !== refusedToken;
}
