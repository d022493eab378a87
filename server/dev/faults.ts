import type { RequestHandler } from 'express';
import { z } from 'zod';
import { ProblemError } from '../src/http/problems.ts';
import type { CompaniesHouseFault } from './fakeCompaniesHouse.ts';

/** Between the app's slow notice at 2 seconds and its timeout at 8. */
const SLOW_API_DELAY_MS = 4000;
/** Just under the server's 2-second timeout for Companies House. */
const SLOW_COMPANIES_HOUSE_DELAY_MS = 1500;

const faultSchema = z.enum(['none', 'error', 'slow', 'timeout']);
type Fault = z.infer<typeof faultSchema>;

export const faultsSchema = z.object({ api: faultSchema, companiesHouse: faultSchema });
export type Faults = z.infer<typeof faultsSchema>;

export const COMPANIES_HOUSE_FAULTS: Record<Fault, CompaniesHouseFault | null> = {
  none: null,
  error: { kind: 'status', status: 500 },
  slow: { kind: 'delay', delayMs: SLOW_COMPANIES_HOUSE_DELAY_MS },
  timeout: { kind: 'hang' },
};

export const API_FAULT_HANDLERS: Record<Fault, RequestHandler> = {
  none: (_request, _response, next) => next(),
  error: (_request, _response, next) => next(new ProblemError(500, 'Injected fault')),
  slow: (_request, _response, next) => setTimeout(next, SLOW_API_DELAY_MS),
  // The request stays open until the client gives up.
  timeout: () => undefined,
};
