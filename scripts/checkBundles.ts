import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const CACHE_DIRECTORY = path.resolve('node_modules/.cache/kerbcheck-bundles');
const DEV_SOURCE = /^\/?(dev|e2e|test|server)\//;
const ENTRY_SOURCE = /^\/?src\/App\.tsx$/;

/** Throws if the platform's production bundle holds a file that exists only for development. */
function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`No source map in ${bundleDirectory}`);
  const mapPath = path.join(bundleDirectory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`No source of ${mapName} matches ${ENTRY_SOURCE}: the path format has changed`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kerbcheck-export-'));
try {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        // Metro's cache is in TMPDIR and holds the inlined URL, which a release must not reuse.
        TMPDIR: CACHE_DIRECTORY,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
