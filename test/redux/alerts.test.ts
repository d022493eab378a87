import { useNotificationOpen, useUnreadAlertCount } from '../../src/redux/alerts/hooks';
import { markAlertsRead, refreshAlerts } from '../../src/redux/alerts/thunks';
import { selectSavedRows } from '../../src/redux/saved/selectors';
import { buildAlert, buildCarrier, buildSnapshot, NOW } from '../support/builders';
import { startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, renderAppHook, startStore } from '../support/startStore';

const alert = buildAlert();
const target = { alertId: alert.id, carrierId: alert.carrierId };

async function startWithAlerts(alerts = [alert]) {
  const started = await startWithSavedCarriers([buildCarrier()], { isPro: true });
  started.services.push.setOptions({ permission: 'granted' });
  started.backend.data.alerts = alerts;
  return started;
}

describe('local notifications', () => {
  it('are raised once for an unpushed alert, across refreshes and restarts', async () => {
    const { store, services } = await startWithAlerts();

    await Promise.all([store.dispatch(refreshAlerts()), store.dispatch(refreshAlerts())]);
    await flushPromises();
    await startStore(services);

    expect(services.push.localNotifications).toMatchObject([{ title: alert.carrierName, target }]);
  });

  it('are not raised for an alert that the server pushed', async () => {
    const { store, services } = await startWithAlerts([buildAlert({ pushedAt: NOW })]);

    await store.dispatch(refreshAlerts());

    expect(services.push.localNotifications).toEqual([]);
  });

  it('open the inbox when they cover several alerts', async () => {
    const { store, services } = await startWithAlerts([alert, buildAlert({ id: 'alert-2' })]);

    await store.dispatch(refreshAlerts());

    expect(services.push.localNotifications).toMatchObject([{ target: null }]);
  });

  it('are skipped with permission denied, while the inbox still fills', async () => {
    const { store, services } = await startWithAlerts();
    services.push.setOptions({ permission: 'denied' });

    await store.dispatch(refreshAlerts());

    expect(services.push.localNotifications).toEqual([]);
    expect(store.getState().alerts.inbox).toEqual([alert]);
  });
});

describe('the inbox', () => {
  it('refreshes when a push arrives', async () => {
    const { store, services } = await startWithAlerts();

    services.push.receive();
    await flushPromises();

    expect(store.getState().alerts.inbox).toEqual([alert]);
  });

  it('tells the server about an offline read after a restart', async () => {
    const { store, services, backend } = await startWithAlerts();
    await store.dispatch(refreshAlerts());
    services.network.setIsOnline(false);
    await store.dispatch(markAlertsRead([alert.id]));
    await flushPromises();
    await startStore(services);

    services.network.setIsOnline(true);
    await flushPromises();

    expect(backend.data.alerts).toMatchObject([{ read: true }]);
  });

  it('keeps an alert read while the server has not been told', async () => {
    const { store, backend } = await startWithAlerts();
    backend.setFault('POST /alerts', 500);
    await store.dispatch(markAlertsRead([alert.id]));

    await store.dispatch(refreshAlerts());

    expect(store.getState().alerts.inbox).toMatchObject([{ read: true }]);
  });

  it('opens the alert whose notification launched the app', async () => {
    const { services } = await startWithAlerts();
    const onOpen = jest.fn();
    services.push.open(target);

    await renderAppHook(() => useNotificationOpen(onOpen), services);

    expect(onOpen.mock.calls).toEqual([[target]]);
  });

  it('marks read the alert whose notification launched the app', async () => {
    const { services } = await startWithAlerts([alert, buildAlert({ id: 'alert-2' })]);
    services.push.open(target);

    const { result } = await renderAppHook(() => {
      useNotificationOpen(() => undefined);
      return useUnreadAlertCount();
    }, services);

    expect(result.current).toBe(1);
  });
});

describe('an alert that is newer than the snapshot', () => {
  it('re-checks its saved carrier', async () => {
    const { store, services, backend } = await startWithSavedCarriers([buildCarrier()], {
      isPro: true,
    });
    const createdAt = '2027-01-11T10:00:00.000Z';
    const carrier = buildCarrier({ regStatus: 'revoked' });
    backend.data.snapshots = [buildSnapshot({ carrier, takenAt: createdAt })];
    backend.data.alerts = [buildAlert({ kind: 'removed', createdAt })];

    services.push.receive();
    await flushPromises();

    expect(selectSavedRows(store.getState())[0]?.assessment.headline.tone).toBe('danger');
  });
});
