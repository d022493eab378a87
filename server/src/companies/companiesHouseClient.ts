import { setTimeout } from 'node:timers/promises';
import type { z } from 'zod';
import type { Services } from '../services.ts';
import {
  filingHistoryResponseSchema,
  profileResponseSchema,
  searchResponseSchema,
} from './apiResponses.ts';
import type { CompanyRecord, FilingHistoryResponse, SearchResponse } from './apiResponses.ts';
import { createRateLimitWindow } from './rateLimitWindow.ts';

export const FILINGS_PAGE_SIZE = 25;
const SEARCH_PAGE_SIZE = 100;
const DEFAULT_TIMEOUT_MS = 2000;
const JOB_REQUEST_INTERVAL_MS = 1000;
/** Jobs and filing lists leave this much of the allowance to live status lookups. */
const RESERVED_REQUEST_COUNT = 100;

export type LookupResult<Value> =
  { outcome: 'found'; value: Value } | { outcome: 'not_found' } | { outcome: 'unavailable' };

export interface CompaniesHouseClient {
  hasApiKey: boolean;
  getProfile(companyNumber: string): Promise<LookupResult<CompanyRecord>>;
  /** Without `postcode`, it searches every address. */
  searchCompanies(nameWords: string, postcode?: string): Promise<LookupResult<SearchResponse>>;
  listFilings(
    companyNumber: string,
    startIndex: number,
  ): Promise<LookupResult<FilingHistoryResponse>>;
  /** Resolves when a job may use the allowance, or when `signal` aborts. */
  waitForAllowance(signal?: AbortSignal): Promise<void>;
  /** Resolves after the minimum interval between two requests of jobs. */
  waitForJobInterval(): Promise<void>;
}

interface ClientOptions {
  timeoutMs?: number;
  sleep?: (durationMs: number, signal?: AbortSignal) => Promise<void>;
}

async function sleepUnlessAborted(durationMs: number, signal?: AbortSignal): Promise<void> {
  // The timer rejects only when `signal` aborts.
  await setTimeout(durationMs, undefined, { signal }).catch(() => undefined);
}

/** Throws for every response that is neither a valid body nor the API's own 404. */
async function parseResponse<Value>(
  response: Response,
  schema: z.ZodType<Value>,
): Promise<LookupResult<Value>> {
  const body = await response.text();
  // An HTML 404 comes from a proxy or a wrong base URL, and says nothing about the company.
  if (response.headers.get('Content-Type')?.includes('html')) {
    throw new Error(`Received HTML with status ${response.status}`);
  }
  if (response.status === 404) return { outcome: 'not_found' };
  if (response.status !== 200) throw new Error(`Received status ${response.status}`);
  return { outcome: 'found', value: schema.parse(JSON.parse(body)) };
}

export function createCompaniesHouseClient(
  { config, clock, logger }: Pick<Services, 'config' | 'clock' | 'logger'>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, sleep = sleepUnlessAborted }: ClientOptions = {},
): CompaniesHouseClient {
  const { companiesHouseApiKey: apiKey } = config;
  const baseUrl = config.companiesHouseBaseUrl.replace(/\/$/, '');
  const rateLimitWindow = createRateLimitWindow(clock);

  async function sendRequest<Value>(
    path: string,
    schema: z.ZodType<Value>,
    reservedCount = 0,
  ): Promise<LookupResult<Value>> {
    if (!apiKey || rateLimitWindow.getPauseMs(reservedCount) > 0) return { outcome: 'unavailable' };
    try {
      const response = await fetch(baseUrl + path, {
        headers: {
          Accept: 'application/json',
          Authorization: `Basic ${Buffer.from(`${apiKey}:`).toString('base64')}`,
        },
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      rateLimitWindow.recordResponse(response);
      return await parseResponse(response, schema);
    } catch (error) {
      // The path is not logged, because it reveals whom a user checked.
      logger.warn({ reason: String(error) }, 'Companies House request failed');
      return { outcome: 'unavailable' };
    }
  }

  return {
    hasApiKey: Boolean(apiKey),
    getProfile(companyNumber) {
      const schema = profileResponseSchema.refine(
        (company) => company.companyNumber === companyNumber,
        'company_number differs from the requested number',
      );
      return sendRequest(`/company/${companyNumber}`, schema);
    },
    searchCompanies(nameWords, postcode) {
      const query = new URLSearchParams({
        company_name_includes: nameWords,
        ...(postcode && { location: postcode }),
        size: String(SEARCH_PAGE_SIZE),
      });
      return sendRequest(`/advanced-search/companies?${query}`, searchResponseSchema);
    },
    listFilings(companyNumber, startIndex) {
      const query = `items_per_page=${FILINGS_PAGE_SIZE}&start_index=${startIndex}`;
      const path = `/company/${companyNumber}/filing-history?${query}`;
      return sendRequest(path, filingHistoryResponseSchema, RESERVED_REQUEST_COUNT);
    },
    async waitForAllowance(signal) {
      const pauseMs = rateLimitWindow.getPauseMs(RESERVED_REQUEST_COUNT);
      if (pauseMs > 0) await sleep(pauseMs, signal);
    },
    waitForJobInterval: () => sleep(JOB_REQUEST_INTERVAL_MS),
  };
}

export function warnIfApiKeyIsUnset({
  companiesHouse,
  logger,
}: Pick<Services, 'companiesHouse' | 'logger'>): void {
  if (companiesHouse.hasApiKey) return;
  logger.warn('COMPANIES_HOUSE_API_KEY is unset: live company lookups are unavailable');
}
