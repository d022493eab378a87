import { screen } from '@testing-library/react-native';

import { buildCarrier } from '../../support/builders';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { goBack, pressControl, renderApp, submitSearch } from '../../support/renderApp';

async function restartOffline(services: TestServices) {
  screen.unmount();
  services.network.setIsOnline(false);
  await renderApp(services);
}

it('shows an empty history and an offline banner on a fresh install without a network', async () => {
  await renderApp(createTestServices({ isOnline: false }));

  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Recently checked')).not.toBeOnTheScreen();
});

it('lists the carriers that users checked recently', async () => {
  const services = createTestServices();
  services.backend.data.recentCarriers = [buildCarrier({ name: 'Glenarra Haulage Ltd' })];

  await renderApp(services);

  expect(screen.getByRole('button', { name: /Glenarra Haulage Ltd/ })).toBeOnTheScreen();
});

it('reports a failure to load recent checks instead of an empty list', async () => {
  const services = createTestServices();
  services.backend.setFault('GET /recent', 500);

  await renderApp(services);

  expect(screen.getByText('Recent checks couldn’t be loaded.')).toBeOnTheScreen();
});

it('reopens the cached results of a search from the history while offline', async () => {
  const services = createTestServices();
  await renderApp(services);
  await submitSearch('LS10 2RU');
  await restartOffline(services);

  await pressControl(/LS10 2RU/);

  expect(await screen.findByRole('heading', { name: 'Stored on this phone' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Marlow Vale Skips Ltd/ })).toBeOnTheScreen();
});

it('reopens a checked carrier with the time of its snapshot while offline', async () => {
  const services = createTestServices();
  await renderApp(services);
  await submitSearch('skips');
  await pressControl(/Marlow Vale Skips Ltd/);
  await restartOffline(services);

  await pressControl(/Marlow Vale Skips Ltd/);

  expect(
    screen.getByText('Showing your last check, as of 11 Jan 2027 at 09:41.'),
  ).toBeOnTheScreen();
});

it('does not report an uncached query as no match while offline', async () => {
  await renderApp(createTestServices({ isOnline: false }));

  await submitSearch('marlow');

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(screen.queryByText(/No registered carrier found/)).not.toBeOnTheScreen();
});

it('lists a number search and the carrier that it opened as one row', async () => {
  await renderApp(createTestServices());
  await submitSearch('CBDU900412');
  await pressControl(/Marlow Vale Skips Ltd/);
  await goBack();

  await pressControl('Clear search');

  expect(screen.getAllByRole('button', { name: /CBDU900412/ })).toHaveLength(1);
});

it('offers the stored matches while a search is slow', async () => {
  const services = createTestServices();
  await renderApp(services);
  await submitSearch('LS10 2RU');
  services.backend.holdNextResponse('GET /search');

  await submitSearch('marlow');

  expect(await screen.findByRole('heading', { name: 'Stored on this phone' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Marlow Vale Skips Ltd/ })).toBeOnTheScreen();
});

it('offers the regulators without a retry while offline', async () => {
  await renderApp(createTestServices({ isOnline: false }));

  await submitSearch('marlow');

  expect(screen.getByRole('button', { name: 'Call the Environment Agency' })).toBeOnTheScreen();
});
