import type { CheckSnapshot } from '../../src/api/types';
import { assessSnapshot } from '../support/assess';
import { buildCarrier, buildCompany, buildEnforcementAction } from '../support/builders';

const WORST_FIRST: Partial<CheckSnapshot>[] = [
  { carrier: buildCarrier({ expiryDate: '2027-01-10' }) },
  { company: buildCompany({ status: 'dissolved' }) },
  { enforcement: [buildEnforcementAction()] },
  { enforcement: [buildEnforcementAction({ type: 'notice' })] },
  { company: buildCompany({ status: 'liquidation' }) },
  { carrier: buildCarrier({ expiryDate: '2027-01-20' }) },
  { carrier: buildCarrier({ tier: 'lower' }) },
  { company: buildCompany({ overdueFilings: true }) },
  { sourceDates: { ENG: '2027-01-01' } },
  {},
];

describe('assessCarrier', () => {
  it('describes a carrier with nothing adverse', () => {
    const { headline, signals, chips, notices } = assessSnapshot();

    expect(headline).toEqual({
      tone: 'success',
      title: 'Registered to carry waste',
      nextStep: 'Check this name matches the van and the paperwork.',
    });
    expect(signals.map(({ label, tone, title }) => [label, tone, title])).toEqual([
      ['Registration', 'success', 'Current · expires 4 Mar 2029'],
      ['Tier', 'success', 'Upper tier'],
      ['Activity', 'success', 'Carrier, broker and dealer'],
      ['Enforcement', 'neutral', 'None found'],
      ['Company', 'success', 'Active'],
    ]);
    expect([chips, notices]).toEqual([[{ tone: 'success', label: 'Current' }], []]);
  });

  it('ranks the conditions from worst to fine', () => {
    const ranks = WORST_FIRST.map((overrides) => assessSnapshot(overrides).severityRank);

    expect(ranks).toEqual([...new Set(ranks)].sort((first, second) => first - second));
  });

  it('leads with the worst of several conditions', () => {
    const { headline } = assessSnapshot({
      carrier: buildCarrier({ expiryDate: '2027-01-20' }),
      company: buildCompany({ status: 'dissolved' }),
      enforcement: [buildEnforcementAction()],
    });

    expect(headline.title).toBe('Company dissolved');
  });

  it('never says safe, approved, verified or illegal', () => {
    const wording = JSON.stringify(WORST_FIRST.map((overrides) => assessSnapshot(overrides)));

    expect(wording).not.toMatch(/safe|approved|verified|illegal/i);
  });

  it.each([
    [true, 'Checking…'],
    [false, 'Not checked'],
  ])('is neutral without a snapshot when isLoading is %s', (isLoading, title) => {
    const { headline, enforcement, company } = assessSnapshot({}, { snapshot: null, isLoading });

    expect(headline.tone).toBe('neutral');
    expect([enforcement, company]).toMatchObject([
      { title, isPending: isLoading },
      { title, isPending: isLoading },
    ]);
  });

  it('takes the registration from the row, not from an older snapshot', () => {
    const carrier = buildCarrier({ regStatus: 'removed' });

    expect(assessSnapshot({}, { carrier }).headline.title).toBe('No longer on the register');
  });

  it.each<[Partial<CheckSnapshot>, string]>([
    [{ companyLookupStatus: 'unavailable' }, 'Companies House could not be checked.'],
    [{ companyLookupStatus: 'not_matched' }, 'could not be matched at Companies House.'],
    [{ enforcementLookupStatus: 'not_loaded' }, 'Enforcement records could not be checked.'],
    [{ carrier: buildCarrier({ nation: 'SCO' }) }, 'Enforcement is not published for Scotland.'],
  ])('stays green but names the unchecked source (%#)', (overrides, sentence) => {
    expect(assessSnapshot(overrides).headline).toMatchObject({
      tone: 'success',
      nextStep: expect.stringContaining(sentence),
    });
  });
});

describe('old data', () => {
  it.each([
    ['ENG', '2027-01-04', 'success'],
    ['ENG', '2027-01-03', 'warning'],
    ['SCO', '2027-01-03', 'warning'],
    ['WAL', '2026-12-28', 'success'],
    ['NI', '2026-12-27', 'warning'],
  ] as const)('in %s from %s is %s', (nation, date, tone) => {
    const carrier = buildCarrier({ nation });

    expect(assessSnapshot({ carrier, sourceDates: { [nation]: date } }).headline.tone).toBe(tone);
  });

  it('asks for a re-check when the snapshot is old', () => {
    const { headline } = assessSnapshot({}, { today: '2027-01-19' });

    expect(headline).toMatchObject({ tone: 'warning', title: 'Last checked 8 days ago' });
  });

  it('is flagged on a row that has no snapshot', () => {
    const { chips } = assessSnapshot({}, { snapshot: null, sourceDate: '2026-12-12' });

    expect(chips).toContainEqual({ tone: 'warning', label: 'Data 30 days old' });
  });
});

describe('notices', () => {
  it.each(['WAL', 'NI'] as const)('warn that %s may lag', (nation) => {
    expect(assessSnapshot({ carrier: buildCarrier({ nation }) }).notices[0]).toMatch(/may lag/);
  });

  it('say that Northern Ireland is separate from Great Britain', () => {
    const { notices } = assessSnapshot({ carrier: buildCarrier({ nation: 'NI' }) });

    expect(notices[1]).toMatch(/does not cover England, Scotland or Wales/);
  });

  it('say that Scotland is ending professional collector registrations', () => {
    const carrier = buildCarrier({ nation: 'SCO', regNumber: 'PCT-E-083', tier: 'lower' });

    expect(assessSnapshot({ carrier }).notices).toEqual([
      expect.stringMatching(/ending professional collector registrations/),
    ]);
  });
});
