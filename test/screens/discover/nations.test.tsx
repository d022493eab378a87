import { screen } from '@testing-library/react-native';

import type { NationStats } from '../../../src/api/types';
import { createStatisticsServices, openDiscover } from '../../support/openDiscover';
import { pressControl } from '../../support/renderApp';
import { buildNationStats, NOT_LOADED } from '../../support/statistics';

async function openNations(nations: NationStats[] = [buildNationStats()]) {
  const services = await createStatisticsServices({ nations });
  await openDiscover(services);
  await pressControl('Nations', 'radio');
  return services;
}

test('the picker changes the figures', async () => {
  await openNations([
    buildNationStats(),
    buildNationStats({ nation: 'WAL', registrationCount: 21_440 }),
  ]);

  await pressControl('Wales', 'radio');

  expect(screen.getByLabelText('Registrations in force: 21,440')).toBeOnTheScreen();
});

test('one nation’s figures are not shown while another’s load', async () => {
  const { backend } = await openNations([buildNationStats(), buildNationStats({ nation: 'WAL' })]);
  backend.holdNextResponse('GET /stats');

  await pressControl('Wales', 'radio');

  expect(screen.getByLabelText('Loading statistics')).toBeOnTheScreen();
  expect(screen.queryByText('318,204')).toBeNull();
});

test('the renewals chart has a text alternative', async () => {
  await openNations();

  expect(
    screen.getByRole('img', { name: /January 2027: 28, February 2027: 0, March 2027: 1,041$/ }),
  ).toBeOnTheScreen();
});

test('each business type has its count and share', async () => {
  await openNations();

  expect(screen.getByLabelText('Company: 750 · 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sole trader: 250 · 25%')).toBeOnTheScreen();
});

test('regional counts are labelled as approximate', async () => {
  await openNations();

  expect(screen.getByRole('heading', { name: 'Regions (approximate)' })).toBeOnTheScreen();
  expect(screen.getByLabelText('London: 244')).toBeOnTheScreen();
});

test('an upcoming expiry opens its Result', async () => {
  await openNations();

  await pressControl(/Expiry date 23 Jan 2027/);

  expect(await screen.findByText('Registered to carry waste')).toBeOnTheScreen();
});

test.each([
  ['expiriesByMonth', 'expiry dates'],
  ['upcomingExpiries', 'expiry dates'],
  ['byType', 'business types'],
  ['byRegion', 'postcodes'],
])('a null %s reads "No data" with the reason', async (field, description) => {
  await openNations([buildNationStats({ [field]: null })]);

  expect(screen.getByText('No data')).toBeOnTheScreen();
  expect(screen.getByText(`This register doesn’t publish ${description}.`)).toBeOnTheScreen();
});

test('a register that was never loaded shows no figures', async () => {
  await openNations([buildNationStats(NOT_LOADED)]);

  expect(screen.getByText('No data for England')).toBeOnTheScreen();
  expect(screen.queryByText('Renewals by month')).toBeNull();
});
