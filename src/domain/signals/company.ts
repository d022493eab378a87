import type { Carrier, CompanyStatus } from '../../api/types';
import {
  COMPANY_RISK_TITLES,
  describeCompanyState,
  describeNameDifference,
  formatCompanyTitle,
  getKnownCompany,
  listOverdueFilings,
} from '../companies';
import { countDaysBetween, formatDate, getLondonDate } from '../dates';
import { joinParts, joinSentences } from '../text';
import { createNotCheckedResult } from './notChecked';
import type { Finding, SignalContext, SignalResult } from './types';

/** An older status, such as one from the monthly file, is shown with its date. */
const MAX_UNDATED_STATUS_AGE_DAYS = 7;

function describeDifferingName(carrier: Carrier, company: CompanyStatus): string | false {
  return company.nameDiffers && describeNameDifference(carrier.name, company.name);
}

function listFindings(carrier: Carrier, company: CompanyStatus): Finding[] {
  const { status, nameDiffers } = company;
  const nameDifference = describeDifferingName(carrier, company);
  const findings: Finding[] = [];
  if (status === 'dissolved') {
    const title = formatCompanyTitle('company dissolved', nameDiffers);
    findings.push({
      condition: 'company_dissolved',
      tone: 'danger',
      title,
      nextStep: joinSentences([
        nameDifference,
        'Ask which business is taking the waste, and check its registration.',
      ]),
      chipLabel: title,
    });
  } else if (status !== 'active' || company.strikeOffProposed) {
    const title = formatCompanyTitle(COMPANY_RISK_TITLES[status], nameDiffers);
    findings.push({
      condition: 'company_at_risk',
      tone: 'warning',
      title,
      nextStep: joinSentences([nameDifference, 'Ask whether this company is still trading.']),
      chipLabel: title,
    });
  }
  if (nameDifference) {
    findings.push({
      condition: 'company_name_differs',
      tone: 'warning',
      title: 'Company name differs from the register',
      nextStep: `${nameDifference} Ask which business you are dealing with.`,
      chipLabel: 'Company name differs',
    });
  }
  if (company.overdueFilings) {
    findings.push({
      condition: 'filings_overdue',
      tone: 'warning',
      title: 'Company filings are overdue',
      nextStep: 'Check this name matches the van and the paperwork, and that they still trade.',
      chipLabel: 'Filings overdue',
    });
  }
  return findings;
}

function assessMatched(carrier: Carrier, company: CompanyStatus, today: string): SignalResult {
  const findings = listFindings(carrier, company);
  const state = describeCompanyState(company);
  const fetchDate = getLondonDate(company.fetchedAt);
  const detail = joinParts([
    company.status === 'active' && !company.overdueFilings && 'Filings up to date',
    ...listOverdueFilings(company),
    countDaysBetween(fetchDate, today) > MAX_UNDATED_STATUS_AGE_DAYS &&
      `As of ${formatDate(fetchDate)}`,
    describeDifferingName(carrier, company),
  ]);
  return {
    tone: findings[0]?.tone ?? 'success',
    title: state.label,
    detail: detail || null,
    findings,
  };
}

/** Keeps an adverse status in the headline, so that an outage never turns red to green. */
function addLastKnownStatus(
  result: SignalResult,
  carrier: Carrier,
  company: CompanyStatus | null,
): SignalResult {
  if (company === null) return result;
  const detail = joinParts([
    `Last known: ${describeCompanyState(company).label}`,
    formatDate(getLondonDate(company.fetchedAt)),
    describeDifferingName(carrier, company),
  ]);
  return { ...result, detail, findings: listFindings(carrier, company) };
}

export function assessCompany({
  carrier,
  snapshot,
  today,
  isLoading,
}: SignalContext): SignalResult {
  const company = getKnownCompany(carrier, snapshot);
  if (snapshot === null) {
    return addLastKnownStatus(createNotCheckedResult(isLoading), carrier, company);
  }
  if (snapshot.companyLookupStatus === 'unavailable') {
    const result: SignalResult = {
      tone: 'neutral',
      title: 'Unavailable, retry',
      detail: 'Companies House could not be checked',
      coverageGap: 'Companies House could not be checked.',
    };
    return addLastKnownStatus(result, carrier, company);
  }
  if (company !== null) return assessMatched(carrier, company, today);
  if (snapshot.companyLookupStatus === 'not_applicable') {
    return {
      tone: 'neutral',
      title: 'Not a limited company',
      detail: 'Companies House does not list sole traders or ordinary partnerships',
    };
  }
  return {
    tone: 'neutral',
    title: 'Company not matched',
    detail: 'No confident match at Companies House. This says nothing against them',
    coverageGap: 'The company could not be matched at Companies House.',
  };
}
