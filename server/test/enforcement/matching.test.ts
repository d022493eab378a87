import { describe, expect, it } from 'vitest';
import { findLatestEnforcement } from '../../src/enforcement/enforcementQueries.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadEnforcement } from '../support/enforcement.ts';
import { loadRegister } from '../support/registers.ts';
import { getSnapshot } from '../support/snapshots.ts';

const { api, pool, services, companiesHouse } = await createCompaniesTestServer();

const CARRIER = {
  regNumber: 'CBDU1',
  name: 'Tarn & Fell Skips Ltd',
  postcode: 'LS10 2RU',
  companyNumber: '',
};
const NUMBERED_CARRIER = { ...CARRIER, companyNumber: '01234567' };
const COMPANY = { companyNumber: '01234567', name: CARRIER.name, postcode: CARRIER.postcode };
const ACTION = {
  offender: 'TARN AND FELL SKIPS LIMITED',
  address: '1 Mill Lane, Leeds, LS10 2RU',
  date: '2026-09-14',
};
const OTHER_ADDRESS = '2 Dock Road, Hull, HU1 1AA';
const NEW_POSTCODE = 'YO1 7HH';

async function getMatchBases(carrierId = 'ENG-CBDU1') {
  const { enforcement } = await getSnapshot(api, carrierId);
  return enforcement.map(({ matchBasis }) => matchBasis);
}

async function findLinkedCarrierIds() {
  const { rows } = await pool.query('SELECT carrier_id FROM linked_enforcement');
  return rows.map((row) => row.carrier_id);
}

describe('a search row', () => {
  async function findRowActions() {
    const { body } = await api.get('/search').query({ q: CARRIER.regNumber });
    return body.results[0].latestEnforcement;
  }

  it('carries the latest linked action of a type', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [{ ...ACTION, date: '2020-01-06' }, ACTION]);

    expect(await findRowActions()).toEqual([{ type: 'court_case', date: ACTION.date }]);
  });

  it('never carries a namesake’s action', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [{ ...ACTION, address: OTHER_ADDRESS }]);

    expect(await findRowActions()).toEqual([]);
  });
});

describe('matching by name', () => {
  it('links an action with the same legal name and postcode', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [ACTION]);

    const { enforcement } = await getSnapshot(api, 'ENG-CBDU1');

    expect(enforcement).toMatchObject([
      { carrierId: 'ENG-CBDU1', matchBasis: 'name_and_postcode' },
    ]);
    expect(await findLinkedCarrierIds()).toEqual(['ENG-CBDU1']);
  });

  it('links a carrier of another nation that is loaded after the action', async () => {
    await loadEnforcement(services, [ACTION]);
    await loadRegister(services, 'WAL', [CARRIER]);

    expect(await getMatchBases('WAL-CBDU1')).toEqual(['name_and_postcode']);
  });

  it('links when the register and the actions are loaded at the same time', async () => {
    await Promise.all([
      loadRegister(services, 'ENG', [CARRIER]),
      loadEnforcement(services, [ACTION]),
    ]);

    expect(await getMatchBases()).toEqual(['name_and_postcode']);
  });

  it.each([
    ['a company with a trading name', CARRIER.name, `${ACTION.offender} t/a Quick Skips`],
    ['a company with a status note', CARRIER.name, `${ACTION.offender} (in liquidation)`],
    ['a council', 'Tarnside Borough Council', 'TARNSIDE BOROUGH COUNCIL'],
  ])('links %s', async (_description, name, offender) => {
    await loadRegister(services, 'ENG', [{ ...CARRIER, name }]);
    await loadEnforcement(services, [{ ...ACTION, offender }]);

    expect(await getMatchBases()).toEqual(['name_and_postcode']);
  });

  it.each([OTHER_ADDRESS, 'Mill Lane, Leeds'])(
    'a namesake is never shown as convicted: %s',
    async (address) => {
      await loadRegister(services, 'ENG', [CARRIER]);
      await loadEnforcement(services, [{ ...ACTION, address, type: 'Court Case' }]);

      const { enforcement } = await getSnapshot(api, 'ENG-CBDU1');

      expect(enforcement).toMatchObject([{ carrierId: null, matchBasis: 'name_only' }]);
      expect(await findLinkedCarrierIds()).toEqual([]);
    },
  );

  it.each([
    ['a person', 'Ann Brindle', 'Ann Brindle'],
    ['a person whose company has the same name', 'Ann Brindle Ltd', 'Ann Brindle'],
    ["the carrier's trading name", 'Holt Ltd trading as Quick Skips Ltd', 'Quick Skips Ltd'],
    ["the offender's trading name", 'Quick Skips Ltd', 'Ann Brindle t/a Quick Skips Ltd'],
    ['a near match', CARRIER.name, 'Tarn & Fell Skip Ltd'],
    ['another legal form', CARRIER.name, 'Tarn & Fell Skips LLP'],
  ])('does not match %s at the same postcode', async (_description, name, offender) => {
    await loadRegister(services, 'ENG', [{ ...CARRIER, name }]);
    await loadEnforcement(services, [{ ...ACTION, offender }]);

    expect(await getMatchBases()).toEqual([]);
  });

  it('lists the actions newest first', async () => {
    const dates = ['2024-05-01', '2026-09-14', '2025-02-03'];
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(
      services,
      dates.map((date) => ({ ...ACTION, date })),
    );

    const { enforcement } = await getSnapshot(api, 'ENG-CBDU1');

    expect(enforcement.map(({ date }) => date)).toEqual(['2026-09-14', '2025-02-03', '2024-05-01']);
  });
});

