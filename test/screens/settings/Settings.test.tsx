import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SourceHealth } from '../../../src/api/types';
import { buildSnapshot } from '../../support/builders';
import { openSaved } from '../../support/openSaved';
import { navigateTo, pressControl } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

async function openSettings(options?: Parameters<typeof openSaved>[1]) {
  const services = await openSaved([buildSnapshot()], options);
  await navigateTo('Tabs', { screen: 'Settings' });
  return services;
}

describe('plan', () => {
  it('shows the plan and the end of its paid period', async () => {
    await openSettings({ isPro: true });

    expect(screen.getByText('Yearly plan · Paid until 11 Jan 2028')).toBeOnTheScreen();
  });

  it('opens the store to manage a subscription', async () => {
    const { links } = await openSettings({ isPro: true });

    await pressControl('Manage subscription', 'link');

    expect(links.openSubscriptions).toHaveBeenCalledTimes(1);
  });

  it('restores a purchase', async () => {
    await openSettings();

    await pressControl('Restore a purchase');

    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  });
});

it('leads to the system settings when notifications are denied', async () => {
  const { links } = await openSettings({
    arrange: ({ push }) => push.setOptions({ permission: 'denied' }),
  });

  await pressControl('Turn on notifications');

  expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('sends the chosen lead days to the server', async () => {
  const { backend } = await openSettings();

  await pressControl('60', 'radio');

  expect(backend.getDevice()?.leadDays).toBe(60);
});

it('sends no usage counts once diagnostics are switched off', async () => {
  const { backend, appActivity } = await openSettings();

  fireEvent(screen.getByLabelText('Share usage and diagnostics'), 'valueChange', false);
  act(() => void appActivity.setIsInForeground(false));
  await flushPromises();

  expect(backend.listRequests('POST /events')).toEqual([]);
});

it('clears the history after confirmation', async () => {
  await openSettings();
  await navigateTo('Result', { carrierId: buildSnapshot().carrierId });
  await navigateTo('Tabs', { screen: 'Settings' });
  await pressControl('Clear history');

  await pressControl('Clear');
  await navigateTo('Tabs', { screen: 'Search' });

  expect(screen.queryByText('Marlow Vale Skips Ltd')).not.toBeOnTheScreen();
});

describe('deleting data', () => {
  it('empties Saved and removes the device from the server', async () => {
    const { backend } = await openSettings();
    await pressControl(/Delete my data/);

    await pressControl('Delete everything');
    await navigateTo('Tabs', { screen: 'Saved' });

    expect(backend.getDevice()).toBeUndefined();
    expect(screen.getByText('Save carriers you use to track them.')).toBeOnTheScreen();
  });

  it('deletes nothing when the user cancels', async () => {
    const { backend } = await openSettings();
    await pressControl(/Delete my data/);

    await pressControl('Cancel');

    expect(backend.getDevice()?.watchlist).toHaveLength(1);
  });

  it('says that the data remains when the server fails', async () => {
    const { backend } = await openSettings();
    backend.setFault('DELETE /device', 500);
    await pressControl(/Delete my data/);

    await pressControl('Delete everything');

    expect(screen.getByRole('alert', { name: /your data is still here/ })).toBeOnTheScreen();
  });
});

describe('data sources', () => {
  const WALES: SourceHealth = {
    source: 'WAL',
    sourceDate: { date: '2027-01-08', kind: 'published' },
    ageDays: 3,
    lastOutcome: 'applied',
    lastRunAt: null,
  };

  it.each<[Partial<SourceHealth>, string]>([
    [{}, 'Data as of 8 Jan 2027 · 3 days ago'],
    [{ lastOutcome: 'rejected' }, 'Latest update failed'],
    [{ sourceDate: null, ageDays: null }, 'Not loaded, so not searched'],
  ])('describes a source with %j as "%s"', async (overrides, expectedText) => {
    const { backend } = await openSettings();
    const body = { status: 'ok', sources: [{ ...WALES, ...overrides }] };
    backend.setHandler('GET /health', () => ({ status: 200, body }));

    await pressControl(/Data sources/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows licences and unknown dates when the server fails', async () => {
    const { backend } = await openSettings();
    backend.setFault('GET /health', 500);

    await pressControl(/Data sources/);

    expect(screen.getAllByText('Date unknown')).toHaveLength(6);
    expect(screen.getByText(/Open Government Licence/)).toBeOnTheScreen();
  });
});
