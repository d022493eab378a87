import { render, screen, userEvent } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';
import { RequestFailure } from '../../src/components/RequestFailure';

function createElement(isRetrying: boolean) {
  return (
    <RequestFailure
      kind="timeout"
      isRetrying={isRetrying}
      onRetry={jest.fn()}
      alternative={<AppText>Call the regulator</AppText>}
    />
  );
}

it('offers only a retry after the first failure', () => {
  render(createElement(false));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.queryByText('Call the regulator')).not.toBeOnTheScreen();
});

it('disables the retry button while a retry is pending', () => {
  render(createElement(true));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
});

it('offers the alternative after a retry has failed', async () => {
  render(createElement(false));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  screen.rerender(createElement(true));
  screen.rerender(createElement(false));

  expect(screen.getByText('Call the regulator')).toBeOnTheScreen();
});
