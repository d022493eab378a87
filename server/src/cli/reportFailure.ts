import pg from 'pg';
import { isDatabaseUnavailable } from '../database/errors.ts';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

function describeError(error: unknown): string {
  // Node reports a host name with several addresses as an AggregateError without a message.
  if (error instanceof AggregateError && !error.message) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

function getRemedy(error: unknown): string | undefined {
  if (isDatabaseUnavailable(error)) {
    return 'Check that PostgreSQL is running and that DATABASE_URL addresses it.';
  }
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
    return 'Run "npm run migrate" to create the schema.';
  }
  return undefined;
}

/** Prints `error` for an operator and makes the process exit with code 1. */
export function reportFailure(error: unknown): void {
  console.error([describeError(error), getRemedy(error)].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
