import { z } from 'zod';
import type { Operation } from '../http/operation.ts';
import {
  calendarDateSchema,
  countSchema,
  createPageSchema,
  instantSchema,
} from '../http/schemas.ts';

export const companyStateSchema = z
  .enum(['active', 'dissolved', 'liquidation', 'administration', 'other'])
  .meta({ id: 'CompanyState' });
export type CompanyState = z.infer<typeof companyStateSchema>;

export const companyStatusSchema = z
  .object({
    companyNumber: z.string(),
    name: z.string(),
    previousNames: z.array(z.string()),
    nameDiffers: z
      .boolean()
      .describe("The company's current and previous names all differ from the holder's."),
    status: companyStateSchema,
    rawStatus: z.string().nullable().describe('The status as Companies House spells it.'),
    overdueFilings: z.boolean(),
    accountsOverdue: z.boolean(),
    confirmationStatementOverdue: z.boolean(),
    strikeOffProposed: z.boolean(),
    incorporationDate: calendarDateSchema.nullable(),
    fetchedAt: instantSchema.describe('The time of the API call, or the date of the bulk file.'),
  })
  .meta({ id: 'CompanyStatus' });
export type CompanyStatus = z.infer<typeof companyStatusSchema>;

export const companyLookupStatusSchema = z
  .enum(['matched', 'not_matched', 'not_applicable', 'unavailable'])
  .meta({ id: 'CompanyLookupStatus' });
export type CompanyLookupStatus = z.infer<typeof companyLookupStatusSchema>;

const filingSchema = z
  .object({
    id: z.string(),
    date: calendarDateSchema,
    description: z.string(),
    category: z.string(),
  })
  .meta({ id: 'Filing' });

const filingPageSchema = z
  .object({ filings: z.array(filingSchema), totalCount: countSchema, hasMore: z.boolean() })
  .meta({ id: 'FilingPage' });
export type FilingPage = z.infer<typeof filingPageSchema>;

export const listFilingsOperation = {
  operationId: 'listFilings',
  method: 'get',
  path: '/companies/{companyNumber}/filings',
  summary: "A company's filings in readable words, newest first, 25 a page",
  access: 'public',
  params: z.object({
    companyNumber: z.string().regex(/^[A-Za-z0-9]{1,8}$/, 'Expected 1 to 8 letters or digits'),
  }),
  query: z.object({ page: createPageSchema(1000) }),
  response: filingPageSchema,
  errors: { 503: 'Companies House is unavailable' },
} as const satisfies Operation;
