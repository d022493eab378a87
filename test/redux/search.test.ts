import { act, waitFor } from '@testing-library/react-native';

import type { Nation } from '../../src/api/types';
import { useHistory } from '../../src/redux/history/hooks';
import { useCarrierSearch } from '../../src/redux/search/useCarrierSearch';
import { buildCarrier, buildCarriers, buildSearchPage, buildSnapshot } from '../support/builders';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { flushPromises, renderAppHook } from '../support/startStore';

const skips = buildCarrier();
const gardens = buildCarrier({ regNumber: 'CBDL900877', name: 'Marlow Vale Gardens' });
const metals = buildCarrier({ nation: 'NI', regNumber: 'ROC UT 11325', name: 'Loughview Metals' });

function createServices(carriers = [skips, gardens, metals]) {
  return createTestServices({ snapshots: carriers.map((carrier) => buildSnapshot({ carrier })) });
}

async function renderSearch(services: TestServices, nation: Nation | null = null) {
  const rendered = await renderAppHook(
    (query: string) => ({ ...useCarrierSearch(query, nation), history: useHistory() }),
    services,
    '',
  );
  async function submitQuery(query: string) {
    rendered.rerender(query);
    act(() => rendered.result.current.submit());
    await flushPromises();
  }
  return { ...rendered, submitQuery };
}

async function renderOfflineAfterSearch(query: string) {
  const services = createServices();
  const online = await renderSearch(services);
  await online.submitQuery(query);
  online.unmount();
  services.network.setIsOnline(false);
  return renderSearch(services);
}

describe('useCarrierSearch', () => {
  it('sends nothing for one character', async () => {
    const services = createServices();
    const { result, submitQuery } = await renderSearch(services);

    await submitQuery(' m ');

    expect(result.current.status).toBe('idle');
    expect(services.backend.listRequests('GET /search')).toEqual([]);
  });

  it('sends one request for a burst of keystrokes', async () => {
    const services = createServices();
    const { result, rerender } = await renderSearch(services);

    ['ma', 'mar', 'marl'].forEach((query) => rerender(query));
    await waitFor(() => expect(result.current.status).toBe('loaded'), { timeout: 10_000 });

    expect(services.backend.listRequests('GET /search')).toMatchObject([{ params: { q: 'marl' } }]);
  });

  it('filters by nation', async () => {
    const { result, submitQuery } = await renderSearch(createServices(), 'NI');

    await submitQuery('LS10');

    expect(result.current.page?.results).toEqual([metals]);
  });

  it('discards a response that arrives after a newer one', async () => {
    const services = createServices();
    const { result, submitQuery } = await renderSearch(services);
    const releaseFirstResponse = services.backend.holdNextResponse('GET /search');
    await submitQuery('marlow');
    await submitQuery('loughview');

    releaseFirstResponse();
    await flushPromises();

    expect(result.current.page?.results).toEqual([metals]);
  });

  it('keeps the previous results while the query is extended', async () => {
    const services = createServices();
    const { result, submitQuery } = await renderSearch(services);
    await submitQuery('marlow');
    services.backend.holdNextResponse('GET /search');

    await submitQuery('marlow vale g');

    expect(result.current).toMatchObject({
      status: 'loading',
      page: { results: [skips, gardens] },
    });
  });

  it.each([
    ['an unrelated query', 'marlow', 'loughview'],
    ['an empty result', 'marlowx', 'marlow'],
  ])('does not keep %s while loading', async (_name, previousQuery, query) => {
    const services = createServices();
    const { result, submitQuery } = await renderSearch(services);
    await submitQuery(previousQuery);
    services.backend.holdNextResponse('GET /search');

    await submitQuery(query);

    expect(result.current).toMatchObject({ status: 'loading', page: null });
  });

  it('does not keep the firm of another number while loading', async () => {
    const services = createServices();
    services.backend.setHandler('GET /search', () => ({
      status: 200,
      body: buildSearchPage({ queryType: 'number' }),
    }));
    const { result, submitQuery } = await renderSearch(services);
    await submitQuery('CBDU900412');
    services.backend.holdNextResponse('GET /search');

    await submitQuery('CBDU900413');

    expect(result.current).toMatchObject({ status: 'loading', page: null });
  });

  it('appends the next page', async () => {
    const carriers = buildCarriers(25);
    const { result, submitQuery } = await renderSearch(createServices(carriers));
    await submitQuery('haulier');

    act(() => result.current.loadMore());
    await flushPromises();

    expect(result.current).toMatchObject({ canLoadMore: false, page: { results: carriers } });
  });

  it('keeps the loaded page when the next one fails', async () => {
    const services = createServices(buildCarriers(25));
    const { result, submitQuery } = await renderSearch(services);
    await submitQuery('haulier');
    services.backend.setFault('GET /search', 500);

    act(() => result.current.loadMore());
    await flushPromises();

    expect(result.current).toMatchObject({ status: 'loaded', failure: { kind: 'server' } });
    expect(result.current.page?.results).toHaveLength(20);
  });

  it('stays failed during a retry, then loads', async () => {
    const services = createServices();
    services.backend.setFault('GET /search', 'timeout');
    const { result, submitQuery } = await renderSearch(services);
    await submitQuery('marlow');
    services.backend.setFault('GET /search', null);
    const release = services.backend.holdNextResponse('GET /search');

    act(() => result.current.retry());
    await flushPromises();
    const duringRetry = result.current;
    release();
    await flushPromises();

    expect(duringRetry).toMatchObject({ failure: { kind: 'timeout' }, isFetching: true });
    expect(result.current).toMatchObject({ status: 'loaded', failure: null });
  });
});

describe('search history', () => {
  it('keeps only the longest query of one being typed and erased', async () => {
    const { result, submitQuery } = await renderSearch(createServices());

    for (const query of ['ma', 'marlow', 'marlow vale', 'mar', 'loughview'])
      await submitQuery(query);

    expect(result.current.history).toMatchObject([
      { query: 'loughview' },
      { query: 'marlow vale' },
    ]);
  });

  it('reopens a search offline after a restart', async () => {
    const { result, submitQuery } = await renderOfflineAfterSearch('marlow');

    await submitQuery('Marlow');

    expect(result.current).toMatchObject({
      failure: { kind: 'offline' },
      cachedRows: [
        { carrier: skips, dates: { sourceDates: { ENG: '2027-01-11' } } },
        { carrier: gardens },
      ],
    });
  });

  it('finds a stored carrier offline by a misspelt name', async () => {
    const { result, submitQuery } = await renderOfflineAfterSearch('11325');

    await submitQuery('loughveiw');

    expect(result.current.cachedRows).toMatchObject([{ carrier: metals }]);
  });

  it('never corrects a digit offline', async () => {
    const { result, submitQuery } = await renderOfflineAfterSearch('CBDU900412');

    await submitQuery('CBDU900413');

    expect(result.current.cachedRows).toEqual([]);
  });
});
