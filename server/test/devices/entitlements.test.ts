import { afterEach, describe, expect, it, vi } from 'vitest';
import { refreshDueEntitlements } from '../../src/devices/entitlements.ts';
import type { Verification } from '../../src/devices/entitlementVerifier.ts';
import { createDeviceTestServer } from '../support/devices.ts';

const AFTER_EXPIRY = '2027-03-01T09:00:00Z';

const { services, setTime, putDevice, getAsInstall } = await createDeviceTestServer();

function setVerification(verification: Verification) {
  return vi.spyOn(services.entitlementVerifier, 'verifyPurchase').mockResolvedValue(verification);
}

async function getProRouteStatus() {
  return (await getAsInstall('/stats/overview')).status;
}

afterEach(() => vi.restoreAllMocks());

describe('a claim of Pro', () => {
  it('is absent for an install that was never stored', async () => {
    expect(await getProRouteStatus()).toBe(403);
  });

  it.each([undefined, 'forged', 'dev-expired-1'])(
    'unlocks nothing with isPro true and the purchaseToken %s',
    async (purchaseToken) => {
      const response = await putDevice({ isPro: true, purchaseToken });

      expect(response.body.isPro).toBe(false);
      expect(await getProRouteStatus()).toBe(403);
    },
  );

  it('unlocks Pro routes with a valid token', async () => {
    await putDevice({ purchaseToken: 'dev-monthly' });

    expect(await getProRouteStatus()).toBe(200);
  });

  it('is refused for a purchase that has already expired', async () => {
    setVerification({ outcome: 'valid', expiresAt: new Date('2027-01-10T09:00:00Z') });

    const response = await putDevice({ purchaseToken: 'dev-monthly' });

    expect(response.body.isPro).toBe(false);
  });

  it('ends when the app reports isPro false', async () => {
    await putDevice({});

    await putDevice({ isPro: false });

    expect(await getProRouteStatus()).toBe(403);
  });
});

describe('an expired subscription', () => {
  it('continues if the store has renewed it', async () => {
    await putDevice({ purchaseToken: 'dev-monthly' });

    setTime(AFTER_EXPIRY);

    expect(await getProRouteStatus()).toBe(200);
  });

  it('ends if the store has not renewed it', async () => {
    await putDevice({ purchaseToken: 'dev-monthly' });
    setVerification({ outcome: 'invalid' });

    setTime(AFTER_EXPIRY);

    expect(await getProRouteStatus()).toBe(403);
  });

  it('does not end a purchase that is stored during its verification', async () => {
    await putDevice({ purchaseToken: 'dev-monthly' });
    setTime(AFTER_EXPIRY);
    vi.spyOn(services.entitlementVerifier, 'verifyPurchase').mockImplementationOnce(async () => {
      await putDevice({ purchaseToken: 'dev-lifetime' });
      return { outcome: 'invalid' };
    });

    await refreshDueEntitlements(services);

    expect(await getProRouteStatus()).toBe(200);
  });
});

describe('a verifier outage', () => {
  it('keeps Pro when the device is stored again', async () => {
    await putDevice({});
    setVerification({ outcome: 'unavailable' });

    const response = await putDevice({});

    expect(response.body.isPro).toBe(true);
  });

  it('keeps Pro when a subscription expires', async () => {
    await putDevice({ purchaseToken: 'dev-monthly' });
    setVerification({ outcome: 'unavailable' });

    setTime(AFTER_EXPIRY);

    expect(await getProRouteStatus()).toBe(200);
  });

  it('does not grant Pro to an install that did not have it', async () => {
    setVerification({ outcome: 'unavailable' });

    await putDevice({});

    expect(await getProRouteStatus()).toBe(403);
  });

  it('delays a new purchase only until the verifier recovers', async () => {
    const outage = setVerification({ outcome: 'unavailable' });
    await putDevice({});

    outage.mockRestore();

    expect(await getProRouteStatus()).toBe(200);
  });
});
