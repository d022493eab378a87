import { z } from 'zod';
import { calendarDateSchema } from '../http/schemas.ts';

export const NATIONS = ['ENG', 'SCO', 'WAL', 'NI'] as const;
export const nationSchema = z.enum(NATIONS).meta({ id: 'Nation' });
export type Nation = z.infer<typeof nationSchema>;

export const SOURCE_IDS = [...NATIONS, 'enforcement', 'companies'] as const;
export const sourceIdSchema = z.enum(SOURCE_IDS).meta({ id: 'SourceId' });
export type SourceId = z.infer<typeof sourceIdSchema>;

const sourceDateKindSchema = z.enum(['published', 'loaded']).meta({
  id: 'SourceDateKind',
  description: '`loaded` is the date on which the file was first loaded, not its publication date.',
});

export const sourceDateSchema = z
  .object({ date: calendarDateSchema, kind: sourceDateKindSchema })
  .meta({ id: 'SourceDate' });
export type SourceDate = z.infer<typeof sourceDateSchema>;

export const registerDatesSchema = z.object({
  sourceDates: z
    .partialRecord(nationSchema, calendarDateSchema)
    .describe('A nation that is absent was not searched.'),
  sourceDateKinds: z.partialRecord(nationSchema, sourceDateKindSchema),
});
export type RegisterDates = z.infer<typeof registerDatesSchema>;
