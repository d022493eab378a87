import { subDays } from 'date-fns';
import type { Queryable } from '../database/pool.ts';
import type { Services } from '../services.ts';
import { MAX_ALERT_COUNT } from './schemas.ts';
import type { Alert } from './schemas.ts';

const RETENTION_DAYS = 365;

type AlertRow = Omit<Alert, 'createdAt' | 'pushedAt'> & { createdAt: Date; pushedAt: Date | null };

/**
 * The app notifies the user of each unpushed alert that it fetches, so those are never pushed later.
 * SKIP LOCKED avoids a deadlock with a delivery that is marking the same rows as pushed.
 */
export async function fetchAlerts(database: Queryable, installId: string): Promise<Alert[]> {
  const { rows } = await database.query<AlertRow>({
    name: 'fetch_alerts',
    text: `WITH marked AS (
             UPDATE alerts SET is_fetched_unpushed = true
             WHERE id IN (
               SELECT id FROM alerts
               WHERE install_id = $1 AND pushed_at IS NULL AND NOT is_fetched_unpushed
               FOR UPDATE SKIP LOCKED)
           )
           SELECT id, kind, carrier_id AS "carrierId", carrier_name AS "carrierName",
             reg_number AS "regNumber", nation, facts, created_at AS "createdAt",
             pushed_at AS "pushedAt", is_read AS read
           FROM alerts
           WHERE install_id = $1
           ORDER BY created_at DESC, carrier_id, kind, id
           LIMIT ${MAX_ALERT_COUNT}`,
    values: [installId],
  });
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    pushedAt: row.pushedAt?.toISOString() ?? null,
  }));
}

/** Ignores an id that is unknown or belongs to another install. */
export async function markAlertsRead(
  database: Queryable,
  installId: string,
  alertIds: string[],
): Promise<void> {
  await database.query(
    'UPDATE alerts SET is_read = true WHERE install_id = $1 AND id = ANY ($2) AND NOT is_read',
    [installId, alertIds],
  );
}

/** Their rows in `alert_keys` remain, so a deleted alert does not fire again. */
export async function deleteOldAlerts({
  pool,
  clock,
}: Pick<Services, 'pool' | 'clock'>): Promise<void> {
  await pool.query('DELETE FROM alerts WHERE created_at < $1', [
    subDays(clock.now(), RETENTION_DAYS),
  ]);
}
