import type {
  Alert,
  Carrier,
  CheckSnapshot,
  CompanyStatus,
  EnforcementAction,
  SearchPage,
} from '../../src/api/types';
import type { RegisterDates } from '../../src/domain/sources';

export const TODAY = '2027-01-11';
export const NOW = '2027-01-11T09:41:00.000Z';

export const REGISTER_DATES: RegisterDates = {
  sourceDates: { ENG: TODAY, SCO: TODAY, WAL: '2027-01-08', NI: '2027-01-07' },
  sourceDateKinds: { ENG: 'published', SCO: 'published', WAL: 'published', NI: 'published' },
};

/** A current upper-tier company in England. The id follows from `nation` and `regNumber`. */
export function buildCarrier(overrides: Partial<Carrier> = {}): Carrier {
  const { nation = 'ENG', regNumber = 'CBDU900412' } = overrides;
  return {
    id: `${nation}-${regNumber.replace(/[^A-Z0-9]/g, '')}`,
    nation,
    regNumber,
    name: 'Marlow Vale Skips Ltd',
    tradingName: null,
    address: 'Unit 4, Canal Way, Leeds',
    postcode: 'LS10 2RU',
    businessType: 'company',
    tier: 'upper',
    activities: ['carrier', 'broker', 'dealer'],
    regStatus: 'current',
    expiryDate: '2029-03-04',
    lastSeenDate: null,
    companyNumber: '09900412',
    companyStatus: null,
    latestEnforcement: [],
    ...overrides,
  };
}

/** Distinct carriers, named "Haulier 1 Ltd" onwards. */
export function buildCarriers(count: number): Carrier[] {
  return Array.from({ length: count }, (_, index) =>
    buildCarrier({ regNumber: `CBDU${910001 + index}`, name: `Haulier ${index + 1} Ltd` }),
  );
}

export function buildCompany(overrides: Partial<CompanyStatus> = {}): CompanyStatus {
  return {
    companyNumber: '09900412',
    name: 'MARLOW VALE SKIPS LTD',
    previousNames: [],
    nameDiffers: false,
    status: 'active',
    rawStatus: overrides.status ?? 'active',
    overdueFilings: false,
    accountsOverdue: false,
    confirmationStatementOverdue: false,
    strikeOffProposed: false,
    incorporationDate: '2015-12-01',
    fetchedAt: NOW,
    ...overrides,
  };
}

/** A linked court case of the last 12 months. */
export function buildEnforcementAction(
  overrides: Partial<EnforcementAction> = {},
): EnforcementAction {
  return {
    id: 'action-1',
    carrierId: 'ENG-CBDU900412',
    matchBasis: 'name_and_postcode',
    offenderName: 'Marlow Vale Skips Ltd',
    address: 'Unit 4, Canal Way, Leeds, LS10 2RU',
    type: 'court_case',
    date: '2026-06-12',
    offence: 'Deposit of waste',
    legislation: 'Environmental Protection Act 1990',
    fineGbpPence: 420_000,
    agencyFunction: 'Waste',
    ...overrides,
  };
}

/** A snapshot taken now, with nothing adverse. `company` is null unless the lookup is `matched`. */
export function buildSnapshot(overrides: Partial<CheckSnapshot> = {}): CheckSnapshot {
  const { carrier = buildCarrier(), companyLookupStatus = 'matched' } = overrides;
  return {
    id: '00000000-0000-4000-8000-000000000001',
    carrierId: carrier.id,
    takenAt: NOW,
    carrier,
    companyLookupStatus,
    company:
      companyLookupStatus === 'matched' ? buildCompany({ name: carrier.name.toUpperCase() }) : null,
    lastKnownCompany: null,
    enforcementLookupStatus: 'searched',
    enforcement: [],
    enforcementSourceDate: { date: '2027-01-04', kind: 'published' },
    ...REGISTER_DATES,
    history: { observedSince: '2026-11-02', changes: [] },
    successor: null,
    ...overrides,
  };
}

export function buildSearchPage(overrides: Partial<SearchPage> = {}): SearchPage {
  return {
    queryType: 'name',
    results: [buildCarrier()],
    hasMore: false,
    isNearMatch: false,
    ...REGISTER_DATES,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const carrier = buildCarrier();
  return {
    id: 'alert-1',
    kind: 'expiry_soon',
    carrierId: carrier.id,
    carrierName: carrier.name,
    regNumber: carrier.regNumber,
    nation: carrier.nation,
    facts: { expiryDate: '2027-01-31' },
    createdAt: NOW,
    pushedAt: null,
    read: false,
    ...overrides,
  };
}
