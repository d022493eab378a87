import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const READY_MESSAGE = /^API ready at (\S+)/;

interface ServerProcess {
  apiUrl: string;
  stop(): Promise<void>;
}

/** Starts the server's dev entry on a free loopback port, and resolves once it is seeded. */
export function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000',
    },
  });
  const exit = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill('SIGTERM');
    await exit;
  };

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const apiUrl = READY_MESSAGE.exec(line)?.[1];
      if (apiUrl) resolve({ apiUrl, stop });
    });
    exit.then(([code]) => reject(new Error(`The dev server exited with code ${code}`)), reject);
  });
}
