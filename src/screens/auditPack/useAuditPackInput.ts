import { useMemo } from 'react';

import type { AuditPackInput } from '../../domain/reports/auditPack';
import { useAppSelector } from '../../redux/hooks';
import { useSavedRefresh, useSavedRows } from '../../redux/saved/hooks';
import { selectUnreadableSavedIds } from '../../redux/saved/recovery';
import { useLeadDays } from '../../redux/settings/hooks';

export function useAuditPackInput(): AuditPackInput {
  const savedChecks = useSavedRows();
  const unreadableIds = useAppSelector(selectUnreadableSavedIds);
  const failedCount = useSavedRefresh().lastRefresh?.failedCount ?? 0;
  const leadDays = useLeadDays();
  return useMemo(
    () => ({ savedChecks, unreadableIds, failedCount, leadDays }),
    [savedChecks, unreadableIds, failedCount, leadDays],
  );
}
