import { expect, test } from 'vitest';
import { loadRegister } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';

const { api, services } = await createTestServer();

function buildRows(names: string[]) {
  return names.map((name, index) => ({ regNumber: `CBDU${900_000 + index}`, name }));
}

async function requestSearch(q: string, parameters = {}) {
  const { body } = await api
    .get('/search')
    .query({ q, ...parameters })
    .expect(200);
  return { ...body, names: body.results.map((carrier: { name: string }) => carrier.name) };
}

test.each([
  ['case', 'MARLOW VALE SKIPS', 'Marlow Vale Skips Ltd'],
  ['"Limited" for "Ltd"', 'marlow vale skips limited', 'Marlow Vale Skips Ltd'],
  ['an unfinished last word', 'marlow va', 'Marlow Vale Skips Ltd'],
  ['an unfinished "Limited"', 'marlow vale skips limi', 'Marlow Vale Skips Ltd'],
  ['word order', 'skips marlow', 'Marlow Vale Skips Ltd'],
  ['missing spaces', 'marlowvaleskipsltd', 'Marlow Vale Skips Ltd'],
  ['a missing space inside the name', 'tern skiphire', 'Tern Point Skip Hire'],
  ['an extra space inside the name', 'green way', 'Hollis Greenway Ltd'],
  ['"and" for "&"', 'hollis and sons', 'Hollis & Sons'],
  ['apostrophes', 'orourke haulage', 'O’Rourke Haulage'],
  ['an omitted initial', 'j metals', 'J. B. Metals Ltd'],
  ['accents', 'ty gwyn', 'Tŷ Gwyn Ailgylchu Cyf'],
  ['the punctuation of initials', 'jb metals', 'J. B. Metals Ltd'],
])('a name search ignores %s', async (_difference, query, name) => {
  await loadRegister(services, 'ENG', buildRows(['Unrelated Haulage Ltd', name]));

  expect(await requestSearch(query)).toMatchObject({ names: [name], isNearMatch: false });
});

test.each([
  ['a transposition', 'smtih metals'],
  ['a missing letter', 'smth metals'],
  ['a wrong letter in the last word', 'smith metsls'],
  ['an error in an unfinished word', 'smith mtea'],
  ['an error in "Limited"', 'smith metals limtied'],
  ['an error that gives another real word', 'smyth metals'],
  ['a trailing town', 'smith metals leeds'],
])('%s gives a near match', async (_error, query) => {
  await loadRegister(services, 'ENG', buildRows(['Smith Metals Ltd', 'Smyth Roofing Ltd']));

  expect(await requestSearch(query)).toMatchObject({
    names: ['Smith Metals Ltd'],
    isNearMatch: true,
  });
});

test('an unknown firm is not matched on its common words', async () => {
  await loadRegister(
    services,
    'ENG',
    buildRows(['Smith Waste Services Ltd', 'Waste Services Ltd']),
  );

  expect((await requestSearch('Zebedee Waste Services')).names).toEqual([]);
});

test('a digit in a name is never corrected', async () => {
  await loadRegister(services, 'ENG', buildRows(['Route 366 Skips']));

  expect((await requestSearch('Route 365 Skips')).names).toEqual([]);
});

test('a trading name finds its holder', async () => {
  await loadRegister(services, 'ENG', buildRows(['Owen Pryce trading as Tidy Yards']));

  expect((await requestSearch('tidy yards')).names).toEqual(['Owen Pryce']);
});

test('"Rochdale Skips" is a name', async () => {
  await loadRegister(services, 'ENG', buildRows(['Rochdale Skips Ltd']));

  expect(await requestSearch('Rochdale Skips')).toMatchObject({
    queryType: 'name',
    names: ['Rochdale Skips Ltd'],
  });
});

test('exact names rank first, then listed before unlisted', async () => {
  const rows = buildRows(['Tern Skips North', 'Tern Skips', 'Tern Skips East']);
  await loadRegister(services, 'ENG', rows, { sourceDate: '2027-01-10' });
  await loadRegister(services, 'ENG', rows.slice(0, 1), { sourceDate: '2027-01-11' });

  const { names } = await requestSearch('tern skips');

  expect(names).toEqual(['Tern Skips', 'Tern Skips North', 'Tern Skips East']);
});

test('a renamed carrier is no longer found by its old name', async () => {
  await loadRegister(services, 'ENG', buildRows(['Tern Skips']), { sourceDate: '2027-01-10' });
  await loadRegister(services, 'ENG', buildRows(['Heron Hire']), { sourceDate: '2027-01-11' });

  expect((await requestSearch('tern skips')).names).toEqual([]);
});

test('pages list every match once', async () => {
  const names = Array.from({ length: 45 }, (_value, index) =>
    index % 2 ? `Skips Depot ${index}` : `Depot ${index} Skips trading as Yard ${index} Skips`,
  );
  await loadRegister(services, 'ENG', buildRows(names));

  const pages = await Promise.all([1, 2, 3].map((page) => requestSearch('skips', { page })));

  expect(pages.map((page) => page.hasMore)).toEqual([true, true, false]);
  expect(new Set(pages.flatMap((page) => page.names)).size).toBe(45);
});

test('a letter beside digits is corrected', async () => {
  await loadRegister(services, 'ENG', buildRows(['365Clearance Ltd']));

  expect((await requestSearch('365clerance')).names).toEqual(['365Clearance Ltd']);
});
