import { z } from 'zod';
import { carrierSchema } from '../carriers/schemas.ts';
import type { Operation } from '../http/operation.ts';
import { createPageSchema, textSchema } from '../http/schemas.ts';
import { nationSchema, registerDatesSchema } from '../ingest/schemas.ts';

export const PAGE_SIZE = 20;
const MAX_PAGE = 25;

const queryTypeSchema = z.enum(['number', 'postcode', 'name']).meta({ id: 'QueryType' });
export type QueryType = z.infer<typeof queryTypeSchema>;

const searchPageSchema = z
  .object({
    queryType: queryTypeSchema,
    results: z.array(carrierSchema),
    hasMore: z.boolean().describe(`More carriers match. Paging ends at page ${MAX_PAGE}.`),
    isNearMatch: z.boolean().describe('The results match a corrected name, not the typed one.'),
    ...registerDatesSchema.shape,
  })
  .meta({ id: 'SearchPage' });
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchCarriersOperation = {
  operationId: 'searchCarriers',
  method: 'get',
  path: '/search',
  summary: `Search by name, postcode or registration number, ${PAGE_SIZE} carriers a page`,
  access: 'public',
  query: z.object({
    q: textSchema.trim().min(2).max(200),
    nation: z.union([nationSchema, z.literal('')], 'Expected ENG, SCO, WAL or NI').optional(),
    page: createPageSchema(MAX_PAGE),
  }),
  response: searchPageSchema,
} as const satisfies Operation;
