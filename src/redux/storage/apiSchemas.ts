import { z } from 'zod';

import type { Alert, Carrier, CheckSnapshot, SearchPage } from '../../api/types';
import { NATIONS } from '../../domain/nations';

// Validators for the API values that are kept on the phone. `satisfies` ties each to the contract.

const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const nationSchema = z.enum(NATIONS);
const sourceDateKindSchema = z.enum(['published', 'loaded']);
const companyStateSchema = z.enum([
  'active',
  'dissolved',
  'liquidation',
  'administration',
  'other',
]);
const enforcementTypeSchema = z.enum(['court_case', 'caution', 'notice', 'unknown']);

export const registerDatesSchema = z.object({
  sourceDates: z.partialRecord(nationSchema, dateSchema),
  sourceDateKinds: z.partialRecord(nationSchema, sourceDateKindSchema),
});

const companyStatusSchema = z.object({
  companyNumber: z.string(),
  name: z.string(),
  previousNames: z.array(z.string()),
  nameDiffers: z.boolean(),
  status: companyStateSchema,
  rawStatus: z.string().nullable(),
  overdueFilings: z.boolean(),
  accountsOverdue: z.boolean(),
  confirmationStatementOverdue: z.boolean(),
  strikeOffProposed: z.boolean(),
  incorporationDate: dateSchema.nullable(),
  fetchedAt: instantSchema,
});

export const carrierSchema = z.object({
  id: z.string(),
  nation: nationSchema,
  regNumber: z.string(),
  name: z.string(),
  tradingName: z.string().nullable(),
  address: z.string().nullable(),
  postcode: z.string().nullable(),
  businessType: z.enum([
    'company',
    'sole_trader',
    'partnership',
    'public_body',
    'charity',
    'other',
    'unknown',
  ]),
  tier: z.enum(['upper', 'lower', 'unknown']),
  activities: z.array(z.enum(['carrier', 'broker', 'dealer'])),
  regStatus: z.enum(['current', 'expiring', 'lapsed', 'revoked', 'removed']),
  expiryDate: dateSchema.nullable(),
  lastSeenDate: dateSchema.nullable(),
  companyNumber: z.string().nullable(),
  companyStatus: companyStatusSchema.nullable(),
  latestEnforcement: z.array(z.object({ type: enforcementTypeSchema, date: dateSchema })),
}) satisfies z.ZodType<Carrier>;

const enforcementActionSchema = z.object({
  id: z.string(),
  carrierId: z.string().nullable(),
  matchBasis: z.enum(['company_number', 'name_and_postcode', 'name_only']).nullable(),
  offenderName: z.string(),
  address: z.string().nullable(),
  type: enforcementTypeSchema,
  date: dateSchema,
  offence: z.string(),
  legislation: z.string(),
  fineGbpPence: z.number().nullable(),
  agencyFunction: z.string().nullable(),
});

const registerChangeSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'first_seen',
    'renewed',
    'expiry_changed',
    'name_changed',
    'tier_changed',
    'activities_changed',
    'revoked',
    'removed',
    'listed_again',
  ]),
  date: dateSchema,
  previousValue: z.string().nullable(),
  newValue: z.string().nullable(),
});

export const snapshotSchema = registerDatesSchema.extend({
  id: z.string(),
  carrierId: z.string(),
  takenAt: instantSchema,
  carrier: carrierSchema,
  companyLookupStatus: z.enum(['matched', 'not_matched', 'not_applicable', 'unavailable']),
  company: companyStatusSchema.nullable(),
  lastKnownCompany: companyStatusSchema.nullable(),
  enforcementLookupStatus: z.enum(['searched', 'not_loaded', 'not_applicable']),
  enforcement: z.array(enforcementActionSchema),
  enforcementSourceDate: z.object({ date: dateSchema, kind: sourceDateKindSchema }).nullable(),
  history: z.object({ observedSince: dateSchema, changes: z.array(registerChangeSchema) }),
  successor: carrierSchema.nullable(),
}) satisfies z.ZodType<CheckSnapshot>;

export const searchPageSchema = registerDatesSchema.extend({
  queryType: z.enum(['number', 'postcode', 'name']),
  results: z.array(carrierSchema),
  hasMore: z.boolean(),
  isNearMatch: z.boolean(),
}) satisfies z.ZodType<SearchPage>;

export const alertSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'expiry_soon',
    'lapsed',
    'renewed',
    'removed',
    'company_dissolved',
    'company_at_risk',
    'new_enforcement',
  ]),
  carrierId: z.string(),
  carrierName: z.string(),
  regNumber: z.string(),
  nation: nationSchema,
  facts: z
    .object({
      expiryDate: dateSchema,
      sourceDate: dateSchema,
      lastSeenDate: dateSchema,
      isRevoked: z.boolean(),
      companyName: z.string(),
      companyNameDiffers: z.boolean(),
      companyState: companyStateSchema,
      enforcementType: enforcementTypeSchema,
      enforcementDate: dateSchema,
    })
    .partial(),
  createdAt: instantSchema,
  pushedAt: instantSchema.nullable(),
  read: z.boolean(),
}) satisfies z.ZodType<Alert>;
