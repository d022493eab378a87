import { act } from '@testing-library/react-native';

import { api } from '../../src/api/api';
import type { Carrier } from '../../src/api/types';
import { useAssessment, useCarrierCheck } from '../../src/redux/checks/hooks';
import { buildCarrier, buildCompany, buildSnapshot } from '../support/builders';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { flushPromises, renderAppHook } from '../support/startStore';

const carrier = buildCarrier();

function renderCheck(services: TestServices, row?: Carrier) {
  return renderAppHook(() => useCarrierCheck(carrier.id, row), services);
}

async function cacheSnapshot(services: TestServices) {
  (await renderCheck(services)).unmount();
}

describe('useCarrierCheck', () => {
  it('is not green until the snapshot arrives', async () => {
    const services = createTestServices();
    const release = services.backend.holdNextResponse('GET /carriers');
    const { result } = await renderCheck(services, carrier);
    const pendingTone = result.current.assessment?.headline.tone;

    release();
    await flushPromises();

    expect([pendingTone, result.current.assessment?.headline.tone]).toEqual(['neutral', 'success']);
  });

  it('shows the cached snapshot while it refreshes', async () => {
    const services = createTestServices();
    await cacheSnapshot(services);
    services.backend.holdNextResponse('GET /carriers');

    const { result } = await renderCheck(services);

    expect(result.current).toMatchObject({ isRefreshing: true, snapshot: buildSnapshot() });
  });

  it('lapses an old cached snapshot offline', async () => {
    const expiringCarrier = buildCarrier({ expiryDate: '2027-02-01' });
    const services = createTestServices({
      snapshots: [buildSnapshot({ carrier: expiringCarrier })],
    });
    await cacheSnapshot(services);
    services.network.setIsOnline(false);
    services.clock.setNow('2027-02-02T08:00:00Z');

    const { result } = await renderCheck(services);

    expect(result.current.failure).toEqual({ kind: 'offline' });
    expect(result.current.assessment?.chips[0]).toEqual({
      tone: 'danger',
      label: 'Lapsed 1 Feb 2027',
    });
  });

  it('stops checking when the request fails without a snapshot', async () => {
    const { result } = await renderCheck(createTestServices({ isOnline: false }), carrier);

    expect(result.current.assessment?.signals.slice(3)).toMatchObject([
      { title: 'Not checked', isPending: false },
      { title: 'Not checked', isPending: false },
    ]);
  });

  it('fetches again when the network returns', async () => {
    const services = createTestServices({ isOnline: false });
    const { result } = await renderCheck(services, carrier);

    act(() => services.network.setIsOnline(true));
    await flushPromises();

    expect(result.current).toMatchObject({ failure: null, snapshot: buildSnapshot() });
  });

  it('keeps the snapshot and reads "No longer on the register" after a 404', async () => {
    const services = createTestServices();
    await cacheSnapshot(services);
    services.backend.data.snapshots = [];

    const { result } = await renderCheck(services);

    expect(result.current.snapshot).toEqual(buildSnapshot());
    expect(result.current.assessment?.headline.title).toBe('No longer on the register');
  });

  it('does not show a search row as current after a 404', async () => {
    const { result } = await renderCheck(createTestServices({ snapshots: [] }), carrier);

    expect(result.current.assessment?.headline.title).toBe('No longer on the register');
  });

  it('keeps a dissolved company red when a re-check finds Companies House unavailable', async () => {
    const company = buildCompany({ status: 'dissolved' });
    const services = createTestServices({ snapshots: [buildSnapshot({ company })] });
    const { result } = await renderCheck(services);
    services.backend.data.snapshots = [buildSnapshot({ companyLookupStatus: 'unavailable' })];

    act(() => result.current.recheck());
    await flushPromises();

    expect(result.current.assessment?.signals[4]?.title).toBe('Unavailable, retry');
    expect(result.current.assessment?.headline.title).toBe('Company dissolved');
  });

  it.each([
    ['a live "not matched" answer', ['not_matched']],
    ['a live "not matched" answer and a later outage', ['not_matched', 'unavailable']],
  ] as const)('clears a wrongly matched company after %s', async (_name, lookupStatuses) => {
    const company = buildCompany({ status: 'dissolved' });
    const matchedRow = buildCarrier({ companyStatus: company });
    const services = createTestServices({
      snapshots: [buildSnapshot({ carrier: matchedRow, company })],
    });
    const { result } = await renderCheck(services, matchedRow);

    for (const companyLookupStatus of lookupStatuses) {
      services.backend.data.snapshots = [buildSnapshot({ companyLookupStatus })];
      act(() => result.current.recheck());
      await flushPromises();
    }

    expect(result.current.assessment?.headline.tone).toBe('success');
  });

  it('keeps a dissolution that only a search row reported during an outage', async () => {
    const services = createTestServices();
    const { result, store } = await renderCheck(services);
    const companyStatus = buildCompany({ status: 'dissolved', fetchedAt: '2027-01-11T10:00:00Z' });
    services.backend.data.recentCarriers = [buildCarrier({ companyStatus })];
    await act(() => store.dispatch(api.endpoints.listRecent.initiate()));
    services.backend.data.snapshots = [buildSnapshot({ companyLookupStatus: 'unavailable' })];

    act(() => result.current.recheck());
    await flushPromises();

    expect(result.current.assessment?.headline.title).toBe('Company dissolved');
  });

  it('records one check, however often the carrier is re-checked', async () => {
    const services = createTestServices();
    const { result } = await renderCheck(services);

    act(() => result.current.recheck());
    await flushPromises();

    expect(services.backend.listRequests('POST /checks')).toMatchObject([
      { body: { carrierId: carrier.id } },
    ]);
  });

  it('prefers a fresh snapshot to the older row that opened it', async () => {
    const oldRow = buildCarrier({ regStatus: 'lapsed', expiryDate: '2026-12-01' });

    const { result } = await renderCheck(createTestServices(), oldRow);

    expect(result.current.assessment?.headline.tone).toBe('success');
  });
});

describe('useAssessment', () => {
  it('prefers a newer adverse search row to the cached snapshot', async () => {
    const services = createTestServices();
    await cacheSnapshot(services);
    const revokedRow = buildCarrier({ regStatus: 'revoked' });
    services.backend.data.snapshots = [buildSnapshot({ carrier: revokedRow })];
    const { result, store } = await renderAppHook(() => useAssessment(revokedRow), services);

    await act(() =>
      store.dispatch(api.endpoints.searchCarriers.initiate({ query: 'marlow', nation: null })),
    );

    expect(result.current.chips).toEqual([{ tone: 'danger', label: 'Revoked' }]);
  });
});
