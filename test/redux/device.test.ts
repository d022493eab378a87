import { FAKE_PUSH_TOKEN } from '../../dev/push.fake';
import { requestNotificationPermission } from '../../src/redux/device/thunks';
import { selectIsPro } from '../../src/redux/pro/selectors';
import { purchasePlan, refreshEntitlement, restorePurchase } from '../../src/redux/pro/thunks';
import { removeCarrier } from '../../src/redux/saved/thunks';
import { leadDaysChanged } from '../../src/redux/settings/slice';
import { buildCarrier, buildCarriers } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { saveAndSync, startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, startStore } from '../support/startStore';

const carrier = buildCarrier();

describe('device sync', () => {
  it('sends nothing for an install that has saved nothing', async () => {
    const services = createTestServices();

    await startStore(services);

    expect(services.backend.listRequests()).toEqual([]);
  });

  it('removes a deleted carrier from the server’s watchlist', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier]);
    const watchlistBefore = backend.getDevice()?.watchlist;

    store.dispatch(removeCarrier(carrier.id));
    await flushPromises();

    expect([watchlistBefore, backend.getDevice()?.watchlist]).toEqual([[carrier.id], []]);
  });

  it('sends a change of lead days', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier]);

    store.dispatch(leadDaysChanged(60));
    await flushPromises();

    expect(backend.getDevice()?.leadDays).toBe(60);
  });

  it('sends an offline change after a restart, once the network returns', async () => {
    const services = createTestServices({ isOnline: false });
    await saveAndSync(await startStore(services), [carrier]);
    await startStore(services);

    services.network.setIsOnline(true);
    await flushPromises();

    expect(services.backend.getDevice()?.watchlist).toEqual([carrier.id]);
  });

  it('sends one request at a time, and the last holds every change', async () => {
    const { store, backend } = await startWithSavedCarriers(buildCarriers(3));
    const release = backend.holdNextResponse('PUT /device');
    for (const { id } of buildCarriers(3)) {
      store.dispatch(removeCarrier(id));
      await flushPromises();
    }

    release();
    await flushPromises();

    expect(backend.listRequests('PUT /device').map(({ body }) => body)).toMatchObject([
      { watchlist: { length: 3 } },
      { watchlist: { length: 2 } },
      { watchlist: [] },
    ]);
  });

  it('sends the push token once a Pro user allows notifications', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier], { isPro: true });

    await store.dispatch(requestNotificationPermission());
    await flushPromises();

    expect(backend.getDevice()?.pushToken).toBe(FAKE_PUSH_TOKEN);
  });

  it('withdraws the push token when notifications are turned off in the system settings', async () => {
    const { store, backend, services } = await startWithSavedCarriers([carrier], { isPro: true });
    await store.dispatch(requestNotificationPermission());
    await flushPromises();

    services.push.setOptions({ permission: 'denied' });
    services.appActivity.setIsInForeground(true);
    await flushPromises();

    expect(backend.getDevice()?.pushToken).toBeNull();
  });
});

describe('Pro', () => {
  it.each([
    ['grant', 'activated', true],
    ['pending', 'pending', false],
    ['cancel', 'cancelled', false],
    ['fail', 'failed', false],
  ] as const)('reports a store outcome of %s as %s', async (purchaseOutcome, expected, isPro) => {
    const services = createTestServices();
    services.billing.setOptions({ purchaseOutcome });
    const store = await startStore(services);

    expect(await store.dispatch(purchasePlan('monthly'))).toBe(expected);
    expect(selectIsPro(store.getState())).toBe(isPro);
    expect(services.backend.getDevice()?.isPro ?? false).toBe(isPro);
  });

  it.each([
    ['lifetime', 'activated'],
    ['nothing', 'nothing_to_restore'],
    ['fail', 'failed'],
  ] as const)('reports a restore of %s as %s', async (restoreOutcome, expected) => {
    const services = createTestServices();
    services.billing.setOptions({ restoreOutcome });
    const store = await startStore(services);

    expect(await store.dispatch(restorePurchase())).toBe(expected);
  });

  it('starts when a pending purchase completes', async () => {
    const services = createTestServices();
    const store = await startStore(services);

    await services.billing.grant('monthly');
    await flushPromises();

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('survives a restart while the store cannot be reached', async () => {
    const { services } = await startWithSavedCarriers([carrier], { isPro: true });
    services.billing.setOptions({ isStoreAvailable: false });

    const store = await startStore(services);

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('ends when the server refuses the token', async () => {
    const { store, services } = await startWithSavedCarriers([carrier], { isPro: true });

    await services.billing.expireOnServer();
    await flushPromises();

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('is not undone by a store answer that predates the purchase', async () => {
    const services = createTestServices();
    const store = await startStore(services);
    let answerNoEntitlement = () => {};
    services.billing.getEntitlement = () =>
      new Promise((resolve) => (answerNoEntitlement = () => resolve(null)));
    const refresh = store.dispatch(refreshEntitlement());
    await store.dispatch(purchasePlan('yearly'));

    answerNoEntitlement();
    await refresh;

    expect(selectIsPro(store.getState())).toBe(true);
  });
});
