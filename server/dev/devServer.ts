import { pino } from 'pino';
import pinoPretty from 'pino-pretty';
import { getToday, systemClock } from '../src/clock.ts';
import type { Clock } from '../src/clock.ts';
import { parseConfig } from '../src/config.ts';
import type { Config } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { startHttpServer } from '../src/httpServer.ts';
import { createServices } from '../src/services.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.ts';
import { createDevApp } from './devApp.ts';
import { createFakeEntitlementVerifier } from './entitlementVerifier.fake.ts';
import { startFakeCompaniesHouse } from './fakeCompaniesHouse.ts';
import { listFakeCompanies } from './fixtures/companies.ts';
import { generateFixtures } from './fixtures/generateFixtures.ts';
import { createFakePushSender } from './pushSender.fake.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import type { SeedOutcome } from './seed/seedDatabase.ts';

interface DevServer {
  url: string;
  seedOutcome: SeedOutcome;
  close(): Promise<void>;
}

const ALL_INTERFACES = '0.0.0.0';

function parseDevConfig(environment: NodeJS.ProcessEnv): Config {
  return {
    ...parseConfig({
      ...environment,
      DATABASE_URL: environment.DATABASE_URL || getDevDatabaseUrl(),
      HOST: environment.HOST || ALL_INTERFACES,
      // A line for each request would scroll Expo's QR code out of the shared terminal.
      LOG_LEVEL: environment.LOG_LEVEL || 'warn',
    }),
    companiesHouseApiKey: 'dev-key',
    companyStatusMaxAgeMs: 0,
    sourcesFile: undefined,
  };
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${host} as "${username}": ${message || code}\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE ' +
        'with a user that may create databases.',
    );
  }
  await migrateDatabase(databaseUrl);
}

/** Creates, migrates and seeds the database, then serves the API with its stand-ins. */
export async function startDevServer({
  environment,
  clock = systemClock,
}: {
  environment: NodeJS.ProcessEnv;
  clock?: Clock;
}): Promise<DevServer> {
  const config = parseDevConfig(environment);
  await prepareDatabase(config.databaseUrl);

  const today = getToday(clock);
  const fixtures = generateFixtures(today);
  const companies = listFakeCompanies(fixtures.firms, today);
  const companiesHouse = await startFakeCompaniesHouse({ companies, clock });
  const logStream = pinoPretty({ ignore: 'pid,hostname', singleLine: true, sync: true });
  const logger = pino({ level: config.logLevel }, logStream);
  const pushSender = createFakePushSender(logger.child({}, { level: 'info' }));
  const services = createServices(
    { ...config, companiesHouseBaseUrl: companiesHouse.url },
    { clock, logger, pushSender, entitlementVerifier: createFakeEntitlementVerifier(clock) },
  );
  const closeServices = async (): Promise<void> => {
    await companiesHouse.close();
    await services.pool.end();
  };

  try {
    const seedOutcome = await seedDatabase(services, fixtures);
    const server = await startHttpServer(
      createDevApp(services, companiesHouse, pushSender),
      config,
    );
    return {
      url: `http://${config.host === ALL_INTERFACES ? 'localhost' : config.host}:${server.port}`,
      seedOutcome,
      close: () => server.close().then(closeServices),
    };
  } catch (error) {
    await closeServices();
    throw error;
  }
}
