import { readdir } from 'node:fs/promises';
import type { Browser, Page } from 'playwright-core';
import { openNewInstall } from '../support/browser.ts';
import type { InstallOptions } from '../support/browser.ts';
import { createDevControls } from '../support/devControls.ts';
import type { DevControls } from '../support/devControls.ts';
import type { Environment } from '../support/environment.ts';
import { resetPageFaults } from './pageFaults.ts';

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);
const RENDER_DELAY_MS = 100;

type StepServer = Pick<DevControls, 'runRecheck'> & Pick<Environment, 'apiUrl'>;

/** Leads from the previous step's state to the next, and resolves once that state is on screen. */
type Step = (page: Page, server: StepServer) => Promise<unknown>;

/** One new install and the states that it passes through. Each file of scenarios/ exports a list. */
export interface Scenario {
  name: string;
  /** Leaves the scenario out of the accessibility scan, which must stay quick. */
  isScreenshotOnly?: boolean;
  installOptions?: InstallOptions;
  /** Run in order. A state is named `<scenario name>-<key>`. */
  steps: Record<string, Step>;
}

export interface Session {
  browser: Browser;
  environment: Environment;
}

export async function loadScenarios(): Promise<Scenario[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map(
      (fileName) =>
        import(new URL(fileName, SCENARIO_DIRECTORY).href) as Promise<{ SCENARIOS: Scenario[] }>,
    ),
  );
  return modules.flatMap(({ SCENARIOS }) => SCENARIOS);
}

/** Waits for fades and transitions, but not for spinners, which never finish. */
async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  // A dialog gets its role in the render that follows its fade.
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** Calls `onState` after each step. */
export async function runScenario(
  { name, installOptions, steps }: Scenario,
  { browser, environment }: Session,
  onState: (page: Page, stateName: string) => Promise<void>,
): Promise<void> {
  const { page, pageErrors } = await openNewInstall(browser, environment, installOptions);
  const server = { ...createDevControls(environment), apiUrl: environment.apiUrl };

  for (const [stepName, runStep] of Object.entries(steps)) {
    const stateName = `${name}-${stepName}`;
    try {
      await runStep(page, server);
      await waitForAnimations(page);
      await onState(page, stateName);
      if (pageErrors.length > 0) throw pageErrors[0];
      await resetPageFaults(page);
    } catch (cause) {
      await page.context().close();
      throw new Error(`State "${stateName}" failed: ${String(cause)}`, { cause });
    }
  }
  await page.context().close();
}
