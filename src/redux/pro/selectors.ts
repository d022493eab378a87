import { FREE_SAVED_LIMIT } from '../../domain/limits';
import { selectSavedIds } from '../saved/selectors';
import type { RootState } from '../types';

/** The store's entitlement is trusted until the server refuses it, so a purchase works at once and offline. */
export function selectIsPro({ pro: { entitlement, refusedToken } }: RootState): boolean {
  return entitlement !== null && entitlement.purchaseToken !== refusedToken;
}

/** Only Pro can exceed the free limit, so a long list counts even if the server never confirmed it. */
export function selectHasProEnded(state: RootState): boolean {
  const hasHadPro = state.pro.hasEverBeenPro || selectSavedIds(state).length > FREE_SAVED_LIMIT;
  return hasHadPro && !selectIsPro(state);
}
