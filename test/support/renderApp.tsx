import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootParamList } from '../../src/navigation/types';
import { getAppStore } from '../../src/redux/store';
import type { TestServices } from './createTestServices';
import { flushPromises } from './startStore';

// Animations, lists and the navigator set state from timers, and a real timer fires outside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
// In fake time. It covers the 2 seconds before the slow notice.
configure({ asyncUtilTimeout: 3000 });

/** Covers a switch of tab and the frames in which a list mounts its rows. */
const TRANSITION_MS = 100;

const SEARCH_LABEL = 'Search by name, postcode or registration number';

/** Launches the whole app on the Search tab. After `screen.unmount()`, a second call is a restart. */
export async function renderApp(services: TestServices) {
  const runServices = { ...services };
  render(<App services={runServices} />);
  // The first wait rehydrates and mounts the screens; the second completes their requests.
  await flushPromises();
  await flushPromises();
  return { store: getAppStore(runServices) };
}

export async function navigateTo<RouteName extends keyof RootParamList>(
  name: RouteName,
  params?: RootParamList[RouteName],
) {
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  await flushPromises();
  await act(async () => jest.advanceTimersByTime(TRANSITION_MS));
}

export async function goBack() {
  act(() => navigationRef.goBack());
  await flushPromises();
}

/** Presses the control with this role and name, and completes the requests that it starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

/** Types a query and presses the return key. */
export async function submitSearch(query: string) {
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), query);
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await flushPromises();
}

export async function setIsOnline(services: TestServices, isOnline: boolean) {
  act(() => services.network.setIsOnline(isOnline));
  await flushPromises();
}
