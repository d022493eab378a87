import { api } from '../../src/api/api';
import type { CheckSnapshot } from '../../src/api/types';
import { selectSavedRows } from '../../src/redux/saved/selectors';
import { removeCarrier, saveNote } from '../../src/redux/saved/thunks';
import { useCarrierSearch } from '../../src/redux/search/useCarrierSearch';
import { leadDaysChanged } from '../../src/redux/settings/slice';
import { KEY_PREFIXES } from '../../src/redux/storage/keys';
import { buildCarrier, buildCompany, buildSnapshot } from '../support/builders';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { saveAndSync } from '../support/savedCarriers';
import { flushPromises, renderAppHook, startStore } from '../support/startStore';

const carrier = buildCarrier();
const checkKey = KEY_PREFIXES.check + carrier.id;

/** Saves the carrier, then blocks reads of its check until `finishRead` is called. */
async function saveAndDelayRead(snapshot: CheckSnapshot = buildSnapshot()) {
  const services = createTestServices({ snapshots: [snapshot] });
  await saveAndSync(await startStore(services), [carrier]);
  const { multiGet } = services.storage;
  let release = () => {};
  const gate = new Promise<void>((resolve) => (release = resolve));
  services.storage.multiGet = async (keys) => {
    if (keys.includes(checkKey)) await gate;
    return multiGet(keys);
  };
  async function finishRead() {
    release();
    await flushPromises();
  }
  return { services, finishRead };
}

async function readRowsAfterRestart(services: TestServices) {
  services.network.setIsOnline(false);
  return selectSavedRows((await startStore(services)).getState());
}

describe('while the saved carriers’ snapshots are being read', () => {
  it('Search works', async () => {
    const { services } = await saveAndDelayRead();

    const { result } = await renderAppHook(() => useCarrierSearch('marlow', null), services);

    expect(result.current.page?.results).toEqual([carrier]);
  });

  it('a saved carrier is listed, but not as green', async () => {
    const { services } = await saveAndDelayRead();

    const rows = selectSavedRows((await startStore(services)).getState());

    expect(rows).toMatchObject([{ assessment: { headline: { tone: 'neutral' } } }]);
  });

  it('a change overwrites no snapshot', async () => {
    const { services } = await saveAndDelayRead();
    const storedText = services.storage.values.get(checkKey);
    const store = await startStore(services);

    store.dispatch(leadDaysChanged(7));
    await flushPromises();

    expect(services.storage.values.get(checkKey)).toBe(storedText);
  });

  it('a Pro request waits instead of failing', async () => {
    const { services, finishRead } = await saveAndDelayRead();
    services.backend.setHandler('GET /stats', () => ({ status: 200, body: {} }));
    const store = await startStore(services);

    const request = store.dispatch(api.endpoints.getStatsOverview.initiate());
    await finishRead();

    expect((await request).isSuccess).toBe(true);
  });

  it('a note is kept', async () => {
    const { services, finishRead } = await saveAndDelayRead();
    const store = await startStore(services);

    const isStored = store.dispatch(saveNote(carrier.id, 'Site B'));
    await finishRead();

    expect(await isStored).toBe(true);
    expect(await readRowsAfterRestart(services)).toMatchObject([{ note: 'Site B' }]);
  });

  it('a deletion is kept', async () => {
    const { services, finishRead } = await saveAndDelayRead();
    const store = await startStore(services);

    store.dispatch(removeCarrier(carrier.id));
    await finishRead();

    expect(await readRowsAfterRestart(services)).toEqual([]);
  });

  it('a new search row outranks the stored one', async () => {
    const { services, finishRead } = await saveAndDelayRead();
    services.backend.data.recentCarriers = [buildCarrier({ regStatus: 'revoked' })];
    const store = await startStore(services);

    await store.dispatch(api.endpoints.listRecent.initiate());
    await finishRead();

    expect(selectSavedRows(store.getState())).toMatchObject([
      { carrier: { regStatus: 'revoked' }, snapshot: buildSnapshot() },
    ]);
  });

  it('the row as it was saved does not outrank the stored one', async () => {
    const revokedSnapshot = buildSnapshot({ carrier: buildCarrier({ regStatus: 'revoked' }) });
    const { services, finishRead } = await saveAndDelayRead(revokedSnapshot);
    const store = await startStore(services);

    await finishRead();

    expect(selectSavedRows(store.getState())[0]?.carrier.regStatus).toBe('revoked');
  });

  it('a Companies House outage does not erase a stored dissolution', async () => {
    const company = buildCompany({ status: 'dissolved' });
    const { services, finishRead } = await saveAndDelayRead(buildSnapshot({ company }));
    services.backend.data.snapshots = [buildSnapshot({ companyLookupStatus: 'unavailable' })];
    const store = await startStore(services);

    await store.dispatch(api.endpoints.getCarrier.initiate(carrier.id));
    await finishRead();

    const [row] = selectSavedRows(store.getState());
    expect(row?.assessment.headline.title).toBe('Company dissolved');
  });
});
