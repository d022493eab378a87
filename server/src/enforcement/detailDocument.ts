import { z } from 'zod';
import { buildLegalNameKey } from '../text/names.ts';
import { extractPostcode } from './actionFields.ts';

const trimmedTextSchema = z.string().transform((text) => text.replace(/[\s\0]+/g, ' ').trim());

const offenceSchema = z.object({
  actionType: z.object({ '@id': z.string() }).optional(),
  description: trimmedTextSchema.optional(),
  legislationTitle: trimmedTextSchema.optional(),
  legislationSection: trimmedTextSchema.optional(),
});
export type DetailOffence = z.infer<typeof offenceSchema>;

const actionSchema = z.object({
  actionDate: z.string(),
  offender: z.object({
    name: z.string(),
    hasAddress: z.object({ address: z.string().optional() }).optional(),
  }),
  offence: z.union([z.array(offenceSchema), offenceSchema.transform((offence) => [offence])]),
});

const documentSchema = z.object({ items: z.tuple([actionSchema]) });

export interface ActionIdentity {
  offenderName: string;
  date: string;
  postcode: string | null;
}

/**
 * Returns the offences in the Agency's JSON `document`, or null unless it describes `action`.
 * The number that addressed it may have been reassigned to another action since the file was made.
 */
export function parseDetailDocument(
  document: unknown,
  action: ActionIdentity,
): DetailOffence[] | null {
  const item = documentSchema.safeParse(document).data?.items[0];
  if (!item) return null;
  const postcode = extractPostcode(item.offender.hasAddress?.address ?? '');
  const isSameAction =
    item.actionDate === action.date &&
    buildLegalNameKey(item.offender.name) === buildLegalNameKey(action.offenderName) &&
    (postcode === null || action.postcode === null || postcode === action.postcode);
  return isSameAction ? item.offence : null;
}
