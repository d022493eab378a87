import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';

const EXACT_MATCH = { normalizer: (text: string) => text };

it.each([
  ['Expires 4 Mar 2029', 'Expires 4\u00A0Mar\u00A02029'],
  ['Canal Way, LS10 2RU', 'Canal Way, LS10\u00A02RU'],
])('does not wrap within the date or postcode of "%s"', (text, expectedText) => {
  render(<AppText>{text}</AppText>);

  expect(screen.getByText(expectedText, EXACT_MATCH)).toBeOnTheScreen();
});

it('leaves selectable text unchanged', () => {
  render(<AppText selectable>LS10 2RU</AppText>);

  expect(screen.getByText('LS10 2RU', EXACT_MATCH)).toBeOnTheScreen();
});
