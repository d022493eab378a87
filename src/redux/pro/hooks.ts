import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { Entitlement, Plan } from '../../services/types';
import { useAppSelector } from '../hooks';
import { selectHasProEnded, selectIsPro } from './selectors';

export function useIsPro(): boolean {
  return useAppSelector(selectIsPro);
}

export type ProStatus = { kind: 'free' | 'ended' } | { kind: 'active'; entitlement: Entitlement };

export function useProStatus(): ProStatus {
  const isPro = useIsPro();
  const hasEnded = useAppSelector(selectHasProEnded);
  const entitlement = useAppSelector((state) => state.pro.entitlement);
  if (isPro && entitlement) return { kind: 'active', entitlement };
  return { kind: hasEnded ? 'ended' : 'free' };
}

/** `loaded` with no plans means that the store sells none; `failed`, that it did not answer. */
interface PlansState {
  status: 'loading' | 'loaded' | 'failed';
  plans: Plan[];
}

const LOADING_PLANS: PlansState = { status: 'loading', plans: [] };

export function usePlans(): PlansState & { retry: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_PLANS);

  const loadPlans = useCallback(() => {
    billing.getPlans().then(
      (plans) => setState({ status: 'loaded', plans }),
      () => setState({ status: 'failed', plans: [] }),
    );
  }, [billing]);
  useEffect(loadPlans, [loadPlans]);

  return {
    ...state,
    retry() {
      setState(LOADING_PLANS);
      loadPlans();
    },
  };
}
