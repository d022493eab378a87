import { beforeEach, describe, expect, it } from 'vitest';
import { deleteOldAlerts } from '../../src/alerts/inbox.ts';
import { runRecheck } from '../../src/alerts/recheck.ts';
import { createDeviceTestServer, INSTALL_ID, OTHER_INSTALL_ID } from '../support/devices.ts';
import { loadRegister } from '../support/registers.ts';

const EXPIRING_ID = 'ENG-CBDU900001';
const LAPSED_ID = 'ENG-CBDU900002';

const { api, pool, services, setTime, putDevice, listAlerts, markAlertsRead } =
  await createDeviceTestServer();

describe('the inbox', () => {
  beforeEach(async () => {
    await loadRegister(services, 'ENG', [
      { regNumber: 'CBDU900001', expiryDate: '2027-01-31' },
      { regNumber: 'CBDU900002', name: 'Tom Garside', expiryDate: '2027-01-01' },
    ]);
    await putDevice({ watchlist: [LAPSED_ID] });
    await runRecheck(services);
  });

  it('lists the newest alert first', async () => {
    await putDevice({ watchlist: [LAPSED_ID, EXPIRING_ID] });
    setTime('2027-01-12T09:00:00Z');

    await runRecheck(services);

    expect(await listAlerts()).toMatchObject([{ kind: 'expiry_soon' }, { kind: 'lapsed' }]);
  });

  it('marks only the given alerts as read', async () => {
    const firstAlerts = await listAlerts();
    await putDevice({ watchlist: [LAPSED_ID, EXPIRING_ID] });
    await runRecheck(services);

    await markAlertsRead(firstAlerts);

    const readAlerts = (await listAlerts()).filter((alert) => alert.read);
    expect(readAlerts).toMatchObject([{ carrierId: LAPSED_ID }]);
  });

  it('cannot be read by another install', async () => {
    await putDevice({}, OTHER_INSTALL_ID);

    expect(await listAlerts(OTHER_INSTALL_ID)).toEqual([]);
  });

  it('cannot be marked as read by another install', async () => {
    await markAlertsRead(await listAlerts(), OTHER_INSTALL_ID);

    expect(await listAlerts()).toMatchObject([{ read: false }]);
  });

  it('stays readable after Pro ends', async () => {
    await putDevice({ isPro: false });

    expect(await listAlerts()).toHaveLength(1);
  });

  it("keeps the carrier's name after its row is deleted", async () => {
    await pool.query('DELETE FROM carriers WHERE id = $1', [LAPSED_ID]);

    expect(await listAlerts()).toMatchObject([{ carrierName: 'Tom Garside' }]);
  });

  it('is deleted with the device', async () => {
    await api.delete('/device').set('X-Install-Id', INSTALL_ID);

    expect(await listAlerts()).toEqual([]);
  });

  it('keeps an alert for 365 days', async () => {
    setTime('2028-01-11T09:00:00Z');

    await deleteOldAlerts(services);

    expect(await listAlerts()).toHaveLength(1);
  });

  it('does not receive an alert again after retention deletes it', async () => {
    setTime('2028-01-12T09:00:00Z');
    await deleteOldAlerts(services);

    await runRecheck(services);

    expect(await listAlerts()).toEqual([]);
  });
});
