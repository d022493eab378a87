import pg from 'pg';
import type { Logger } from 'pino';

export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5000;
/** A new connection plans every prepared statement again, which takes longer than a search. */
const IDLE_TIMEOUT_MS = 180_000;

// By default pg converts DATE to local midnight, which is the previous day in UTC in summer.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // JIT compilation takes longer than any of our queries saves by it.
    options: '-c jit=off',
  });
  // Without these listeners a dropped connection ends the process. The pool replaces it.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Commits if `run` resolves and rolls back if it rejects. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  run: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, even when it is broken or in the middle of a COPY.
    client.release(true);
    throw error;
  }
}
