import { z } from 'zod';
import { carrierIdSchema, carrierSchema } from '../carriers/schemas.ts';
import type { Operation } from '../http/operation.ts';

export const recordCheckOperation = {
  operationId: 'recordCheck',
  method: 'post',
  path: '/checks',
  summary: 'Record that a carrier was checked: its id and the time, nothing else',
  access: 'public',
  body: z.object({ carrierId: carrierIdSchema }),
  errors: { 404: 'No register lists this carrier' },
} as const satisfies Operation;

export const listRecentOperation = {
  operationId: 'listRecent',
  method: 'get',
  path: '/recent',
  summary: 'The 10 latest distinct carriers checked in the last 24 hours',
  access: 'public',
  response: z.object({ carriers: z.array(carrierSchema) }).meta({ id: 'RecentList' }),
} as const satisfies Operation;
