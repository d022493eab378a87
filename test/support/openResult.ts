import type { CheckSnapshot } from '../../src/api/types';
import { createTestServices, type TestServices } from './createTestServices';
import { navigateTo, renderApp } from './renderApp';

/** Launches the app and opens Result as a search row would. `arrange` runs before the launch. */
export async function openResult(
  snapshot: CheckSnapshot,
  arrange?: (services: TestServices) => void,
) {
  const services = createTestServices({ snapshots: [snapshot] });
  arrange?.(services);
  await renderApp(services);
  await navigateTo('Result', { carrierId: snapshot.carrierId, carrier: snapshot.carrier });
  return services;
}
