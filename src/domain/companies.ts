import type { Carrier, CheckSnapshot, CompanyState, CompanyStatus } from '../api/types';
import { capitaliseText } from './text';
import type { Chip } from './tone';

const COMPANY_STATE_LABELS: Record<CompanyState, string> = {
  active: 'Active',
  dissolved: 'Dissolved',
  liquidation: 'In liquidation',
  administration: 'In administration',
  other: 'Not listed as active',
};

export const COMPANY_RISK_TITLES: Record<Exclude<CompanyState, 'dissolved'>, string> = {
  active: 'company may be struck off',
  liquidation: 'company in liquidation',
  administration: 'company in administration',
  other: 'company not listed as active',
};

export function getCompaniesHouseUrl(companyNumber: string): string {
  return `https://find-and-update.company-information.service.gov.uk/company/${encodeURIComponent(companyNumber)}`;
}

export function describeCompanyState({
  status,
  rawStatus,
  strikeOffProposed,
}: CompanyStatus): Chip {
  if (status === 'active') {
    return strikeOffProposed
      ? { tone: 'warning', label: 'Proposal to strike off' }
      : { tone: 'success', label: COMPANY_STATE_LABELS.active };
  }
  const label =
    status === 'other' && rawStatus
      ? capitaliseText(rawStatus.toLowerCase().replace(/-/g, ' '))
      : COMPANY_STATE_LABELS[status];
  return { tone: status === 'dissolved' ? 'danger' : 'warning', label };
}

export function listOverdueFilings(company: CompanyStatus): string[] {
  const labels = [
    ...(company.accountsOverdue ? ['Accounts overdue'] : []),
    ...(company.confirmationStatementOverdue ? ['Confirmation statement overdue'] : []),
  ];
  return labels.length === 0 && company.overdueFilings ? ['Filings overdue'] : labels;
}

/** The state first, then every adverse flag. */
export function listCompanyFlags(company: CompanyStatus): Chip[] {
  const warnings = [
    ...listOverdueFilings(company),
    ...(company.nameDiffers ? ['Company name differs'] : []),
  ];
  return [
    describeCompanyState(company),
    ...warnings.map((label): Chip => ({ tone: 'warning', label })),
  ];
}

/** A company number on a register can be mistyped, so a differing company may not be the holder. */
export function formatCompanyTitle(title: string, nameDiffers: boolean): string {
  return nameDiffers ? `Linked ${title}` : capitaliseText(title);
}

export function describeNameDifference(holderName: string, companyName: string): string {
  return `The registration is held by ${holderName}, but its company number belongs to ${companyName}.`;
}

export function getSnapshotCompany(snapshot: CheckSnapshot): CompanyStatus | null {
  return snapshot.company ?? snapshot.lastKnownCompany;
}

export function isFetchedLater(company: CompanyStatus, other: CompanyStatus): boolean {
  return Date.parse(company.fetchedAt) > Date.parse(other.fetchedAt);
}

/** The newest status that the snapshot or a later search row holds. */
export function getKnownCompany(
  carrier: Carrier,
  snapshot: CheckSnapshot | null,
): CompanyStatus | null {
  const rowCompany = carrier.companyStatus;
  if (snapshot === null) return rowCompany;
  const snapshotCompany = getSnapshotCompany(snapshot);
  if (snapshotCompany !== null) {
    return rowCompany && isFetchedLater(rowCompany, snapshotCompany) ? rowCompany : snapshotCompany;
  }
  const isMatchRejected =
    snapshot.companyLookupStatus !== 'unavailable' && snapshot.carrier.companyStatus !== null;
  return isMatchRejected ? null : rowCompany;
}
