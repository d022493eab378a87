import { z } from 'zod';
import { allowNull, calendarDateSchema, countSchema } from '../http/schemas.ts';

export const enforcementTypeSchema = z
  .enum(['court_case', 'caution', 'notice', 'unknown'])
  .meta({ id: 'EnforcementType' });
export type EnforcementType = z.infer<typeof enforcementTypeSchema>;

const matchBasisSchema = z.enum(['company_number', 'name_and_postcode', 'name_only']).meta({
  id: 'MatchBasis',
  description: '`name_only` is a possible match at another address, not a link to the carrier.',
});
export type MatchBasis = z.infer<typeof matchBasisSchema>;

export const enforcementSummarySchema = z
  .object({ type: enforcementTypeSchema, date: calendarDateSchema })
  .meta({ id: 'EnforcementSummary' });

export const enforcementActionSchema = z
  .object({
    id: z.string(),
    carrierId: z.string().nullable().describe('Null unless the action is linked to a carrier.'),
    matchBasis: allowNull(matchBasisSchema),
    offenderName: z.string(),
    address: z.string().nullable(),
    type: enforcementTypeSchema,
    date: calendarDateSchema,
    offence: z.string().describe('One offence a line. Empty if the source publishes none.'),
    legislation: z.string().describe('One provision a line. Empty if the source publishes none.'),
    fineGbpPence: countSchema.nullable().describe('The total. Null if it is not published.'),
    agencyFunction: z.string().nullable().describe('The area of regulation, such as "Waste".'),
  })
  .meta({ id: 'EnforcementAction' });
export type EnforcementAction = z.infer<typeof enforcementActionSchema>;

export const enforcementLookupStatusSchema = z
  .enum(['searched', 'not_loaded', 'not_applicable'])
  .meta({
    id: 'EnforcementLookupStatus',
    description: '`not_applicable`: the holder may be a person, and people are never matched.',
  });
