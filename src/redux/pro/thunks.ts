import { PRO_ENDED_NOTICE } from '../../domain/pro';
import type { Entitlement, PlanId } from '../../services/types';
import { syncDevice } from '../device/thunks';
import { selectSavedIds } from '../saved/selectors';
import type { AppThunk } from '../types';
import { trackEvent } from '../usage/thunks';
import { selectHasProEnded, selectIsPro } from './selectors';
import { entitlementChanged } from './slice';

/** `refused`: the store reported a purchase that the server did not accept. */
type ActivationOutcome = 'activated' | 'refused';
type PurchaseOutcome = ActivationOutcome | 'pending' | 'cancelled' | 'failed';
type RestoreOutcome = ActivationOutcome | 'nothing_to_restore' | 'failed';

/** A failed sync still activates Pro: the user has paid, and the sync is retried. */
function activateEntitlement(entitlement: Entitlement): AppThunk<Promise<ActivationOutcome>> {
  return async (dispatch, getState) => {
    dispatch(entitlementChanged(entitlement));
    await dispatch(syncDevice('forced'));
    return selectIsPro(getState()) ? 'activated' : 'refused';
  };
}

export function purchasePlan(planId: PlanId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services: { billing } }) => {
    const result = await billing.purchase(planId).catch(() => null);
    if (result === null) return 'failed';
    if (result.status !== 'purchased') return result.status;
    dispatch(trackEvent('purchase_completed'));
    const { purchaseToken, expiresAt } = result;
    return dispatch(activateEntitlement({ planId: result.planId, purchaseToken, expiresAt }));
  };
}

export function restorePurchase(): AppThunk<Promise<RestoreOutcome>> {
  return (dispatch, _getState, { services: { billing } }) =>
    billing.restore().then(
      async (entitlement) =>
        entitlement ? dispatch(activateEntitlement(entitlement)) : 'nothing_to_restore',
      () => 'failed',
    );
}

/** Asks the store. If it cannot be reached, the last known entitlement is kept. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { billing } }) => {
    const previous = getState().pro.entitlement;
    const entitlement = await billing.getEntitlement().catch(() => previous);
    // Closing the purchase sheet also triggers this refresh, and its answer predates the purchase.
    if (getState().pro.entitlement === previous) dispatch(entitlementChanged(entitlement));
  };
}

/** Tells a user who relies on alerts that they have stopped, since silence would read as no news. */
export function notifyProEnded(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { push } }) => {
    const state = getState();
    if (!selectHasProEnded(state) || selectSavedIds(state).length === 0) return;
    if ((await push.getPermission()) !== 'granted') return;
    await push.showLocal({ ...PRO_ENDED_NOTICE, target: null });
  };
}
