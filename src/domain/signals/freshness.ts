import { countDaysBetween, getLondonDate } from '../dates';
import { NATION_DETAILS } from '../nations';
import type { Finding, SignalContext } from './types';

const MAX_AGE_DAYS = 7;
const MAX_PERIODIC_AGE_DAYS = 14;

export function listFreshnessFindings(context: SignalContext): Finding[] {
  const { carrier, snapshot, sourceDate, today } = context;
  const { isPeriodic, regulatorInSentence } = NATION_DETAILS[carrier.nation];
  const maxAgeDays = isPeriodic ? MAX_PERIODIC_AGE_DAYS : MAX_AGE_DAYS;
  const snapshotAgeDays = snapshot ? countDaysBetween(getLondonDate(snapshot.takenAt), today) : 0;
  const sourceAgeDays = sourceDate ? countDaysBetween(sourceDate, today) : 0;
  const finding = { condition: 'stale_data', tone: 'warning' } as const;
  if (snapshotAgeDays > maxAgeDays) {
    return [
      {
        ...finding,
        title: `Last checked ${snapshotAgeDays} days ago`,
        nextStep: 'Re-check before you hand over waste.',
        chipLabel: 'Needs a re-check',
      },
    ];
  }
  if (sourceAgeDays > maxAgeDays) {
    return [
      {
        ...finding,
        title: `Register data is ${sourceAgeDays} days old`,
        nextStep: `Confirm with ${regulatorInSentence} before you hand over waste.`,
        chipLabel: `Data ${sourceAgeDays} days old`,
      },
    ];
  }
  return [];
}
