import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { fetchEnforcementDetails } from '../../src/enforcement/fetchDetails.ts';
import { findLatestEnforcement } from '../../src/enforcement/enforcementQueries.ts';
import { loadEnforcement } from '../support/enforcement.ts';
import { loadRegister } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';

/** By action number: the item of a document, or an HTTP error status. */
let responses: Record<string, object | number> = {};
let requestedNumbers: string[] = [];

const agencyServer = express()
  .get('/register/enforcement-action/registration/:actionNumber.json', (request, response) => {
    requestedNumbers.push(request.params.actionNumber);
    const item = responses[request.params.actionNumber] ?? 404;
    if (typeof item === 'number') response.sendStatus(item);
    else response.json({ items: [item] });
  })
  .listen(0, '127.0.0.1');
await once(agencyServer, 'listening');

const { port } = agencyServer.address() as AddressInfo;
const url = `http://127.0.0.1:${port}/register/downloads/enforcement-action`;
const directory = await mkdtemp(join(tmpdir(), 'kerbcheck-test-'));
const sourcesFile = join(directory, 'sources.json');
await writeFile(sourcesFile, JSON.stringify({ enforcement: { url } }));
const { pool, services } = await createTestServer({ environment: { SOURCES_FILE: sourcesFile } });

const TYPE_URI =
  'http://environment.data.gov.uk/public-register/enforcement-action/def/action-type';
const ACTION = {
  offender: 'Tarn Skips Ltd',
  address: '1 Mill Lane, Leeds, LS10 2RU',
  date: '2026-09-14',
  legislation: 'ENVIRONMENT ACT 1995',
  type: '',
};
const OFFENCE = {
  actionType: { '@id': `${TYPE_URI}/court-case` },
  description: 'Deposit of waste',
  legislationTitle: 'ENVIRONMENT ACT 1995',
  legislationSection: 'Section 110',
};
const OTHER_OFFENCE = { actionType: { '@id': `${TYPE_URI}/caution` }, description: 'Burning' };
const ITEM = {
  actionDate: ACTION.date,
  offender: { name: 'TARN SKIPS LIMITED' },
  offence: OFFENCE,
};

function fetchDetails(signal?: AbortSignal) {
  return fetchEnforcementDetails(services, { signal, intervalMs: 0 });
}

async function findNewestAction() {
  const [action] = await findLatestEnforcement(pool, 1);
  return action;
}

beforeEach(async () => {
  responses = {};
  requestedNumbers = [];
  await loadRegister(services, 'ENG', [{ name: 'Tarn Skips Ltd', postcode: 'LS10 2RU' }]);
});

afterAll(async () => {
  agencyServer.close();
  await rm(directory, { recursive: true });
});

describe('fetchEnforcementDetails', () => {
  it('adds the type, offence and section of a single offence', async () => {
    await loadEnforcement(services, [ACTION]);
    responses = { 1: ITEM };

    await fetchDetails();

    expect(await findNewestAction()).toMatchObject({
      type: 'court_case',
      offence: 'Deposit of waste',
      legislation: 'ENVIRONMENT ACT 1995, Section 110',
    });
  });

  it.each([
    ['an array', [ACTION], { 1: { ...ITEM, offence: [OFFENCE, OTHER_OFFENCE] } }],
    ['merged rows', [ACTION, ACTION], { 1: ITEM, 2: { ...ITEM, offence: OTHER_OFFENCE } }],
  ])('adds every offence of %s', async (_description, rows, items) => {
    await loadEnforcement(services, rows);
    responses = items;

    await fetchDetails();

    expect(await findNewestAction()).toMatchObject({
      type: 'court_case',
      offence: 'Deposit of waste\nBurning',
    });
  });

  it.each([
    ['another offender', { ...ITEM, offender: { name: 'Fell Haulage Ltd' } }],
    ['another date', { ...ITEM, actionDate: '2026-09-15' }],
    [
      'another postcode',
      { ...ITEM, offender: { ...ITEM.offender, hasAddress: { address: 'Hull, HU1 1AA' } } },
    ],
    ['an unexpected shape', { offence: 7 }],
    ['a 404', 404],
  ])('attaches nothing from a response with %s', async (_description, item) => {
    await loadEnforcement(services, [ACTION]);
    responses = { 1: item };

    await fetchDetails();

    expect(requestedNumbers).toEqual(['1']);
    expect(await findNewestAction()).toMatchObject({ type: 'unknown', offence: '' });
  });

  it('requests matched actions only', async () => {
    await loadEnforcement(services, [{ offender: 'Fell Haulage Ltd' }, ACTION]);

    await fetchDetails();

    expect(requestedNumbers).toEqual(['2']);
  });

  it('keeps the details of a renumbered action without a second request', async () => {
    await loadEnforcement(services, [ACTION]);
    responses = { 1: ITEM };
    await fetchDetails();

    await loadEnforcement(services, [{ ...ACTION, actionNumber: '7' }]);
    await fetchDetails();

    expect(requestedNumbers).toEqual(['1']);
    expect(await findNewestAction()).toMatchObject({ offence: 'Deposit of waste' });
  });

  it('stops at a refusal and resumes in the next run', async () => {
    await loadEnforcement(services, [ACTION, { ...ACTION, date: '2025-01-01' }]);
    responses = { 1: 403 };
    await fetchDetails();
    responses = { 1: ITEM };

    await fetchDetails();

    expect(requestedNumbers).toEqual(['1', '1', '2']);
  });

  it('continues after a document that fails', async () => {
    await loadEnforcement(services, [ACTION, { ...ACTION, date: '2025-01-01' }]);
    responses = { 1: 500 };

    await fetchDetails();

    expect(requestedNumbers).toEqual(['1', '2']);
  });

  it('makes no request after an abort', async () => {
    await loadEnforcement(services, [ACTION]);

    await fetchDetails(AbortSignal.abort());

    expect(requestedNumbers).toEqual([]);
  });

  it('is not run by an ingest from a file', async () => {
    await loadEnforcement(services, [ACTION]);

    expect(requestedNumbers).toEqual([]);
  });
});
