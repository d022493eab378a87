import {
  describeDailyCoverage,
  describeFeedAction,
  describeOverviewFigures,
  describeTrendCoverage,
  listBusinessTypeFigures,
  listMonthFigures,
  listNationFigures,
  listOverviewFigures,
  summariseTrend,
} from '../../src/domain/statistics';
import { findKnownRanges, getAxisMaximum } from '../../src/domain/statisticsCharts';
import { buildEnforcementAction } from '../support/builders';
import {
  buildDailyCounts,
  buildNationSummary,
  buildOverview,
  NO_FILE,
  NOT_LOADED,
} from '../support/statistics';

describe('coverage', () => {
  test('a day names the lapsed count’s nations when they differ from the new count’s', () => {
    const day = buildDailyCounts({ newCountNations: ['ENG', 'SCO'], lapsedCountNations: ['ENG'] });

    expect(describeDailyCoverage(day)).toBe('England and Scotland only (lapsed: England only)');
  });

  test('the renewals total names its nations and the oldest of their dates', () => {
    const nations = [
      buildNationSummary(),
      buildNationSummary({ nation: 'SCO', renewalsDueCount: null }),
      buildNationSummary({ nation: 'WAL', date: '2027-01-10' }),
    ];

    expect(describeOverviewFigures(buildOverview({ nations }))).toContain(
      'Renewals due from 10 Jan 2027: England and Wales only.',
    );
  });

  test('the trend counts each nation’s days with a file', () => {
    const days = [
      buildDailyCounts({ newCountNations: ['ENG', 'WAL'] }),
      buildDailyCounts({ newCountNations: ['ENG'] }),
    ];

    expect(describeTrendCoverage(days)).toContain(
      'England 2, Scotland none, Wales 1, Northern Ireland none',
    );
  });
});

describe('figures', () => {
  test('yesterday’s counts are not labelled as today’s', () => {
    const [newFigure] = listOverviewFigures(buildOverview(), '2027-01-12');

    expect(newFigure?.label).toBe('New on 11 Jan');
  });

  test('the trend summary leaves out days without data', () => {
    const days = [
      buildDailyCounts({ newCount: 0, lapsedCount: null }),
      buildDailyCounts(NO_FILE),
      buildDailyCounts({ newCount: 1200, lapsedCount: null }),
    ];

    expect(summariseTrend(days)).toBe(
      'New registrations: 1,200 over 2 days with data, at most 1,200 in a day. Lapsed: no data.',
    );
  });

  test('nations are ordered by size, with an unknown count after zero', () => {
    const figures = listNationFigures([
      buildNationSummary({ nation: 'ENG', ...NOT_LOADED }),
      buildNationSummary({ nation: 'SCO', registrationCount: 0 }),
      buildNationSummary({ nation: 'WAL', registrationCount: 5 }),
    ]);

    expect(figures.map(({ label }) => label)).toEqual(['Wales', 'Scotland', 'England']);
  });

  test('a load date is not worded as the date of the data', () => {
    const sourceDate = { date: '2027-01-08', kind: 'loaded' } as const;

    const [figure] = listNationFigures([buildNationSummary({ sourceDate })]);

    expect(figure?.detail).toBe('loaded 8 Jan 2027');
  });

  test('months are in calendar order across a year’s end', () => {
    const months = listMonthFigures({ '2028-01': 1, '2027-12': 2 });

    expect(months.map(({ label }) => label)).toEqual(['December 2027', 'January 2028']);
  });

  test('a share is never rounded to none or to all', () => {
    const figures = listBusinessTypeFigures({ charity: 1, company: 999 });

    expect(figures.map(({ detail }) => detail)).toEqual(['>99%', '<1%']);
  });

  test('a feed entry omits a fine that is not published', () => {
    const action = buildEnforcementAction({ type: 'unknown', fineGbpPence: null });

    expect(describeFeedAction(action)).toBe('Enforcement action · 12 Jun 2026');
  });
});

describe('chart arithmetic', () => {
  test.each([
    [[], 2],
    [[0, null], 2],
    [[3], 4],
    [[5], 6],
    [[41, 7], 50],
    [[500], 500],
    [[501], 600],
    [[1700], 2000],
    [[318_204], 400_000],
  ])('the axis for %j ends at %i', (counts, expectedMaximum) => {
    expect(getAxisMaximum(counts)).toBe(expectedMaximum);
  });

  test('a line breaks at a day without data and continues through a zero', () => {
    expect(findKnownRanges([null, 4, 0, 2, null, null, 7, null])).toEqual([
      { startIndex: 1, endIndex: 3 },
      { startIndex: 6, endIndex: 6 },
    ]);
  });
});
