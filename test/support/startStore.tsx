import { act, renderHook } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import type { ReactNode } from 'react';

import { startForegroundLifecycle } from '../../src/redux/lifecycle';
import { createAppStore, getAppStore, type AppStore } from '../../src/redux/store';
import { StoreProvider } from '../../src/redux/StoreProvider';
import type { TestServices } from './createTestServices';

/** The test services use no timers, so all their work is done before the next macrotask. */
export async function flushPromises(): Promise<void> {
  await act(() => setImmediate());
}

let stopLifecycle: (() => void) | undefined;

afterEach(() => stopLifecycle?.());

/** Launches the app's logic without a screen. A second call is a restart. */
export async function startStore(services: TestServices): Promise<AppStore> {
  stopLifecycle?.();
  const store = createAppStore(services);
  stopLifecycle = store.dispatch(startForegroundLifecycle());
  await flushPromises();
  return store;
}

/** Launches the app with `useHook` as its only screen. A second call is a restart. */
export async function renderAppHook<Result, Props>(
  useHook: (props: Props) => Result,
  services: TestServices,
  initialProps?: Props,
) {
  const runServices = { ...services };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StoreProvider services={runServices}>{children}</StoreProvider>
  );
  const rendered = renderHook(useHook, { wrapper, initialProps });
  // The first flush rehydrates and mounts the hook; the second completes the hook's requests.
  await flushPromises();
  await flushPromises();
  return { ...rendered, store: getAppStore(runServices) };
}
