import { act } from '@testing-library/react-native';

import type { CheckSnapshot } from '../../src/api/types';
import { saveCarriers } from '../../src/redux/saved/thunks';
import { createTestServices, type TestServices } from './createTestServices';
import { navigateTo, renderApp } from './renderApp';
import { flushPromises } from './startStore';

interface OpenSavedOptions {
  isPro?: boolean;
  /** Runs before the launch. */
  arrange?: (services: TestServices) => void;
}

/** Launches the app, saves the carrier of each snapshot and opens the Saved tab. */
export async function openSaved(
  snapshots: CheckSnapshot[],
  { isPro = false, arrange }: OpenSavedOptions = {},
) {
  const services = createTestServices({ snapshots });
  if (isPro) await services.billing.grant('yearly');
  arrange?.(services);
  const { store } = await renderApp(services);
  await act(() => store.dispatch(saveCarriers(snapshots)));
  await flushPromises();
  await navigateTo('Tabs', { screen: 'Saved' });
  return { ...services, store };
}

export async function expirePro({ billing }: TestServices) {
  await act(() => billing.expire());
  await flushPromises();
}
