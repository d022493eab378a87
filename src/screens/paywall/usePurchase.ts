import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showToast } from '../../components/AppToast';
import type { IconName } from '../../components/Icon';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useIsPro } from '../../redux/pro/hooks';
import { purchasePlan, restorePurchase } from '../../redux/pro/thunks';
import { useServices } from '../../services/ServicesContext';
import type { PlanId } from '../../services/types';

interface PurchaseNotice {
  icon: IconName;
  title: string;
  message: string;
}

const NOTICES = {
  pending: {
    icon: 'time',
    title: 'Purchase pending',
    message: 'The store is waiting for payment or approval. Pro starts as soon as that’s done.',
  },
  cancelled: {
    icon: 'information-circle',
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  failed: {
    icon: 'alert-circle',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  refused: {
    icon: 'alert-circle',
    title: 'We couldn’t confirm your purchase',
    message: 'It may have ended. If you’ve just paid, don’t buy again: try Restore in a moment.',
  },
  nothing_to_restore: {
    icon: 'information-circle',
    title: 'Nothing to restore',
    message: 'This store account has no Kerbcheck Pro. Check you’re signed in to the right one.',
  },
  restore_failed: {
    icon: 'alert-circle',
    title: 'Couldn’t restore',
    message: 'The store didn’t answer. Check your connection, then try again.',
  },
} satisfies Record<string, PurchaseNotice>;

type NoticeKind = keyof typeof NOTICES;
type Operation = 'purchase' | 'restore';

interface Purchase {
  activeOperation: Operation | null;
  /** Why the last operation did not activate Pro. */
  notice: PurchaseNotice | null;
  purchase: (planId: PlanId) => void;
  restore: () => void;
}

/** `onActivated` also fires when a pending purchase completes. */
export function usePurchase(onActivated?: () => void): Purchase {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isPro = useIsPro();
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);
  const [noticeKind, setNoticeKind] = useState<NoticeKind | null>(null);

  // Read from the store, because a tab's Paywall is unmounted while the server checks the token.
  const hasEntitlement = useAppSelector((state) => state.pro.entitlement !== null);
  const isRefused = hasEntitlement && !isPro && activeOperation === null;
  const shownKind = noticeKind ?? (isRefused ? 'refused' : null);

  // During an operation the server can still refuse the store's token.
  const isActivated = isPro && activeOperation === null;
  const wasActivated = useRef(isActivated);
  const handleActivated = useEffectEvent(() => onActivated?.());
  useEffect(() => {
    if (isActivated && !wasActivated.current) handleActivated();
    wasActivated.current = isActivated;
  }, [isActivated]);

  async function runOperation(
    operation: Operation,
    start: () => Promise<NoticeKind | 'activated'>,
  ): Promise<void> {
    setActiveOperation(operation);
    setNoticeKind(null);
    const outcome = await start();
    if (outcome === 'activated') {
      haptics.playSuccess();
      showToast({ type: 'success', message: 'Kerbcheck Pro is active.' });
    } else {
      setNoticeKind(outcome);
    }
    setActiveOperation(null);
  }

  return {
    activeOperation,
    notice: shownKind && NOTICES[shownKind],
    purchase: (planId) => void runOperation('purchase', () => dispatch(purchasePlan(planId))),
    restore: () =>
      void runOperation('restore', async () => {
        const outcome = await dispatch(restorePurchase());
        return outcome === 'failed' ? 'restore_failed' : outcome;
      }),
  };
}
