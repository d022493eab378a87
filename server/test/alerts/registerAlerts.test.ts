import { describe, expect, it } from 'vitest';
import { runRecheck } from '../../src/alerts/recheck.ts';
import { createDeviceTestServer, OTHER_INSTALL_ID } from '../support/devices.ts';
import { buildRegisterCsv, ingestContent, loadRegister } from '../support/registers.ts';
import type { RegisterRow } from '../support/registers.ts';
import { TODAY } from '../support/testServer.ts';

const WATCHED_ROW = { regNumber: 'CBDU900001', name: 'Ann Brindle', expiryDate: '2029-01-01' };
const OTHER_ROW = { regNumber: 'CBDU900002', name: 'Tom Garside', expiryDate: '2029-01-01' };

const { services, setTime, putDevice, listAlerts } = await createDeviceTestServer();

/** Loads a file on `date` in which the watched row has the values of `row`, or is absent. */
async function loadFile(date: string, row: RegisterRow | null, nation: 'ENG' | 'WAL' = 'ENG') {
  setTime(`${date}T06:00:00Z`);
  const rows = row ? [{ ...WATCHED_ROW, ...row }, OTHER_ROW] : [OTHER_ROW];
  await loadRegister(services, nation, rows, { sourceDate: date });
  setTime(`${date}T09:00:00Z`);
}

async function loadAndWatch(row: RegisterRow, nation: 'ENG' | 'WAL' = 'ENG') {
  await loadFile(TODAY, row, nation);
  await putDevice({ watchlist: [`${nation}-CBDU900001`] });
}

async function recheckAndListAlerts() {
  await runRecheck(services);
  return (await listAlerts()).map(({ kind, facts }) => ({ kind, facts }));
}

describe('expiry_soon', () => {
  it('fires on the first day of the lead time', async () => {
    await loadAndWatch({ expiryDate: '2027-02-10' });

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'expiry_soon', facts: { expiryDate: '2027-02-10' } },
    ]);
  });

  it("does not fire a day before the device's own lead time", async () => {
    await loadAndWatch({ expiryDate: '2027-02-11' });
    await putDevice({ leadDays: 60, watchlist: ['ENG-CBDU900001'] }, OTHER_INSTALL_ID);

    expect(await recheckAndListAlerts()).toEqual([]);
    expect(await listAlerts(OTHER_INSTALL_ID)).toMatchObject([{ kind: 'expiry_soon' }]);
  });

  it('does not fire for a registration without an expiry date', async () => {
    await loadAndWatch({ tier: 'Lower', expiryDate: '' });

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it('fires again for the next expiry date', async () => {
    await loadAndWatch({ expiryDate: '2027-01-31' });
    await runRecheck(services);
    await loadFile('2030-01-11', { expiryDate: '2030-01-31' });

    const alerts = await recheckAndListAlerts();

    expect(alerts.filter((alert) => alert.kind === 'expiry_soon')).toHaveLength(2);
  });
});

describe('lapsed', () => {
  it('fires on the expiry date in England', async () => {
    await loadAndWatch({ expiryDate: TODAY });

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'lapsed', facts: { expiryDate: TODAY, sourceDate: TODAY } },
    ]);
  });

  it('does not fire on the expiry date in Wales', async () => {
    await loadAndWatch({ expiryDate: TODAY }, 'WAL');

    expect(await recheckAndListAlerts()).toMatchObject([{ kind: 'expiry_soon' }]);
  });

  it("fires at midnight in London without a new file, and gives the old file's date", async () => {
    await loadAndWatch({ expiryDate: '2027-06-30' }, 'WAL');

    setTime('2027-06-30T23:00:00Z');

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'lapsed', facts: { expiryDate: '2027-06-30', sourceDate: TODAY } },
    ]);
  });

  it('is the only alert when England drops the expired row', async () => {
    await loadAndWatch({ expiryDate: TODAY });
    await runRecheck(services);

    await loadFile('2027-01-12', null);

    expect(await recheckAndListAlerts()).toMatchObject([{ kind: 'lapsed' }]);
  });

  it('omits a future expiry date when the source reports the lapse', async () => {
    await loadAndWatch({ status: 'Expired' }, 'WAL');

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'lapsed', facts: { sourceDate: TODAY } },
    ]);
  });
});

describe('renewed', () => {
  it('fires for a renewal first seen after the save', async () => {
    await loadAndWatch({ expiryDate: '2027-03-01' });

    await loadFile('2027-01-12', { expiryDate: '2030-03-01' });

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'renewed', facts: { expiryDate: '2030-03-01' } },
    ]);
  });

  it('does not fire for a renewal first seen before the save', async () => {
    await loadFile('2027-01-10', { expiryDate: '2027-03-01' });

    await loadAndWatch({ expiryDate: '2030-03-01' });

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it("does not fire for the source's first load", async () => {
    await putDevice({ watchlist: ['ENG-CBDU900001'] });

    await loadFile('2027-01-12', {});

    expect(await recheckAndListAlerts()).toEqual([]);
  });
});

describe('removed', () => {
  it('fires when an unexpired row leaves the file', async () => {
    await loadAndWatch({});

    await loadFile('2027-01-12', null);

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'removed', facts: { lastSeenDate: TODAY, isRevoked: false } },
    ]);
  });

  it('fires once for a row that is revoked and then leaves the file', async () => {
    await loadAndWatch({}, 'WAL');
    await loadFile('2027-01-12', { status: 'Revoked' }, 'WAL');
    await runRecheck(services);

    await loadFile('2027-01-13', null, 'WAL');

    expect(await recheckAndListAlerts()).toEqual([{ kind: 'removed', facts: { isRevoked: true } }]);
  });

  it('fires for a row that was already revoked in the first file', async () => {
    await loadAndWatch({ status: 'Revoked' }, 'WAL');

    expect(await recheckAndListAlerts()).toEqual([{ kind: 'removed', facts: { isRevoked: true } }]);
  });

  it('does not fire for a row that is listed again before the re-check', async () => {
    await loadAndWatch({});
    await loadFile('2027-01-12', null);

    await loadFile('2027-01-13', {});

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it('fires again for a second removal', async () => {
    await loadAndWatch({});
    await loadFile('2027-01-12', null);
    await runRecheck(services);
    await loadFile('2027-01-13', {});

    await loadFile('2027-01-14', null);

    expect(await recheckAndListAlerts()).toMatchObject([{ kind: 'removed' }, { kind: 'removed' }]);
  });

  it('does not fire for a row that is missing from a rejected file', async () => {
    await loadAndWatch({});

    const content = buildRegisterCsv('ENG', [OTHER_ROW]);
    const report = await ingestContent(services, content, {
      source: 'ENG',
      sourceDate: '2027-01-10',
    });

    expect(report.outcome).toBe('rejected');
    expect(await recheckAndListAlerts()).toEqual([]);
  });
});
