import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LEAD_DAY_OPTIONS } from '../../domain/limits';
import { useAppDispatch } from '../../redux/hooks';
import { useIsPro } from '../../redux/pro/hooks';
import { useLeadDays } from '../../redux/settings/hooks';
import { leadDaysChanged } from '../../redux/settings/slice';
import { NotificationPrompt } from '../alerts/NotificationPrompt';
import { useNotificationSettings } from '../alerts/useNotificationSettings';

const LEAD_DAYS_LABEL = 'Days of warning before expiry';
const LEAD_DAY_CHOICES = LEAD_DAY_OPTIONS.map((value) => ({ value, label: String(value) }));

export function AlertSection(): ReactElement {
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const leadDays = useLeadDays();
  const { permission, changePermission } = useNotificationSettings();
  const needsPrompt = permission === 'denied' || (isPro && permission === 'undetermined');

  return (
    <>
      <SectionHeader title="Alerts" trailing={isPro ? undefined : 'Sent with Pro'} />
      {needsPrompt ? (
        <NotificationPrompt />
      ) : (
        <GroupedList>
          <ListRow
            kind={permission === 'undetermined' ? 'navigation' : 'link'}
            icon="notifications-outline"
            title="Notifications"
            value={permission === 'granted' ? 'On' : 'Not set up'}
            onPress={changePermission}
          />
        </GroupedList>
      )}
      <Card>
        <RowText
          title={LEAD_DAYS_LABEL}
          subtitle={`Shown as expiring for the last ${leadDays} days`}
        />
        <SegmentedControl
          label={LEAD_DAYS_LABEL}
          options={LEAD_DAY_CHOICES}
          selectedValue={leadDays}
          onSelect={(value) => dispatch(leadDaysChanged(value))}
        />
      </Card>
    </>
  );
}
