import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../server/dev/databases.ts';
import { startServerProcess } from './serverProcess.ts';
import { exportWebBuild } from './webBuild.ts';

export interface Environment {
  apiUrl: string;
  databaseUrl: string;
  buildDirectory: string;
}

interface RunningEnvironment {
  environment: Environment;
  stop(): Promise<void>;
}

/** Starts the dev server on a new seeded database and builds the app. `stop` removes both. */
export async function startEnvironment(): Promise<RunningEnvironment> {
  const databaseName = `kerbcheck_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'kerbcheck-web-'));

  const [server, build] = await Promise.allSettled([
    startServerProcess(databaseUrl),
    exportWebBuild(buildDirectory),
  ]);
  const stop = async (): Promise<void> => {
    if (server.status === 'fulfilled') await server.value.stop();
    await rm(buildDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  };

  try {
    if (server.status === 'rejected') throw server.reason;
    if (build.status === 'rejected') throw build.reason;
  } catch (error) {
    await stop();
    throw error;
  }
  return { environment: { apiUrl: server.value.apiUrl, databaseUrl, buildDirectory }, stop };
}
