import pg from 'pg';
import type { Queryable } from '../../src/database/pool.ts';

/** What the installs have stored, which a refresh of the fixtures keeps. */
const RETAINED_TABLES = [
  'migrations',
  'devices',
  'watchlist_entries',
  'alerts',
  'alert_keys',
  'event_counts',
];

interface SeedState {
  hasOtherData: boolean;
  /** Null if no seed has run to its end. */
  seedDate: string | null;
}

/** The state is in a schema of its own, which production does not have. */
export async function findSeedState(database: Queryable): Promise<SeedState> {
  await database.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.fixture_files (checksum text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.completed_seeds (date date NOT NULL)`);
  const otherRuns = await database.query(
    `SELECT FROM ingest_runs
     WHERE outcome = 'applied' AND checksum NOT IN (SELECT checksum FROM dev.fixture_files)`,
  );
  const seeds = await database.query<{ date: string }>('SELECT date FROM dev.completed_seeds');
  return { hasOtherData: Boolean(otherRuns.rowCount), seedDate: seeds.rows[0]?.date ?? null };
}

export async function deleteFixtures(database: Queryable): Promise<void> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    [RETAINED_TABLES],
  );
  const tables = rows.map(({ name }) => pg.escapeIdentifier(name)).join(', ');
  await database.query(`TRUNCATE ${tables}, dev.fixture_files, dev.completed_seeds`);
}

/** Call it before the ingest, so that an interrupted seed is not mistaken for other data. */
export async function recordFixtureFile(database: Queryable, checksum: string): Promise<void> {
  await database.query('INSERT INTO dev.fixture_files VALUES ($1)', [checksum]);
}

export async function recordCompletedSeed(database: Queryable, date: string): Promise<void> {
  await database.query('INSERT INTO dev.completed_seeds VALUES ($1)', [date]);
}
