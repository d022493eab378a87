import { beforeEach, describe, expect, it } from 'vitest';
import { deleteOldChecks } from '../../src/checks/recentChecks.ts';
import { loadRegister } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';

const { api, pool, services, setTime } = await createTestServer();

const REG_NUMBERS = Array.from({ length: 11 }, (_, index) => `CBDU${index + 1}`);

async function postCheck(regNumber: string, instant: string) {
  setTime(instant);
  await api
    .post('/checks')
    .send({ carrierId: `ENG-${regNumber}` })
    .expect(204);
}

async function getRecentNumbers() {
  const { body } = await api.get('/recent').expect(200);
  return body.carriers.map((carrier: { regNumber: string }) => carrier.regNumber);
}

describe('recent checks', () => {
  beforeEach(async () => {
    const rows = REG_NUMBERS.map((regNumber) => ({ regNumber }));
    await loadRegister(services, 'ENG', rows);
  });

  it('lists the 10 latest carriers, newest first', async () => {
    for (const [index, regNumber] of REG_NUMBERS.entries()) {
      await postCheck(regNumber, `2027-01-11T09:${10 + index}:00Z`);
    }

    expect(await getRecentNumbers()).toEqual(REG_NUMBERS.slice(1).reverse());
  });

  it('lists a carrier once, at its latest check', async () => {
    await postCheck('CBDU1', '2027-01-11T09:01:00Z');
    await postCheck('CBDU2', '2027-01-11T09:02:00Z');
    await postCheck('CBDU1', '2027-01-11T09:03:00Z');

    expect(await getRecentNumbers()).toEqual(['CBDU1', 'CBDU2']);
  });

  it('omits a check that is 24 hours old', async () => {
    await postCheck('CBDU1', '2027-01-11T09:00:00Z');
    await postCheck('CBDU2', '2027-01-11T09:00:01Z');

    setTime('2027-01-12T09:00:00Z');

    expect(await getRecentNumbers()).toEqual(['CBDU2']);
  });

  it('keeps only the carrier id and time of the last 24 hours', async () => {
    await postCheck('CBDU1', '2027-01-11T09:00:00Z');
    await postCheck('CBDU2', '2027-01-12T09:00:00Z');

    await deleteOldChecks(services);

    const { rows } = await pool.query('SELECT * FROM recent_checks');
    expect(rows).toEqual([
      { carrier_id: 'ENG-CBDU2', checked_at: new Date('2027-01-12T09:00:00Z') },
    ]);
  });

  it('does not count a snapshot request as a check', async () => {
    await api.get('/carriers/ENG-CBDU1').expect(200);

    expect(await getRecentNumbers()).toEqual([]);
  });
});

describe('POST /checks with bad input', () => {
  it('answers 404 for an unknown carrier', async () => {
    const response = await api.post('/checks').send({ carrierId: 'ENG-CBDU404' });

    expect(response.status).toBe(404);
    expect(response.body.detail).toContain('ENG-CBDU404');
  });

  it.each([{}, { carrierId: 7 }, { carrierId: 'CBDU1' }, { carrierId: 'ENG-CBDU1\0' }])(
    'names carrierId in the 400 for %j',
    async (body) => {
      const response = await api.post('/checks').send(body);

      expect(response.status).toBe(400);
      expect(response.body.detail).toContain('"carrierId"');
    },
  );
});
