import { screen } from '@testing-library/react-native';

import type { StatsOverview } from '../../../src/api/types';
import { buildEnforcementAction } from '../../support/builders';
import { createStatisticsServices, openDiscover } from '../../support/openDiscover';
import { pressControl } from '../../support/renderApp';
import {
  buildDailyCounts,
  buildDays,
  buildNationSummary,
  buildOverview,
  NO_FILE,
  NOT_LOADED,
} from '../../support/statistics';

async function openOverview(overrides: Partial<StatsOverview> = {}) {
  await openDiscover(await createStatisticsServices({ overview: buildOverview(overrides) }));
}

test('shows today’s counts and the renewals due', async () => {
  await openOverview();

  expect(screen.getByLabelText('New today: 412')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lapsed today: 187')).toBeOnTheScreen();
  expect(screen.getByLabelText('Due in 30 days: 5,600')).toBeOnTheScreen();
});

test('an unknown count reads "No data" and a zero reads 0', async () => {
  await openOverview({ today: buildDailyCounts({ newCount: 0, lapsedCount: null }) });

  expect(screen.getByLabelText('New today: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lapsed today: No data')).toBeOnTheScreen();
});

test('a total of some nations names them and its date', async () => {
  await openOverview({
    today: buildDailyCounts({ newCountNations: ['ENG'], lapsedCountNations: ['ENG'] }),
  });

  expect(screen.getByText(/New and lapsed on 11 Jan 2027: England only/)).toBeOnTheScreen();
});

test('the trend chart has a text alternative', async () => {
  await openOverview();

  expect(screen.getByRole('img', { name: /^New registrations: 12,360 over 30/ })).toBeOnTheScreen();
});

test('the daily figures show a day without a file as no data', async () => {
  await openOverview({ days: buildDays({ 28: NO_FILE }) });

  await pressControl('Show daily figures');

  expect(
    screen.getByLabelText('10 Jan · New: No data · Lapsed: No data · No register file'),
  ).toBeOnTheScreen();
});

test('no trend is drawn when no day has data', async () => {
  await openOverview({ days: buildDays().map((day) => ({ ...day, ...NO_FILE })) });

  expect(screen.getByText(/Trends start once/)).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

test('each nation has a dated count, or no data', async () => {
  await openOverview({
    nations: [buildNationSummary(), buildNationSummary({ nation: 'SCO', ...NOT_LOADED })],
  });

  expect(screen.getByLabelText('England: 318,204 · as of 8 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scotland: No data')).toBeOnTheScreen();
});

test('a linked action opens its carrier’s Result', async () => {
  await openOverview();

  await pressControl(/Court case · 12 Jun 2026 · £4,200 fine/);

  expect(await screen.findByText('Registered to carry waste')).toBeOnTheScreen();
});

test('a possible match shows its address and opens nothing', async () => {
  const action = buildEnforcementAction({ matchBasis: 'name_only', address: '2 Pit Lane' });

  await openOverview({ latestEnforcement: [action] });

  expect(screen.getByText('2 Pit Lane · Not matched to a registration')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Court case/ })).toBeNull();
});

test('an enforcement register that was never loaded is not shown as empty', async () => {
  await openOverview({ latestEnforcement: [], enforcementSourceDate: null });

  expect(screen.getByText('The enforcement register hasn’t been loaded yet.')).toBeOnTheScreen();
  expect(screen.queryByText('None found')).toBeNull();
});
