import { z } from 'zod';
import { carrierSchema } from '../carriers/schemas.ts';
import type { Operation } from '../http/operation.ts';
import { registerDatesSchema } from '../ingest/schemas.ts';

export const MAX_IMPORT_ROW_COUNT = 5000;
const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

const importInputSchema = z
  .object({
    regNumber: z.string().nullable(),
    name: z.string().nullable(),
    postcode: z.string().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'ImportInput', description: 'The cells of the row, as typed.' });
export type ImportInput = z.infer<typeof importInputSchema>;

const importRowSchema = z
  .object({
    rowNumber: z.int().describe('The row of the spreadsheet or the line of the text, from 1.'),
    input: importInputSchema,
    matchStatus: z.enum(['matched', 'name_mismatch', 'ambiguous', 'not_found']).meta({
      id: 'MatchStatus',
      description:
        '`matched` has one candidate. For `name_mismatch` the first candidate holds the number ' +
        'and any others have the typed name. `ambiguous` has one or more unconfirmed candidates.',
    }),
    candidates: z.array(carrierSchema),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.infer<typeof importRowSchema>;

export const matchImportOperation = {
  operationId: 'matchImport',
  method: 'post',
  path: '/imports',
  summary: 'Match a CSV file, an XLSX file or pasted text against the registers. Stores nothing',
  access: 'pro',
  maxFileBytes: MAX_IMPORT_BYTES,
  response: z
    .object({ rows: z.array(importRowSchema), ...registerDatesSchema.shape })
    .meta({ id: 'ImportResult' }),
  errors: {
    413: `The list exceeds 5 MB or ${MAX_IMPORT_ROW_COUNT} rows`,
    422: 'The list cannot be read. The detail is written for the user',
  },
} as const satisfies Operation;
