import type { Carrier } from '../../src/api/types';
import { saveCarriers } from '../../src/redux/saved/thunks';
import type { AppStore } from '../../src/redux/store';
import { buildSnapshot } from './builders';
import { createTestServices } from './createTestServices';
import { flushPromises, startStore } from './startStore';

/** Resolves once the save's sync and snapshot requests have finished too. */
export async function saveAndSync(store: AppStore, carriers: Carrier[]) {
  const outcome = await store.dispatch(saveCarriers(carriers.map((carrier) => ({ carrier }))));
  await flushPromises();
  return outcome;
}

/** A running store that has saved and synced `carriers`, all of which the backend knows. */
export async function startWithSavedCarriers(carriers: Carrier[], { isPro = false } = {}) {
  const snapshots = carriers.map((carrier) => buildSnapshot({ carrier }));
  const services = createTestServices({ snapshots });
  if (isPro) await services.billing.grant('yearly');
  const store = await startStore(services);
  await saveAndSync(store, carriers);
  return { services, store, backend: services.backend };
}
