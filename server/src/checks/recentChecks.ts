import { subHours } from 'date-fns';
import { findCarriers } from '../carriers/carrierQueries.ts';
import type { Carrier } from '../carriers/schemas.ts';
import { getToday } from '../clock.ts';
import type { Services } from '../services.ts';

const RETENTION_HOURS = 24;
const RECENT_CARRIER_COUNT = 10;

type CheckServices = Pick<Services, 'pool' | 'clock'>;

/** Returns false, recording nothing, if no register lists `carrierId`. */
export async function recordCheck(
  { pool, clock }: CheckServices,
  carrierId: string,
): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'record_check',
    text: `INSERT INTO recent_checks (carrier_id, checked_at)
           SELECT id, $2 FROM carriers WHERE id = $1
           ON CONFLICT (carrier_id) DO UPDATE SET checked_at = excluded.checked_at`,
    values: [carrierId, clock.now()],
  });
  return rowCount === 1;
}

export async function findRecentCarriers({ pool, clock }: CheckServices): Promise<Carrier[]> {
  const { rows } = await pool.query<{ carrierId: string }>({
    name: 'find_recent_checks',
    text: `SELECT carrier_id AS "carrierId" FROM recent_checks
           WHERE checked_at > $1
           ORDER BY checked_at DESC
           LIMIT ${RECENT_CARRIER_COUNT}`,
    values: [subHours(clock.now(), RETENTION_HOURS)],
  });
  const carrierIds = rows.map(({ carrierId }) => carrierId);
  return findCarriers(pool, carrierIds, getToday(clock));
}

export async function deleteOldChecks({ pool, clock }: CheckServices): Promise<void> {
  await pool.query('DELETE FROM recent_checks WHERE checked_at <= $1', [
    subHours(clock.now(), RETENTION_HOURS),
  ]);
}
