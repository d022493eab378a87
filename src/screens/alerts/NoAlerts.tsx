import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { useProStatus } from '../../redux/pro/hooks';
import { useLeadDays } from '../../redux/settings/hooks';
import { useProGate } from '../paywall/useProGate';

export function NoAlerts(): ReactElement {
  const { kind } = useProStatus();
  const leadDays = useLeadDays();
  const { openPaywall } = useProGate();

  return (
    <EmptyState
      icon="notifications-outline"
      title={kind === 'active' ? 'No alerts yet' : 'Alerts are part of Pro'}
      message="Pro re-checks your saved carriers every day, and tells you when any of these change."
    >
      <GroupedList>
        <ListRow
          icon="time-outline"
          title="Registrations"
          subtitle={`${leadDays} days from expiry, lapsed, renewed or off the register`}
        />
        <ListRow
          icon="business-outline"
          title="Companies"
          subtitle="Dissolved, insolvent or facing strike-off"
        />
        <ListRow
          icon="hammer-outline"
          title="Enforcement"
          subtitle="New cases and notices in England"
        />
      </GroupedList>
      {kind === 'free' && <Button label="See Pro plans" onPress={() => openPaywall('alerts')} />}
    </EmptyState>
  );
}
