import { refreshSavedCarriers } from '../../src/redux/saved/refresh';
import { selectSavedIds, selectSavedRows } from '../../src/redux/saved/selectors';
import {
  removeCarrier,
  saveCarriers,
  saveNote,
  undoRemoveCarrier,
} from '../../src/redux/saved/thunks';
import { buildCarrier, buildCarriers, buildCompany, buildSnapshot } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { saveAndSync, startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, startStore } from '../support/startStore';

const carrier = buildCarrier();

describe('saving', () => {
  it('asks a free user for Pro at the fourth carrier', async () => {
    const { store } = await startWithSavedCarriers(buildCarriers(3));

    expect(await saveAndSync(store, [carrier])).toBe('pro_required');
    expect(selectSavedIds(store.getState())).toHaveLength(3);
  });

  it('saves a fourth carrier with Pro', async () => {
    const { store } = await startWithSavedCarriers(buildCarriers(3), { isPro: true });

    expect(await saveAndSync(store, [carrier])).toBe('saved');
  });

  it('refuses a list beyond 10,000 carriers, and saves none of it', async () => {
    const { store } = await startWithSavedCarriers([carrier], { isPro: true });

    expect(await saveAndSync(store, buildCarriers(10_000))).toBe('limit_reached');
    expect(selectSavedIds(store.getState())).toEqual([carrier.id]);
  });

  it.each([
    ['', 'Imported'],
    ['Mine', 'Mine'],
  ])('turns the note "%s" into "%s" when a carrier is imported again', async (note, expected) => {
    const { store } = await startWithSavedCarriers([carrier]);
    await store.dispatch(saveNote(carrier.id, note));

    await store.dispatch(saveCarriers([{ carrier, note: 'Imported' }]));

    expect(selectSavedRows(store.getState())).toMatchObject([{ note: expected }]);
  });

  it('cuts a note at 200 characters without splitting one', async () => {
    const { store } = await startWithSavedCarriers([carrier]);

    await store.dispatch(saveNote(carrier.id, `${'a'.repeat(199)}🚛🚛`));

    expect(selectSavedRows(store.getState())[0]?.note).toBe(`${'a'.repeat(199)}🚛`);
  });

  it('restores the note and date when a removal is undone', async () => {
    const { store } = await startWithSavedCarriers([carrier]);
    await store.dispatch(saveNote(carrier.id, 'Site B'));
    const rowsBefore = selectSavedRows(store.getState());

    const removed = store.dispatch(removeCarrier(carrier.id));
    if (removed) store.dispatch(undoRemoveCarrier(removed));

    expect(selectSavedRows(store.getState())).toEqual(rowsBefore);
  });

  it('completes a carrier that was saved offline once the network returns', async () => {
    const services = createTestServices({ isOnline: false });
    const store = await startStore(services);
    await saveAndSync(store, [carrier]);
    const getTone = () => selectSavedRows(store.getState())[0]?.assessment.headline.tone;
    const offlineTone = getTone();

    services.network.setIsOnline(true);
    await flushPromises();

    expect(offlineTone).toBe('neutral');
    expect(getTone()).toBe('success');
  });
});

describe('the saved rows', () => {
  it('are sorted worst first, then by urgency and name', async () => {
    const { store } = await startWithSavedCarriers(
      [
        buildCarrier({ regNumber: 'CBDU1', name: 'Current Z' }),
        buildCarrier({ regNumber: 'CBDU2', name: 'Current A' }),
        buildCarrier({ regNumber: 'CBDU3', name: 'Later', expiryDate: '2027-01-30' }),
        buildCarrier({ regNumber: 'CBDU4', name: 'Sooner', expiryDate: '2027-01-15' }),
        buildCarrier({ regNumber: 'CBDU5', name: 'Lapsed', expiryDate: '2027-01-10' }),
      ],
      { isPro: true },
    );

    const names = selectSavedRows(store.getState()).map((row) => row.carrier.name);

    expect(names).toEqual(['Lapsed', 'Sooner', 'Later', 'Current A', 'Current Z']);
  });

  it('replace one row of 1,000 when one note changes', async () => {
    const { store } = await startWithSavedCarriers(buildCarriers(1000), { isPro: true });
    const rowsBefore = new Set(selectSavedRows(store.getState()));

    await store.dispatch(saveNote('ENG-CBDU910500', 'Site B'));

    const newRows = selectSavedRows(store.getState()).filter((row) => !rowsBefore.has(row));
    expect(newRows).toMatchObject([{ note: 'Site B' }]);
  });
});

describe('refreshSavedCarriers', () => {
  it('counts the carriers of a failed batch, and still refreshes the others', async () => {
    const { store, backend } = await startWithSavedCarriers(buildCarriers(450), { isPro: true });
    backend.setFault('POST /snapshots', 500);
    const releaseFirstBatch = backend.holdNextResponse('POST /snapshots');
    const refresh = store.dispatch(refreshSavedCarriers());
    await flushPromises();

    backend.setFault('POST /snapshots', null);
    releaseFirstBatch();

    expect(await refresh).toBe('failed');
    expect(store.getState().saved.lastRefresh).toMatchObject({
      carrierCount: 450,
      failedCount: 200,
    });
  });

  it('keeps a carrier that the server no longer knows, as no longer on the register', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier]);
    backend.data.snapshots = [];

    await store.dispatch(refreshSavedCarriers());

    expect(selectSavedRows(store.getState())).toMatchObject([
      {
        snapshot: buildSnapshot(),
        assessment: { headline: { title: 'No longer on the register' } },
      },
    ]);
  });

  it('never erases a dissolution with a snapshot that has no company status', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier]);
    backend.data.snapshots = [buildSnapshot({ company: buildCompany({ status: 'dissolved' }) })];
    await store.dispatch(refreshSavedCarriers());
    backend.data.snapshots = [buildSnapshot({ companyLookupStatus: 'unavailable' })];

    await store.dispatch(refreshSavedCarriers());

    expect(selectSavedRows(store.getState())[0]?.assessment.headline.tone).toBe('danger');
  });

  it('ignores a snapshot that is older than the stored one', async () => {
    const { store, backend } = await startWithSavedCarriers([carrier]);
    backend.data.snapshots = [buildSnapshot({ takenAt: '2027-01-11T09:40:00.000Z' })];

    await store.dispatch(refreshSavedCarriers());

    expect(selectSavedRows(store.getState())[0]?.snapshot).toEqual(buildSnapshot());
  });

  it('stops when Pro ends, while the saves stay', async () => {
    const { store, services } = await startWithSavedCarriers(buildCarriers(4), { isPro: true });

    await services.billing.expire();
    await flushPromises();

    expect(await store.dispatch(refreshSavedCarriers())).toBe('pro_required');
    expect(selectSavedRows(store.getState())).toHaveLength(4);
  });
});
