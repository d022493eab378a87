import { act, screen } from '@testing-library/react-native';

import type { Alert } from '../../../src/api/types';
import { buildAlert, buildSnapshot } from '../../support/builders';
import { openResult } from '../../support/openResult';
import { expirePro, openSaved } from '../../support/openSaved';
import { pressControl, renderApp } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

const ALERT = buildAlert();
const TARGET = { alertId: ALERT.id, carrierId: ALERT.carrierId };
const SECOND_ALERT = buildAlert({ id: 'alert-2', kind: 'company_dissolved', facts: {} });

async function receiveAlerts(alerts: Alert[], promptAnswer: 'granted' | 'denied' = 'granted') {
  const services = await openSaved([buildSnapshot()], {
    isPro: true,
    arrange: ({ push }) => push.setOptions({ promptAnswer }),
  });
  services.backend.data.alerts = alerts;
  act(() => services.push.receive());
  await flushPromises();
  return services;
}

const queryResult = () => screen.queryByRole('button', { name: 'Export PDF' });

describe('inbox', () => {
  it('shows the type, carrier and date of an alert', async () => {
    await receiveAlerts([ALERT]);

    await pressControl('Alerts, 1 unread');

    expect(screen.getByRole('button', { name: /Registration expiring/ })).toHaveTextContent(
      /Marlow Vale Skips Ltd.*Unread · Today at 09:41/,
    );
  });

  it('opens Result and marks only the pressed alert as read', async () => {
    const { backend } = await receiveAlerts([ALERT, SECOND_ALERT]);
    await pressControl('Alerts, 2 unread');

    await pressControl(/Registration expiring/);

    expect(queryResult()).toBeOnTheScreen();
    expect(backend.data.alerts.map((alert) => alert.read)).toEqual([true, false]);
  });

  it('marks every alert as read at once', async () => {
    const { backend } = await receiveAlerts([ALERT, SECOND_ALERT]);
    await pressControl('Alerts, 2 unread');

    await pressControl('Mark all read');

    expect(backend.data.alerts.map((alert) => alert.read)).toEqual([true, true]);
  });

  it('lists alerts with notification permission denied', async () => {
    await receiveAlerts([ALERT], 'denied');

    await pressControl('Alerts, 1 unread');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByText('Registration expiring')).toBeOnTheScreen();
  });

  it('keeps alerts readable after Pro has ended', async () => {
    await expirePro(await receiveAlerts([ALERT]));

    await pressControl('Alerts, 1 unread');

    expect(screen.getByText('Registration expiring')).toBeOnTheScreen();
  });

  it('reports a failed fetch instead of "No alerts yet"', async () => {
    const { backend } = await receiveAlerts([]);
    backend.setFault('GET /alerts', 500);

    await pressControl('Alerts');

    expect(screen.getByText('Couldn’t reach Kerbcheck')).toBeOnTheScreen();
    expect(screen.queryByText('No alerts yet')).not.toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  it('opens Result and marks the alert as read', async () => {
    const { push, backend } = await receiveAlerts([ALERT]);

    act(() => push.open(TARGET));
    await flushPromises();

    expect(queryResult()).toBeOnTheScreen();
    expect(backend.data.alerts[0]?.read).toBe(true);
  });

  it('opens Result and marks the alert as read from a cold start', async () => {
    const services = await receiveAlerts([ALERT]);
    screen.unmount();
    services.push.open(TARGET);

    await renderApp(services);

    expect(queryResult()).toBeOnTheScreen();
    expect(services.backend.data.alerts[0]?.read).toBe(true);
  });

  it('opens the inbox when it covers several alerts', async () => {
    const { push } = await receiveAlerts([ALERT, SECOND_ALERT]);

    act(() => push.open(null));
    await flushPromises();

    expect(screen.getByText('Company dissolved')).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it('is requested when a Pro user saves a first carrier', async () => {
    const { push } = await openSaved([buildSnapshot()], { isPro: true });

    expect(await push.getPermission()).toBe('granted');
  });

  it('is not requested when a free user saves a carrier', async () => {
    const { push } = await openResult(buildSnapshot());

    await pressControl('Save');

    expect(await push.getPermission()).toBe('undetermined');
  });

  it('is not requested at launch', async () => {
    const services = await openSaved([buildSnapshot()], { isPro: true });
    screen.unmount();
    services.push.setOptions({ permission: 'undetermined' });

    await renderApp(services);

    expect(await services.push.getPermission()).toBe('undetermined');
  });
});
