import type { CompanyStatus } from '../../src/api/types';
import { listCompanyFlags } from '../../src/domain/companies';
import { mergeSnapshots } from '../../src/domain/snapshots';
import { assessSnapshot } from '../support/assess';
import { buildCarrier, buildCompany, buildSnapshot } from '../support/builders';

const EARLIER = '2027-01-01T00:00:00.000Z';
const dissolvedCompany = buildCompany({ status: 'dissolved' });

describe('the company signal', () => {
  it.each<[Partial<CompanyStatus>, string, string]>([
    [{ status: 'dissolved' }, 'danger', 'Dissolved'],
    [{ status: 'liquidation' }, 'warning', 'In liquidation'],
    [{ status: 'administration' }, 'warning', 'In administration'],
    [{ status: 'other', rawStatus: 'voluntary-arrangement' }, 'warning', 'Voluntary arrangement'],
    [{ status: 'other', rawStatus: null }, 'warning', 'Not listed as active'],
    [{ strikeOffProposed: true }, 'warning', 'Proposal to strike off'],
    [{ overdueFilings: true }, 'warning', 'Active'],
    [{ nameDiffers: true }, 'warning', 'Active'],
  ])('for %j is %s "%s"', (overrides, tone, title) => {
    const { company, headline } = assessSnapshot({ company: buildCompany(overrides) });

    expect(company).toMatchObject({ tone, title });
    expect(headline.tone).toBe(tone);
  });

  it.each([
    ['unavailable', 'Unavailable, retry'],
    ['not_matched', 'Company not matched'],
    ['not_applicable', 'Not a limited company'],
  ] as const)('is neutral for %s', (companyLookupStatus, title) => {
    expect(assessSnapshot({ companyLookupStatus }).company).toMatchObject({
      tone: 'neutral',
      title,
    });
  });

  it('keeps the last known dissolution in the headline during an outage', () => {
    const { headline, company } = assessSnapshot({
      companyLookupStatus: 'unavailable',
      lastKnownCompany: dissolvedCompany,
    });

    expect(headline).toMatchObject({ tone: 'danger', title: 'Company dissolved' });
    expect(company?.detail).toBe('Last known: Dissolved · 11 Jan 2027');
  });

  it('shows both names when a dissolved company may not be the holder', () => {
    const company = { ...dissolvedCompany, name: 'OTHER FIRM LTD', nameDiffers: true };

    const { headline } = assessSnapshot({ company });

    expect(headline.title).toBe('Linked company dissolved');
    expect(headline.nextStep).toMatch(/Marlow Vale Skips Ltd.*OTHER FIRM LTD/);
  });

  it('gives a row without a snapshot its adverse chip, and no green one', () => {
    const carrier = buildCarrier({ companyStatus: dissolvedCompany });

    const { chips } = assessSnapshot({}, { carrier, snapshot: null });

    expect(chips).toEqual([{ tone: 'danger', label: 'Company dissolved' }]);
  });

  it('prefers a row’s newer status to the snapshot’s', () => {
    const carrier = buildCarrier({ companyStatus: dissolvedCompany });

    const { company } = assessSnapshot(
      { company: buildCompany({ fetchedAt: EARLIER }) },
      { carrier },
    );

    expect(company?.title).toBe('Dissolved');
  });

  it('ignores a stored status that the lookup no longer matches', () => {
    const carrier = buildCarrier({ companyStatus: dissolvedCompany });

    const { company, headline } = assessSnapshot({ carrier, companyLookupStatus: 'not_matched' });

    expect([company?.title, headline.tone]).toEqual(['Company not matched', 'success']);
  });

  it('dates a status that is over a week old', () => {
    const { company } = assessSnapshot({ company: buildCompany({ fetchedAt: EARLIER }) });

    expect(company?.detail).toBe('Filings up to date · As of 1 Jan 2027');
  });
});

describe('listCompanyFlags', () => {
  it('lists the state, then each overdue filing', () => {
    const company = buildCompany({
      strikeOffProposed: true,
      overdueFilings: true,
      accountsOverdue: true,
      confirmationStatementOverdue: true,
    });

    expect(listCompanyFlags(company).map((flag) => flag.label)).toEqual([
      'Proposal to strike off',
      'Accounts overdue',
      'Confirmation statement overdue',
    ]);
  });
});

describe('mergeSnapshots', () => {
  const previous = {
    carrier: buildCarrier(),
    snapshot: buildSnapshot({ company: dissolvedCompany }),
  };

  it.each([
    ['an older status', { company: buildCompany({ fetchedAt: EARLIER }) }],
    ['no stored status', { companyLookupStatus: 'unavailable' }],
    ['no stored match', { companyLookupStatus: 'not_matched' }],
  ] as const)('keeps a dissolution when a stored-only snapshot has %s', (_name, overrides) => {
    const merged = mergeSnapshots(previous, buildSnapshot({ id: 'new', ...overrides }), 'stored');

    expect(merged).toMatchObject({
      id: 'new',
      companyLookupStatus: 'matched',
      company: dissolvedCompany,
    });
  });

  it('accepts a newer status that restores the company', () => {
    const incoming = buildSnapshot({
      company: buildCompany({ fetchedAt: '2027-01-12T00:00:00Z' }),
    });

    expect(mergeSnapshots(previous, incoming, 'stored')).toBe(incoming);
  });

  it.each([{ name: 'New Holder Ltd' }, { companyNumber: '01234567' }])(
    'drops the previous company when the holder changes to %j',
    (overrides) => {
      const carrier = buildCarrier(overrides);
      const incoming = buildSnapshot({ carrier, companyLookupStatus: 'unavailable' });

      expect(mergeSnapshots(previous, incoming, 'stored')).toBe(incoming);
    },
  );
});
