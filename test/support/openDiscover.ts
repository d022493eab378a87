import type { NationStats, StatsOverview } from '../../src/api/types';
import { createTestServices, type TestServices } from './createTestServices';
import { createProblem } from './fakeHttpServer';
import { navigateTo, renderApp } from './renderApp';
import { buildNationStats, buildOverview } from './statistics';

interface StatisticsOptions {
  overview?: StatsOverview;
  nations?: NationStats[];
  isPro?: boolean;
}

export async function createStatisticsServices({
  overview = buildOverview(),
  nations = [buildNationStats()],
  isPro = true,
}: StatisticsOptions = {}) {
  const services = createTestServices();
  services.backend.setHandler(
    'GET /stats',
    services.backend.requirePro(({ path }) => {
      const body = path.endsWith('/overview')
        ? overview
        : nations.find(({ nation }) => path.endsWith(`/${nation}`));
      return body ? { status: 200, body } : createProblem(404);
    }),
  );
  if (isPro) await services.billing.grant('yearly');
  return services;
}

export async function openDiscover(services: TestServices) {
  await renderApp(services);
  await navigateTo('Tabs', { screen: 'Discover' });
}
