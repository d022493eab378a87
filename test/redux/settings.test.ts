import { api } from '../../src/api/api';
import { carrierViewed } from '../../src/redux/history/slice';
import { runBackgroundRefresh } from '../../src/redux/lifecycle';
import { selectIsPro } from '../../src/redux/pro/selectors';
import { selectSavedIds } from '../../src/redux/saved/selectors';
import { diagnosticsToggled } from '../../src/redux/settings/slice';
import { clearHistory, deleteDeviceData } from '../../src/redux/settings/thunks';
import { sendUsageCounts, trackEvent } from '../../src/redux/usage/thunks';
import { buildCarrier, buildSnapshot, NOW } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, startStore } from '../support/startStore';

const carrier = buildCarrier();

describe('clearHistory', () => {
  it('leaves no trace of an opened carrier', async () => {
    const { store, services, backend } = await startWithSavedCarriers([carrier]);
    const openedCarrier = buildCarrier({ regNumber: 'CBDU900154' });
    backend.data.snapshots.push(buildSnapshot({ carrier: openedCarrier }));
    await store.dispatch(api.endpoints.getCarrier.initiate(openedCarrier.id));
    store.dispatch(carrierViewed({ carrierId: openedCarrier.id, at: NOW }));
    await flushPromises();

    store.dispatch(clearHistory());
    await flushPromises();

    expect([...services.storage.values].join()).not.toContain(openedCarrier.id);
  });

  it('keeps a saved carrier’s snapshot', async () => {
    const { store } = await startWithSavedCarriers([carrier]);

    store.dispatch(clearHistory());

    expect(store.getState().checks[carrier.id]?.snapshot).toEqual(buildSnapshot());
  });
});

describe('deleteDeviceData', () => {
  it('reports exported files that it could not delete', async () => {
    const { store, services } = await startWithSavedCarriers([carrier]);
    services.documents.deleteCachedFiles.mockImplementation(() => {
      throw new Error('Simulated file system failure');
    });

    expect(await store.dispatch(deleteDeviceData())).toEqual({ kind: 'storage' });
  });

  it('deletes the install on the server and its data on the phone', async () => {
    const { store, services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    const installId = store.getState().device.stored?.installId ?? '';

    expect(await store.dispatch(deleteDeviceData())).toBeNull();
    await flushPromises();

    const storedText = [...services.storage.values].join();
    expect(backend.data.devices.size).toBe(0);
    expect(storedText).not.toContain(installId);
    expect(storedText).not.toContain(carrier.id);
  });

  it('keeps Pro', async () => {
    const { store } = await startWithSavedCarriers([carrier], { isPro: true });

    await store.dispatch(deleteDeviceData());

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('is not undone on the server by the background task', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    await store.dispatch(deleteDeviceData());

    await store.dispatch(runBackgroundRefresh());

    expect(backend.data.devices.size).toBe(0);
  });

  it('deletes nothing when the server cannot be reached', async () => {
    const { store, services } = await startWithSavedCarriers([carrier]);
    services.network.setIsOnline(false);

    expect(await store.dispatch(deleteDeviceData())).toEqual({ kind: 'offline' });
    expect(selectSavedIds((await startStore(services)).getState())).toEqual([carrier.id]);
  });

  it('does not turn diagnostics back on', async () => {
    const store = await startStore(createTestServices());
    store.dispatch(diagnosticsToggled(false));

    await store.dispatch(deleteDeviceData());

    expect(store.getState().settings.isDiagnosticsEnabled).toBe(false);
  });
});

describe('usage counters', () => {
  it('are sent without the install ID when the app leaves the foreground', async () => {
    const services = createTestServices();
    const store = await startStore(services);
    store.dispatch(trackEvent('pdf_exported'));
    store.dispatch(trackEvent('pdf_exported'));

    services.appActivity.setIsInForeground(false);
    await flushPromises();

    const events = [
      { name: 'app_opened', count: 1 },
      { name: 'pdf_exported', count: 2 },
    ];
    expect(services.backend.listRequests('POST /events')).toMatchObject([
      { installId: undefined, body: { platform: 'ios', appVersion: '1.0.0', events } },
    ]);
  });

  it('are not sent after a restart with diagnostics off', async () => {
    const services = createTestServices();
    (await startStore(services)).dispatch(diagnosticsToggled(false));
    await flushPromises();
    const store = await startStore(services);

    await store.dispatch(sendUsageCounts());

    expect(services.backend.listRequests('POST /events')).toEqual([]);
  });

  it('are kept when they cannot be sent', async () => {
    const store = await startStore(createTestServices({ isOnline: false }));

    await store.dispatch(sendUsageCounts());

    expect(store.getState().usage).toEqual([{ name: 'app_opened', count: 1 }]);
  });

  it('count a failed request', async () => {
    const services = createTestServices();
    services.backend.setFault('GET /recent', 500);
    const store = await startStore(services);

    await store.dispatch(api.endpoints.listRecent.initiate());

    expect(store.getState().usage).toContainEqual({ name: 'request_failed', count: 1 });
  });
});
