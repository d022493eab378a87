import type { Pool } from 'pg';
import { pino } from 'pino';
import type { Logger } from 'pino';
import type { PushSender } from './alerts/pushSender.ts';
import { systemClock } from './clock.ts';
import type { Clock } from './clock.ts';
import { createCompaniesHouseClient } from './companies/companiesHouseClient.ts';
import type { CompaniesHouseClient } from './companies/companiesHouseClient.ts';
import type { Config } from './config.ts';
import { createPool } from './database/pool.ts';
import { rejectingVerifier } from './devices/entitlementVerifier.ts';
import type { EntitlementVerifier } from './devices/entitlementVerifier.ts';

export interface Services {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  companiesHouse: CompaniesHouseClient;
  entitlementVerifier: EntitlementVerifier;
  /** Null while no push vendor is connected: the app then raises local notifications. */
  pushSender: PushSender | null;
}

type ReplaceableServices = Pick<
  Services,
  'clock' | 'logger' | 'entitlementVerifier' | 'pushSender'
>;

export function createServices(
  config: Config,
  {
    clock = systemClock,
    logger = pino({ level: config.logLevel }),
    entitlementVerifier = rejectingVerifier,
    pushSender = null,
  }: Partial<ReplaceableServices> = {},
): Services {
  return {
    config,
    clock,
    logger,
    pool: createPool(config.databaseUrl, logger),
    companiesHouse: createCompaniesHouseClient({ config, clock, logger }),
    entitlementVerifier,
    pushSender,
  };
}
