import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppToast, showToast } from '../../src/components/AppToast';

jest.useFakeTimers();

function showUndoToast() {
  const onUndo = jest.fn();
  render(<AppToast />);
  act(() => showToast({ message: 'Carrier removed', action: { label: 'Undo', onPress: onUndo } }));
  return onUndo;
}

it('runs the action when its button is pressed', () => {
  const onUndo = showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('removes the action after one press', () => {
  showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('does not carry an action over to the next toast', () => {
  showUndoToast();

  act(() => showToast({ message: 'Note saved' }));

  expect(screen.getByText('Note saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
