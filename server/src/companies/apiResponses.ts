import { z } from 'zod';
import { calendarDateSchema, countSchema, textSchema } from '../http/schemas.ts';
import { cleanCell } from '../tables/table.ts';
import { companyStateSchema } from './schemas.ts';
import type { CompanyStatus } from './schemas.ts';

export type CompanyRecord = Omit<CompanyStatus, 'nameDiffers' | 'overdueFilings' | 'fetchedAt'>;

/** Names can hold double spaces. */
const nameSchema = z.string().transform(cleanCell);
const overdueSchema = z.object({ overdue: z.boolean().nullish() });

/** `status`, `has_been_liquidated` and `date_of_cessation` contradict real records: never add them. */
export const profileResponseSchema = z
  .object({
    company_number: z.string(),
    company_name: nameSchema,
    company_status: textSchema.nullish(),
    company_status_detail: z.string().nullish(),
    date_of_creation: calendarDateSchema.nullable().catch(null),
    previous_company_names: z.array(z.object({ name: nameSchema })).nullish(),
    accounts: overdueSchema.extend({ next_accounts: overdueSchema.nullish() }).nullish(),
    confirmation_statement: overdueSchema.nullish(),
  })
  .transform((profile): CompanyRecord => {
    const status = companyStateSchema.catch('other').parse(profile.company_status);
    const { accounts } = profile;
    return {
      companyNumber: profile.company_number,
      name: profile.company_name,
      previousNames: profile.previous_company_names?.map(({ name }) => name) ?? [],
      status,
      rawStatus: profile.company_status ?? null,
      accountsOverdue: accounts?.next_accounts?.overdue ?? accounts?.overdue ?? false,
      confirmationStatementOverdue: profile.confirmation_statement?.overdue ?? false,
      strikeOffProposed:
        status !== 'dissolved' && profile.company_status_detail === 'active-proposal-to-strike-off',
      incorporationDate: profile.date_of_creation,
    };
  });

export const searchResponseSchema = z.object({
  hits: countSchema,
  items: z.array(
    z.object({
      company_number: z.string(),
      company_name: z.string(),
      company_status: z.string().nullish(),
      registered_office_address: z.object({ postal_code: z.string().nullish() }).nullish(),
    }),
  ),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

const filingItemSchema = z.object({
  transaction_id: z.string().optional(),
  date: calendarDateSchema,
  category: z.string().default('other'),
  description: z.string().optional(),
  description_values: z.record(z.string(), z.unknown()).default({}),
});
export type FilingItem = z.infer<typeof filingItemSchema>;

export const filingHistoryResponseSchema = z.object({
  total_count: countSchema,
  items: z.array(filingItemSchema),
});
export type FilingHistoryResponse = z.infer<typeof filingHistoryResponseSchema>;
