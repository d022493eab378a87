import { z } from 'zod';

import { LEAD_DAY_OPTIONS } from '../../domain/limits';
import type { HandoverRecord } from '../../domain/records';
import { PLAN_IDS } from '../../services/types';
import {
  alertSchema,
  carrierSchema,
  instantSchema,
  nationSchema,
  registerDatesSchema,
  searchPageSchema,
  snapshotSchema,
} from './apiSchemas';

const leadDaysSchema = z.literal(LEAD_DAY_OPTIONS);

export const deviceSchema = z.object({
  installId: z.uuid(),
  pushToken: z.string().nullable(),
  /** The server may hold a record of this install. */
  isRegistered: z.boolean(),
});

export const settingsSchema = z.object({
  leadDays: leadDaysSchema,
  isDiagnosticsEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const proSchema = z.object({
  entitlement: z
    .object({
      planId: z.enum(PLAN_IDS),
      purchaseToken: z.string(),
      expiresAt: z.string().nullable(),
    })
    .nullable(),
  /** The last purchase token, if the server did not accept it. */
  refusedToken: z.string().nullable(),
  hasEverBeenPro: z.boolean(),
});
export type ProState = z.infer<typeof proSchema>;

export const alertsSchema = z.object({
  inbox: z.array(alertSchema),
  /** Read on this phone, and not yet confirmed as read by the server. */
  pendingReadIds: z.array(z.string()),
  notifiedIds: z.array(z.string()),
});
export type AlertsState = z.infer<typeof alertsSchema>;

const searchEntrySchema = z.object({
  kind: z.literal('search'),
  query: z.string(),
  nation: nationSchema.nullable(),
  page: searchPageSchema,
  at: instantSchema,
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

export const historySchema = z.array(
  z.discriminatedUnion('kind', [
    searchEntrySchema,
    z.object({ kind: z.literal('carrier'), carrierId: z.string(), at: instantSchema }),
  ]),
);
export type HistoryEntry = z.infer<typeof historySchema>[number];

export const savedRefreshSchema = z
  .object({ finishedAt: instantSchema, carrierCount: z.number(), failedCount: z.number() })
  .nullable();
export type SavedRefresh = z.infer<typeof savedRefreshSchema>;

export const savedCarrierSchema = z.object({
  /** The row as it was saved. It is shown only if the carrier's check is lost. */
  carrier: carrierSchema,
  savedAt: instantSchema,
  note: z.string(),
});
export type SavedCarrier = z.infer<typeof savedCarrierSchema>;

export const checkSchema = z.object({
  /** The newest row from any response, which can be newer than the snapshot's. */
  carrier: carrierSchema,
  snapshot: snapshotSchema.nullable(),
});
export type Check = z.infer<typeof checkSchema>;

export const recordSchema = z.object({
  id: z.string(),
  recordedAt: instantSchema,
  query: z.string().nullable(),
  subject: z.discriminatedUnion('kind', [
    checkSchema.extend({ kind: z.literal('carrier') }),
    registerDatesSchema.extend({
      kind: z.literal('empty_search'),
      nation: nationSchema.nullable(),
    }),
  ]),
  leadDays: leadDaysSchema,
  nameMatches: z.boolean().nullable(),
  certificateSeen: z.boolean().nullable(),
  vehicleRegistration: z.string().nullable(),
  destination: z.string().nullable(),
  jobReference: z.string().nullable(),
}) satisfies z.ZodType<HandoverRecord>;
