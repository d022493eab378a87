import { beforeEach, describe, expect, it } from 'vitest';
import { runRecheck } from '../../src/alerts/recheck.ts';
import { createDeviceTestServer } from '../support/devices.ts';
import { loadEnforcement } from '../support/enforcement.ts';
import type { EnforcementRow } from '../support/enforcement.ts';
import { loadRegister } from '../support/registers.ts';

const ACTION = {
  offender: 'Brindle Skips Ltd',
  address: '1 Foundry Lane, Leeds, LS10 2RU',
  date: '2026-12-01',
};
const CORRECTED_ACTION = { ...ACTION, address: '11 Foundry Lane, Leeds, LS10 2RU' };

const { services, setTime, putDevice, listAlerts } = await createDeviceTestServer();

/** The carrier is saved on 11 January. */
beforeEach(async () => {
  await loadRegister(services, 'ENG', [
    { regNumber: 'CBDU1', name: 'Brindle Skips Ltd', postcode: 'LS10 2RU' },
  ]);
  await putDevice({ watchlist: ['ENG-CBDU1'] });
});

async function loadFile(date: string, rows: EnforcementRow[]) {
  setTime(`${date}T06:00:00Z`);
  await loadEnforcement(services, [{ offender: 'Tarn Metals Ltd' }, ...rows]);
}

async function recheckAndListAlerts() {
  await runRecheck(services);
  return (await listAlerts()).map(({ kind, facts }) => ({ kind, facts }));
}

describe('new_enforcement', () => {
  it('fires for each linked action first seen after the save', async () => {
    await loadFile('2027-01-10', []);
    await loadFile('2027-01-12', [ACTION]);
    await runRecheck(services);

    await loadFile('2027-01-13', [ACTION, { ...ACTION, date: '2026-12-02', type: 'Caution' }]);

    const kind = 'new_enforcement';
    expect(await recheckAndListAlerts()).toEqual([
      { kind, facts: { enforcementType: 'caution', enforcementDate: '2026-12-02' } },
      { kind, facts: { enforcementType: 'court_case', enforcementDate: '2026-12-01' } },
    ]);
  });

  it('does not fire for a possible match at another address', async () => {
    await loadFile('2027-01-10', []);

    await loadFile('2027-01-12', [{ ...ACTION, address: '2 Dock Road, Hull, HU1 1AA' }]);

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it("does not fire for the source's first load", async () => {
    await loadFile('2027-01-12', [ACTION]);

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it('does not fire for an action first seen before the save', async () => {
    await loadFile('2027-01-09', []);

    await loadFile('2027-01-10', [ACTION]);

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it('does not fire again for a corrected address', async () => {
    await loadFile('2027-01-10', []);
    await loadFile('2027-01-12', [ACTION]);
    await runRecheck(services);

    await loadFile('2027-01-13', [CORRECTED_ACTION]);

    expect(await recheckAndListAlerts()).toHaveLength(1);
  });

  it('does not fire for the corrected address of an action first seen before the save', async () => {
    await loadFile('2027-01-09', []);
    await loadFile('2027-01-10', [ACTION]);

    await loadFile('2027-01-12', [CORRECTED_ACTION]);

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it('does not fire for the corrected address of an action in the first load', async () => {
    await loadFile('2027-01-12', [ACTION]);

    await loadFile('2027-01-13', [CORRECTED_ACTION]);

    expect(await recheckAndListAlerts()).toEqual([]);
  });
});
