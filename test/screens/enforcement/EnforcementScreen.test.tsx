import { screen } from '@testing-library/react-native';

import type { EnforcementAction } from '../../../src/api/types';
import { buildEnforcementAction, buildSnapshot } from '../../support/builders';
import { openResult } from '../../support/openResult';
import { pressControl } from '../../support/renderApp';

async function openEnforcement(overrides: Partial<EnforcementAction> = {}) {
  await openResult(buildSnapshot({ enforcement: [buildEnforcementAction(overrides)] }));
  await pressControl('Enforcement');
}

it('shows the offence, legislation and fine of a court case', async () => {
  await openEnforcement();

  expect(screen.getByText('Deposit of waste')).toBeOnTheScreen();
  expect(screen.getByText('Environmental Protection Act 1990')).toBeOnTheScreen();
  expect(screen.getByText('£4,200')).toBeOnTheScreen();
});

it('shows an absent fine as not published, never as £0', async () => {
  await openEnforcement({ fineGbpPence: null });

  expect(screen.getByText('Not published')).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).not.toBeOnTheScreen();
});

it('does not count a namesake’s case against the carrier', async () => {
  await openEnforcement({ matchBasis: 'name_only', carrierId: null });

  expect(screen.getByText('No action is linked to this carrier')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Possible matches' })).toBeOnTheScreen();
});
