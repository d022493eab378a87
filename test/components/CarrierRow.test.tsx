import { render, screen } from '@testing-library/react-native';

import { CarrierRow } from '../../src/components/CarrierRow';
import type { Chip } from '../../src/domain/tone';
import { buildCarrier } from '../support/builders';

const CHIPS: Chip[] = [
  { tone: 'warning', label: 'Expiring in 3 days' },
  { tone: 'danger', label: 'Company dissolved' },
  { tone: 'danger', label: 'Court case' },
  { tone: 'warning', label: 'Filings overdue' },
];

function renderRow() {
  render(<CarrierRow carrier={buildCarrier()} chips={CHIPS} onPress={jest.fn()} />);
}

it('counts the warnings that follow the second chip', () => {
  renderRow();

  expect(screen.getByText('+1')).toBeOnTheScreen();
  expect(screen.queryByText('Filings overdue')).not.toBeOnTheScreen();
});

it('shows a red chip at any position', () => {
  renderRow();

  expect(screen.getByText('Court case')).toBeOnTheScreen();
});
