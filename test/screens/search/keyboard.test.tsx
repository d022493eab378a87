import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';

const SHOW_EVENT_NAME = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

it('gives the introduction’s space to the history while the keyboard is open', async () => {
  await renderApp(createTestServices());
  const introduction = screen.getByText('Kerbcheck');

  await act(async () =>
    DeviceEventEmitter.emit(SHOW_EVENT_NAME, { endCoordinates: { screenY: 500, height: 344 } }),
  );

  expect(introduction).not.toBeOnTheScreen();
});
