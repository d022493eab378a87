import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from './App';
import { runBackgroundRefresh } from './redux/lifecycle';
import { getAppStore } from './redux/store';
import type { Services } from './services/types';

/** Call at an entry's module scope: the system can start the task without mounting a component. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  services.backgroundTask.define(() => getAppStore(services).dispatch(runBackgroundRefresh()));
  registerRootComponent(() => <App services={services} overlay={overlay} />);
}
