import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from './pool.ts';

/** Runs `run` in a transaction, after any other that holds `lockName` in any process has ended. */
export function runExclusively<Result>(
  pool: Pool,
  lockName: string,
  run: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
    return run(client);
  });
}
