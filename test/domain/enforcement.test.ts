import type { EnforcementAction } from '../../src/api/types';
import { assessCarrier } from '../../src/domain/assessment';
import { formatFine, removePossibleMatches, summariseActions } from '../../src/domain/enforcement';
import { assessSnapshot } from '../support/assess';
import { buildCarrier, buildEnforcementAction, buildSnapshot, TODAY } from '../support/builders';

const namesakeCase = buildEnforcementAction({ matchBasis: 'name_only', carrierId: null });

describe('an action that only the register row reports', () => {
  const carrier = buildCarrier({ latestEnforcement: [{ type: 'court_case', date: '2026-06-12' }] });

  it('replaces the green chip of a list row', () => {
    const { chips } = assessCarrier({ carrier, snapshot: null, today: TODAY, leadDays: 30 });

    expect(chips).toEqual([{ tone: 'danger', label: 'Court case' }]);
  });

  it('overrides an older snapshot that found none', () => {
    const snapshot = buildSnapshot();

    const { headline } = assessCarrier({ carrier, snapshot, today: TODAY, leadDays: 30 });

    expect(headline.title).toBe('Court case in the last 12 months');
  });

  it('adds no chip after 12 months', () => {
    const { chips } = assessCarrier({ carrier, snapshot: null, today: '2027-06-13', leadDays: 30 });

    expect(chips).toEqual([{ tone: 'success', label: 'Current' }]);
  });
});

describe('the enforcement signal', () => {
  it('summarises a linked court case', () => {
    expect(assessSnapshot({ enforcement: [buildEnforcementAction()] }).enforcement).toMatchObject({
      tone: 'danger',
      title: '1 court case · £4,200 fine',
      detail: '12 Jun 2026 · Deposit of waste',
    });
  });

  it.each<[Partial<EnforcementAction>, string]>([
    [{ date: '2026-01-11' }, 'danger'],
    [{ date: '2026-01-10' }, 'success'],
    [{ matchBasis: 'company_number' }, 'danger'],
    [{ type: 'caution' }, 'warning'],
    [{ type: 'notice' }, 'warning'],
    [{ type: 'unknown' }, 'warning'],
  ])('with %j gives a %s headline', (overrides, tone) => {
    const enforcement = [buildEnforcementAction(overrides)];

    expect(assessSnapshot({ enforcement }).headline.tone).toBe(tone);
  });

  it('leads with a court case rather than a later notice', () => {
    const notice = buildEnforcementAction({ type: 'notice', date: '2026-12-01' });

    const { headline } = assessSnapshot({ enforcement: [notice, buildEnforcementAction()] });

    expect(headline.title).toBe('Court case in the last 12 months');
  });

  it('never shows a namesake as convicted', () => {
    const assessment = assessSnapshot({ enforcement: [namesakeCase] });

    expect(assessment.enforcement).toMatchObject({
      tone: 'neutral',
      title: 'Possible match at another address',
    });
    expect(assessment.severityRank).toBe(assessSnapshot().severityRank);
    expect(JSON.stringify(assessment)).not.toMatch(/court|£|Deposit/i);
  });

  it('never shows an action of unknown type as a court case', () => {
    const enforcement = [buildEnforcementAction({ type: 'unknown', fineGbpPence: null })];

    expect(JSON.stringify(assessSnapshot({ enforcement }))).not.toMatch(/court|convict|£/i);
  });

  it('says so when the source was never loaded', () => {
    const { enforcement } = assessSnapshot({ enforcementLookupStatus: 'not_loaded' });

    expect(enforcement).toMatchObject({ tone: 'neutral', title: 'Not checked' });
  });

  it('says that a sole trader is not searched', () => {
    const carrier = buildCarrier({ businessType: 'sole_trader' });

    const { enforcement } = assessSnapshot({ carrier, enforcementLookupStatus: 'not_applicable' });

    expect(enforcement?.title).toBe('Not searched for sole traders');
  });

  it.each(['partnership', 'charity', 'company', 'unknown'] as const)(
    'does not call an unsearched %s an individual',
    (businessType) => {
      const carrier = buildCarrier({ businessType, name: 'Marlow Vale Reuse' });

      const assessment = assessSnapshot({ carrier, enforcementLookupStatus: 'not_applicable' });

      expect(assessment.enforcement?.title).toBe('Not searched for this name');
      expect(JSON.stringify(assessment)).not.toMatch(/individual|sole trader/i);
    },
  );

  it.each([
    ['nothing', []],
    ['only an old action', [buildEnforcementAction({ date: '2020-01-01' })]],
  ])('gives the age of an old file that holds %s in the next step', (_name, enforcement) => {
    const enforcementSourceDate = { date: '2026-10-03', kind: 'published' } as const;

    const { headline } = assessSnapshot({ enforcement, enforcementSourceDate });

    expect(headline.nextStep).toContain('Enforcement data is 100 days old');
  });

  it('dates "None found" from an old file', () => {
    const enforcementSourceDate = { date: '2026-10-03', kind: 'published' } as const;

    expect(assessSnapshot({ enforcementSourceDate }).enforcement?.detail).toBe(
      'Environment Agency cases only · Data as of 3 Oct 2026',
    );
  });

  it('does not mention the age of a file from the last month', () => {
    const enforcementSourceDate = { date: '2026-12-11', kind: 'published' } as const;

    expect(assessSnapshot({ enforcementSourceDate }).headline.nextStep).not.toContain('days old');
  });

  it.each(['SCO', 'WAL', 'NI'] as const)('is not published for %s', (nation) => {
    expect(assessSnapshot({ carrier: buildCarrier({ nation }) }).enforcement).toMatchObject({
      tone: 'neutral',
      title: 'Not published for this nation',
    });
  });

  it('lists a linked English action beneath another nation’s card', () => {
    const { enforcement, headline } = assessSnapshot({
      carrier: buildCarrier({ nation: 'WAL' }),
      enforcement: [buildEnforcementAction()],
    });

    expect(enforcement?.title).toBe('Not published for this nation');
    expect(enforcement?.detail).toMatch(/^In England: 1 court case/);
    expect(headline.tone).toBe('danger');
  });
});

describe('enforcement wording', () => {
  it.each([
    [null, 'Not published'],
    [420_000, '£4,200'],
    [15_005, '£150.05'],
  ])('formats a fine of %s pence as "%s"', (pence, expected) => {
    expect(formatFine(pence)).toBe(expected);
  });

  it('counts each type and totals only the published fines', () => {
    const actions = [
      buildEnforcementAction({ type: 'notice', fineGbpPence: null }),
      buildEnforcementAction(),
      buildEnforcementAction(),
    ];

    expect(summariseActions(actions)).toBe(
      '2 court cases and 1 notice · £8,400 in published fines',
    );
  });

  it('keeps possible matches out of exports', () => {
    const snapshot = buildSnapshot({ enforcement: [namesakeCase, buildEnforcementAction()] });

    expect(removePossibleMatches(snapshot).enforcement).toEqual([buildEnforcementAction()]);
  });
});
