import { z } from 'zod';
import { companyStateSchema } from '../companies/schemas.ts';
import { enforcementTypeSchema } from '../enforcement/schemas.ts';
import type { Operation } from '../http/operation.ts';
import { calendarDateSchema, instantSchema } from '../http/schemas.ts';
import { nationSchema } from '../ingest/schemas.ts';

export const MAX_ALERT_COUNT = 500;

const alertKindSchema = z
  .enum([
    'expiry_soon',
    'lapsed',
    'renewed',
    'removed',
    'company_dissolved',
    'company_at_risk',
    'new_enforcement',
  ])
  .meta({ id: 'AlertKind' });

const alertFactsSchema = z
  .object({
    expiryDate: calendarDateSchema.describe('expiry_soon, lapsed, renewed'),
    sourceDate: calendarDateSchema.describe("lapsed: the date of the nation's file"),
    lastSeenDate: calendarDateSchema.describe('removed'),
    isRevoked: z.boolean().describe('removed'),
    companyName: z.string().describe('company_dissolved, company_at_risk'),
    companyNameDiffers: z.boolean().describe('company_dissolved, company_at_risk'),
    companyState: companyStateSchema.describe('company_at_risk; `active` is a proposed strike-off'),
    enforcementType: enforcementTypeSchema.describe('new_enforcement'),
    enforcementDate: calendarDateSchema.describe('new_enforcement'),
  })
  .partial()
  .meta({ id: 'AlertFacts', description: 'Each fact names the alert kinds that carry it.' });

const alertSchema = z
  .object({
    id: z.uuid(),
    kind: alertKindSchema,
    carrierId: z.string(),
    carrierName: z.string(),
    regNumber: z.string(),
    nation: nationSchema,
    facts: alertFactsSchema,
    createdAt: instantSchema,
    pushedAt: instantSchema.nullable(),
    read: z.boolean(),
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const listAlertsOperation = {
  operationId: 'listAlerts',
  method: 'get',
  path: '/alerts',
  summary: `This install's latest ${MAX_ALERT_COUNT} alerts, newest first`,
  access: 'device',
  response: z.object({ alerts: z.array(alertSchema) }).meta({ id: 'AlertList' }),
} as const satisfies Operation;

export const markAlertsReadOperation = {
  operationId: 'markAlertsRead',
  method: 'post',
  path: '/alerts/read',
  summary: "Mark some of this install's alerts as read",
  access: 'device',
  body: z.object({ alertIds: z.array(z.uuid()).max(MAX_ALERT_COUNT) }),
} as const satisfies Operation;
