import type { CheckSnapshot, Nation, SearchPage, SourceDate, SourceId } from '../api/types';
import { getSnapshotCompany } from './companies';
import { formatDate, getLondonDate } from './dates';
import { NATION_DETAILS, NATIONS } from './nations';
import { formatList } from './text';

export type RegisterDates = Pick<SearchPage, 'sourceDates' | 'sourceDateKinds'>;

export const DISCLAIMER = 'Indicators, not a verdict. Always ask to see the certificate.';

export const INDEPENDENCE_STATEMENT =
  'Kerbcheck is independent of the regulators and of Companies House, and none of them endorses it.';

export const TRANSFER_NOTE_STATEMENT =
  'This record supports a waste transfer note; it is not one. A registration number does not prove who was driving the vehicle.';

export const EMPTY_SEARCH_MESSAGE =
  'No registered carrier found — this does not prove they are unregistered; ask for the certificate.';

export const ENVIRONMENT_AGENCY_ATTRIBUTION =
  'Contains Environment Agency information © Environment Agency and/or database right';

interface SourceDetails {
  name: string;
  publisher: string;
  updateFrequency: string;
  /** Null where the publisher's licence is not confirmed. */
  licence: string | null;
}

function describeRegister(nation: Nation, licence: string | null): SourceDetails {
  const { name, regulator, isPeriodic } = NATION_DETAILS[nation];
  return {
    name: `${name} register`,
    publisher: regulator,
    updateFrequency: isPeriodic
      ? 'Comes from periodic files and may lag by a few days'
      : 'Updated from the regulator’s latest file',
    licence,
  };
}

export const SOURCE_DETAILS: Record<SourceId, SourceDetails> = {
  ENG: describeRegister('ENG', 'Environment Agency Conditional Licence'),
  SCO: describeRegister('SCO', null),
  WAL: describeRegister('WAL', null),
  NI: describeRegister('NI', null),
  enforcement: {
    name: 'Enforcement actions',
    publisher: 'Environment Agency',
    updateFrequency: 'England only. Council fly-tipping cases are not included',
    licence: 'Open Government Licence v3.0',
  },
  companies: {
    name: 'Company status',
    publisher: 'Companies House',
    updateFrequency: 'Looked up when you check a carrier, and from a monthly file',
    licence: null,
  },
};

/** Null if the nation's register was not searched. */
export function getSourceDate(dates: RegisterDates, nation: Nation): SourceDate | null {
  const date = dates.sourceDates[nation];
  return date === undefined ? null : { date, kind: dates.sourceDateKinds[nation] ?? 'loaded' };
}

/** A load date says nothing about the age of the file, so it is never worded as "as of". */
export function describeSourceDate({ date, kind }: SourceDate): string {
  return `Data ${kind === 'loaded' ? 'loaded on' : 'as of'} ${formatDate(date)}`;
}

/** "All four registers searched", "England and Wales searched" */
export function describeSearchedRegisters({ sourceDates }: RegisterDates): string {
  const searchedNations = NATIONS.filter((nation) => nation in sourceDates);
  if (searchedNations.length === 0) return 'No register searched';
  if (searchedNations.length === NATIONS.length) return 'All four registers searched';
  return `${formatList(searchedNations.map((nation) => NATION_DETAILS[nation].shortName))} searched`;
}

export interface SourceLine {
  label: string;
  value: string;
}

/** All four registers, each with its date or as not searched. */
export function listRegisterSources(dates: RegisterDates): SourceLine[] {
  return NATIONS.map((nation) => {
    const sourceDate = getSourceDate(dates, nation);
    return {
      label: SOURCE_DETAILS[nation].name,
      value: sourceDate ? describeSourceDate(sourceDate) : 'Not searched',
    };
  });
}

export function usesEnvironmentAgencyData({ carrier, enforcement }: CheckSnapshot): boolean {
  return carrier.nation === 'ENG' || enforcement.length > 0;
}

/** The sources behind one carrier's signals, with their dates. */
export function listSnapshotSources(snapshot: CheckSnapshot): SourceLine[] {
  const { nation } = snapshot.carrier;
  const company = getSnapshotCompany(snapshot);
  const sources: [string, SourceDate | null][] = [
    [SOURCE_DETAILS[nation].name, getSourceDate(snapshot, nation)],
    [
      SOURCE_DETAILS.enforcement.name,
      usesEnvironmentAgencyData(snapshot) ? snapshot.enforcementSourceDate : null,
    ],
    [
      SOURCE_DETAILS.companies.publisher,
      company && { date: getLondonDate(company.fetchedAt), kind: 'published' },
    ],
  ];
  return sources.flatMap(([label, date]) =>
    date ? { label, value: describeSourceDate(date) } : [],
  );
}
