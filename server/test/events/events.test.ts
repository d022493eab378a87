import { describe, expect, it } from 'vitest';
import { deleteOldEvents } from '../../src/events/eventCounts.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';

const APP_OPENED = { name: 'app_opened', count: 2 };

const { api, pool, services, setTime } = await createTestServer();

function postEvents(events: object[], platform = 'ios') {
  return api.post('/events').send({ platform, appVersion: '1.0.0', events });
}

async function findCounters() {
  return (await pool.query('SELECT * FROM event_counts ORDER BY date, platform')).rows;
}

describe('POST /events', () => {
  it('adds to one counter for each day, name, platform and version', async () => {
    await Promise.all([
      postEvents([APP_OPENED, APP_OPENED]).expect(204),
      postEvents([APP_OPENED]).expect(204),
      postEvents([APP_OPENED], 'android').expect(204),
    ]);

    const counter = { date: TODAY, name: 'app_opened', app_version: '1.0.0' };
    expect(await findCounters()).toEqual([
      { ...counter, platform: 'android', count: '2' },
      { ...counter, platform: 'ios', count: '6' },
    ]);
  });

  it('dates a counter by the day in London', async () => {
    setTime('2027-06-30T23:30:00Z');

    await postEvents([APP_OPENED]);

    expect(await findCounters()).toMatchObject([{ date: '2027-07-01' }]);
  });

  it('rejects free text as an event name and stores nothing', async () => {
    const response = await postEvents([APP_OPENED, { name: 'searched LS10 2RU', count: 1 }]);

    expect(response.status).toBe(400);
    expect(await findCounters()).toEqual([]);
  });
});

describe('deleteOldEvents', () => {
  it('deletes counters older than 365 days', async () => {
    await postEvents([APP_OPENED]);
    setTime('2027-01-12T09:00:00Z');
    await postEvents([APP_OPENED]);
    setTime('2028-01-12T09:00:00Z');

    await deleteOldEvents(services);

    expect(await findCounters()).toMatchObject([{ date: '2027-01-12' }]);
  });
});
