import { Logger, run, runMigrations } from 'graphile-worker';
import type { Runner, SharedOptions } from 'graphile-worker';
import type { Services } from '../services.ts';
import { SCHEDULE } from './schedule.ts';
import { createTaskList } from './tasks.ts';

/** One job for each queue, and one for the statistics. */
const CONCURRENT_JOB_COUNT = 3;
const POLL_INTERVAL_MS = 2000;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

function buildSharedOptions({ pool, logger }: Services): SharedOptions {
  return {
    pgPool: pool,
    logger: new Logger(({ taskIdentifier, jobId }) => (level, message) => {
      logger[PINO_LEVELS[level]]({ task: taskIdentifier, jobId }, message);
    }),
  };
}

export function migrateJobQueue(services: Services): Promise<void> {
  return runMigrations(buildSharedOptions(services));
}

/** Runs the schedule and its jobs until `stop`, which waits for the jobs in progress. */
export function startWorker(
  services: Services,
  pollIntervalMs = POLL_INTERVAL_MS,
): Promise<Runner> {
  return run({
    ...buildSharedOptions(services),
    taskList: createTaskList(services),
    parsedCronItems: SCHEDULE,
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: pollIntervalMs,
    noHandleSignals: true,
  });
}
