import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { useAppSelector } from './hooks';
import { startForegroundLifecycle } from './lifecycle';
import { getAppStore } from './store';

/** Delays the screens, so that none shows an empty state for data that is still loading. */
function RehydrationGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state.storage.status === 'loading') ? null : children;
}

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoreProvider({ services, children }: StoreProviderProps): ReactElement {
  const store = getAppStore(services);

  useEffect(() => store.dispatch(startForegroundLifecycle()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <RehydrationGate>{children}</RehydrationGate>
      </Provider>
    </ServicesContext>
  );
}
