import { afterAll, beforeEach } from 'vitest';
import { startFakeCompaniesHouse } from '../../dev/fakeCompaniesHouse.ts';
import { createCompaniesHouseClient } from '../../src/companies/companiesHouseClient.ts';
import { createDeviceTestServer } from './devices.ts';

/**
 * Builds a test server whose real client calls the Companies House stand-in. Each test gets a new
 * client, which records its waits in `sleepDurations` instead of sleeping.
 */
export async function createCompaniesTestServer() {
  const companiesHouse = await startFakeCompaniesHouse({
    clock: { now: () => server.services.clock.now() },
  });
  const server = await createDeviceTestServer({
    environment: {
      COMPANIES_HOUSE_BASE_URL: companiesHouse.url,
      COMPANIES_HOUSE_API_KEY: 'test-key',
    },
  });
  const sleepDurations: number[] = [];
  let initialRequestCount = 0;

  beforeEach(() => {
    companiesHouse.setCompanies([]);
    companiesHouse.setFault(null);
    initialRequestCount = companiesHouse.requestCount;
    sleepDurations.length = 0;
    server.services.companiesHouse = createCompaniesHouseClient(server.services, {
      sleep: async (durationMs) => void sleepDurations.push(durationMs),
    });
  });
  afterAll(() => companiesHouse.close());

  /** Returns the number of upstream requests in the current test. */
  const getRequestCount = () => companiesHouse.requestCount - initialRequestCount;
  return { ...server, companiesHouse, sleepDurations, getRequestCount };
}
