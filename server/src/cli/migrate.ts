import { migrateDatabase } from '../database/migrate.ts';
import { migrateJobQueue } from '../jobs/runner.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (services) => {
  const names = await migrateDatabase(services.config.databaseUrl);
  await migrateJobQueue(services);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The schema is up to date');
});
