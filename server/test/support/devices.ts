import type { Alert } from '../../src/alerts/schemas.ts';
import type { DeviceUpdate } from '../../src/devices/schemas.ts';
import { createFakeEntitlementVerifier } from '../../dev/entitlementVerifier.fake.ts';
import { createTestServer } from './testServer.ts';

export const INSTALL_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_INSTALL_ID = '22222222-2222-4222-8222-222222222222';

/** A test server with the fake verifier, and requests that default to a Pro install. */
export async function createDeviceTestServer(options?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer(options);
  const { services, api } = server;
  services.entitlementVerifier = createFakeEntitlementVerifier(services.clock);

  const putDevice = (
    update: Partial<Record<keyof DeviceUpdate, unknown>>,
    installId = INSTALL_ID,
  ) =>
    api
      .put('/device')
      .set('X-Install-Id', installId)
      .send({
        pushToken: 'push-token',
        leadDays: 30,
        isPro: true,
        purchaseToken: 'dev-lifetime',
        watchlist: [],
        ...update,
      });
  const getAsInstall = (path: string, installId = INSTALL_ID) =>
    api.get(path).set('X-Install-Id', installId);
  const listAlerts = async (installId = INSTALL_ID): Promise<Alert[]> =>
    (await getAsInstall('/alerts', installId).expect(200)).body.alerts;
  const markAlertsRead = (alerts: Alert[], installId = INSTALL_ID) =>
    api
      .post('/alerts/read')
      .set('X-Install-Id', installId)
      .send({ alertIds: alerts.map((alert) => alert.id) })
      .expect(204);

  return { ...server, putDevice, getAsInstall, listAlerts, markAlertsRead };
}
