import { z } from 'zod';
import { businessTypeSchema, carrierSchema } from '../carriers/schemas.ts';
import { enforcementActionSchema } from '../enforcement/schemas.ts';
import type { Operation } from '../http/operation.ts';
import { allowNull, calendarDateSchema, countSchema } from '../http/schemas.ts';
import { nationSchema, sourceDateSchema } from '../ingest/schemas.ts';

const optionalCountSchema = countSchema.nullable().describe('Null means no data, never zero.');

const dailyCountsSchema = z
  .object({
    date: calendarDateSchema,
    newCount: optionalCountSchema,
    lapsedCount: optionalCountSchema,
    newCountNations: z.array(nationSchema).describe('The nations that newCount covers.'),
    lapsedCountNations: z.array(nationSchema).describe('The nations that lapsedCount covers.'),
  })
  .meta({ id: 'DailyCounts' });
export type DailyCounts = z.infer<typeof dailyCountsSchema>;

const nationSummarySchema = z
  .object({
    nation: nationSchema,
    date: calendarDateSchema.nullable().describe('The day that the figures were computed for.'),
    sourceDate: allowNull(sourceDateSchema),
    registrationCount: optionalCountSchema.describe('Registrations in force.'),
    renewalsDueCount: optionalCountSchema.describe('Registrations that expire within 30 days.'),
  })
  .meta({ id: 'NationSummary' });
export type NationSummary = z.infer<typeof nationSummarySchema>;

const statsOverviewSchema = z
  .object({
    today: dailyCountsSchema,
    days: z.array(dailyCountsSchema).describe('30 days, oldest first, ending today.'),
    renewalsDueCount: optionalCountSchema,
    nations: z.array(nationSummarySchema).describe('All four nations.'),
    latestEnforcement: z.array(enforcementActionSchema).describe('At most 20; organisations only.'),
    enforcementSourceDate: allowNull(sourceDateSchema),
  })
  .meta({ id: 'StatsOverview' });
export type StatsOverview = z.infer<typeof statsOverviewSchema>;

const nationStatsSchema = z
  .object({
    ...nationSummarySchema.shape,
    upcomingExpiries: z.array(carrierSchema).nullable().describe('The next 10 to expire.'),
    expiriesByMonth: z
      .record(z.string(), countSchema)
      .nullable()
      .describe('12 months from this one, keyed YYYY-MM. Null means no data.'),
    byType: z.partialRecord(businessTypeSchema, countSchema).nullable(),
    byRegion: z
      .record(z.string(), countSchema)
      .nullable()
      .describe('Keyed by region name; approximate, from the postcode. Null means no data.'),
  })
  .meta({ id: 'NationStats' });
export type NationStats = z.infer<typeof nationStatsSchema>;

export const getStatsOverviewOperation = {
  operationId: 'getStatsOverview',
  method: 'get',
  path: '/stats/overview',
  summary: 'Statistics across all loaded registers',
  access: 'pro',
  response: statsOverviewSchema,
} as const satisfies Operation;

export const getNationStatsOperation = {
  operationId: 'getNationStats',
  method: 'get',
  path: '/stats/nations/{nation}',
  summary: "Statistics of one nation's register",
  access: 'pro',
  params: z.object({ nation: nationSchema }),
  response: nationStatsSchema,
} as const satisfies Operation;
