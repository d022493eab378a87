import { setTimeout } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakePushSender } from '../../dev/pushSender.fake.ts';
import { deliverPushes } from '../../src/alerts/deliverPushes.ts';
import { runRecheck } from '../../src/alerts/recheck.ts';
import { createDeviceTestServer, OTHER_INSTALL_ID } from '../support/devices.ts';
import { loadRegister } from '../support/registers.ts';

const EXPIRING_ID = 'ENG-CBDU900001';
const LAPSED_ID = 'ENG-CBDU900002';

const { pool, services, setTime, putDevice, listAlerts } = await createDeviceTestServer();
let pushSender: ReturnType<typeof createFakePushSender>;

beforeEach(async () => {
  pushSender = createFakePushSender(services.logger);
  services.pushSender = pushSender;
  await loadRegister(services, 'ENG', [
    { regNumber: 'CBDU900001', name: 'Ann Brindle', expiryDate: '2027-01-31' },
    { regNumber: 'CBDU900002', name: 'Tom Garside', expiryDate: '2027-01-01' },
  ]);
});
afterEach(() => vi.restoreAllMocks());

function failNextPush() {
  vi.spyOn(pushSender, 'sendPush').mockRejectedValueOnce(new Error('The vendor answered 503'));
}

describe('runRecheck', () => {
  it('creates one alert and one push for a carrier that expires in 20 days', async () => {
    await putDevice({ watchlist: [EXPIRING_ID] });

    await runRecheck(services);

    const alerts = await listAlerts();
    expect(alerts).toEqual([
      {
        id: expect.any(String),
        kind: 'expiry_soon',
        carrierId: EXPIRING_ID,
        carrierName: 'Ann Brindle',
        regNumber: 'CBDU900001',
        nation: 'ENG',
        facts: { expiryDate: '2027-01-31' },
        createdAt: '2027-01-11T09:00:00.000Z',
        pushedAt: '2027-01-11T09:00:00.000Z',
        read: false,
      },
    ]);
    expect(pushSender.sentMessages).toMatchObject([
      {
        pushToken: 'push-token',
        title: 'An update on Ann Brindle',
        data: { alertId: alerts[0]?.id, carrierId: EXPIRING_ID },
      },
    ]);
  });

  it('adds nothing on a second run', async () => {
    await putDevice({ watchlist: [EXPIRING_ID] });
    await runRecheck(services);

    const summary = await runRecheck(services);

    expect(summary).toMatchObject({ alertCount: 0, sentPushCount: 0 });
    expect(await listAlerts()).toHaveLength(1);
  });

  it('creates one alert and one push when two runs are concurrent', async () => {
    await putDevice({ watchlist: [EXPIRING_ID] });
    const { sendPush } = pushSender;
    // A slow vendor keeps the first run sending while the second looks for pending pushes.
    vi.spyOn(pushSender, 'sendPush').mockImplementation(async (message) => {
      await setTimeout(200);
      await sendPush(message);
    });

    await Promise.all([runRecheck(services), runRecheck(services)]);

    expect(await listAlerts()).toHaveLength(1);
    expect(pushSender.sentMessages).toHaveLength(1);
  });

  it('re-checks the rest of a watchlist that has an unknown carrier id', async () => {
    await putDevice({ watchlist: ['ENG-CBDU404', EXPIRING_ID] });

    await runRecheck(services);

    expect(await listAlerts()).toMatchObject([{ carrierId: EXPIRING_ID }]);
  });

  it('skips a device that claims Pro without a purchase', async () => {
    await putDevice({ purchaseToken: null, watchlist: [EXPIRING_ID] });
    await putDevice({ watchlist: [EXPIRING_ID] }, OTHER_INSTALL_ID);

    await runRecheck(services);

    expect(await listAlerts()).toEqual([]);
  });

  it('skips a device whose subscription ended while the app was closed', async () => {
    await putDevice({ purchaseToken: 'dev-monthly', watchlist: [LAPSED_ID] });
    vi.spyOn(services.entitlementVerifier, 'verifyPurchase').mockResolvedValue({
      outcome: 'invalid',
    });
    setTime('2027-03-01T09:00:00Z');

    await runRecheck(services);

    expect(await listAlerts()).toEqual([]);
  });
});

describe('pushes', () => {
  it('combine the alerts of one device', async () => {
    await putDevice({ watchlist: [EXPIRING_ID, LAPSED_ID] });

    await runRecheck(services);

    expect(pushSender.sentMessages.map(({ title, data }) => ({ title, data }))).toEqual([
      { title: '2 updates on your saved carriers', data: {} },
    ]);
  });

  it('reach every device when there is more than one batch', async () => {
    await pool.query(
      `WITH inserted AS (
         INSERT INTO devices (install_id, push_token, lead_days, is_pro)
         SELECT gen_random_uuid(), generate_series(1, 450), 30, true RETURNING install_id)
       INSERT INTO watchlist_entries SELECT install_id, $1, $2 FROM inserted`,
      [EXPIRING_ID, services.clock.now()],
    );
    failNextPush();

    const summary = await runRecheck(services);

    expect(summary).toMatchObject({ sentPushCount: 449, failedPushCount: 1 });
    expect(new Set(pushSender.sentMessages.map((message) => message.pushToken)).size).toBe(449);
  });

  it('leave pushedAt null for a device without a push token', async () => {
    await putDevice({ pushToken: null, watchlist: [EXPIRING_ID] });

    await runRecheck(services);

    expect(await listAlerts()).toMatchObject([{ pushedAt: null }]);
  });

  it('leave pushedAt null while no vendor is connected', async () => {
    await putDevice({ watchlist: [EXPIRING_ID] });

    await runRecheck({ ...services, pushSender: null });

    expect(await listAlerts()).toMatchObject([{ pushedAt: null }]);
  });
});

describe('a failed push', () => {
  beforeEach(async () => {
    await putDevice({ watchlist: [EXPIRING_ID] });
    failNextPush();
    await runRecheck(services);
  });

  it('leaves pushedAt null', async () => {
    expect(await listAlerts()).toMatchObject([{ pushedAt: null }]);
  });

  it('is retried by the next delivery', async () => {
    await deliverPushes(services);

    expect(pushSender.sentMessages).toHaveLength(1);
  });

  it('is not retried once the app has fetched the alert, and so notified the user itself', async () => {
    await listAlerts();

    await deliverPushes(services);

    expect(pushSender.sentMessages).toEqual([]);
  });

  it('is not retried after 7 days', async () => {
    setTime('2027-01-19T09:00:00Z');

    await deliverPushes(services);

    expect(pushSender.sentMessages).toEqual([]);
  });
});
