import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kerbcheck_dev';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of the database `databaseName` on the server that `databaseUrl` addresses. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryServer(databaseUrl: string, sql: string): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount) return;
  const identifier = pg.escapeIdentifier(name);
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  // Dev and test data can be generated again, so a commit need not wait for the disk.
  await queryServer(databaseUrl, `ALTER DATABASE ${identifier} SET synchronous_commit = off`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
