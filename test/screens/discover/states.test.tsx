import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { TestServices } from '../../support/createTestServices';
import { createStatisticsServices, openDiscover } from '../../support/openDiscover';
import { navigateTo, pressControl, setIsOnline } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';
import { buildDailyCounts, buildOverview } from '../../support/statistics';

const PAYWALL_MESSAGE = 'Discover is part of Pro.';
const FIGURE_LABEL = 'New today: 412';

function publishNewCount({ backend }: TestServices, newCount: number) {
  const body = buildOverview({ today: buildDailyCounts({ newCount }) });
  backend.setHandler('GET /stats', () => ({ status: 200, body }));
}

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushPromises();
}

describe('access', () => {
  test('a free user gets the Paywall, and no statistics are requested', async () => {
    const services = await createStatisticsServices({ isPro: false });

    await openDiscover(services);

    expect(screen.getByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
    expect(services.backend.listRequests('GET /stats')).toEqual([]);
  });

  test('a purchase replaces the Paywall with the figures', async () => {
    await openDiscover(await createStatisticsServices({ isPro: false }));

    await pressControl(/^Purchase/);

    expect(await screen.findByLabelText(FIGURE_LABEL)).toBeOnTheScreen();
  });

  test('a purchase that the server refuses is explained', async () => {
    const services = await createStatisticsServices({ isPro: false });
    services.backend.setHandler('PUT /device', ({ body }) => ({
      status: 200,
      body: { ...(body as object), isPro: false },
    }));
    await openDiscover(services);
    const releaseResponse = services.backend.holdNextResponse('PUT /device');

    await pressControl(/^Purchase/);
    releaseResponse();

    expect(await screen.findByText(/We couldn’t confirm your purchase/)).toBeOnTheScreen();
  });

  test('the Paywall replaces the figures when Pro ends', async () => {
    const services = await createStatisticsServices();
    await openDiscover(services);

    await act(() => services.billing.expire());

    expect(await screen.findByText(/Your Pro plan has ended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(FIGURE_LABEL)).toBeNull();
  });

  test.each([401, 403])('a %i response shows the Paywall', async (status) => {
    const services = await createStatisticsServices();
    services.backend.setFault('GET /stats', status);

    await openDiscover(services);

    expect(await screen.findByText(PAYWALL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test('a slow response adds a notice to the skeleton', async () => {
    const services = await createStatisticsServices();
    services.backend.holdNextResponse('GET /stats');

    await openDiscover(services);

    expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading statistics')).toBeOnTheScreen();
  });

  test.each([
    ['timeout', 'That took too long'],
    [500, 'Couldn’t reach Kerbcheck'],
  ] as const)('a %s failure reads "%s"', async (fault, expectedTitle) => {
    const services = await createStatisticsServices();
    services.backend.setFault('GET /stats', fault);

    await openDiscover(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('Retry loads the figures after a failure', async () => {
    const services = await createStatisticsServices();
    services.backend.setFault('GET /stats', 'timeout');
    await openDiscover(services);
    services.backend.setFault('GET /stats', null);

    await pressControl('Retry');

    expect(screen.getByLabelText(FIGURE_LABEL)).toBeOnTheScreen();
  });

  test('a visit that starts offline loads once the connection returns', async () => {
    const services = await createStatisticsServices();
    services.network.setIsOnline(false);
    await openDiscover(services);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await setIsOnline(services, true);

    expect(await screen.findByLabelText(FIGURE_LABEL)).toBeOnTheScreen();
  });

  test('a pull loads the latest figures', async () => {
    const services = await createStatisticsServices();
    await openDiscover(services);
    publishNewCount(services, 450);

    await pullToRefresh();

    expect(screen.getByLabelText('New today: 450')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the figures and says so', async () => {
    const services = await createStatisticsServices();
    await openDiscover(services);
    services.backend.setFault('GET /stats', 500);

    await pullToRefresh();

    expect(screen.getByText('Showing the figures you last loaded.')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIGURE_LABEL)).toBeOnTheScreen();
  });

  test('returning to the tab loads the latest figures', async () => {
    const services = await createStatisticsServices();
    await openDiscover(services);
    await navigateTo('Tabs', { screen: 'Search' });
    publishNewCount(services, 450);

    await navigateTo('Tabs', { screen: 'Discover' });

    expect(screen.getByLabelText('New today: 450')).toBeOnTheScreen();
  });
});
