import { z } from 'zod';
import { carrierIdSchema, MAX_CARRIER_LIST_LENGTH } from '../carriers/schemas.ts';
import type { Operation } from '../http/operation.ts';
import { textSchema } from '../http/schemas.ts';

const leadDaysSchema = z
  .union([z.literal(7), z.literal(14), z.literal(30), z.literal(60)], 'Expected 7, 14, 30 or 60')
  .meta({ id: 'LeadDays' });

const deviceUpdateSchema = z
  .object({
    pushToken: textSchema.min(1).max(4096).nullish(),
    leadDays: leadDaysSchema,
    isPro: z.boolean().describe('A claim. The server accepts it only with a valid purchaseToken.'),
    purchaseToken: textSchema.min(1).max(16_384).nullish(),
    watchlist: z.array(carrierIdSchema).max(MAX_CARRIER_LIST_LENGTH),
  })
  .meta({ id: 'DeviceUpdate' });
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

const deviceSchema = z
  .object({
    installId: z.uuid(),
    pushToken: z.string().nullable(),
    leadDays: leadDaysSchema,
    isPro: z.boolean(),
    watchlist: z.array(z.string()),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

export const putDeviceOperation = {
  operationId: 'putDevice',
  method: 'put',
  path: '/device',
  summary: "Store this install's settings and purchase, and replace its watchlist",
  access: 'device',
  body: deviceUpdateSchema,
  response: deviceSchema,
} as const satisfies Operation;

export const deleteDeviceOperation = {
  operationId: 'deleteDevice',
  method: 'delete',
  path: '/device',
  summary: "Delete this install's record, watchlist and alerts",
  access: 'device',
} as const satisfies Operation;
