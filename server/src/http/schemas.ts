import { z } from 'zod';

export const calendarDateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();

/** PostgreSQL cannot store U+0000, so every free-text parameter rejects it. */
export const textSchema = z.string().refine((text) => !text.includes('\0'), {
  error: 'Invalid string: must not contain NUL characters',
});

export function createPageSchema(maxPage: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce.number().int().min(1).max(maxPage).default(1);
}

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });

/** Use for a schema with an id: `.nullable()` would inline it in `openapi.json`. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
