import Papa from 'papaparse';

import { buildCarriersCsv, buildRecordsCsv } from '../../../src/domain/reports/csvReports';
import {
  buildCarrier,
  buildEnforcementAction,
  buildSnapshot,
  NOW,
  REGISTER_DATES,
} from '../../support/builders';
import { buildRecord } from '../../support/evidence';

const now = new Date(NOW);

function readRows({ text }: { text: string }) {
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

function buildCsv({ snapshot = buildSnapshot(), note = '', unreadableIds = [] as string[] } = {}) {
  const savedChecks = [{ carrier: snapshot.carrier, snapshot, note }];
  return buildCarriersCsv({ savedChecks, unreadableIds, failedCount: 0, leadDays: 30 }, now);
}

describe('the carriers CSV', () => {
  it('starts with a byte order mark', () => {
    expect(buildCsv().text).toMatch(/^\ufeffBusiness name,/);
  });

  it('holds the five signals and the source dates', () => {
    expect(readRows(buildCsv())).toMatchObject([
      {
        Result: 'Registered to carry waste',
        'Registration signal': 'Current · expires 4 Mar 2029',
        'Tier signal': expect.stringContaining('Upper tier'),
        'Activity signal': 'Carrier, broker and dealer',
        'Enforcement signal': expect.stringContaining('None found'),
        'Company signal': expect.stringContaining('Active'),
        'Source dates': expect.stringContaining('England register: Data as of 11 Jan 2027'),
      },
    ]);
  });

  it.each(['=1+1', '+44 7700', '-2', '@SUM(A1)', '=1+1\nsecond line'])(
    'makes the note %j text',
    (note) => {
      expect(readRows(buildCsv({ note }))[0]?.Note).toBe(`'${note}`);
    },
  );

  it('is the same with a possible match as without', () => {
    const enforcement = [buildEnforcementAction({ matchBasis: 'name_only' })];

    expect(buildCsv({ snapshot: buildSnapshot({ enforcement }) })).toEqual(buildCsv());
  });

  it('has a row for a saved carrier that the phone cannot read', () => {
    expect(readRows(buildCsv({ unreadableIds: ['ENG-CBDU1'] }))[1]).toMatchObject({
      'Registration number': 'CBDU1',
      Result: 'Could not be checked',
    });
  });
});

describe('the handovers CSV', () => {
  it('gives the status on the day of the record, with its answers', () => {
    const snapshot = buildSnapshot({ carrier: buildCarrier({ expiryDate: '2027-06-01' }) });
    const record = buildRecord({ certificateSeen: true, jobReference: 'J-42' }, snapshot);

    expect(readRows(buildRecordsCsv([record], new Date('2028-01-01')))).toMatchObject([
      {
        'Recorded (UK time)': '2027-01-11 09:41',
        'Registration signal': 'Current · expires 1 Jun 2027',
        'Certificate seen': 'Yes',
        'Name matches the van and paperwork': 'Not recorded',
        'Job reference': 'J-42',
      },
    ]);
  });

  it('gives the query and the registers of an empty search', () => {
    const subject = { kind: 'empty_search', nation: null, ...REGISTER_DATES } as const;

    expect(readRows(buildRecordsCsv([buildRecord({ subject, query: 'Dave' })], now))).toMatchObject(
      [
        {
          'Searched for': 'Dave',
          Result: expect.stringContaining('does not prove they are unregistered'),
          'Source dates': expect.stringContaining('Wales register: Data as of 8 Jan 2027'),
        },
      ],
    );
  });
});
