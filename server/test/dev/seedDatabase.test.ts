import { beforeEach, expect, test } from 'vitest';
import { NAMED_ACTIONS, NAMED_FIRMS } from '../../dev/fixtures/namedCases.ts';
import { seedDatabase } from '../../dev/seed/seedDatabase.ts';
import { createDeviceTestServer } from '../support/devices.ts';
import { loadRegister } from '../support/registers.ts';

const FIXTURES = { firms: Object.values(NAMED_FIRMS), actions: NAMED_ACTIONS };
const NEXT_WEEK = '2027-01-18T09:00:00Z';

const { services, pool, api, setTime, putDevice } = await createDeviceTestServer();

beforeEach(async () => {
  await pool.query('DROP SCHEMA IF EXISTS dev CASCADE');
});

test('a later day refreshes the fixtures once and keeps the watchlists', async () => {
  await seedDatabase(services, FIXTURES);
  await putDevice({ watchlist: ['ENG-CBDU900154'] }).expect(200);
  setTime(NEXT_WEEK);

  const outcomes = [await seedDatabase(services, FIXTURES), await seedDatabase(services, FIXTURES)];

  expect(outcomes).toEqual(['seeded', 'up_to_date']);
  const { body } = await api.get('/carriers/ENG-CBDU900154');
  expect(body.carrier.expiryDate).toBe('2027-01-17');
  const { rows } = await pool.query('SELECT carrier_id FROM watchlist_entries');
  expect(rows).toEqual([{ carrier_id: 'ENG-CBDU900154' }]);
});

test('a register that was loaded over the fixtures stops the refresh', async () => {
  await seedDatabase(services, FIXTURES);
  await loadRegister(services, 'SCO', [{ regNumber: 'WCR/R/1234567' }]);
  setTime(NEXT_WEEK);

  const outcome = await seedDatabase(services, FIXTURES);

  expect(outcome).toBe('has_other_data');
  await api.get('/carriers/SCO-WCRR1234567').expect(200);
});

test('a database that already holds a register is not seeded', async () => {
  await loadRegister(services, 'ENG', [{}]);

  const outcome = await seedDatabase(services, FIXTURES);

  expect(outcome).toBe('has_other_data');
  await api.get('/carriers/ENG-CBDU900412').expect(404);
});
