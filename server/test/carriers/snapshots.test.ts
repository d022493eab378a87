import { describe, expect, it } from 'vitest';
import { listSnapshotsOperation, MAX_CARRIER_LIST_LENGTH } from '../../src/carriers/schemas.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadEnforcement } from '../support/enforcement.ts';
import { loadRegister } from '../support/registers.ts';
import { getSnapshot } from '../support/snapshots.ts';

const { api, services, companiesHouse, setTime } = await createCompaniesTestServer();

const CARRIER = {
  regNumber: 'CBDU1',
  name: 'Tarn Skips Ltd',
  postcode: 'LS10 2RU',
  companyNumber: '01234567',
  expiryDate: '2028-03-01',
};
const OTHER_CARRIER = { regNumber: 'CBDU2', name: 'Fell Haulage Ltd' };
const COMPANY = { companyNumber: '01234567', name: 'Tarn Skips Ltd', postcode: 'LS10 2RU' };

async function postSnapshots(carrierIds: string[]) {
  const { body } = await api.post('/snapshots').send({ carrierIds }).expect(200);
  return listSnapshotsOperation.response.parse(body);
}

describe('GET /carriers/:id', () => {
  it('returns the carrier with the time and the date of each loaded source', async () => {
    await loadRegister(services, 'ENG', [CARRIER], { sourceDate: '2027-01-10' });
    await loadRegister(services, 'WAL', [OTHER_CARRIER], { sourceDate: '2027-01-04' });
    await loadEnforcement(services, [{}], { sourceDate: '2027-01-01' });

    const snapshot = await getSnapshot(api, 'ENG-CBDU1');

    expect(snapshot).toMatchObject({
      carrierId: 'ENG-CBDU1',
      takenAt: '2027-01-11T09:00:00.000Z',
      carrier: { name: 'Tarn Skips Ltd', regStatus: 'current', expiryDate: '2028-03-01' },
      enforcementSourceDate: { date: '2027-01-01', kind: 'published' },
    });
    expect(snapshot.sourceDates).toEqual({ ENG: '2027-01-10', WAL: '2027-01-04' });
  });

  it('a row that vanishes with a future expiry date is removed', async () => {
    await loadRegister(services, 'ENG', [CARRIER, OTHER_CARRIER], { sourceDate: '2027-01-03' });
    await loadRegister(services, 'ENG', [OTHER_CARRIER], { sourceDate: '2027-01-10' });

    const { carrier } = await getSnapshot(api, 'ENG-CBDU1');

    expect(carrier).toMatchObject({ regStatus: 'removed', lastSeenDate: '2027-01-03' });
  });

  it.each([
    ['2027-06-30T22:59:59Z', 'expiring'],
    ['2027-06-30T23:00:00Z', 'lapsed'],
  ])('at %s reports a registration that expires on 30 June as %s', async (instant, expected) => {
    await loadRegister(services, 'ENG', [{ ...CARRIER, expiryDate: '2027-06-30' }]);
    setTime(instant);

    const { carrier } = await getSnapshot(api, 'ENG-CBDU1');

    expect(carrier.regStatus).toBe(expected);
  });

  it('gives the carrier the company that the same request matched by name', async () => {
    await loadRegister(services, 'ENG', [{ ...CARRIER, companyNumber: '' }]);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);

    const snapshot = await getSnapshot(api, 'ENG-CBDU1');

    expect(snapshot).toMatchObject({
      companyLookupStatus: 'matched',
      company: { status: 'dissolved' },
      carrier: { companyNumber: '01234567', companyStatus: { status: 'dissolved' } },
    });
  });

  it('keeps the other signals when Companies House fails', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [{ offender: CARRIER.name, address: 'Leeds, LS10 2RU' }]);
    companiesHouse.setFault({ kind: 'status', status: 500 });

    const snapshot = await getSnapshot(api, 'ENG-CBDU1');

    expect(snapshot).toMatchObject({
      companyLookupStatus: 'unavailable',
      company: null,
      carrier: { regStatus: 'current' },
      enforcement: [{ matchBasis: 'name_and_postcode' }],
    });
  });

  it('answers 404 for an unknown carrier', async () => {
    const response = await api.get('/carriers/ENG-CBDU404');

    expect(response.status).toBe(404);
    expect(response.body.detail).toContain('ENG-CBDU404');
  });

  it.each([
    ['no nation', 'CBDU1'],
    ['an unknown nation', 'FRA-CBDU1'],
    ['a NUL byte', 'ENG-CBDU1%00'],
    ['a quote and a wildcard', "ENG-'%25"],
    ['2,000 digits', `ENG-${'1'.repeat(2000)}`],
  ])('names id in the 400 for an id with %s', async (_description, id) => {
    const response = await api.get(`/carriers/${id}`);

    expect(response.status).toBe(400);
    expect(response.body.detail).toContain('"id"');
  });
});

describe('POST /snapshots', () => {
  it('returns each known carrier once, in the requested order, and the unknown ids', async () => {
    await loadRegister(services, 'ENG', [CARRIER, OTHER_CARRIER]);

    const result = await postSnapshots(['ENG-CBDU2', 'WAL-CBDU1', 'ENG-CBDU1', 'ENG-CBDU2']);

    expect(result.snapshots.map(({ carrierId }) => carrierId)).toEqual(['ENG-CBDU2', 'ENG-CBDU1']);
    expect(result.unknownCarrierIds).toEqual(['WAL-CBDU1']);
  });

  it('gives the same facts as GET /carriers/:id', async () => {
    await loadRegister(services, 'ENG', [CARRIER, OTHER_CARRIER]);
    await loadEnforcement(services, [
      { offender: CARRIER.name, address: 'Leeds, LS10 2RU' },
      { offender: OTHER_CARRIER.name },
    ]);
    companiesHouse.setCompanies([COMPANY]);
    const expected = [await getSnapshot(api, 'ENG-CBDU1'), await getSnapshot(api, 'ENG-CBDU2')];

    const { snapshots } = await postSnapshots(['ENG-CBDU1', 'ENG-CBDU2']);

    expect(snapshots).toEqual(expected.map((facts) => ({ ...facts, id: expect.any(String) })));
  });

  it('reports a company that was never looked up as unavailable', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    companiesHouse.setCompanies([COMPANY]);

    const { snapshots } = await postSnapshots(['ENG-CBDU1']);

    expect(snapshots).toMatchObject([{ companyLookupStatus: 'unavailable', company: null }]);
  });

  it('accepts an empty list', async () => {
    expect(await postSnapshots([])).toEqual({ snapshots: [], unknownCarrierIds: [] });
  });

  it.each([
    ['no list', {}, '"carrierIds"'],
    ['a string', { carrierIds: 'ENG-CBDU1' }, '"carrierIds"'],
    ['a malformed id', { carrierIds: ['ENG-CBDU1', 'ENG-\0'] }, '"carrierIds.1"'],
    [
      'too many ids',
      { carrierIds: Array(MAX_CARRIER_LIST_LENGTH + 1).fill('ENG-CBDU1') },
      '"carrierIds"',
    ],
    ['malformed JSON', '{"carrierIds": [', 'body'],
  ])('names the parameter in the 400 for %s', async (_description, body, expectedName) => {
    const response = await api.post('/snapshots').type('json').send(body);

    expect(response.status).toBe(400);
    expect(response.body.detail).toContain(expectedName);
  });
});
