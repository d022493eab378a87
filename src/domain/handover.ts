import { memoize } from 'es-toolkit/function';

import type { Assessment } from './assessment';
import { formatDateTime } from './dates';
import { normaliseQuery } from './localSearch';
import { assessRecord, type HandoverDetails, type HandoverRecord } from './records';
import { getSavedChips } from './savedList';
import { EMPTY_SEARCH_MESSAGE } from './sources';
import { joinParts } from './text';
import type { Chip } from './tone';

export type HandoverAnswers = Omit<HandoverDetails, 'subject' | 'query'>;

export const MAX_ANSWER_LENGTHS = { vehicleRegistration: 20, destination: 200, jobReference: 100 };

export const ANSWER_LABELS: Record<keyof HandoverAnswers, string> = {
  nameMatches: 'Name matches the van and paperwork',
  certificateSeen: 'Certificate seen',
  vehicleRegistration: 'Vehicle registration',
  destination: 'Destination',
  jobReference: 'Job reference',
};

export const BLANK_ANSWERS: HandoverAnswers = {
  nameMatches: null,
  certificateSeen: null,
  vehicleRegistration: null,
  destination: null,
  jobReference: null,
};

export const EMPTY_SEARCH_CHIP: Chip = { tone: 'warning', label: 'No carrier found' };

export const EMPTY_SEARCH_HEADLINE: Assessment['headline'] = {
  tone: 'warning',
  title: 'The search found nothing',
  nextStep: EMPTY_SEARCH_MESSAGE,
};

/** Trims the typed answers, and makes a blank one null. */
export function cleanAnswers(answers: HandoverAnswers): HandoverAnswers {
  return {
    ...answers,
    vehicleRegistration: answers.vehicleRegistration?.trim().toUpperCase() || null,
    destination: answers.destination?.trim() || null,
    jobReference: answers.jobReference?.trim() || null,
  };
}

function formatAnswer(answer: boolean | string | null): string {
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  return answer ?? 'Not recorded';
}

/** Every field of the form, in its order. A blank one is listed too, so it never reads as "Yes". */
export function listAnswers(answers: HandoverAnswers): { label: string; value: string }[] {
  return (Object.keys(ANSWER_LABELS) as (keyof HandoverAnswers)[]).map((field) => ({
    label: ANSWER_LABELS[field],
    value: formatAnswer(answers[field]),
  }));
}

export function getSubjectTitle({
  subject,
  query,
}: Pick<HandoverDetails, 'subject' | 'query'>): string {
  return subject.kind === 'carrier' ? subject.carrier.name : `Searched for “${query ?? ''}”`;
}

/** "YK24 ABC · Job 1042" */
export function summariseAnswers(answers: HandoverAnswers): string {
  return joinParts([answers.vehicleRegistration, answers.jobReference, answers.destination]);
}

/** What the user found wrong at the van, which a green headline must not hide. */
export function listAnswerWarnings({ nameMatches, certificateSeen }: HandoverAnswers): Chip[] {
  return [
    nameMatches === false && 'Name did not match',
    certificateSeen === false && 'Certificate not seen',
  ]
    .filter((label) => label !== false)
    .map((label) => ({ tone: 'warning', label }));
}

export function listRecordChips(record: HandoverRecord): Chip[] {
  const assessment = assessRecord(record);
  const registerChips = assessment ? getSavedChips({ assessment }) : [EMPTY_SEARCH_CHIP];
  return [...registerChips, ...listAnswerWarnings(record)];
}

function buildRecordSearchText(record: HandoverRecord): string {
  const { subject } = record;
  const carrier = subject.kind === 'carrier' ? subject.carrier : null;
  return [
    carrier?.name,
    carrier?.tradingName,
    carrier?.regNumber,
    record.query,
    record.vehicleRegistration,
    record.destination,
    record.jobReference,
    formatDateTime(record.recordedAt),
  ]
    .map((text) => normaliseQuery(text ?? ''))
    .join(' ');
}

/** A record never changes, so its text is built once and not on every keystroke. */
const getRecordSearchText = memoize(buildRecordSearchText);

export function filterRecords(records: HandoverRecord[], filter: string): HandoverRecord[] {
  const normalisedFilter = normaliseQuery(filter);
  return normalisedFilter === ''
    ? records
    : records.filter((record) => getRecordSearchText(record).includes(normalisedFilter));
}
