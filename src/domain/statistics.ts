import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit/math';

import type {
  BusinessType,
  DailyCounts,
  EnforcementAction,
  Nation,
  NationStats,
  NationSummary,
  StatsOverview,
} from '../api/types';
import { BUSINESS_TYPE_LABELS } from './carriers';
import { formatDate, formatShortDate } from './dates';
import { formatFine, getEnforcementTypeLabel } from './enforcement';
import { NATION_DETAILS, NATIONS } from './nations';
import { formatCount, formatList, formatNumber, joinParts, joinSentences } from './text';

export const NO_DATA = 'No data';

export interface Figure {
  label: string;
  /** Null means no data, never zero. */
  count: number | null;
  detail?: string;
}

export type KnownFigure = Figure & { count: number };
export type MonthFigure = KnownFigure & { axisLabel: string };

const RENEWALS_DUE_LABEL = 'Due in 30 days';

export function formatOptionalCount(count: number | null): string {
  return count === null ? NO_DATA : formatNumber(count);
}

/** "all four nations", "England and Scotland only" */
function describeCoverage(nations: readonly Nation[]): string {
  if (nations.length === NATIONS.length) return 'all four nations';
  return `${formatList(nations.map((nation) => NATION_DETAILS[nation].shortName))} only`;
}

/** Which nations a day's two counts cover. */
export function describeDailyCoverage(day: DailyCounts): string {
  const { newCountNations, lapsedCountNations } = day;
  if (newCountNations.length === 0) return 'no register file';
  const newCoverage = describeCoverage(newCountNations);
  const lapsedCoverage =
    lapsedCountNations.length === 0 ? 'no data' : describeCoverage(lapsedCountNations);
  return newCoverage === lapsedCoverage
    ? newCoverage
    : `${newCoverage} (lapsed: ${lapsedCoverage})`;
}

/** A response kept past midnight names its date in place of "today". */
export function listOverviewFigures(overview: StatsOverview, today: string): Figure[] {
  const { date, newCount, lapsedCount } = overview.today;
  const day = date === today ? 'today' : `on ${formatShortDate(date)}`;
  return [
    { label: `New ${day}`, count: newCount },
    { label: `Lapsed ${day}`, count: lapsedCount },
    { label: RENEWALS_DUE_LABEL, count: overview.renewalsDueCount },
  ];
}

/** The date and the nations of each of the overview's figures. */
export function describeOverviewFigures({ today, nations }: StatsOverview): string {
  const counted = nations.filter(({ renewalsDueCount }) => renewalsDueCount !== null);
  const [oldestDate] = counted.flatMap(({ date }) => date ?? []).sort();
  return joinSentences([
    `New and lapsed on ${formatDate(today.date)}: ${describeDailyCoverage(today)}.`,
    oldestDate !== undefined &&
      `Renewals due from ${formatDate(oldestDate)}: ${describeCoverage(counted.map(({ nation }) => nation))}.`,
  ]);
}

/** A register without daily files is in the totals of some days only. */
export function describeTrendCoverage(days: readonly DailyCounts[]): string {
  const dayCounts = NATIONS.map((nation) => {
    const dayCount = days.filter((day) => day.newCountNations.includes(nation)).length;
    return `${NATION_DETAILS[nation].name} ${dayCount === 0 ? 'none' : dayCount}`;
  });
  return `Each register counts only on the days it was updated: ${dayCounts.join(', ')}.`;
}

function summariseSeries(days: readonly DailyCounts[], key: 'newCount' | 'lapsedCount'): string {
  const counts = days.flatMap((day) => day[key] ?? []);
  if (counts.length === 0) return 'no data';
  const total = formatNumber(sumBy(counts, (count) => count));
  const highest = formatNumber(Math.max(...counts));
  return `${total} over ${formatCount(counts.length, 'day')} with data, at most ${highest} in a day`;
}

/** The text alternative of the trend chart. */
export function summariseTrend(days: readonly DailyCounts[]): string {
  return `New registrations: ${summariseSeries(days, 'newCount')}. Lapsed: ${summariseSeries(days, 'lapsedCount')}.`;
}

/** "January 2027: 28, February 2027: 41" */
export function summariseFigures(figures: readonly Figure[]): string {
  return figures.map(({ label, count }) => `${label}: ${formatOptionalCount(count)}`).join(', ');
}

function sortByCount<Item extends Figure>(figures: Item[]): Item[] {
  return figures.sort((first, second) => (second.count ?? -1) - (first.count ?? -1));
}

export function listNationFigures(nations: readonly NationSummary[]): Figure[] {
  return sortByCount(
    nations.map(({ nation, registrationCount, sourceDate }) => ({
      label: NATION_DETAILS[nation].shortName,
      count: registrationCount,
      detail: sourceDate
        ? `${sourceDate.kind === 'loaded' ? 'loaded' : 'as of'} ${formatDate(sourceDate.date)}`
        : undefined,
    })),
  );
}

export function listSummaryFigures(stats: NationStats): Figure[] {
  return [
    { label: 'Registrations in force', count: stats.registrationCount },
    { label: RENEWALS_DUE_LABEL, count: stats.renewalsDueCount },
  ];
}

export function listMonthFigures(expiriesByMonth: Record<string, number>): MonthFigure[] {
  return Object.entries(expiriesByMonth)
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([month, count]) => ({
      label: format(parseISO(month), 'MMMM yyyy'),
      axisLabel: format(parseISO(month), 'MMM'),
      count,
    }));
}

/** Rounding must not turn a few registrations into none, or most into all. */
function formatShare(count: number, totalCount: number): string {
  const percentage = (count / totalCount) * 100;
  if (percentage < 1) return '<1%';
  return percentage > 99 && percentage < 100 ? '>99%' : `${Math.round(percentage)}%`;
}

export function listBusinessTypeFigures(byType: NonNullable<NationStats['byType']>): KnownFigure[] {
  const entries = Object.entries(byType) as [BusinessType, number][];
  const totalCount = sumBy(entries, ([, count]) => count);
  return sortByCount(
    entries.map(([type, count]) => ({
      label: BUSINESS_TYPE_LABELS[type],
      count,
      detail: formatShare(count, totalCount),
    })),
  );
}

export function listRegionFigures(byRegion: Record<string, number>): KnownFigure[] {
  return sortByCount(Object.entries(byRegion).map(([label, count]) => ({ label, count })));
}

/** "Court case · 12 Jun 2026 · £4,200 fine" */
export function describeFeedAction({ type, date, fineGbpPence }: EnforcementAction): string {
  return joinParts([
    getEnforcementTypeLabel(type),
    formatDate(date),
    fineGbpPence !== null && fineGbpPence > 0 && `${formatFine(fineGbpPence)} fine`,
  ]);
}
