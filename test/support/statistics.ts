import type { DailyCounts, NationStats, NationSummary, StatsOverview } from '../../src/api/types';
import { addCalendarDays } from '../../src/domain/dates';
import { NATIONS } from '../../src/domain/nations';
import { buildCarrier, buildEnforcementAction, TODAY } from './builders';

/** The counts of a day on which no register had a file. */
export const NO_FILE = {
  newCount: null,
  lapsedCount: null,
  newCountNations: [],
  lapsedCountNations: [],
};

/** The summary of a register that has never been loaded. */
export const NOT_LOADED = {
  date: null,
  sourceDate: null,
  registrationCount: null,
  renewalsDueCount: null,
};

export function buildDailyCounts(overrides: Partial<DailyCounts> = {}): DailyCounts {
  return {
    date: TODAY,
    newCount: 412,
    lapsedCount: 187,
    newCountNations: [...NATIONS],
    lapsedCountNations: [...NATIONS],
    ...overrides,
  };
}

/** 30 days that end today. `overridesByIndex` counts from the oldest. */
export function buildDays(overridesByIndex: Record<number, Partial<DailyCounts>> = {}) {
  return Array.from({ length: 30 }, (_, index) =>
    buildDailyCounts({ date: addCalendarDays(TODAY, index - 29), ...overridesByIndex[index] }),
  );
}

export function buildNationSummary(overrides: Partial<NationSummary> = {}): NationSummary {
  return {
    nation: 'ENG',
    date: TODAY,
    sourceDate: { date: '2027-01-08', kind: 'published' },
    registrationCount: 318_204,
    renewalsDueCount: 1400,
    ...overrides,
  };
}

export function buildOverview(overrides: Partial<StatsOverview> = {}): StatsOverview {
  return {
    today: buildDailyCounts(),
    days: buildDays(),
    renewalsDueCount: 5600,
    nations: NATIONS.map((nation) => buildNationSummary({ nation })),
    latestEnforcement: [buildEnforcementAction()],
    enforcementSourceDate: { date: TODAY, kind: 'published' },
    ...overrides,
  };
}

export function buildNationStats(overrides: Partial<NationStats> = {}): NationStats {
  return {
    ...buildNationSummary(),
    upcomingExpiries: [buildCarrier({ expiryDate: '2027-01-23' })],
    expiriesByMonth: { '2027-01': 28, '2027-02': 0, '2027-03': 1041 },
    byType: { sole_trader: 250, company: 750 },
    byRegion: { London: 244, 'South East': 304 },
    ...overrides,
  };
}
