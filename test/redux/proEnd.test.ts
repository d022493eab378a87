import { runBackgroundRefresh } from '../../src/redux/lifecycle';
import { useProStatus } from '../../src/redux/pro/hooks';
import { selectIsPro } from '../../src/redux/pro/selectors';
import { buildCarriers } from '../support/builders';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { saveAndSync, startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, renderAppHook, startStore } from '../support/startStore';

const carriers = buildCarriers(4);

function setIsProOnServer({ backend }: TestServices, isPro: boolean) {
  backend.setHandler('PUT /device', ({ body }) => ({
    status: 200,
    body: { ...(body as object), isPro },
  }));
}

describe('the end of Pro', () => {
  it('is reported for a long list even if the server never confirmed the purchase', async () => {
    const services = createTestServices({ isOnline: false });
    await services.billing.grant('monthly');
    await saveAndSync(await startStore(services), carriers);
    await services.billing.expire();

    const { result } = await renderAppHook(useProStatus, services);

    expect(result.current.kind).toBe('ended');
  });

  it('is notified when the background task finds it', async () => {
    const { store, services } = await startWithSavedCarriers(carriers, { isPro: true });
    services.push.setOptions({ permission: 'granted' });
    setIsProOnServer(services, false);

    await store.dispatch(runBackgroundRefresh());

    expect(services.push.localNotifications).toMatchObject([{ title: 'Pro has ended' }]);
  });

  it('is not notified to a user who has saved nothing', async () => {
    const { store, services } = await startWithSavedCarriers([], { isPro: true });
    services.push.setOptions({ permission: 'granted' });
    await services.billing.expire();

    await store.dispatch(runBackgroundRefresh());

    expect(services.push.localNotifications).toEqual([]);
  });

  it('is undone on a return to the foreground once the server accepts the purchase', async () => {
    const { store, services } = await startWithSavedCarriers(carriers.slice(0, 1));
    setIsProOnServer(services, false);
    await services.billing.grant('monthly');
    await flushPromises();
    setIsProOnServer(services, true);

    services.appActivity.setIsInForeground(true);
    await flushPromises();

    expect(selectIsPro(store.getState())).toBe(true);
  });
});
