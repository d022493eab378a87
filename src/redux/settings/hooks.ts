import type { LeadDays } from '../../api/types';
import { useAppSelector } from '../hooks';

export function useLeadDays(): LeadDays {
  return useAppSelector((state) => state.settings.leadDays);
}

export function useIsDiagnosticsEnabled(): boolean {
  return useAppSelector((state) => state.settings.isDiagnosticsEnabled);
}
