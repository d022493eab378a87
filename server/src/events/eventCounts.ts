import { addCalendarDays, getToday } from '../clock.ts';
import type { Services } from '../services.ts';
import type { EventBatch } from './schemas.ts';

const RETENTION_DAYS = 365;

/** ORDER BY makes concurrent batches lock their rows in one order, which prevents a deadlock. */
const RECORD_EVENTS_SQL = `
  INSERT INTO event_counts (date, name, platform, app_version, count)
  SELECT $1, name, $2, $3, sum(count)
  FROM jsonb_to_recordset($4) AS events (name text, count integer)
  GROUP BY name
  ORDER BY name
  ON CONFLICT (date, name, platform, app_version)
    DO UPDATE SET count = event_counts.count + excluded.count`;

export async function recordEvents(
  { pool, clock }: Pick<Services, 'pool' | 'clock'>,
  { platform, appVersion, events }: EventBatch,
): Promise<void> {
  await pool.query(RECORD_EVENTS_SQL, [
    getToday(clock),
    platform,
    appVersion,
    JSON.stringify(events),
  ]);
}

export async function deleteOldEvents({
  pool,
  clock,
}: Pick<Services, 'pool' | 'clock'>): Promise<void> {
  await pool.query('DELETE FROM event_counts WHERE date < $1', [
    addCalendarDays(getToday(clock), -RETENTION_DAYS),
  ]);
}
