import type { Services } from '../services.ts';

type EntitlementServices = Pick<Services, 'pool' | 'clock' | 'logger' | 'entitlementVerifier'>;

interface Entitlement {
  /** Null if the verifier is unavailable, in which case the stored value stands. */
  isPro: boolean | null;
  verificationDueAt: Date | null;
}

export const NO_ENTITLEMENT: Entitlement = { isPro: false, verificationDueAt: null };

export async function verifyEntitlement(
  { clock, logger, entitlementVerifier }: EntitlementServices,
  purchaseToken: string,
): Promise<Entitlement> {
  const verification = await entitlementVerifier.verifyPurchase(purchaseToken);
  switch (verification.outcome) {
    case 'valid': {
      const { expiresAt } = verification;
      const hasExpired = expiresAt !== null && expiresAt <= clock.now();
      return hasExpired ? NO_ENTITLEMENT : { isPro: true, verificationDueAt: expiresAt };
    }
    case 'invalid':
      return NO_ENTITLEMENT;
    case 'unavailable':
      logger.warn('Entitlement verifier unavailable; the stored entitlement is unchanged');
      return { isPro: null, verificationDueAt: clock.now() };
  }
}

/** Verifies a stored token again and returns the new `isPro`, or null during an outage. */
async function refreshEntitlement(
  services: EntitlementServices,
  installId: string,
  purchaseToken: string,
): Promise<boolean | null> {
  const { isPro, verificationDueAt } = await verifyEntitlement(services, purchaseToken);
  if (isPro === null) return null;
  // The purchase_token condition protects a purchase that was stored during the verification.
  await services.pool.query(
    `UPDATE devices SET is_pro = $3, verification_due_at = $4
     WHERE install_id = $1 AND purchase_token = $2`,
    [installId, purchaseToken, isPro, verificationDueAt],
  );
  return isPro;
}

export async function checkIsPro(
  services: EntitlementServices,
  installId: string,
): Promise<boolean> {
  const { rows } = await services.pool.query<{ isPro: boolean; dueToken: string | null }>({
    name: 'find_entitlement',
    text: `SELECT is_pro AS "isPro",
             CASE WHEN verification_due_at <= $2 THEN purchase_token END AS "dueToken"
           FROM devices WHERE install_id = $1`,
    values: [installId, services.clock.now()],
  });
  const device = rows[0];
  if (!device) return false;
  if (device.dueToken === null) return device.isPro;
  return (await refreshEntitlement(services, installId, device.dueToken)) ?? device.isPro;
}

/** Verifies every expired purchase again, because stores renew while the app is closed. */
export async function refreshDueEntitlements(services: EntitlementServices): Promise<void> {
  const { rows } = await services.pool.query<{ installId: string; purchaseToken: string }>(
    `SELECT install_id AS "installId", purchase_token AS "purchaseToken"
     FROM devices WHERE verification_due_at <= $1`,
    [services.clock.now()],
  );
  for (const { installId, purchaseToken } of rows) {
    await refreshEntitlement(services, installId, purchaseToken);
  }
}
