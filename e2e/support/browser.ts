import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import type { Browser, Page, Route, ViewportSize } from 'playwright-core';
import which from 'which';
import type { Environment } from './environment.ts';
import { BUILD_API_HOST } from './webBuild.ts';

const APP_URL = 'http://app.kerbcheck.localhost';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;

export interface InstallOptions {
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  /** Change it later with `page.context().setOffline()`. */
  isOffline?: boolean;
  hasDevPanel?: boolean;
}

export interface Install {
  /** `page.reload()` restarts the app and keeps its storage. */
  page: Page;
  /** The exceptions that the app did not catch. */
  pageErrors: Error[];
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH: set CHROMIUM_PATH`);
}

/** Launches a Chromium that can reach the environment's API and no other host. */
export function launchBrowser({ apiUrl }: Environment): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      // Phones do not hint fonts, and hinting changes where text wraps.
      '--font-render-hinting=none',
      `--host-resolver-rules=MAP ${BUILD_API_HOST} ${new URL(apiUrl).host}, MAP * ~NOTFOUND`,
    ],
  });
}

function serveBuildFile(route: Route, buildDirectory: string): Promise<void> {
  const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
  const filePath = path.join(buildDirectory, pathname === '/' ? 'index.html' : pathname);
  return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
}

/** Opens the app with empty storage, and so with a new install ID. */
export async function openNewInstall(
  browser: Browser,
  { buildDirectory }: Environment,
  {
    viewport = PHONE_VIEWPORT,
    deviceScaleFactor,
    colorScheme,
    isOffline,
    hasDevPanel,
  }: InstallOptions = {},
): Promise<Install> {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor,
    colorScheme,
    offline: isOffline,
    // Chromium does not count an intercepted page as local, and the API is on loopback.
    permissions: ['local-network-access'],
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Interception also works offline, so the app starts without a network, as it does on a phone.
  await context.route(`${APP_URL}/**`, (route) => serveBuildFile(route, buildDirectory));

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto(hasDevPanel ? APP_URL : `${APP_URL}/?hidePanel`);
  return { page, pageErrors };
}
