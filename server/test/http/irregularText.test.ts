import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApp } from '../../src/app.ts';
import { startHttpServer } from '../../src/httpServer.ts';
import { INSTALL_ID } from '../support/devices.ts';
import { createImportTestServer } from '../support/imports.ts';
import { loadRegister } from '../support/registers.ts';

const { services, putDevice, postList } = await createImportTestServer();
const server = await startHttpServer(createApp(services), { host: '127.0.0.1', port: 0 });
const api = supertest.agent(`http://127.0.0.1:${server.port}`).set('X-Install-Id', INSTALL_ID);

beforeAll(() => loadRegister(services, 'ENG', [{ name: 'Tern Skips Ltd' }]));
afterAll(() => server.close());

const NUL = 'te\0rn';
const LONG_TEXT = 'tern '.repeat(4000);
/** Text that means something to SQL, LIKE, tsquery, an array literal or a regular expression. */
const SYNTAX_TEXTS = [`o'tern"; --`, '%_%', 'tern:* & !(a | b) <->', '{a,"b\\', '.*[(?+\\'];
const TEXTS = [NUL, LONG_TEXT.slice(0, 2000), ...SYNTAX_TEXTS];
const EVENTS = { platform: 'ios', appVersion: '1.0.0', events: [] };

type Send = (text: string) => supertest.Test;
const encode = encodeURIComponent;
const postEvents = (overrides: object) => api.post('/events').send({ ...EVENTS, ...overrides });

test.each<[route: string, parameter: string, send: Send]>([
  ['/search', 'nation', (nation) => api.get('/search').query({ q: 'tern', nation })],
  ['/search', 'page', (page) => api.get('/search').query({ q: 'tern', page })],
  ['/carriers', 'id', (text) => api.get(`/carriers/${encode(text)}`)],
  ['/companies', 'companyNumber', (text) => api.get(`/companies/${encode(text)}/filings`)],
  ['/companies', 'page', (page) => api.get('/companies/01234567/filings').query({ page })],
  ['/stats', 'nation', (text) => api.get(`/stats/nations/${encode(text)}`)],
  ['/snapshots', 'carrierIds', (text) => api.post('/snapshots').send({ carrierIds: [text] })],
  ['/checks', 'carrierId', (carrierId) => api.post('/checks').send({ carrierId })],
  ['/device', 'leadDays', (leadDays) => putDevice({ leadDays })],
  ['/device', 'isPro', (isPro) => putDevice({ isPro })],
  ['/device', 'watchlist', (text) => putDevice({ watchlist: [text] })],
  ['/alerts/read', 'alertIds', (text) => api.post('/alerts/read').send({ alertIds: [text] })],
  ['/events', 'platform', (platform) => postEvents({ platform })],
  ['/events', 'appVersion', (appVersion) => postEvents({ appVersion })],
  ['/events', 'name', (name) => postEvents({ events: [{ name, count: 1 }] })],
  ['/events', 'count', (count) => postEvents({ events: [{ name: 'app_opened', count }] })],
])('%s answers irregular text in %s with a 400 that names it', async (_route, parameter, send) => {
  for (const text of TEXTS) {
    const { type, body } = await send(text);

    expect(type).toBe('application/problem+json');
    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining(parameter) });
  }
});

describe.each<[parameter: string, send: Send, longText: string]>([
  ['q', (q) => api.get('/search').query({ q }), LONG_TEXT.slice(0, 2000)],
  ['pushToken', (pushToken) => putDevice({ pushToken }), LONG_TEXT],
  ['purchaseToken', (text) => putDevice({ purchaseToken: `dev-${text}` }), LONG_TEXT],
])('the free text of %s', (parameter, send, longText) => {
  test('may hold quotes, operators and wildcards', async () => {
    for (const text of SYNTAX_TEXTS) expect((await send(text)).status).toBe(200);
  });

  test.each([
    ['holds NUL', NUL],
    ['is too long', longText],
  ])('is a 400 that names it if it %s', async (_description, text) => {
    const { body } = await send(text);

    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining(parameter) });
  });
});

test('wildcards in a query match nothing', async () => {
  expect((await api.get('/search').query({ q: '%_%' })).body.results).toEqual([]);
});

test('irregular text in X-Install-Id is a 401', async () => {
  for (const text of TEXTS.filter((value) => value !== NUL)) {
    const { body } = await api.get('/alerts').set('X-Install-Id', text);

    expect(body).toMatchObject({ status: 401, detail: expect.stringContaining('X-Install-Id') });
  }
});

test('irregular text in every cell of an import loses no row', async () => {
  const texts = [...TEXTS, LONG_TEXT, `${'a'.repeat(299)}🚛`];
  const lines = texts.map((text) => Array(4).fill(text).join('\t'));

  const { body } = await postList(`Supplier\tWCL\tPostcode\tNote\n${lines.join('\n')}`);

  expect(body.rows).toHaveLength(texts.length);
});

test("a URL past Node's header limit is a 431 with problem details", async () => {
  const response = await api.get('/search').query({ q: LONG_TEXT });

  expect(response.type).toBe('application/problem+json');
  expect(response.body.status).toBe(431);
});
