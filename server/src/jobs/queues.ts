import type { JobHelpers } from 'graphile-worker';
import type { SourceId } from '../ingest/schemas.ts';

// Across all workers, a queue runs one job at a time, in order of due time. A failed job becomes
// due again after its backoff, so it does not block the jobs behind it.
export const INGEST_QUEUE = 'ingest';
export const CROSS_CHECK_QUEUE = 'cross_check';

/** The backoff is e^attempt seconds, so the last attempt is about 3.5 hours after the first. */
export const MAX_ATTEMPT_COUNT = 10;

const FOLLOW_UP_TASKS = [
  'fetch_enforcement_details',
  'compute_statistics',
  'run_recheck',
  'deliver_pushes',
  'delete_expired_data',
];

const INGEST_JOB_OPTIONS = { queueName: INGEST_QUEUE, maxAttempts: MAX_ATTEMPT_COUNT };

export async function enqueueIngests({ addJob }: JobHelpers, sources: SourceId[]): Promise<void> {
  for (const source of sources) {
    await addJob(
      'ingest_source',
      { source },
      { ...INGEST_JOB_OPTIONS, jobKey: `ingest_${source}` },
    );
  }
}

/** A follow-up that is already waiting is not repeated: its key moves it to the end of the queue. */
export async function enqueueFollowUps(
  { addJob }: JobHelpers,
  tasks = FOLLOW_UP_TASKS,
): Promise<void> {
  for (const task of tasks) {
    await addJob(task, {}, { ...INGEST_JOB_OPTIONS, jobKey: task });
  }
}
