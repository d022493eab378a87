import type { ReactElement } from 'react';

import { showToast } from '../../components/AppToast';
import { Banner } from '../../components/Banner';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDate, getLondonDate } from '../../domain/dates';
import { FREE_SAVED_LIMIT } from '../../domain/limits';
import { joinParts } from '../../domain/text';
import { useProStatus, type ProStatus } from '../../redux/pro/hooks';
import { useServices } from '../../services/ServicesContext';
import { PLAN_DETAILS } from '../paywall/plans';
import { useProGate } from '../paywall/useProGate';
import { usePurchase } from '../paywall/usePurchase';

function describeStatus(status: ProStatus): { title: string; subtitle: string } {
  switch (status.kind) {
    case 'free':
      return { title: 'Free plan', subtitle: `Search, and save ${FREE_SAVED_LIMIT} carriers` };
    case 'ended':
      return { title: 'Pro has ended', subtitle: 'Re-checks, alerts and export have stopped' };
    case 'active': {
      const { planId, expiresAt } = status.entitlement;
      const subtitle = joinParts([
        `${PLAN_DETAILS[planId].name} plan`,
        expiresAt && `Paid until ${formatDate(getLondonDate(expiresAt))}`,
      ]);
      return { title: 'Pro is active', subtitle };
    }
  }
}

export function PlanSection(): ReactElement {
  const { links } = useServices();
  const { openPaywall } = useProGate();
  const { activeOperation, notice, restore } = usePurchase();
  const status = useProStatus();
  const isPro = status.kind === 'active';
  const isLifetime = isPro && status.entitlement.planId === 'lifetime';

  function openSubscriptions(): void {
    links
      .openSubscriptions()
      .catch(() => showToast({ type: 'error', message: 'Couldn’t open your store account.' }));
  }

  return (
    <>
      <SectionHeader title="Plan" />
      <GroupedList>
        <ListRow icon={isPro ? 'star' : 'star-outline'} {...describeStatus(status)} />
        {!isPro && (
          <ListRow
            icon="arrow-up-circle-outline"
            title={status.kind === 'ended' ? 'Renew Pro' : 'Get Pro'}
            onPress={() => openPaywall('upgrade')}
          />
        )}
        {!isPro && (
          <ListRow
            kind="action"
            icon="refresh-outline"
            title={activeOperation ? 'Restoring…' : 'Restore a purchase'}
            onPress={activeOperation ? undefined : restore}
          />
        )}
        {!isLifetime && (
          <ListRow
            kind="link"
            icon="card-outline"
            title="Manage subscription"
            onPress={openSubscriptions}
          />
        )}
      </GroupedList>
      {notice && !isPro && <Banner {...notice} />}
    </>
  );
}
