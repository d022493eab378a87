import { beforeAll, describe, expect, test } from 'vitest';
import { loadRegister } from '../support/registers.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';

const { api, services } = await createTestServer({ keepsData: true });

beforeAll(async () => {
  await loadRegister(services, 'ENG', [
    { regNumber: 'CBDU900412', name: 'Marlow Vale Skips Ltd', postcode: 'LS10 2RU' },
    { regNumber: 'CBDU11325', name: 'A1 Clearances Ltd', postcode: 'LS1 4AP' },
    { regNumber: 'CBDU90233', name: '365 Haulage Ltd', postcode: 'LS10 3AB' },
  ]);
  await loadRegister(services, 'WAL', [
    { regNumber: 'CBDU900412', name: 'Afon Las Cyf', postcode: 'NP20 1AA' },
    { regNumber: 'CBDU090233', name: 'Bryn Hir Cyf', postcode: 'NP20 1AB' },
    { regNumber: 'XQZ/77/1', name: 'Cwm Teg Cyf', postcode: 'NP20 1AD' },
  ]);
  await loadRegister(services, 'NI', [
    { regNumber: 'ROC LT 11325', name: 'Glen Gardens', tier: 'lower', postcode: 'BT1 1AA' },
    { regNumber: 'ROC UT 11325', name: 'Loughview Metals Ltd', postcode: 'BT1 1AB' },
  ]);
});

async function requestSearch(q: string, parameters = {}) {
  const { body } = await api
    .get('/search')
    .query({ q, ...parameters })
    .expect(200);
  return { ...body, ids: body.results.map((carrier: { id: string }) => carrier.id) };
}

describe('numbers', () => {
  test('the same CBDU number in England and Wales returns both', async () => {
    expect(await requestSearch('cbdu 900412')).toMatchObject({
      queryType: 'number',
      ids: ['ENG-CBDU900412', 'WAL-CBDU900412'],
    });
  });

  test('leading zeros are significant', async () => {
    expect((await requestSearch('CBDU090233')).ids).toEqual(['WAL-CBDU090233']);
  });

  test('a mistyped digit finds nothing', async () => {
    expect(await requestSearch('CBDU900413')).toMatchObject({ queryType: 'number', ids: [] });
  });

  test('a Northern Irish number lists the typed tier first', async () => {
    expect((await requestSearch('roc lt 11325')).ids).toEqual(['NI-ROCLT11325', 'NI-ROCUT11325']);
  });

  test('digits alone list Northern Ireland first, upper tier before lower', async () => {
    expect((await requestSearch('11325')).ids).toEqual([
      'NI-ROCUT11325',
      'NI-ROCLT11325',
      'ENG-CBDU11325',
    ]);
  });

  test('a number in an unknown format is found', async () => {
    expect((await requestSearch('xqz/77/1')).ids).toEqual(['WAL-XQZ771']);
  });

  test('digits with no hit fall back to names', async () => {
    expect(await requestSearch('365')).toMatchObject({ queryType: 'name', ids: ['ENG-CBDU90233'] });
  });
});

describe('postcodes', () => {
  test('a full postcode ignores case and spacing', async () => {
    expect(await requestSearch('ls102ru')).toMatchObject({
      queryType: 'postcode',
      ids: ['ENG-CBDU900412'],
    });
  });

  test('an outward code excludes longer codes that start with it', async () => {
    expect((await requestSearch('LS1')).ids).toEqual(['ENG-CBDU11325']);
  });

  test('a half-typed postcode narrows the outward code', async () => {
    expect((await requestSearch('LS10 3')).ids).toEqual(['ENG-CBDU90233']);
  });

  test('an outward code with no hit falls back to names', async () => {
    expect(await requestSearch('A1')).toMatchObject({ queryType: 'name', ids: ['ENG-CBDU11325'] });
  });
});

describe('nations', () => {
  test.each(['CBDU900412', 'Cyf Afon', 'NP20 1AA'])('the filter applies to "%s"', async (query) => {
    expect((await requestSearch(query, { nation: 'NI' })).ids).toEqual([]);
  });

  test('sourceDates omits a nation that is not loaded', async () => {
    expect((await requestSearch('skips')).sourceDates).toEqual({
      ENG: TODAY,
      WAL: TODAY,
      NI: TODAY,
    });
  });

  test('sourceDates omits the nations that the filter excludes', async () => {
    expect((await requestSearch('skips', { nation: 'WAL' })).sourceDates).toEqual({ WAL: TODAY });
  });
});

describe('bad input', () => {
  test.each([
    '%%',
    '__',
    "'; DROP TABLE carriers; --",
    'zq:* & !zx | (',
    '\\\\',
    '"{}"',
    '😀😀',
    '㍿'.repeat(200),
  ])('the query %j is plain text that matches nothing', async (query) => {
    expect((await requestSearch(query)).ids).toEqual([]);
  });

  test.each([
    ['q', ''],
    ['q', 'q=a'],
    ['q', 'q=ab%00'],
    ['q', 'q=ab&q=cd'],
    ['q', `q=${'a'.repeat(201)}`],
    ['nation', 'q=ab&nation=FR'],
    ['page', 'q=ab&page=0'],
  ])('an invalid %s in "%s" is a 400 that names it', async (parameter, queryString) => {
    const response = await api.get(`/search?${queryString}`);

    expect(response.status).toBe(400);
    expect(response.body.detail).toContain(`"${parameter}"`);
  });
});
