import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import type { PaywallReason } from '../../domain/pro';
import { selectIsPro } from '../../redux/pro/selectors';
import type { RootState } from '../../redux/types';

interface ProGate {
  /** Runs `action` now with Pro. Otherwise opens the Paywall, and runs it after a purchase. */
  runWithPro: (reason: PaywallReason, action: () => void) => void;
  /** For a `pro_required` outcome. `action` runs if the user comes back with Pro. */
  openPaywall: (reason: PaywallReason, action?: () => void) => void;
}

/**
 * The pending action stays in the calling component, because route params must be serialisable.
 * That component must therefore stay mounted while the Paywall is open.
 */
export function useProGate(): ProGate {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const pendingAction = useRef<() => void>(undefined);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const action = pendingAction.current;
        pendingAction.current = undefined;
        if (selectIsPro(store.getState())) action?.();
      }),
    [navigation, store],
  );

  const openPaywall = useCallback<ProGate['openPaywall']>(
    (reason, action) => {
      pendingAction.current = action;
      navigation.navigate('Paywall', { reason });
    },
    [navigation],
  );

  const runWithPro = useCallback<ProGate['runWithPro']>(
    (reason, action) => (selectIsPro(store.getState()) ? action() : openPaywall(reason, action)),
    [store, openPaywall],
  );

  return { runWithPro, openPaywall };
}
