import { millisecondsInMinute } from 'date-fns/constants';
import type { JobHelpers, TaskList } from 'graphile-worker';
import { z } from 'zod';
import { deliverPushes } from '../alerts/deliverPushes.ts';
import { deleteOldAlerts } from '../alerts/inbox.ts';
import { runRecheck } from '../alerts/recheck.ts';
import { deleteOldChecks } from '../checks/recentChecks.ts';
import { crossCheckCompanies } from '../companies/crossCheckCompanies.ts';
import { fetchEnforcementDetails } from '../enforcement/fetchDetails.ts';
import { deleteOldEvents } from '../events/eventCounts.ts';
import { deleteUnlistedCarriers } from '../ingest/deleteUnlistedCarriers.ts';
import { ingestSource } from '../ingest/ingestSource.ts';
import { sourceIdSchema } from '../ingest/schemas.ts';
import { listConfiguredSources } from '../ingest/sourceSettings.ts';
import type { Services } from '../services.ts';
import { computeStatistics } from '../stats/computeStatistics.ts';
import { enqueueFollowUps, enqueueIngests } from './queues.ts';

// Each limit is under 4 hours, after which graphile-worker gives a locked job to another worker.
const ENFORCEMENT_DETAILS_TIMEOUT_MS = 10 * millisecondsInMinute;
/** The longest that a push waits for company lookups. */
const RECHECK_TIMEOUT_MS = 2 * millisecondsInMinute;
const CROSS_CHECK_TIMEOUT_MS = 55 * millisecondsInMinute;

const ingestPayloadSchema = z.object({ source: sourceIdSchema });

/**
 * Runs resumable work with a signal that aborts after `timeoutMs` or on shutdown. After the timeout
 * a later run resumes it. After a shutdown the job fails, so that it is retried at once.
 */
async function runWithTimeout(
  { abortSignal }: JobHelpers,
  timeoutMs: number,
  run: (options: { signal: AbortSignal }) => Promise<unknown>,
): Promise<{ hasTimedOut: boolean }> {
  // Node 20 can garbage-collect an AbortSignal.timeout() that only AbortSignal.any() refers to.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    await run({ signal: AbortSignal.any([abortSignal, timeout.signal]) });
  } finally {
    clearTimeout(timer);
  }
  abortSignal.throwIfAborted();
  return { hasTimedOut: timeout.signal.aborted };
}

export function createTaskList(services: Services): TaskList {
  const { config, logger } = services;
  return {
    async start_daily_cycle(_payload, helpers) {
      try {
        const sources = listConfiguredSources(config);
        await enqueueIngests(
          helpers,
          sources.filter((source) => source !== 'companies'),
        );
      } finally {
        // Date-based alerts must fire even if SOURCES_FILE is invalid or every ingest fails.
        await enqueueFollowUps(helpers);
      }
    },

    async start_monthly_cycle(_payload, helpers) {
      const sources = listConfiguredSources(config);
      if (sources.includes('companies')) await enqueueIngests(helpers, ['companies']);
    },

    async ingest_source(payload, helpers) {
      const { source } = ingestPayloadSchema.parse(payload);
      const report = await ingestSource(services, { source });
      if (report.outcome === 'rejected') {
        // The same file would be rejected again, so the job is not retried.
        logger.error({ source, reason: report.message }, 'File rejected');
        return;
      }
      const { sourceDate, counts, invalidRowMessages, ignoredValueMessages } = report;
      logger.info({ source, sourceDate, counts }, 'File applied');
      for (const reason of invalidRowMessages) logger.warn({ source, reason }, 'Row skipped');
      for (const reason of ignoredValueMessages) logger.warn({ source, reason }, 'Value ignored');
      // A retry can succeed after the cycle's own follow-ups have run.
      await enqueueFollowUps(helpers);
    },

    async fetch_enforcement_details(_payload, helpers) {
      await runWithTimeout(helpers, ENFORCEMENT_DETAILS_TIMEOUT_MS, (options) =>
        fetchEnforcementDetails(services, options),
      );
    },

    compute_statistics: () => computeStatistics(services),

    async run_recheck(_payload, helpers) {
      const { hasTimedOut } = await runWithTimeout(helpers, RECHECK_TIMEOUT_MS, async (options) => {
        logger.info(await runRecheck(services, options), 'Re-check finished');
      });
      // Another run makes the remaining lookups and sends the alerts that they raise.
      if (hasTimedOut) await enqueueFollowUps(helpers, ['run_recheck']);
    },

    async deliver_pushes() {
      const { failedPushCount } = await deliverPushes(services);
      if (failedPushCount > 0) {
        throw new Error(`Push delivery failed for ${failedPushCount} devices`);
      }
    },

    async delete_expired_data() {
      await deleteOldChecks(services);
      await deleteOldAlerts(services);
      await deleteOldEvents(services);
      await deleteUnlistedCarriers(services);
    },

    async cross_check_companies(_payload, helpers) {
      await runWithTimeout(helpers, CROSS_CHECK_TIMEOUT_MS, (options) =>
        crossCheckCompanies(services, options),
      );
    },
  };
}
