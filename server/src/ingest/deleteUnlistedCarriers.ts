import { addCalendarDays, getToday } from '../clock.ts';
import type { Services } from '../services.ts';

const RETENTION_DAYS = 365;

/** Deletes the carriers that no file has listed for a year, and returns their number. */
export async function deleteUnlistedCarriers({
  pool,
  clock,
}: Pick<Services, 'pool' | 'clock'>): Promise<number> {
  const { rowCount } = await pool.query('DELETE FROM carriers WHERE last_seen_date < $1', [
    addCalendarDays(getToday(clock), -RETENTION_DAYS),
  ]);
  return rowCount ?? 0;
}
