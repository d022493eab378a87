import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { NextFunction, Response, Router } from 'express';
import { z } from 'zod';
import { systemClock } from '../src/clock.ts';
import type { Clock } from '../src/clock.ts';
import {
  buildFilingItems,
  buildProfile,
  buildSearchItem,
  matchesSearch,
} from './fakeCompanyResponses.ts';
import type { FakeCompany } from './fakeCompanyResponses.ts';

export type { FakeCompany } from './fakeCompanyResponses.ts';

/** Shorter than the real window, so that a cleared 429 does not pause the client for minutes. */
const RESET_SECONDS = 10;
const REQUEST_ALLOWANCE = 600;

export type CompaniesHouseFault =
  | { kind: 'status'; status: number }
  | { kind: 'delay'; delayMs: number }
  | { kind: 'low_allowance'; remainingCount: number }
  | { kind: 'html'; status: number }
  | { kind: 'hang' | 'malformed_json' };

export interface FakeCompaniesHouse {
  url: string;
  readonly requestCount: number;
  setCompanies(companies: FakeCompany[]): void;
  /** Applies `fault` to every request until it is replaced or set to null. */
  setFault(fault: CompaniesHouseFault | null): void;
  close(): Promise<void>;
}

const searchQuerySchema = z.object({
  company_name_includes: z.string(),
  location: z.string().optional(),
  size: z.coerce.number().default(20),
});
const filingsQuerySchema = z.object({
  start_index: z.coerce.number().default(0),
  items_per_page: z.coerce.number().default(25),
});

function applyFault(fault: CompaniesHouseFault, response: Response, next: NextFunction): void {
  switch (fault.kind) {
    case 'status':
      response.status(fault.status).json({ error: 'Injected fault' });
      break;
    case 'delay':
      setTimeout(next, fault.delayMs).unref();
      break;
    case 'low_allowance':
      response.set('X-Ratelimit-Remain', String(fault.remainingCount));
      next();
      break;
    case 'html':
      response.status(fault.status).send('<!DOCTYPE html><title>Service unavailable</title>');
      break;
    case 'malformed_json':
      response.type('json').send('{"company_name": "');
      break;
    case 'hang':
      break;
  }
}

function createApiRouter(getCompanies: () => FakeCompany[]): Router {
  const findCompany = (companyNumber: string): FakeCompany | undefined =>
    getCompanies().find((company) => company.companyNumber === companyNumber);

  const router = express.Router();
  router.get('/company/:companyNumber', (request, response) => {
    const company = findCompany(request.params.companyNumber);
    if (company) response.json(buildProfile(company));
    else response.status(404).json({ message: 'Resource not found' });
  });
  router.get('/company/:companyNumber/filing-history', (request, response) => {
    const query = filingsQuerySchema.parse(request.query);
    const company = findCompany(request.params.companyNumber);
    const items = company ? buildFilingItems(company) : [];
    const pageItems = items.slice(query.start_index, query.start_index + query.items_per_page);
    response.json({ ...query, total_count: items.length, items: pageItems });
  });
  router.get('/advanced-search/companies', (request, response) => {
    const query = searchQuerySchema.parse(request.query);
    const hits = getCompanies().filter((company) =>
      matchesSearch(company, query.company_name_includes, query.location),
    );
    if (hits.length === 0) response.status(404).end();
    else
      response.json({ hits: hits.length, items: hits.slice(0, query.size).map(buildSearchItem) });
  });
  return router;
}

/** Starts a loopback server that speaks the Companies House API's format and accepts any key. */
export async function startFakeCompaniesHouse({
  companies = [],
  clock = systemClock,
}: { companies?: FakeCompany[]; clock?: Clock } = {}): Promise<FakeCompaniesHouse> {
  const state = { companies, fault: null as CompaniesHouseFault | null, requestCount: 0 };

  const app = express();
  app.use((request, response, next) => {
    state.requestCount += 1;
    response.set({
      'X-Ratelimit-Remain': String(REQUEST_ALLOWANCE - 1),
      'X-Ratelimit-Reset': String(Math.floor(clock.now().getTime() / 1000) + RESET_SECONDS),
    });
    const credentials = request.get('Authorization')?.replace(/^Basic /, '') ?? '';
    const hasApiKey = /^.+:$/.test(Buffer.from(credentials, 'base64').toString());
    if (!hasApiKey) response.status(401).json({ error: 'Invalid Authorization' });
    else if (state.fault) applyFault(state.fault, response, next);
    else next();
  });
  app.use(createApiRouter(() => state.companies));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    get requestCount() {
      return state.requestCount;
    },
    setCompanies(newCompanies) {
      state.companies = newCompanies;
    },
    setFault(fault) {
      state.fault = fault;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
