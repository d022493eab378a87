import type { Carrier, CheckSnapshot } from '../api/types';
import type { Assessment } from './assessment';
import { formatRelativeDateTime } from './dates';
import { normaliseQuery, searchLocally } from './localSearch';
import { describeDaysToExpiry } from './registration';
import { joinParts } from './text';
import type { Chip, Tone } from './tone';

/** The three groups of the summary on Saved. */
export type SavedGroup = Exclude<Tone, 'neutral'>;

interface SavedEntry {
  carrier: Carrier;
  snapshot: CheckSnapshot | null;
  assessment: Assessment;
  note: string;
}

const NOT_CHECKED_CHIPS: Chip[] = [{ tone: 'neutral', label: 'Not fully checked' }];

/** A carrier that has not been checked needs watching: it is never counted as current. */
export function getSavedGroup({ assessment: { headline } }: SavedEntry): SavedGroup {
  return headline.tone === 'neutral' ? 'warning' : headline.tone;
}

/** Without a check, the registration's green chip would read as the whole answer. */
export function getSavedChips({ assessment }: Pick<SavedEntry, 'assessment'>): Chip[] {
  return assessment.headline.tone === 'neutral' ? NOT_CHECKED_CHIPS : assessment.chips;
}

/** "412 days to expiry · Checked today at 06:10" */
export function describeSavedEntry(
  { carrier, snapshot, assessment }: SavedEntry,
  today: string,
): string {
  const hasExpiryChip = assessment.chips[0]?.tone === 'warning';
  return joinParts([
    !hasExpiryChip && describeDaysToExpiry(carrier, today),
    snapshot ? `Checked ${formatRelativeDateTime(snapshot.takenAt, today)}` : 'Not checked yet',
    snapshot?.companyLookupStatus === 'unavailable' && 'Company status unavailable',
  ]);
}

/** Matches the name, number, postcode or note, and keeps the order of `entries`. */
export function filterSavedEntries<Entry extends SavedEntry>(
  entries: Entry[],
  query: string,
): Entry[] {
  const normalisedQuery = normaliseQuery(query);
  if (normalisedQuery === '') return entries;
  const matches = new Set(searchLocally(entries, query));
  return entries.filter(
    (entry) =>
      matches.has(entry) ||
      [entry.note, entry.carrier.regNumber].some((text) =>
        normaliseQuery(text).includes(normalisedQuery),
      ),
  );
}
