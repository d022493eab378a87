import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCarrier,
  buildCarriers,
  buildSearchPage,
  buildSnapshot,
  TODAY,
} from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp, submitSearch } from '../../support/renderApp';
import { flushPromises } from '../../support/startStore';

const ENGLISH_CARRIER = buildCarrier();
const WELSH_CARRIER = buildCarrier({
  nation: 'WAL',
  regNumber: 'CBDU090233',
  name: 'Marlow Vale Recycling Ltd',
});

async function renderSearch(carriers = [ENGLISH_CARRIER, WELSH_CARRIER]) {
  const services = createTestServices({
    snapshots: carriers.map((carrier) => buildSnapshot({ carrier })),
  });
  await renderApp(services);
  return services.backend;
}

describe('matches', () => {
  it('lists the name, number, nation and state of each match as the user types', async () => {
    await renderSearch();

    fireEvent.changeText(screen.getByLabelText(/^Search by name/), 'marlow');

    expect(
      await screen.findByRole('button', { name: /Marlow Vale Recycling Ltd/ }),
    ).toHaveTextContent(/CBDU090233 · Wales.*Current/);
  });

  it('makes no request for a single character', async () => {
    const backend = await renderSearch();

    await submitSearch('m');

    expect(backend.listRequests('GET /search')).toEqual([]);
  });

  it('narrows the matches to the chosen nation', async () => {
    await renderSearch();
    await submitSearch('marlow');

    await pressControl('Wales', 'radio');

    expect(screen.getByText(WELSH_CARRIER.name)).toBeOnTheScreen();
    expect(screen.queryByText(ENGLISH_CARRIER.name)).not.toBeOnTheScreen();
  });

  it('discards a response that arrives after a newer query', async () => {
    const backend = await renderSearch();
    const releaseFirstResponse = backend.holdNextResponse('GET /search');
    await submitSearch('skips');
    await submitSearch('recycling');

    releaseFirstResponse();
    await flushPromises();

    expect(screen.getByText(WELSH_CARRIER.name)).toBeOnTheScreen();
    expect(screen.queryByText(ENGLISH_CARRIER.name)).not.toBeOnTheScreen();
  });

  it('hides the previous number’s carrier while another number loads', async () => {
    const backend = await renderSearch();
    backend.setHandler('GET /search', () => ({
      status: 200,
      body: buildSearchPage({ queryType: 'number' }),
    }));
    await submitSearch('CBDU900412');
    backend.holdNextResponse('GET /search');

    await submitSearch('CBDU900413');

    expect(screen.queryByText(ENGLISH_CARRIER.name)).not.toBeOnTheScreen();
  });

  it('says when it shows near matches', async () => {
    const backend = await renderSearch();
    backend.setHandler('GET /search', () => ({
      status: 200,
      body: buildSearchPage({ isNearMatch: true }),
    }));

    await submitSearch('marlwo');

    expect(screen.getByRole('heading', { name: '1 near match' })).toBeOnTheScreen();
    expect(screen.getByText(/Nothing matches “marlwo” exactly/)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderSearch(buildCarriers(25));

    await submitSearch('haulier');

    expect(await screen.findByRole('heading', { name: '25 matches' })).toBeOnTheScreen();
  });

  it('opens Result from a row', async () => {
    await renderSearch();
    await submitSearch('skips');

    await pressControl(/Marlow Vale Skips Ltd/);

    expect(screen.getByRole('heading', { name: 'Registered to carry waste' })).toBeOnTheScreen();
  });
});

describe('no match', () => {
  it('says that no match does not prove they are unregistered', async () => {
    await renderSearch();

    await submitSearch('CBDU900999');

    expect(
      screen.getByText(
        'No registered carrier found — this does not prove they are unregistered; ask for the certificate.',
      ),
    ).toBeOnTheScreen();
  });

  it('distinguishes the registers that were searched from those that were not', async () => {
    const backend = await renderSearch();
    backend.setHandler('GET /search', () => ({
      status: 200,
      body: buildSearchPage({ results: [], sourceDates: { ENG: TODAY } }),
    }));

    await submitSearch('CBDU900999');

    expect(screen.getByText('Searched · Data as of 11 Jan 2027')).toBeOnTheScreen();
    expect(screen.getAllByText('Not searched')).toHaveLength(3);
  });

  it('offers to clear the nation filter', async () => {
    await renderSearch();
    await pressControl('Scotland', 'radio');
    await submitSearch('skips');

    await pressControl('Search all four nations');

    expect(screen.getByText(ENGLISH_CARRIER.name)).toBeOnTheScreen();
  });
});

describe('a request that does not succeed', () => {
  it('shows skeletons and then a notice while the response is slow', async () => {
    const backend = await renderSearch();
    backend.holdNextResponse('GET /search');

    await submitSearch('marlow');

    expect(screen.getByRole('progressbar', { name: 'Searching the registers' })).toBeOnTheScreen();
    expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  it.each([
    ['timeout', 'That took too long'],
    [500, 'Couldn’t reach Kerbcheck'],
  ] as const)(
    'reports the fault %s as a failure, not as no match',
    async (fault, expectedTitle) => {
      const backend = await renderSearch();
      backend.setFault('GET /search', fault);

      await submitSearch('marlow');

      expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
      expect(screen.queryByText(/No registered carrier found/)).not.toBeOnTheScreen();
    },
  );

  it('lists the matches after a successful retry', async () => {
    const backend = await renderSearch();
    backend.setFault('GET /search', 'timeout');
    await submitSearch('marlow');
    backend.setFault('GET /search', null);

    await pressControl('Retry');

    expect(screen.getByText(ENGLISH_CARRIER.name)).toBeOnTheScreen();
  });

  it('offers the regulators after a failed retry', async () => {
    const backend = await renderSearch();
    backend.setFault('GET /search', 500);
    await submitSearch('marlow');

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Call the Environment Agency' })).toBeOnTheScreen();
  });
});
