import { z } from 'zod';
import { companyLookupStatusSchema, companyStatusSchema } from '../companies/schemas.ts';
import {
  enforcementActionSchema,
  enforcementLookupStatusSchema,
  enforcementSummarySchema,
} from '../enforcement/schemas.ts';
import type { Operation } from '../http/operation.ts';
import { allowNull, calendarDateSchema, instantSchema } from '../http/schemas.ts';
import { nationSchema, registerDatesSchema, sourceDateSchema } from '../ingest/schemas.ts';

export const MAX_CARRIER_LIST_LENGTH = 10_000;
export const MAX_NUMBER_KEY_LENGTH = 60;

export const carrierIdSchema = z
  .string()
  .regex(
    new RegExp(`^(ENG|SCO|WAL|NI)-[A-Z0-9]{1,${MAX_NUMBER_KEY_LENGTH}}$`),
    'Expected a nation, a hyphen and upper-case letters or digits, such as ENG-CBDU900412',
  );

const tierSchema = z.enum(['upper', 'lower', 'unknown']).meta({ id: 'Tier' });
export type Tier = z.infer<typeof tierSchema>;

const activitySchema = z.enum(['carrier', 'broker', 'dealer']).meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;

const regStatusSchema = z
  .enum(['current', 'expiring', 'lapsed', 'revoked', 'removed'])
  .meta({ id: 'RegStatus' });
export type RegStatus = z.infer<typeof regStatusSchema>;

export const businessTypeSchema = z
  .enum(['company', 'sole_trader', 'partnership', 'public_body', 'charity', 'other', 'unknown'])
  .meta({ id: 'BusinessType', description: '`company` includes limited liability partnerships.' });
export type BusinessType = z.infer<typeof businessTypeSchema>;

export const carrierSchema = z
  .object({
    id: z.string(),
    nation: nationSchema,
    regNumber: z.string(),
    name: z.string().describe("The holder's legal name."),
    tradingName: z.string().nullable(),
    address: z.string().nullable(),
    postcode: z.string().nullable(),
    businessType: businessTypeSchema,
    tier: tierSchema,
    activities: z.array(activitySchema).describe('Empty if the source does not say.'),
    regStatus: regStatusSchema,
    expiryDate: calendarDateSchema.nullable(),
    lastSeenDate: calendarDateSchema
      .nullable()
      .describe('The date of the last file that listed it. Null while it is listed.'),
    companyNumber: z.string().nullable().describe('From the register, or from a stored match.'),
    companyStatus: allowNull(companyStatusSchema).describe('The stored status, of any age.'),
    latestEnforcement: z
      .array(enforcementSummarySchema)
      .describe('The latest linked action of each type. Empty does not mean that none exists.'),
  })
  .meta({ id: 'Carrier' });
export type Carrier = z.infer<typeof carrierSchema>;

const changeKindSchema = z
  .enum([
    'first_seen',
    'renewed',
    'expiry_changed',
    'name_changed',
    'tier_changed',
    'activities_changed',
    'revoked',
    'removed',
    'listed_again',
  ])
  .meta({ id: 'ChangeKind' });

const registerChangeSchema = z
  .object({
    id: z.string(),
    kind: changeKindSchema,
    date: calendarDateSchema.describe('The date of the first file that showed the change.'),
    previousValue: z.string().nullable(),
    newValue: z.string().nullable(),
  })
  .meta({
    id: 'RegisterChange',
    description: 'Values are an ISO date, a name, a Tier, or Activity values joined by commas.',
  });
export type RegisterChange = z.infer<typeof registerChangeSchema>;

const registerHistorySchema = z
  .object({
    observedSince: calendarDateSchema.describe("The date of the nation's first loaded file."),
    changes: z
      .array(registerChangeSchema)
      .describe('Newest first. A carrier in the first file has no `first_seen` change.'),
  })
  .meta({ id: 'RegisterHistory' });

const checkSnapshotSchema = z
  .object({
    id: z.uuid(),
    carrierId: z.string(),
    takenAt: instantSchema,
    carrier: carrierSchema,
    companyLookupStatus: companyLookupStatusSchema,
    company: allowNull(companyStatusSchema).describe('Null unless the lookup is `matched`.'),
    lastKnownCompany: allowNull(companyStatusSchema).describe(
      'The stored status, when the lookup is `unavailable`.',
    ),
    enforcementLookupStatus: enforcementLookupStatusSchema,
    enforcement: z.array(enforcementActionSchema).describe('Newest first.'),
    enforcementSourceDate: allowNull(sourceDateSchema),
    ...registerDatesSchema.shape,
    history: registerHistorySchema,
    successor: allowNull(carrierSchema).describe(
      'For a registration that has ended: one in force with the same company number.',
    ),
  })
  .meta({ id: 'CheckSnapshot' });
export type CheckSnapshot = z.infer<typeof checkSnapshotSchema>;

export const getCarrierOperation = {
  operationId: 'getCarrier',
  method: 'get',
  path: '/carriers/{id}',
  summary: 'A snapshot of one carrier, with a live company lookup',
  access: 'public',
  params: z.object({ id: carrierIdSchema }),
  response: checkSnapshotSchema,
  errors: { 404: 'No register lists this carrier' },
} as const satisfies Operation;

export const listSnapshotsOperation = {
  operationId: 'listSnapshots',
  method: 'post',
  path: '/snapshots',
  summary: 'Snapshots of a list of carriers, from stored company statuses only',
  access: 'public',
  body: z.object({ carrierIds: z.array(carrierIdSchema).max(MAX_CARRIER_LIST_LENGTH) }),
  response: z
    .object({ snapshots: z.array(checkSnapshotSchema), unknownCarrierIds: z.array(z.string()) })
    .meta({ id: 'SnapshotList' }),
} as const satisfies Operation;
