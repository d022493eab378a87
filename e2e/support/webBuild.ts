import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/kerbcheck-e2e');

/**
 * The API host that the build calls. Metro caches a module with the inlined value of
 * EXPO_PUBLIC_API_URL, so the value is constant and Chromium maps it to the server's port.
 */
export const BUILD_API_HOST = 'api.kerbcheck.localhost';

/** Builds the app's dev entry for the web, without network access. */
export async function exportWebBuild(outputDirectory: string): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await promisify(execFile)(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory, 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: `http://${BUILD_API_HOST}`,
        // Metro's cache is in TMPDIR. The default one can hold a build for another API URL.
        TMPDIR: CACHE_DIRECTORY,
      },
    },
  );
}
