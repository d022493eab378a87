import { subDays } from 'date-fns';
import type { Queryable } from '../database/pool.ts';
import { runExclusively } from '../database/runExclusively.ts';
import type { Services } from '../services.ts';
import type { PushMessage, PushSender } from './pushSender.ts';

/** The number of devices that are sent to concurrently. */
const BATCH_SIZE = 200;
/** An older alert stays in the inbox, but is no longer worth an interruption. */
const MAX_ALERT_AGE_DAYS = 7;

interface PendingAlert {
  id: string;
  carrierId: string;
  carrierName: string;
}

interface PendingPush {
  installId: string;
  pushToken: string;
  alerts: [PendingAlert, ...PendingAlert[]];
}

export interface PushCounts {
  sentPushCount: number;
  failedPushCount: number;
}

const FIND_PENDING_PUSHES_SQL = `
  SELECT install_id AS "installId", push_token AS "pushToken", pending.alerts
  FROM devices, LATERAL (
    SELECT json_agg(json_build_object('id', id, 'carrierId', carrier_id, 'carrierName', carrier_name))
      AS alerts
    FROM alerts
    WHERE alerts.install_id = devices.install_id
      AND created_at >= $2 AND pushed_at IS NULL AND NOT is_fetched_unpushed
  ) AS pending
  WHERE ($1::uuid IS NULL OR install_id > $1)
    AND is_pro AND push_token IS NOT NULL AND pending.alerts IS NOT NULL
  ORDER BY install_id
  LIMIT ${BATCH_SIZE}`;

/** The text is neutral because the app, not the server, decides each alert's tone and wording. */
function buildPushMessage({ pushToken, alerts }: PendingPush): PushMessage {
  const body = 'Open Kerbcheck for the details.';
  if (alerts.length > 1) {
    return { pushToken, title: `${alerts.length} updates on your saved carriers`, body, data: {} };
  }
  const [{ id, carrierId, carrierName }] = alerts;
  return {
    pushToken,
    title: `An update on ${carrierName}`,
    body,
    data: { alertId: id, carrierId },
  };
}

/** Sends `pushes`, sets `pushed_at` for those that the vendor accepted, and returns their count. */
async function sendPushes(
  database: Queryable,
  pushSender: PushSender,
  pushes: PendingPush[],
  now: Date,
): Promise<number> {
  const results = await Promise.allSettled(
    pushes.map((push) => pushSender.sendPush(buildPushMessage(push))),
  );
  const sentPushes = pushes.filter((_push, index) => results[index]?.status === 'fulfilled');
  await database.query('UPDATE alerts SET pushed_at = $2 WHERE id = ANY ($1)', [
    sentPushes.flatMap((push) => push.alerts.map((alert) => alert.id)),
    now,
  ]);
  return sentPushes.length;
}

/** Sends each Pro device one push for the alerts it has not yet received. The next call retries a failure. */
export async function deliverPushes({
  pool,
  clock,
  logger,
  pushSender,
}: Pick<Services, 'pool' | 'clock' | 'logger' | 'pushSender'>): Promise<PushCounts> {
  const counts = { sentPushCount: 0, failedPushCount: 0 };
  if (!pushSender) return counts;

  const minCreatedAt = subDays(clock.now(), MAX_ALERT_AGE_DAYS);
  // The lock claims a batch from its selection to its update, and a crash releases it.
  const deliverBatch = (afterInstallId: string | null): Promise<string | null> =>
    runExclusively(pool, 'deliver_pushes', async (client) => {
      const { rows: pushes } = await client.query<PendingPush>(FIND_PENDING_PUSHES_SQL, [
        afterInstallId,
        minCreatedAt,
      ]);
      const sentCount = await sendPushes(client, pushSender, pushes, clock.now());
      counts.sentPushCount += sentCount;
      counts.failedPushCount += pushes.length - sentCount;
      return pushes.at(-1)?.installId ?? null;
    });

  let lastInstallId = await deliverBatch(null);
  while (lastInstallId !== null) lastInstallId = await deliverBatch(lastInstallId);

  // A vendor's error can quote the push token, so only the counts are logged.
  if (counts.failedPushCount > 0) logger.warn(counts, 'Some pushes failed and will be retried');
  return counts;
}
