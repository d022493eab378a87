import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const HOUR_MS = 3_600_000;
const ENVIRONMENT_FILE = fileURLToPath(new URL('../.env', import.meta.url));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  COMPANIES_HOUSE_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://api.company-information.service.gov.uk'),
  COMPANIES_HOUSE_API_KEY: z.string().optional(),
  SOURCES_FILE: z.string().optional(),
});

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  rateLimitPerMinute: number;
  trustedProxyCount: number;
  companiesHouseBaseUrl: string;
  companiesHouseApiKey: string | undefined;
  /** The age up to which Result accepts a stored company status. */
  companyStatusMaxAgeMs: number;
  /** A JSON file that overrides the sources' URLs, column aliases and value mappings. */
  sourcesFile: string | undefined;
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    companiesHouseBaseUrl: variables.COMPANIES_HOUSE_BASE_URL,
    companiesHouseApiKey: variables.COMPANIES_HOUSE_API_KEY,
    companyStatusMaxAgeMs: HOUR_MS,
    sourcesFile: variables.SOURCES_FILE,
  };
}

/** Adds the variables of server/.env, if it exists. A variable that is already set takes precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}
