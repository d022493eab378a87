import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs an entry file with only the given variables, and kills it when the test ends. */
export function startEntry(
  entryPath: string,
  environment: Record<string, string>,
  args: string[] = [],
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: SERVER_DIRECTORY,
    // An empty variable counts as unset, and takes precedence over a developer's .env file.
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      COMPANIES_HOUSE_API_KEY: '',
      SOURCES_FILE: '',
      ...environment,
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  const waitForOutput = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(output), { timeout: 45_000 });
  return { child, exit, waitForOutput };
}
