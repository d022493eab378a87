import type { Browser } from 'playwright-core';
import { afterAll, afterEach, inject } from 'vitest';
import { launchBrowser, openNewInstall } from './browser.ts';
import type { Install, InstallOptions } from './browser.ts';
import { createDevControls } from './devControls.ts';
import type { DevControls } from './devControls.ts';
import type { Environment } from './environment.ts';

interface TestBrowser extends DevControls {
  browser: Browser;
  environment: Environment;
  openApp(options?: InstallOptions): Promise<Install>;
}

/** Call it at the top level of a test file. After each test it closes the installs and clears the faults. */
export async function createTestBrowser(): Promise<TestBrowser> {
  const environment = inject('environment');
  const controls = createDevControls(environment);
  const browser = await launchBrowser(environment);

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await controls.setFaults({});
  });
  afterAll(() => browser.close());

  return {
    ...controls,
    browser,
    environment,
    openApp: (options) => openNewInstall(browser, environment, options),
  };
}
