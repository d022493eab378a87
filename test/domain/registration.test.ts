import type { Carrier } from '../../src/api/types';
import { describeDaysToExpiry } from '../../src/domain/registration';
import { assessSnapshot } from '../support/assess';
import { buildCarrier, TODAY } from '../support/builders';

function assessRow(overrides: Partial<Carrier>) {
  return assessSnapshot({ carrier: buildCarrier(overrides) });
}

describe('the registration signal', () => {
  it.each([
    ['ENG', '2027-01-10', 'danger', 'Lapsed 10 Jan 2027'],
    ['ENG', '2027-01-11', 'danger', 'Expires today'],
    ['SCO', '2027-01-10', 'danger', 'Lapsed 10 Jan 2027'],
    ['SCO', '2027-01-11', 'warning', 'Expires today'],
    ['ENG', '2027-01-12', 'warning', 'Expires tomorrow'],
    ['ENG', '2027-02-10', 'warning', 'Expiring in 30 days'],
    ['ENG', '2027-02-11', 'success', 'Current · expires 11 Feb 2027'],
  ] as const)('in %s with expiry %s is %s "%s"', (nation, expiryDate, tone, title) => {
    expect(assessRow({ nation, expiryDate }).registration).toMatchObject({ tone, title });
  });

  it('uses the user’s lead days, not the server’s status', () => {
    const carrier = buildCarrier({ regStatus: 'expiring', expiryDate: '2027-01-31' });

    expect(assessSnapshot({ carrier }, { leadDays: 14 }).headline.tone).toBe('success');
  });

  it('ranks an English registration that expires today with the lapsed ones', () => {
    const lapsedRank = assessRow({ expiryDate: '2027-01-10' }).severityRank;

    expect(assessRow({ expiryDate: TODAY }).severityRank).toBe(lapsedRank);
  });

  it.each(['lapsed', 'revoked', 'removed'] as const)(
    'never overrides the server’s %s with a future expiry date',
    (regStatus) => {
      expect(assessRow({ regStatus }).headline.tone).toBe('danger');
    },
  );

  it('gives no date for a lapse that the register reports before the expiry date', () => {
    const { registration } = assessRow({
      nation: 'WAL',
      regStatus: 'lapsed',
      expiryDate: '2029-03-04',
    });

    expect(registration).toMatchObject({ title: 'Lapsed', detail: null });
  });

  it('says when a removed row was last seen', () => {
    expect(
      assessRow({ regStatus: 'removed', lastSeenDate: '2027-01-03' }).registration,
    ).toMatchObject({
      title: 'No longer on the register',
      detail: 'Last seen 3 Jan 2027',
    });
  });

  it('says that a lapse after the source date may have been renewed', () => {
    const { registration } = assessRow({ nation: 'WAL', expiryDate: '2027-01-10' });

    expect(registration?.detail).toBe('It may have renewed since 8 Jan 2027.');
  });

  it('does not suggest a renewal when the source is later than the lapse', () => {
    expect(assessRow({ nation: 'WAL', expiryDate: '2027-01-05' }).registration?.detail).toBeNull();
  });

  it('attributes a Northern Irish expiry to the register', () => {
    const { headline, chips } = assessRow({ nation: 'NI', expiryDate: '2026-12-01' });

    expect(headline.title).toBe('The register shows it expired');
    expect(chips).toEqual([{ tone: 'danger', label: 'Lapsed 1 Dec 2026' }]);
  });

  it('gives upper tier without an expiry date no green chip', () => {
    const { headline, chips } = assessRow({ expiryDate: null });

    expect(headline.tone).toBe('warning');
    expect(chips).toEqual([{ tone: 'warning', label: 'No expiry date' }]);
  });

  it('makes the tier and activity of a lapsed carrier neutral', () => {
    const { tier, activity } = assessRow({ expiryDate: '2027-01-10' });

    expect([tier, activity]).toMatchObject([
      { tone: 'neutral', detail: null },
      { tone: 'neutral', detail: null },
    ]);
  });
});

describe('the tier and activity signals', () => {
  it.each<[string, Partial<Carrier>]>([
    ['Lower tier', { tier: 'lower', expiryDate: null }],
    ['Not a carrier', { activities: ['broker'] }],
    ['Not a carrier', { activities: ['broker', 'dealer'] }],
    ['Tier not stated', { tier: 'unknown' }],
    ['Activity not stated', { activities: [] }],
  ])('are never plain green for "%s"', (label, overrides) => {
    const { headline, chips } = assessRow(overrides);

    expect(headline.tone).toBe('warning');
    expect(chips).toEqual([
      { tone: 'success', label: 'Current' },
      { tone: 'warning', label },
    ]);
  });

  it('do not present lower tier’s activities as permissions', () => {
    const { activity } = assessRow({ tier: 'lower' });

    expect(activity).toMatchObject({ tone: 'neutral', title: 'Not shown for lower tier' });
  });

  it('do not say that a broker may carry waste', () => {
    expect(assessRow({ activities: ['broker'] }).tier?.detail).not.toMatch(/carry/);
  });

  it('exclude construction waste from lower tier', () => {
    expect(assessRow({ tier: 'lower' }).tier?.detail).toMatch(/never construction or demolition/);
  });

  it('claim nothing about construction waste or a tier in Scotland', () => {
    const assessment = assessRow({ nation: 'SCO', tier: 'lower' });

    expect(JSON.stringify(assessment)).not.toMatch(/construction|building|(lower|upper) tier/i);
  });
});

describe('describeDaysToExpiry', () => {
  it.each<[Partial<Carrier>, string | null]>([
    [{ expiryDate: '2029-03-04' }, '783 days to expiry'],
    [{ expiryDate: '2027-01-12' }, '1 day to expiry'],
    [{ expiryDate: '2027-01-10' }, null],
    [{ expiryDate: null }, null],
    [{ regStatus: 'removed' }, null],
  ])('describes %j as %s', (overrides, expected) => {
    expect(describeDaysToExpiry(buildCarrier(overrides), TODAY)).toBe(expected);
  });
});
