import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/databases.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createServices } from '../../src/services.ts';

export const TODAY = '2027-01-11';
const NOW = `${TODAY}T09:00:00Z`;

interface TestServerOptions {
  environment?: Record<string, string>;
  standIns?: Parameters<typeof createServices>[1];
  /** Keeps the rows between tests, for a file that loads its data once and only reads it. */
  keepsData?: boolean;
}

/**
 * Builds the real services and app on a new database, which is dropped after the test file.
 * Call it at the top level of the file. Each test starts at `NOW` with empty tables.
 */
export async function createTestServer({
  environment,
  standIns,
  keepsData,
}: TestServerOptions = {}) {
  const databaseName = `kerbcheck_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  let now = new Date(NOW);
  const setTime = (instant: string) => {
    now = new Date(instant);
  };
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'silent',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...environment,
  });
  const services = createServices(config, { clock: { now: () => now }, ...standIns });

  beforeEach(async () => {
    setTime(NOW);
    if (keepsData) return;
    const { rows } = await services.pool.query(
      `SELECT string_agg('DELETE FROM ' || tablename, '; ') AS statements FROM pg_tables
       WHERE schemaname = 'public' AND tablename <> 'migrations'`,
    );
    // TRUNCATE recreates the files of every table and index, which is slower for so few rows.
    await services.pool.query(rows[0].statements);
  });
  afterAll(async () => {
    await services.pool.end();
    await dropDatabase(databaseUrl);
  });

  return { services, pool: services.pool, api: supertest(createApp(services)), setTime };
}
