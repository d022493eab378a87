import type { CheckSnapshot } from '../../../src/api/types';
import type { AuditPackInput } from '../../../src/domain/reports/auditPack';
import { buildAuditPackReport } from '../../../src/domain/reports/auditPackReport';
import { buildCheckReport } from '../../../src/domain/reports/checkReport';
import { buildRecordReport } from '../../../src/domain/reports/recordReport';
import {
  buildCarrier,
  buildCarriers,
  buildEnforcementAction,
  buildSnapshot,
  NOW,
} from '../../support/builders';
import { buildRecord } from '../../support/evidence';

const now = new Date(NOW);

function getText({ html }: { html: string }) {
  return html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

function buildCheck(snapshot: CheckSnapshot, exportedAt = now, query: string | null = null) {
  return buildCheckReport({ carrier: snapshot.carrier, snapshot, query, leadDays: 30 }, exportedAt);
}

function buildPack(snapshots: CheckSnapshot[], overrides: Partial<AuditPackInput> = {}) {
  const savedChecks = snapshots.map((snapshot) => ({
    carrier: snapshot.carrier,
    snapshot,
    note: '',
  }));
  return buildAuditPackReport(
    { savedChecks, unreadableIds: [], failedCount: 0, leadDays: 30, ...overrides },
    now,
  );
}

describe.each([
  ['check', (snapshot: CheckSnapshot) => buildCheck(snapshot)],
  ['record', (snapshot: CheckSnapshot) => buildRecordReport(buildRecord({}, snapshot), now)],
  ['audit pack', (snapshot: CheckSnapshot) => buildPack([snapshot])],
])('the %s PDF', (_name, buildReport) => {
  it.each(['ENG', 'SCO'] as const)(
    'is the same with a possible match in %s as without',
    (nation) => {
      const carrier = buildCarrier({ nation });
      const enforcement = [buildEnforcementAction({ matchBasis: 'name_only' })];

      const report = buildReport(buildSnapshot({ carrier, enforcement }));

      expect(report).toEqual(buildReport(buildSnapshot({ carrier })));
    },
  );

  it('shows markup from a register as text', () => {
    const markup = '<img src="x">';
    const carrier = buildCarrier({ name: markup, tradingName: markup, regNumber: markup });
    const enforcement = [buildEnforcementAction({ offence: markup, legislation: markup })];

    const { html } = buildReport(buildSnapshot({ carrier, enforcement }));

    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=&quot;x&quot;&gt;');
  });

  it('says how old a stored snapshot is', () => {
    const report = buildReport(buildSnapshot({ takenAt: '2027-01-08T09:00:00Z' }));

    expect(getText(report)).toContain('3 days old');
  });
});

describe('the check PDF', () => {
  it.each([
    ['WCR/R/9004417', 'check_WCR-R-9004417_2027-01-11.pdf'],
    ['ROC UT 11325', 'check_ROC-UT-11325_2027-01-11.pdf'],
  ])('of %s is named %s', (regNumber, expectedName) => {
    expect(buildCheck(buildSnapshot({ carrier: buildCarrier({ regNumber }) })).fileName).toBe(
      expectedName,
    );
  });

  it('is dated in UK time just after midnight in summer', () => {
    const report = buildCheck(buildSnapshot(), new Date('2027-06-30T23:30:00Z'));

    expect(report.fileName).toContain('2027-07-01');
    expect(getText(report)).toContain('Exported 1 Jul 2027 at 00:30 UK time');
  });

  it('lists a linked action with its legislation and fine', () => {
    const report = buildCheck(buildSnapshot({ enforcement: [buildEnforcementAction()] }));

    expect(getText(report)).toMatch(
      /Court case 12 Jun 2026 Deposit of waste Environmental Protection Act 1990.* £4,200/,
    );
  });

  it('names a register that was not searched', () => {
    const report = buildCheck(buildSnapshot({ sourceDates: { ENG: '2027-01-11' } }));

    expect(getText(report)).toContain('Scotland register Not searched');
  });
});

describe('the record PDF', () => {
  it('still shows Current when exported after the registration lapsed', () => {
    const snapshot = buildSnapshot({ carrier: buildCarrier({ expiryDate: '2027-06-01' }) });

    const text = getText(buildRecordReport(buildRecord({}, snapshot), new Date('2028-01-01')));

    expect(text).toContain('What the registers said on 11 Jan 2027 Registration Current');
    expect(text).not.toMatch(/lapsed|days old/i);
  });

  it('warns beside the headline that the name did not match', () => {
    const report = buildRecordReport(buildRecord({ nameMatches: false }), now);

    expect(getText(report)).toContain('Name did not match');
  });
});

describe('the audit pack PDF', () => {
  it('lists the worst carrier first', () => {
    const lapsed = buildCarrier({ name: 'Zenith Skips Ltd', regStatus: 'lapsed' });
    const snapshots = [...buildCarriers(2), lapsed].map((carrier) => buildSnapshot({ carrier }));

    expect(getText(buildPack(snapshots))).toContain('Checked 1 Zenith Skips Ltd');
  });

  it('lists a carrier without a snapshot as not checked, and never as current', () => {
    const savedChecks = [{ carrier: buildCarrier(), snapshot: null, note: '' }];

    const text = getText(buildPack([], { savedChecks, failedCount: 1 }));

    expect(text).toContain('1 Not fully checked 1 of 1 re-check failed');
    expect(text).toMatch(/Marlow Vale Skips Ltd .* Only partly checked .* Could not be checked/);
  });

  it('names in the summary the sources that could not be checked', () => {
    const snapshot = buildSnapshot({
      companyLookupStatus: 'unavailable',
      enforcementLookupStatus: 'not_loaded',
    });

    const [summary] = getText(buildPack([snapshot])).split('Signals and source dates');

    expect(summary).toContain('Company status unavailable · Enforcement not checked');
  });

  it('names a saved carrier that the phone cannot read', () => {
    const report = buildPack([buildSnapshot()], { unreadableIds: ['NI-ROCUT11325'] });

    expect(getText(report)).toContain('damaged on the phone: ROCUT11325');
  });

  it('shows markup in a note as text', () => {
    const savedChecks = [{ carrier: buildCarrier(), snapshot: null, note: '<b>Gate & yard' }];

    expect(buildPack([], { savedChecks }).html).toContain('&lt;b&gt;Gate &amp; yard');
  });
});
