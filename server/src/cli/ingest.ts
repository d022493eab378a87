import { runIngestCommand } from '../ingest/ingestCommand.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (services) => {
  // npm runs a script in the package's directory and records the caller's in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const args = process.argv.slice(2);
  process.exitCode = await runIngestCommand(services, args, workingDirectory, console);
});
