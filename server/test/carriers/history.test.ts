import { describe, expect, it } from 'vitest';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';
import { getSnapshot } from '../support/snapshots.ts';

const { api, services, companiesHouse } = await createCompaniesTestServer();

const CARRIER = {
  regNumber: 'CBDU1',
  name: 'Tarn Skips Ltd',
  postcode: 'LS10 2RU',
  companyNumber: '01234567',
  expiryDate: '2027-02-01',
};
const OTHER_CARRIER = { regNumber: 'CBDU9', name: 'Fell Haulage Ltd', companyNumber: '07654321' };
const LAPSED_CARRIER = { ...CARRIER, expiryDate: '2027-01-10' };
const SUCCESSOR = { ...CARRIER, regNumber: 'CBDU2', expiryDate: '2030-01-05' };

describe('register history', () => {
  it('has only the start of observation for a carrier in the first file', async () => {
    await loadRegister(services, 'ENG', [CARRIER], { sourceDate: '2027-01-01' });
    await loadRegister(services, 'ENG', [CARRIER, OTHER_CARRIER], { sourceDate: '2027-01-02' });

    const { history } = await getSnapshot(api, 'ENG-CBDU1');

    expect(history).toEqual({ observedSince: '2027-01-01', changes: [] });
  });

  it('lists each change with its date and values, newest first', async () => {
    const renewedCarrier = { ...CARRIER, expiryDate: '2030-02-01' };
    const files = [[], [CARRIER], [renewedCarrier], [], [renewedCarrier]];
    for (const [index, rows] of files.entries()) {
      const sourceDate = `2027-01-0${index + 1}`;
      await loadRegister(services, 'ENG', [OTHER_CARRIER, ...rows], { sourceDate });
    }

    const { history } = await getSnapshot(api, 'ENG-CBDU1');

    expect(history.changes).toMatchObject([
      { kind: 'listed_again', date: '2027-01-05' },
      { kind: 'removed', date: '2027-01-04' },
      { kind: 'renewed', date: '2027-01-03', previousValue: '2027-02-01', newValue: '2030-02-01' },
      { kind: 'first_seen', date: '2027-01-02' },
    ]);
  });
});

describe('successor', () => {
  it('of a lapsed registration is the one in force with the same company number', async () => {
    await loadRegister(services, 'ENG', [LAPSED_CARRIER, SUCCESSOR, OTHER_CARRIER]);

    const { successor } = await getSnapshot(api, 'ENG-CBDU1');

    expect(successor).toMatchObject({ id: 'ENG-CBDU2', regStatus: 'current' });
  });

  it('of a removed registration is found through stored company matches', async () => {
    const withoutNumber = { companyNumber: '' };
    await loadRegister(services, 'ENG', [{ ...CARRIER, ...withoutNumber }]);
    await loadRegister(services, 'ENG', [{ ...SUCCESSOR, ...withoutNumber }]);
    companiesHouse.setCompanies([CARRIER]);
    await getSnapshot(api, 'ENG-CBDU2');

    const { successor } = await getSnapshot(api, 'ENG-CBDU1');

    expect(successor?.id).toBe('ENG-CBDU2');
  });

  it('is an upper tier registration in the same nation when there are several', async () => {
    const lowerTier = { ...CARRIER, regNumber: 'CBDL3', tier: 'Lower', expiryDate: '2031-01-01' };
    await loadRegister(services, 'ENG', [LAPSED_CARRIER, lowerTier, SUCCESSOR]);
    await loadRegister(services, 'WAL', [{ ...SUCCESSOR, expiryDate: '2031-01-01' }]);

    const { successor } = await getSnapshot(api, 'ENG-CBDU1');

    expect(successor?.id).toBe('ENG-CBDU2');
  });

  it.each([
    ['the registration is in force', CARRIER, SUCCESSOR],
    ['the other has lapsed', LAPSED_CARRIER, { ...SUCCESSOR, expiryDate: '2027-01-09' }],
    ['the other expires today', LAPSED_CARRIER, { ...SUCCESSOR, expiryDate: '2027-01-11' }],
    ['only the name is the same', LAPSED_CARRIER, { ...SUCCESSOR, companyNumber: '07654321' }],
  ])('is null when %s', async (_description, carrier, otherCarrier) => {
    await loadRegister(services, 'ENG', [carrier, otherCarrier]);

    const { successor } = await getSnapshot(api, 'ENG-CBDU1');

    expect(successor).toBeNull();
  });
});
