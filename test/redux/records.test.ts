import { assessRecord, type HandoverDetails } from '../../src/domain/records';
import { useRecords } from '../../src/redux/records/hooks';
import { addRecord } from '../../src/redux/records/thunks';
import { refreshSavedCarriers } from '../../src/redux/saved/refresh';
import { removeCarrier } from '../../src/redux/saved/thunks';
import { clearHistory } from '../../src/redux/settings/thunks';
import { KEY_PREFIXES } from '../../src/redux/storage/keys';
import { buildCarrier, buildSnapshot, REGISTER_DATES } from '../support/builders';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { startWithSavedCarriers } from '../support/savedCarriers';
import { flushPromises, renderAppHook, startStore } from '../support/startStore';

const carrier = buildCarrier({ expiryDate: '2027-06-01' });

const handover: HandoverDetails = {
  query: 'marlow',
  subject: { kind: 'carrier', carrier, snapshot: buildSnapshot({ carrier }) },
  nameMatches: true,
  certificateSeen: null,
  vehicleRegistration: 'YD27 ABC',
  destination: null,
  jobReference: 'Job 14',
};

const emptySearchHandover: HandoverDetails = {
  ...handover,
  subject: { kind: 'empty_search', nation: null, ...REGISTER_DATES },
};

async function readRecordsAfterRestart(services: TestServices, carrierId?: string) {
  return (await renderAppHook(() => useRecords({ carrierId }), services)).result.current;
}

async function createServicesWithTwoRecords() {
  const services = createTestServices({ isOnline: false });
  const store = await startStore(services);
  await store.dispatch(addRecord(handover));
  services.clock.setNow('2027-01-11T12:00:00Z');
  await store.dispatch(addRecord(emptySearchHandover));
  return services;
}

describe('handover records', () => {
  it('are made offline and listed newest first after a restart', async () => {
    const services = await createServicesWithTwoRecords();

    expect(await readRecordsAfterRestart(services)).toMatchObject({
      status: 'loaded',
      records: [emptySearchHandover, handover],
    });
  });

  it('can be listed for one carrier', async () => {
    const services = await createServicesWithTwoRecords();

    expect((await readRecordsAfterRestart(services, carrier.id)).records).toMatchObject([handover]);
  });

  it('are not read at start-up', async () => {
    const services = await createServicesWithTwoRecords();
    const multiGet = jest.spyOn(services.storage, 'multiGet');

    const store = await startStore(services);

    expect(store.getState().records.references).toHaveLength(2);
    expect(multiGet.mock.calls.flat(2).join()).not.toContain(KEY_PREFIXES.record);
  });

  it('still show Current as of their date after the carrier lapses and is removed', async () => {
    const { store, services, backend } = await startWithSavedCarriers([carrier]);
    await store.dispatch(addRecord(handover));
    services.clock.setNow('2027-07-01T09:00:00Z');
    backend.data.snapshots = [buildSnapshot({ carrier: { ...carrier, regStatus: 'lapsed' } })];
    await store.dispatch(refreshSavedCarriers());
    store.dispatch(removeCarrier(carrier.id));
    store.dispatch(clearHistory());
    await flushPromises();

    const { records } = await readRecordsAfterRestart(services);

    expect(records.map(assessRecord)).toMatchObject([
      { headline: { tone: 'success' }, chips: [{ label: 'Current' }] },
    ]);
  });

  it('are not added when the write fails', async () => {
    const services = await createServicesWithTwoRecords();
    const store = await startStore(services);
    services.storage.capacity = services.storage.getSize();

    expect(await store.dispatch(addRecord(handover))).toBeNull();
    expect(store.getState().storage.problem).toBe('write_failed');
  });

  it('are never evicted to make room', async () => {
    const services = await createServicesWithTwoRecords();
    const store = await startStore(services);
    services.storage.capacity = services.storage.getSize();

    await store.dispatch(addRecord(handover));

    expect((await readRecordsAfterRestart(services)).records).toHaveLength(2);
  });

  it('are counted, and left in storage, when damaged', async () => {
    const services = await createServicesWithTwoRecords();
    const { values } = services.storage;
    const [damagedKey = ''] = [...values.keys()].filter((key) =>
      key.startsWith(KEY_PREFIXES.record),
    );
    values.set(damagedKey, '{');

    expect(await readRecordsAfterRestart(services)).toMatchObject({
      records: [emptySearchHandover],
      unreadableCount: 1,
    });
    expect(values.get(damagedKey)).toBe('{');
  });

  it('are reported as failed, not as none, when storage cannot be read', async () => {
    const services = await createServicesWithTwoRecords();
    services.storage.isReadFailing = true;

    expect((await readRecordsAfterRestart(services)).status).toBe('failed');
  });
});
