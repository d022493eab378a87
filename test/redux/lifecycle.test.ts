import { act } from '@testing-library/react-native';

import { runBackgroundRefresh, startForegroundLifecycle } from '../../src/redux/lifecycle';
import { useSavedRows } from '../../src/redux/saved/hooks';
import { selectSavedRows } from '../../src/redux/saved/selectors';
import { createAppStore } from '../../src/redux/store';
import { buildAlert, buildCarrier, buildSnapshot } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { saveAndSync, startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, renderAppHook, startStore } from '../support/startStore';

const carrier = buildCarrier();
const revokedSnapshot = buildSnapshot({ carrier: buildCarrier({ regStatus: 'revoked' }) });

describe('timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('change the date at midnight in London during summer time', async () => {
    const services = createTestServices({ now: '2027-07-01T22:59:50Z' });
    const store = createAppStore(services);
    const stop = store.dispatch(startForegroundLifecycle());
    const dateBefore = store.getState().session.today;

    services.clock.setNow('2027-07-01T23:00:00Z');
    await jest.advanceTimersByTimeAsync(10_000);
    stop();

    expect([dateBefore, store.getState().session.today]).toEqual(['2027-07-01', '2027-07-02']);
  });

  it('retry a sync that the server had failed', async () => {
    const services = createTestServices();
    services.backend.setFault('PUT /device', 500);
    await saveAndSync(await startStore(services), [carrier]);
    services.backend.setFault('PUT /device', null);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.backend.getDevice()?.watchlist).toEqual([carrier.id]);
  });
});

describe('a return to the foreground', () => {
  it('reads the date again', async () => {
    const services = createTestServices();
    const store = await startStore(services);
    services.clock.setNow('2027-01-14T08:00:00Z');

    services.appActivity.setIsInForeground(true);

    expect(store.getState().session.today).toBe('2027-01-14');
  });

  it.each([
    [true, 'revoked'],
    [false, 'current'],
  ])('re-checks the saved list only for Pro (isPro: %s)', async (isPro, expectedStatus) => {
    const { store, services, backend } = await startWithSavedCarriers([carrier], { isPro });
    backend.data.snapshots = [revokedSnapshot];

    services.appActivity.setIsInForeground(true);
    await flushPromises();

    expect(selectSavedRows(store.getState())[0]?.carrier.regStatus).toBe(expectedStatus);
  });
});

describe('the background task', () => {
  it('is scheduled while Pro lasts', async () => {
    const { services } = await startWithSavedCarriers([carrier], { isPro: true });

    await services.billing.expire();
    await flushPromises();

    expect(services.backgroundTask.setEnabled.mock.calls.flat()).toEqual([false, true, false]);
  });

  it('stores fresh snapshots with no screen mounted', async () => {
    const { services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    backend.data.snapshots = [revokedSnapshot];

    const isSuccessful = await createAppStore(services).dispatch(runBackgroundRefresh());

    services.network.setIsOnline(false);
    const state = (await startStore(services)).getState();
    expect(isSuccessful).toBe(true);
    expect(selectSavedRows(state)).toMatchObject([{ snapshot: revokedSnapshot }]);
  });

  it('notifies of a new alert with no screen mounted', async () => {
    const { services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    services.push.setOptions({ permission: 'granted' });
    backend.data.alerts = [buildAlert()];

    await createAppStore(services).dispatch(runBackgroundRefresh());

    expect(services.push.localNotifications).toHaveLength(1);
  });

  it('updates the mounted screens, because it shares their store', async () => {
    const { services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    const { result, store } = await renderAppHook(useSavedRows, services);
    backend.data.snapshots = [revokedSnapshot];

    await act(() => store.dispatch(runBackgroundRefresh()));

    expect(result.current).toMatchObject([{ snapshot: revokedSnapshot }]);
  });

  it('re-checks nothing once Pro has ended', async () => {
    const { services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    await services.billing.expire();
    await flushPromises();
    const requestCount = backend.listRequests('POST /snapshots').length;

    await createAppStore(services).dispatch(runBackgroundRefresh());

    expect(backend.listRequests('POST /snapshots')).toHaveLength(requestCount);
  });

  it('fails without a request when storage cannot be read', async () => {
    const { services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    const requestCount = backend.listRequests().length;
    services.storage.isReadFailing = true;

    expect(await createAppStore(services).dispatch(runBackgroundRefresh())).toBe(false);
    expect(backend.listRequests()).toHaveLength(requestCount);
  });
});
