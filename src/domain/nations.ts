import type { Carrier, Nation } from '../api/types';

export const NATIONS = ['ENG', 'SCO', 'WAL', 'NI'] as const satisfies readonly Nation[];

interface NationDetails {
  name: string;
  shortName: string;
  regulator: string;
  /** The regulator's name inside a sentence, with its article. */
  regulatorInSentence: string;
  phone: string | null;
  registerUrl: string;
  /** The register is published as periodic files, so it can lag by a few days. */
  isPeriodic: boolean;
}

export const NATION_DETAILS: Record<Nation, NationDetails> = {
  ENG: {
    name: 'England',
    shortName: 'England',
    regulator: 'Environment Agency',
    regulatorInSentence: 'the Environment Agency',
    phone: '03708 506 506',
    registerUrl: 'https://environment.data.gov.uk/public-register',
    isPeriodic: false,
  },
  SCO: {
    name: 'Scotland',
    shortName: 'Scotland',
    regulator: 'SEPA',
    regulatorInSentence: 'SEPA',
    phone: null,
    registerUrl: 'https://search-the-register.sepa.org.uk/Find-Waste-Transporters-Brokers',
    isPeriodic: false,
  },
  WAL: {
    name: 'Wales',
    shortName: 'Wales',
    regulator: 'Natural Resources Wales',
    regulatorInSentence: 'Natural Resources Wales',
    phone: '0300 065 3000',
    registerUrl:
      'https://naturalresources.wales/permits-and-permissions/waste-carriers-brokers-and-dealers-public-register/',
    isPeriodic: true,
  },
  NI: {
    name: 'Northern Ireland',
    shortName: 'N. Ireland',
    regulator: 'NIEA',
    regulatorInSentence: 'NIEA',
    phone: '028 9056 9360',
    registerUrl: 'https://public-registers.daera-ni.gov.uk',
    isPeriodic: true,
  },
};

/** Only England has a page for each registration, and only while it is listed. */
export function getOfficialRegisterUrl(carrier: Carrier): string {
  const { registerUrl } = NATION_DETAILS[carrier.nation];
  const hasOwnPage =
    carrier.nation === 'ENG' && carrier.lastSeenDate === null && carrier.regStatus !== 'removed';
  return hasOwnPage
    ? `${registerUrl}/waste-carriers-brokers/registration/${encodeURIComponent(carrier.regNumber)}`
    : registerUrl;
}
