import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { warnIfApiKeyIsUnset } from './companies/companiesHouseClient.ts';
import { startHttpServer } from './httpServer.ts';
import { waitForShutdownSignal } from './shutdownSignal.ts';

await runCommand(async (services) => {
  const { config, logger } = services;
  const shutdownSignal = waitForShutdownSignal();
  warnIfApiKeyIsUnset(services);
  const server = await startHttpServer(createApp(services), config);
  logger.info({ host: config.host, port: server.port }, 'API listening');

  logger.info({ signal: await shutdownSignal }, 'Draining requests');
  await server.close();
});