describe('matching by company', () => {
  it('links an action with the same company number, whatever its name and address', async () => {
    await loadRegister(services, 'ENG', [NUMBERED_CARRIER]);
    await loadEnforcement(services, [
      { offender: 'Former Name Ltd', address: OTHER_ADDRESS, companyNumber: '1234567' },
    ]);

    expect(await getMatchBases()).toEqual(['company_number']);
  });

  it('links an action once when the number, name and postcode all match', async () => {
    await loadRegister(services, 'ENG', [NUMBERED_CARRIER]);
    await loadEnforcement(services, [{ ...ACTION, companyNumber: '01234567' }]);

    expect(await getMatchBases()).toEqual(['company_number']);
    expect(await findLinkedCarrierIds()).toEqual(['ENG-CBDU1']);
  });

  it('uses a company number that the same request learned', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [
      { ...ACTION, address: OTHER_ADDRESS, companyNumber: '01234567' },
    ]);
    companiesHouse.setCompanies([COMPANY]);

    expect(await getMatchBases()).toEqual(['company_number']);
  });

  it.each([
    ['a different company number', { ...ACTION, companyNumber: '07654321' }],
    ['a person with the company number', { offender: 'Ann Brindle', companyNumber: '01234567' }],
  ])('does not match %s', async (_description, action) => {
    await loadRegister(services, 'ENG', [NUMBERED_CARRIER]);
    await loadEnforcement(services, [action]);

    expect(await getMatchBases()).toEqual([]);
  });

  it.each([
    ['2026-09-14', ['name_and_postcode']],
    ['2026-09-15', []],
  ])('with incorporation on %s matches 14 September as %j', async (incorporationDate, expected) => {
    await loadRegister(services, 'ENG', [NUMBERED_CARRIER]);
    await loadEnforcement(services, [ACTION]);
    companiesHouse.setCompanies([{ ...COMPANY, incorporationDate }]);

    expect(await getMatchBases()).toEqual(expected);
  });
});

describe('a link after the register changes', () => {
  it.each([
    ['survives a change of address', CARRIER, { postcode: NEW_POSTCODE }, ['name_and_postcode']],
    ['survives a company renaming', NUMBERED_CARRIER, { name: 'Holt Ltd' }, ['name_and_postcode']],
    ['ends with a change of holder', CARRIER, { name: 'Holt Ltd' }, []],
    [
      'becomes a possible match when a namesake elsewhere takes the registration',
      NUMBERED_CARRIER,
      { postcode: NEW_POSTCODE, companyNumber: '07654321' },
      ['name_only'],
    ],
  ])('%s', async (_description, carrier, changes, expected) => {
    await loadRegister(services, 'ENG', [carrier]);
    await loadEnforcement(services, [ACTION]);

    await loadRegister(services, 'ENG', [{ ...carrier, ...changes }]);

    expect(await getMatchBases()).toEqual(expected);
  });
});

describe('enforcementLookupStatus', () => {
  it('is not_loaded before the first enforcement file', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);

    expect(await getSnapshot(api, 'ENG-CBDU1')).toMatchObject({
      enforcementLookupStatus: 'not_loaded',
      enforcementSourceDate: null,
    });
  });

  it.each([
    ['searched', 'Holt Ltd', 'Company'],
    ['not_applicable', 'Ann Brindle', 'Sole trader'],
    ['not_applicable', CARRIER.name, 'Sole trader'],
    ['not_applicable', 'Brindle & Sons', 'Partnership'],
  ])('is %s for %s (%s)', async (expected, name, businessType) => {
    await loadRegister(services, 'ENG', [{ ...CARRIER, name, businessType }]);
    await loadEnforcement(services, [ACTION]);

    expect(await getSnapshot(api, 'ENG-CBDU1')).toMatchObject({
      enforcementLookupStatus: expected,
      enforcement: [],
    });
  });
});

describe('findLatestEnforcement', () => {
  it('returns the newest actions against organisations only', async () => {
    await loadEnforcement(services, [
      { offender: 'Oldest Ltd', date: '2026-01-01' },
      { offender: 'Older Ltd', date: '2026-02-01' },
      { offender: 'Newest Ltd', date: '2026-03-01' },
      { offender: 'Ann Brindle', date: '2026-04-01' },
      { offender: 'Ann Brindle t/a Quick Skips Ltd', date: '2026-04-01' },
      { offender: 'Ann Brindle (Director of Quick Skips Ltd)', date: '2026-04-01' },
    ]);

    const actions = await findLatestEnforcement(pool, 2);

    expect(actions.map(({ offenderName }) => offenderName)).toEqual(['Newest Ltd', 'Older Ltd']);
  });

  it('gives a carrier id for a link but not for a possible match', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [
      ACTION,
      { ...ACTION, address: OTHER_ADDRESS, date: '2026-01-01' },
    ]);

    expect(await findLatestEnforcement(pool, 20)).toMatchObject([
      { carrierId: 'ENG-CBDU1', matchBasis: 'name_and_postcode' },
      { carrierId: null, matchBasis: null },
    ]);
  });

  it('lists an action with two linked registrations once, with the listed one', async () => {
    await loadEnforcement(services, [ACTION]);
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadRegister(services, 'ENG', [{ ...CARRIER, regNumber: 'CBDU2' }]);

    expect(await findLatestEnforcement(pool, 20)).toMatchObject([{ carrierId: 'ENG-CBDU2' }]);
  });
});
