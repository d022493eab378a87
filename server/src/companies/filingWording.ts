import { format, parseISO } from 'date-fns';
import { calendarDateSchema } from '../http/schemas.ts';
import { cleanCell } from '../tables/table.ts';
import type { FilingItem } from './apiResponses.ts';

/** Wording by the start of a description key. The first match applies. */
const LABELS_BY_KEY_PREFIX = Object.entries({
  'accounts-amended': 'Amended accounts',
  'accounts-with-accounts-type-dormant': 'Dormant company accounts',
  'accounts-with-accounts-type-micro-entity': 'Micro-entity accounts',
  'accounts-with-accounts-type-group': 'Group accounts',
  'accounts-with-accounts-type-interim': 'Interim accounts',
  'accounts-with-accounts-type': 'Accounts',
  'annual-return': 'Annual return',
  'appoint-person-director': 'Director appointed',
  'appoint-corporate-director': 'Director appointed',
  'appoint-person-secretary': 'Secretary appointed',
  'appoint-corporate-secretary': 'Secretary appointed',
  'appoint-person-member': 'Member appointed',
  'appoint-corporate-member': 'Member appointed',
  'capital-allotment-shares': 'Shares issued',
  'capital-cancellation-shares': 'Shares cancelled',
  'capital-return-purchase-own-shares': 'Company bought back its own shares',
  'capital-statement-capital': 'Statement of capital',
  'certificate-change-of-name-re-registration': 'Re-registered as another type of company',
  'certificate-change-of-name': 'Company name changed',
  'cessation-of-a-person-with-significant-control': 'Person with significant control ceased',
  'change-account-reference-date': 'Financial year end changed',
  'change-person-director': "Director's details changed",
  'change-corporate-director': "Director's details changed",
  'change-person-secretary': "Secretary's details changed",
  'change-corporate-secretary': "Secretary's details changed",
  'change-person-member': "Member's details changed",
  'change-registered-office-address': 'Registered office changed',
  'change-to-a-person-with-significant-control': 'Person with significant control updated',
  'confirmation-statement': 'Confirmation statement',
  'default-companies-house-registered-office':
    'Registered office moved to the Companies House default address',
  'dissolution-application-strike-off': 'Application to strike the company off',
  'dissolution-withdrawal-application-strike-off': 'Application to strike off withdrawn',
  'dissolved-compulsory-strike-off-suspended': 'Compulsory strike-off suspended',
  'gazette-dissolved-compulsory': 'Dissolved by compulsory strike-off',
  'gazette-dissolved-liquidation': 'Dissolved after liquidation',
  'gazette-dissolved-voluntary': 'Dissolved by voluntary strike-off',
  'gazette-filings-brought-up-to-date': 'Compulsory strike-off discontinued',
  'gazette-notice-compulsory': 'First notice of compulsory strike-off',
  'gazette-notice-voluntary': 'First notice of voluntary strike-off',
  'incorporation-company': 'Company incorporated',
  'liquidation-compulsory-appointment-liquidator': 'Liquidator appointed',
  'liquidation-compulsory-winding-up-order': 'Court order to wind up',
  'liquidation-disclaimer-notice': "Liquidator's notice disclaiming property",
  'liquidation-in-administration-appointment-of-administrator': 'Administrator appointed',
  'liquidation-in-administration-extension-of-period': 'Administration extended',
  'liquidation-in-administration-progress-report': "Administrator's progress report",
  'liquidation-in-administration-proposals': "Administrator's proposals",
  'liquidation-voluntary-appointment-of-liquidator': 'Voluntary liquidator appointed',
  'liquidation-voluntary-statement-of-affairs': 'Statement of affairs in voluntary liquidation',
  'memorandum-articles': 'Memorandum and articles of association',
  'mortgage-create': 'Charge registered',
  'mortgage-satisfy-charge-full': 'Charge satisfied in full',
  'mortgage-satisfy-charge-part': 'Charge satisfied in part',
  'notification-of-a-person-with-significant-control-statement':
    'Statement about persons with significant control',
  'notification-of-a-person-with-significant-control': 'Person with significant control added',
  'restoration-order-of-court': 'Restored to the register by court order',
  'termination-director': "Director's appointment ended",
  'termination-member': "Member's appointment ended",
  'termination-secretary': "Secretary's appointment ended",
});

/** The end of a key lists its values, as in `-with-name-date`. */
const VALUE_LIST_SUFFIX = /-with-(.+-)?(date|name|attached)$/;
/** Companies House files administrations under `liquidation-`, though they are not liquidations. */
const ADMINISTRATION_PREFIX = /^liquidation-(in-)?administration-/;

function convertKeyToWords(key: string): string {
  const words = key.replaceAll('-', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function buildLabel(key: string): string {
  const [, label] = LABELS_BY_KEY_PREFIX.find(([prefix]) => key.startsWith(prefix)) ?? [];
  const shortKey = key
    .replace(VALUE_LIST_SUFFIX, '')
    .replace(ADMINISTRATION_PREFIX, 'administration: ');
  return label ?? convertKeyToWords(shortKey);
}

function readText(value: unknown): string {
  // A backslash marks a line break in free text.
  return typeof value === 'string' ? cleanCell(value.replaceAll('\\', ' ')) : '';
}

export function describeFilingCategory({ category }: FilingItem): string {
  return convertKeyToWords(category);
}

export function describeFiling(filing: FilingItem): string {
  const { description: key, description_values: values } = filing;
  const freeText = readText(values.description);
  if (freeText) return freeText;
  if (!key || key === 'legacy') return `${describeFilingCategory(filing)} filing`;

  const label = buildLabel(key);
  const subject = readText(values.officer_name ?? values.psc_name ?? values.new_address);
  if (subject) return `${label}: ${subject}`;
  // For a change of year end, `made_up_date` is the superseded date.
  const endDate = calendarDateSchema.safeParse(values.new_date ?? values.made_up_date).data;
  return endDate ? `${label} to ${format(parseISO(endDate), 'd MMM yyyy')}` : label;
}
