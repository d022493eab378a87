import { runInTransaction } from '../database/pool.ts';
import type { Queryable } from '../database/pool.ts';
import type { Services } from '../services.ts';
import { NO_ENTITLEMENT, verifyEntitlement } from './entitlements.ts';
import type { Device, DeviceUpdate } from './schemas.ts';

const UPSERT_DEVICE_SQL = `
  INSERT INTO devices (install_id, push_token, lead_days, is_pro, purchase_token, verification_due_at)
  VALUES ($1, $2, $3, coalesce($4, false), $5, $6)
  ON CONFLICT (install_id) DO UPDATE SET
    push_token = excluded.push_token,
    lead_days = excluded.lead_days,
    is_pro = coalesce($4, devices.is_pro),
    purchase_token = excluded.purchase_token,
    verification_due_at = excluded.verification_due_at
  RETURNING is_pro AS "isPro"`;

/** An entry that is already stored keeps its saved_at. */
const REPLACE_WATCHLIST_SQL = `
  WITH deleted AS (
    DELETE FROM watchlist_entries
    WHERE install_id = $1 AND carrier_id NOT IN (SELECT unnest($2::text[]))
  )
  INSERT INTO watchlist_entries (install_id, carrier_id, saved_at)
  SELECT $1, unnest($2::text[]), $3
  ON CONFLICT DO NOTHING`;

export async function storeDevice(
  services: Services,
  installId: string,
  update: DeviceUpdate,
): Promise<Device> {
  const { leadDays, pushToken = null } = update;
  const watchlist = [...new Set(update.watchlist)];
  const purchaseToken = update.isPro ? (update.purchaseToken ?? null) : null;
  const { isPro, verificationDueAt } =
    purchaseToken === null ? NO_ENTITLEMENT : await verifyEntitlement(services, purchaseToken);

  return runInTransaction(services.pool, async (client) => {
    // The upsert locks the device's row, so concurrent updates replace the watchlist in turn.
    const { rows } = await client.query<{ isPro: boolean }>(UPSERT_DEVICE_SQL, [
      installId,
      pushToken,
      leadDays,
      isPro,
      purchaseToken,
      verificationDueAt,
    ]);
    await client.query(REPLACE_WATCHLIST_SQL, [installId, watchlist, services.clock.now()]);
    return { installId, pushToken, leadDays, isPro: rows[0]?.isPro === true, watchlist };
  });
}

/** The device's watchlist and alerts are deleted with it. */
export async function deleteDevice(database: Queryable, installId: string): Promise<void> {
  await database.query('DELETE FROM devices WHERE install_id = $1', [installId]);
}
