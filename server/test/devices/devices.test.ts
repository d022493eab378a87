import { describe, expect, it } from 'vitest';
import { createDeviceTestServer, INSTALL_ID, OTHER_INSTALL_ID } from '../support/devices.ts';

const { api, pool, setTime, putDevice } = await createDeviceTestServer();

async function findWatchlist(installId = INSTALL_ID) {
  const { rows } = await pool.query(
    'SELECT carrier_id, saved_at FROM watchlist_entries WHERE install_id = $1',
    [installId],
  );
  return Object.fromEntries(rows.map((row) => [row.carrier_id, row.saved_at.toISOString()]));
}

function buildCarrierIds(nation: string, count: number) {
  return Array.from({ length: count }, (_value, index) => `${nation}-CBDU${index}`);
}

describe('PUT /device', () => {
  it('returns the stored device without its purchase token', async () => {
    const response = await putDevice({ leadDays: 14, watchlist: ['ENG-CBDU1'] });

    expect(response.body).toEqual({
      installId: INSTALL_ID,
      pushToken: 'push-token',
      leadDays: 14,
      isPro: true,
      watchlist: ['ENG-CBDU1'],
    });
  });

  it('replaces the watchlist and keeps the savedAt of each remaining entry', async () => {
    await putDevice({ watchlist: ['ENG-CBDU1', 'ENG-CBDU2'] });
    setTime('2027-01-12T09:00:00Z');

    await putDevice({ watchlist: ['ENG-CBDU2', 'ENG-CBDU3'] });

    expect(await findWatchlist()).toEqual({
      'ENG-CBDU2': '2027-01-11T09:00:00.000Z',
      'ENG-CBDU3': '2027-01-12T09:00:00.000Z',
    });
  });

  it('stores a duplicated carrier id once', async () => {
    const response = await putDevice({ watchlist: ['ENG-CBDU1', 'ENG-CBDU1'] });

    expect(response.body.watchlist).toEqual(['ENG-CBDU1']);
  });

  it("leaves another install's watchlist unchanged", async () => {
    await putDevice({ watchlist: ['ENG-CBDU1'] }, OTHER_INSTALL_ID);

    await putDevice({ watchlist: [] });

    expect(Object.keys(await findWatchlist(OTHER_INSTALL_ID))).toEqual(['ENG-CBDU1']);
  });

  it('stores exactly one of several concurrent watchlists', async () => {
    const watchlists = ['ENG', 'SCO', 'WAL', 'NI'].map((nation) => buildCarrierIds(nation, 300));

    await Promise.all(watchlists.map((watchlist) => putDevice({ watchlist }).expect(200)));

    const storedIds = Object.keys(await findWatchlist()).toSorted();
    expect(watchlists.map((watchlist) => watchlist.toSorted())).toContainEqual(storedIds);
  });

  it('stores a watchlist of 10,000 carriers', async () => {
    await putDevice({ watchlist: buildCarrierIds('ENG', 10_000) });

    expect(Object.keys(await findWatchlist())).toHaveLength(10_000);
  });

  it.each([
    ['leadDays', { leadDays: 31 }],
    ['isPro', { isPro: 'yes' }],
    ['pushToken', { pushToken: 'a\0b' }],
    ['watchlist.1', { watchlist: ['ENG-CBDU2', "'; DROP TABLE devices"] }],
    ['watchlist', { watchlist: buildCarrierIds('ENG', 10_001) }],
  ])('rejects an invalid %s by name and changes nothing', async (field, update) => {
    await putDevice({ leadDays: 7, watchlist: ['ENG-CBDU1'] });

    const response = await putDevice(update);

    expect(response.status).toBe(400);
    expect(response.body.detail).toContain(`"${field}"`);
    expect(Object.keys(await findWatchlist())).toEqual(['ENG-CBDU1']);
    expect((await pool.query('SELECT lead_days FROM devices')).rows).toEqual([{ lead_days: 7 }]);
  });

  it('answers 401 to an install id that is not a UUID', async () => {
    const response = await putDevice({}, 'not-a-uuid');

    expect(response.status).toBe(401);
  });
});

describe('DELETE /device', () => {
  it("deletes only this install's device and watchlist", async () => {
    await putDevice({ watchlist: ['ENG-CBDU1'] });
    await putDevice({}, OTHER_INSTALL_ID);

    await api.delete('/device').set('X-Install-Id', INSTALL_ID).expect(204);

    const { rows } = await pool.query('SELECT install_id FROM devices');
    expect(rows).toEqual([{ install_id: OTHER_INSTALL_ID }]);
    expect(await findWatchlist()).toEqual({});
  });

  it('succeeds for an install that was never stored', async () => {
    const response = await api.delete('/device').set('X-Install-Id', INSTALL_ID);

    expect(response.status).toBe(204);
  });
});
