import { z } from 'zod';
import type { Operation } from '../http/operation.ts';
import { allowNull, instantSchema } from '../http/schemas.ts';
import { sourceDateSchema, sourceIdSchema } from '../ingest/schemas.ts';

const sourceHealthSchema = z
  .object({
    source: sourceIdSchema,
    sourceDate: allowNull(sourceDateSchema).describe('Null if the source was never loaded.'),
    ageDays: z.int().nullable(),
    lastOutcome: z.enum(['applied', 'rejected', 'failed']).nullable(),
    lastRunAt: instantSchema.nullable(),
  })
  .meta({ id: 'SourceHealth' });
export type SourceHealth = z.infer<typeof sourceHealthSchema>;

export const getHealthOperation = {
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: "Whether the database answers, with each source's age and last outcome",
  access: 'public',
  response: z
    .object({ status: z.literal('ok'), sources: z.array(sourceHealthSchema) })
    .meta({ id: 'Health' }),
} as const satisfies Operation;
