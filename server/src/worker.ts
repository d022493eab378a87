import { runCommand } from './cli/runCommand.ts';
import { warnIfApiKeyIsUnset } from './companies/companiesHouseClient.ts';
import { listConfiguredSources } from './ingest/sourceSettings.ts';
import { startWorker } from './jobs/runner.ts';
import { waitForShutdownSignal } from './shutdownSignal.ts';

await runCommand(async (services) => {
  const shutdownSignal = waitForShutdownSignal();
  const sources = listConfiguredSources(services.config);
  warnIfApiKeyIsUnset(services);
  const runner = await startWorker(services);
  services.logger.info({ sources }, 'Worker started');

  const signal = await Promise.race([shutdownSignal, runner.promise]);
  if (!signal) throw new Error('The job runner stopped unexpectedly: see the log for the cause');
  services.logger.info({ signal }, 'Draining jobs');
  await runner.stop();
});
