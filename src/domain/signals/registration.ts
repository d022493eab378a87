import type { Nation } from '../../api/types';
import { countDaysBetween, formatDate } from '../dates';
import { NATION_DETAILS } from '../nations';
import { describePossibleRenewal, getRegStatus, isExpiredOn } from '../registration';
import { joinSentences } from '../text';
import type { Chip } from '../tone';
import type { Headline, SignalContext, SignalResult } from './types';

interface RegistrationResult extends SignalResult {
  chip: Chip;
  hasEnded: boolean;
}

function createEndedResult(
  title: string,
  detail: string | null,
  headline: Omit<Headline, 'tone'>,
): RegistrationResult {
  return {
    tone: 'danger',
    title,
    detail,
    chip: { tone: 'danger', label: title },
    hasEnded: true,
    findings: [{ condition: 'registration_ended', tone: 'danger', chipLabel: null, ...headline }],
  };
}

function getPossibleRenewal({ carrier, sourceDate }: SignalContext): string | null {
  const { nation, expiryDate, lastSeenDate } = carrier;
  if (expiryDate === null || sourceDate === null || lastSeenDate !== null) return null;
  return describePossibleRenewal(nation, expiryDate, sourceDate);
}

function assessLapsed(context: SignalContext): RegistrationResult {
  const { nation, expiryDate } = context.carrier;
  // A source's status column can report a lapse before the expiry date.
  const hasLapseDate = expiryDate !== null && expiryDate <= context.today;
  // A Northern Irish registration can stay in force while its renewal is pending.
  const isNorthernIrish = nation === 'NI';
  const detail = joinSentences([
    isNorthernIrish && 'A renewal may be pending.',
    hasLapseDate && getPossibleRenewal(context),
  ]);
  return createEndedResult(
    hasLapseDate ? `Lapsed ${formatDate(expiryDate)}` : 'Lapsed',
    detail || null,
    {
      title: isNorthernIrish ? 'The register shows it expired' : 'Registration lapsed',
      nextStep: `Don’t hand over waste until ${NATION_DETAILS[nation].regulatorInSentence} confirms a renewal.`,
    },
  );
}

function assessExpiring(context: SignalContext, expiryDate: string): RegistrationResult {
  const { carrier, today } = context;
  if (isExpiredOn(today, expiryDate, carrier.nation)) {
    const detail = joinSentences([
      `The Environment Agency counts ${formatDate(expiryDate)} as expired.`,
      getPossibleRenewal(context),
    ]);
    return createEndedResult('Expires today', detail, {
      title: 'Registration expires today',
      nextStep: 'Don’t hand over waste until the Environment Agency confirms a renewal.',
    });
  }
  const remainingDays = countDaysBetween(today, expiryDate);
  const period = ['today', 'tomorrow'][remainingDays] ?? `in ${remainingDays} days`;
  const label = `${remainingDays <= 1 ? 'Expires' : 'Expiring'} ${period}`;
  return {
    tone: 'warning',
    title: label,
    detail: `Expiry date ${formatDate(expiryDate)}`,
    chip: { tone: 'warning', label },
    hasEnded: false,
    findings: [
      {
        condition: 'expiring',
        tone: 'warning',
        title: `Registration expires ${period}`,
        nextStep: 'Ask whether they have renewed, and check again before the next collection.',
        chipLabel: null,
      },
    ],
  };
}

function assessCurrent(expiryDate: string | null): RegistrationResult {
  return {
    tone: 'success',
    title: `Current · ${expiryDate === null ? 'no expiry date' : `expires ${formatDate(expiryDate)}`}`,
    chip: { tone: 'success', label: 'Current' },
    hasEnded: false,
  };
}

function assessMissingExpiry(nation: Nation): RegistrationResult {
  return {
    chip: { tone: 'warning', label: 'No expiry date' },
    hasEnded: false,
    tone: 'warning',
    title: 'Listed · expiry date not stated',
    detail: 'This kind of registration normally has one',
    findings: [
      {
        condition: 'expiry_unknown',
        tone: 'warning',
        title: 'The register gives no expiry date',
        nextStep: `Check the date on the certificate, or ask ${NATION_DETAILS[nation].regulatorInSentence}.`,
        chipLabel: null,
      },
    ],
  };
}

export function assessRegistration(context: SignalContext): RegistrationResult {
  const { carrier, today, leadDays } = context;
  const { nation, tier, expiryDate, lastSeenDate } = carrier;
  const nextStep = `Don’t hand over waste until ${NATION_DETAILS[nation].regulatorInSentence} confirms they are registered.`;
  const status = getRegStatus(carrier, today, leadDays);
  if (status === 'lapsed') return assessLapsed(context);
  if (status === 'revoked') {
    return createEndedResult('Revoked', null, { title: 'Registration revoked', nextStep });
  }
  if (status === 'removed') {
    const title = 'No longer on the register';
    const detail = lastSeenDate === null ? null : `Last seen ${formatDate(lastSeenDate)}`;
    return createEndedResult(title, detail, { title, nextStep });
  }
  if (expiryDate === null) {
    return tier === 'upper' ? assessMissingExpiry(nation) : assessCurrent(null);
  }
  return status === 'expiring' ? assessExpiring(context, expiryDate) : assessCurrent(expiryDate);
}
