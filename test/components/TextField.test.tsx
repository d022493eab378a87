import { render, screen } from '@testing-library/react-native';

import { TextField } from '../../src/components/TextField';

it('counts the characters against the limit', () => {
  render(<TextField label="Note" value="Gate 4" maxLength={200} hasCounter />);

  expect(screen.getByText('6 of 200')).toBeOnTheScreen();
});

it('announces the error in place of the hint', () => {
  render(<TextField label="Note" value="" hint="Optional" error="Enter a note" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a note');
  expect(screen.queryByText('Optional')).not.toBeOnTheScreen();
});
