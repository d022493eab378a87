import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useProStatus } from '../../redux/pro/hooks';
import { useLeadDays } from '../../redux/settings/hooks';
import { useProGate } from '../paywall/useProGate';

export function NoAlerts(): ReactElement {
  const { kind } = useProStatus();
  const leadDays = useLeadDays();
  const { openPaywall } = useProGate();
  const triggers = `when a saved carrier is ${leadDays} days from expiry, lapses, renews or leaves the register, or has a company problem or new enforcement action.`;

  return kind === 'active' ? (
    <EmptyState
      icon="notifications-outline"
      title="No alerts yet"
      message={`We’ll tell you ${triggers}`}
    />
  ) : (
    <EmptyState
      icon="notifications-outline"
      title="Alerts are part of Pro"
      message={`Pro tells you ${triggers}`}
    >
      {kind === 'free' && <Button label="See Pro plans" onPress={() => openPaywall('alerts')} />}
    </EmptyState>
  );
}
