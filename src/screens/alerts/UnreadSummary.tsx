import type { ReactElement } from 'react';

import type { Alert } from '../../api/types';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { formatNumber } from '../../domain/text';
import { markAlertsRead } from '../../redux/alerts/thunks';
import { useAppDispatch } from '../../redux/hooks';

export function UnreadSummary({ alerts }: { alerts: Alert[] }): ReactElement {
  const dispatch = useAppDispatch();
  const unreadIds = alerts.filter((alert) => !alert.read).map((alert) => alert.id);

  return (
    <SectionHeader
      title={unreadIds.length === 0 ? 'None unread' : `${formatNumber(unreadIds.length)} unread`}
      trailing={
        <Button
          variant="plain"
          label="Mark all read"
          isDisabled={unreadIds.length === 0}
          onPress={() => void dispatch(markAlertsRead(unreadIds))}
        />
      }
    />
  );
}
