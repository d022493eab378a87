import type { LeadDays } from '../api/types';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const MAX_NOTE_LENGTH = 200;
export const FREE_SAVED_LIMIT = 3;
export const PRO_SAVED_LIMIT = 10_000;
export const LEAD_DAY_OPTIONS = [7, 14, 30, 60] as const satisfies readonly LeadDays[];
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_ROW_COUNT = 5000;
