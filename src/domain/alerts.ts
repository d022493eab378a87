import type { Alert } from '../api/types';
import { COMPANY_RISK_TITLES, describeNameDifference, formatCompanyTitle } from './companies';
import { formatDate } from './dates';
import { getEnforcementTypeLabel, getEnforcementTypeTone } from './enforcement';
import { NATION_DETAILS } from './nations';
import { describePossibleRenewal } from './registration';
import { formatCount, joinSentences } from './text';
import type { Tone } from './tone';

interface AlertDescription {
  tone: Tone;
  title: string;
  /** Uses absolute dates only, because an alert can be read weeks after it was raised. */
  detail: string;
}

function describeLapse({ nation, facts: { expiryDate, sourceDate } }: Alert): AlertDescription {
  return {
    tone: 'danger',
    title: nation === 'NI' ? 'The register shows it expired' : 'Registration lapsed',
    detail: joinSentences([
      expiryDate && `The expiry date was ${formatDate(expiryDate)}.`,
      expiryDate && sourceDate && describePossibleRenewal(nation, expiryDate, sourceDate),
    ]),
  };
}

function describeCompanyAlert({ kind, carrierName, facts }: Alert): AlertDescription {
  const { companyName, companyNameDiffers = false, companyState = 'other' } = facts;
  const state = kind === 'company_dissolved' ? 'dissolved' : companyState;
  const title = state === 'dissolved' ? 'company dissolved' : COMPANY_RISK_TITLES[state];
  return {
    tone: state === 'dissolved' ? 'danger' : 'warning',
    title: formatCompanyTitle(title, companyNameDiffers),
    detail:
      companyNameDiffers && companyName
        ? describeNameDifference(carrierName, companyName)
        : 'Reported by Companies House.',
  };
}

export function describeAlert(alert: Alert): AlertDescription {
  const { expiryDate, lastSeenDate, isRevoked, enforcementDate } = alert.facts;
  const { enforcementType = 'unknown' } = alert.facts;
  switch (alert.kind) {
    case 'expiry_soon':
      return {
        tone: 'warning',
        title: 'Registration expiring',
        detail: joinSentences([
          expiryDate && `The expiry date is ${formatDate(expiryDate)}.`,
          'Ask whether they have renewed.',
        ]),
      };
    case 'lapsed':
      return describeLapse(alert);
    case 'renewed':
      return {
        tone: 'success',
        title: 'Registration renewed',
        detail: expiryDate
          ? `The new expiry date is ${formatDate(expiryDate)}.`
          : 'The register shows a renewal.',
      };
    case 'removed':
      return {
        tone: 'danger',
        title: isRevoked ? 'Registration revoked' : 'No longer on the register',
        detail: joinSentences([
          !isRevoked && lastSeenDate && `Last seen ${formatDate(lastSeenDate)}.`,
          `Confirm with ${NATION_DETAILS[alert.nation].regulatorInSentence} before you hand over waste.`,
        ]),
      };
    case 'company_dissolved':
    case 'company_at_risk':
      return describeCompanyAlert(alert);
    case 'new_enforcement':
      return {
        tone: getEnforcementTypeTone(enforcementType),
        title: `New ${getEnforcementTypeLabel(enforcementType).toLowerCase()}`,
        detail: joinSentences([
          'Published by the Environment Agency.',
          enforcementDate && `Dated ${formatDate(enforcementDate)}.`,
        ]),
      };
  }
}

/** One notification covers all new alerts, as one push from the server does. */
export function describeNotification(alerts: readonly [Alert, ...Alert[]]): {
  title: string;
  body: string;
} {
  const [firstAlert] = alerts;
  const { title, detail } = describeAlert(firstAlert);
  if (alerts.length === 1) return { title: firstAlert.carrierName, body: `${title}. ${detail}` };
  return {
    title: `${formatCount(alerts.length, 'alert')} about your saved carriers`,
    body: `${firstAlert.carrierName}: ${title}, and ${alerts.length - 1} more.`,
  };
}
