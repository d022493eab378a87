import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestServices } from '../../support/createTestServices';
import { renderApp, submitSearch } from '../../support/renderApp';

it('clears the query instead of leaving the app when the back button is pressed', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(createTestServices());
  await submitSearch('marlow');
  // The system calls the newest listener first.
  const onBackPress = addListener.mock.lastCall?.[1];

  await act(async () => onBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByLabelText(/^Search by name/)).toHaveDisplayValue('');
});
