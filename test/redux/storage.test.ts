import { act } from '@testing-library/react-native';

import { api } from '../../src/api/api';
import { selectSavedIds, selectSavedRows } from '../../src/redux/saved/selectors';
import { saveNote } from '../../src/redux/saved/thunks';
import { leadDaysChanged } from '../../src/redux/settings/slice';
import { deleteDeviceData } from '../../src/redux/settings/thunks';
import { useStorageProblems } from '../../src/redux/storage/hooks';
import { FORMAT_VERSION, getBackupKey, KEY_PREFIXES, KEYS } from '../../src/redux/storage/keys';
import type { AppStore } from '../../src/redux/store';
import { buildCarrier, buildCarriers, buildSnapshot } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { saveAndSync, startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, renderAppHook, startStore } from '../support/startStore';

const carrier = buildCarrier();
const otherCarrier = buildCarrier({ regNumber: 'CBDU900154', name: 'Tern Point Waste Ltd' });
const savedKey = KEY_PREFIXES.saved + carrier.id;
const checkKey = KEY_PREFIXES.check + carrier.id;

async function fetchCarriers(store: AppStore, carrierIds: string[]) {
  for (const id of carrierIds) await store.dispatch(api.endpoints.getCarrier.initiate(id));
  await flushPromises();
}

describe('a restart', () => {
  it('restores saves, notes, snapshots, settings and the install ID', async () => {
    const { store, services } = await startWithSavedCarriers([carrier]);
    store.dispatch(leadDaysChanged(7));
    await store.dispatch(saveNote(carrier.id, 'Site B'));
    services.network.setIsOnline(false);

    const state = (await startStore(services)).getState();

    expect(selectSavedRows(state)).toMatchObject([{ note: 'Site B', snapshot: buildSnapshot() }]);
    expect(state.settings.leadDays).toBe(7);
    expect(state.device.stored).toEqual(store.getState().device.stored);
  });

  it('restores 10,000 saves within Android’s limits on keys and variables', async () => {
    const services = createTestServices({ isOnline: false });
    await services.billing.grant('lifetime');
    await saveAndSync(await startStore(services), buildCarriers(10_000));

    const store = await startStore(services);

    expect(selectSavedIds(store.getState())).toHaveLength(10_000);
  });

  it('keeps at most 100 snapshots of unsaved carriers, and every saved one', async () => {
    const { store, services, backend } = await startWithSavedCarriers([carrier]);
    const takenAt = '2027-01-11T10:00:00.000Z';
    const unsavedCarriers = buildCarriers(105);
    backend.data.snapshots = unsavedCarriers.map((row) => buildSnapshot({ carrier: row, takenAt }));
    await fetchCarriers(
      store,
      unsavedCarriers.map(({ id }) => id),
    );
    services.network.setIsOnline(false);

    const { checks } = (await startStore(services)).getState();

    expect(Object.keys(checks)).toHaveLength(101);
    expect(checks[carrier.id]?.snapshot).toEqual(buildSnapshot());
  });
});

describe('a failed storage read', () => {
  async function restartWithFailingRead() {
    const { services, backend } = await startWithSavedCarriers([carrier], { isPro: true });
    services.storage.isReadFailing = true;
    return { services, backend, store: await startStore(services) };
  }

  it('never empties the server’s watchlist', async () => {
    const { store, backend } = await restartWithFailingRead();

    store.dispatch(leadDaysChanged(7));
    await saveAndSync(store, [otherCarrier]);
    await store.dispatch(api.endpoints.getStatsOverview.initiate());

    expect([...backend.data.devices.values()]).toMatchObject([{ watchlist: [carrier.id] }]);
  });

  it('never overwrites the stored data', async () => {
    const { store, services } = await restartWithFailingRead();
    const valuesBefore = new Map(services.storage.values);

    store.dispatch(leadDaysChanged(7));

    expect(await saveAndSync(store, [otherCarrier])).toBe('storage_failed');
    expect(services.storage.values).toEqual(valuesBefore);
  });

  it('is retried when the app returns to the foreground', async () => {
    const { store, services } = await restartWithFailingRead();

    services.storage.isReadFailing = false;
    services.appActivity.setIsInForeground(true);
    await flushPromises();

    expect(selectSavedIds(store.getState())).toEqual([carrier.id]);
  });
});

