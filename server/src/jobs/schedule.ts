import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { parseCronItems } from 'graphile-worker';
import { CROSS_CHECK_QUEUE, INGEST_QUEUE, MAX_ATTEMPT_COUNT } from './queues.ts';

/**
 * Cron patterns are in UTC. A worker that starts within `backfillPeriod` of a missed time catches
 * it up, and `jobKey` merges several missed times into one job.
 */
export const SCHEDULE = parseCronItems([
  {
    task: 'start_daily_cycle',
    match: '0 5 * * *',
    options: {
      jobKey: 'start_daily_cycle',
      queueName: INGEST_QUEUE,
      maxAttempts: MAX_ATTEMPT_COUNT,
      backfillPeriod: millisecondsInDay,
    },
  },
  {
    // London midnight is 23:00 UTC in summer and 00:00 in winter. The other run changes nothing.
    task: 'compute_statistics',
    match: '0 0,23 * * *',
    options: {
      jobKey: 'compute_midnight_statistics',
      maxAttempts: MAX_ATTEMPT_COUNT,
      backfillPeriod: millisecondsInDay,
    },
  },
  {
    // Companies House publishes the file in the first days of the month.
    task: 'start_monthly_cycle',
    match: '0 2 8 * *',
    options: {
      jobKey: 'start_monthly_cycle',
      queueName: INGEST_QUEUE,
      maxAttempts: MAX_ATTEMPT_COUNT,
      backfillPeriod: 31 * millisecondsInDay,
    },
  },
  {
    task: 'cross_check_companies',
    match: '30 * * * *',
    options: {
      jobKey: 'cross_check_companies',
      queueName: CROSS_CHECK_QUEUE,
      maxAttempts: MAX_ATTEMPT_COUNT,
      backfillPeriod: millisecondsInHour,
    },
  },
]);
