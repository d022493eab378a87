import { act, render, screen } from '@testing-library/react-native';

import { SlowNotice } from '../../src/components/SlowNotice';

jest.useFakeTimers();

it('shows nothing for a request that has been pending for under 2 seconds', () => {
  render(<SlowNotice />);

  act(() => jest.advanceTimersByTime(1999));

  expect(screen.queryByText(/taking longer than usual/)).not.toBeOnTheScreen();
});

it('reports a request that has been pending for 2 seconds', () => {
  render(<SlowNotice />);

  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
});
