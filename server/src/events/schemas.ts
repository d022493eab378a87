import { z } from 'zod';
import type { Operation } from '../http/operation.ts';

/** A closed list, so that no query, address or identifier can be stored as an event name. */
const eventNameSchema = z
  .enum([
    'app_opened',
    'search_completed',
    'search_empty',
    'result_viewed',
    'carrier_saved',
    'pdf_exported',
    'handover_recorded',
    'list_imported',
    'audit_pack_exported',
    'paywall_viewed',
    'purchase_completed',
    'request_failed',
    'storage_failed',
    'render_failed',
  ])
  .meta({ id: 'EventName' });

const eventBatchSchema = z
  .object({
    platform: z.enum(['ios', 'android', 'other']),
    appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/, 'Expected a version such as 1.0.0'),
    events: z.array(z.object({ name: eventNameSchema, count: z.int().min(1).max(1000) })).max(50),
  })
  .meta({ id: 'EventBatch' });
export type EventBatch = z.infer<typeof eventBatchSchema>;

export const recordEventsOperation = {
  operationId: 'recordEvents',
  method: 'post',
  path: '/events',
  summary: 'Add to the anonymous daily usage and error counters',
  access: 'public',
  body: eventBatchSchema,
} as const satisfies Operation;