describe('a corrupt key', () => {
  async function restartWithCorruptKeys(keys: string[], text = '{"carrier":') {
    const { services, backend } = await startWithSavedCarriers([carrier, otherCarrier]);
    keys.forEach((key) => services.storage.values.set(key, text));
    return { services, backend, store: await startStore(services) };
  }

  it.each([...Object.values(KEYS), savedKey, checkKey])('%s loses no save', async (key) => {
    const { store } = await restartWithCorruptKeys([key]);

    expect(selectSavedIds(store.getState()).sort()).toEqual([otherCarrier.id, carrier.id]);
  });

  it.each(['{"carrier":', '{"carrier":{"id":7}}', 'null'])(
    'holding %s is backed up and reported',
    async (text) => {
      const { store, services } = await restartWithCorruptKeys([savedKey], text);

      expect(services.storage.values.get(getBackupKey(savedKey))).toBe(text);
      expect(store.getState().storage.problem).toBe('unreadable_data');
    },
  );

  it('is reported only once', async () => {
    const { services } = await restartWithCorruptKeys([savedKey, checkKey]);

    expect((await startStore(services)).getState().storage.problem).toBeNull();
  });

  it('keeps an unrecoverable save on the server’s watchlist', async () => {
    const { backend } = await restartWithCorruptKeys([savedKey, checkKey]);

    expect(backend.getDevice()?.watchlist).toEqual([otherCarrier.id, carrier.id]);
  });
});

describe('a value in a newer format', () => {
  const newerKey = savedKey.replace(`/v${FORMAT_VERSION}/`, `/v${FORMAT_VERSION + 1}/`);
  const newerText = '{"carrierId":"ENG-CBDU900412","tags":["Site B"]}';

  async function startWithNewerValue() {
    const services = createTestServices();
    services.storage.values.set(newerKey, newerText);
    return { services, store: await startStore(services) };
  }

  it('is preserved when the same carrier is saved', async () => {
    const { services, store } = await startWithNewerValue();

    await saveAndSync(store, [carrier]);

    expect(services.storage.values.get(newerKey)).toBe(newerText);
  });

  it('is not reported as damaged', async () => {
    const { store } = await startWithNewerValue();

    expect(store.getState().storage.problem).toBeNull();
  });

  it('is deleted with the rest of the device’s data', async () => {
    const { services, store } = await startWithNewerValue();

    await store.dispatch(deleteDeviceData());

    expect(services.storage.values.has(newerKey)).toBe(false);
  });
});

describe('full storage', () => {
  it('evicts cached snapshots to make room for a save', async () => {
    const cachedCarriers = buildCarriers(5);
    const snapshots = cachedCarriers.map((row) => buildSnapshot({ carrier: row }));
    const services = createTestServices({ snapshots });
    const store = await startStore(services);
    await fetchCarriers(
      store,
      cachedCarriers.map(({ id }) => id),
    );
    services.storage.capacity = services.storage.getSize();

    expect(await saveAndSync(store, [carrier])).toBe('saved');
    expect(selectSavedIds((await startStore(services)).getState())).toEqual([carrier.id]);
  });

  it('rolls back only the save that could not be written', async () => {
    const { store, services, backend } = await startWithSavedCarriers([carrier]);
    services.storage.isWriteFailing = true;

    expect(await saveAndSync(store, [otherCarrier])).toBe('storage_failed');
    expect(selectSavedIds(store.getState())).toEqual([carrier.id]);
    expect(backend.getDevice()?.watchlist).toEqual([carrier.id]);
    expect(services.storage.values.has(checkKey)).toBe(true);
  });

  it('writes a change that had failed with the next one', async () => {
    const { store, services } = await startWithSavedCarriers([carrier]);
    services.storage.isWriteFailing = true;
    await store.dispatch(saveNote(carrier.id, 'Site B'));
    services.storage.isWriteFailing = false;

    store.dispatch(leadDaysChanged(7));
    await flushPromises();

    expect(selectSavedRows((await startStore(services)).getState())[0]?.note).toBe('Site B');
  });

  it('is shown to the user', async () => {
    const services = createTestServices();
    const showMessage = jest.fn();
    const { store } = await renderAppHook(() => useStorageProblems(showMessage), services);
    services.storage.isWriteFailing = true;

    act(() => void store.dispatch(leadDaysChanged(7)));
    await flushPromises();

    expect(showMessage.mock.calls).toEqual([[expect.stringMatching(/^Couldn’t save/)]]);
  });
});
