import { reportFailure } from '../src/cli/reportFailure.ts';
import { loadEnvironmentFile } from '../src/config.ts';
import { waitForShutdownSignal } from '../src/shutdownSignal.ts';
import { startDevServer } from './devServer.ts';
import type { SeedOutcome } from './seed/seedDatabase.ts';

const SEED_MESSAGES: Record<SeedOutcome, string> = {
  seeded: 'fixtures loaded',
  up_to_date: 'fixtures up to date',
  has_other_data: 'fixtures not refreshed, because other register data is loaded',
};

try {
  loadEnvironmentFile();
  const server = await startDevServer({ environment: process.env });
  const shutdownSignal = waitForShutdownSignal();
  console.log(`API ready at ${server.url} (${SEED_MESSAGES[server.seedOutcome]})`);

  await shutdownSignal;
  await server.close();
} catch (error) {
  reportFailure(error);
}
