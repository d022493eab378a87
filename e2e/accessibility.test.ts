import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { loadScenarios, runScenario } from './screenshots/scenario.ts';
import { createTestBrowser } from './support/testBrowser.ts';

const session = await createTestBrowser();
const scenarios = (await loadScenarios()).filter(({ isScreenshotOnly }) => !isScreenshotOnly);

async function listSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  // The only frame is the PDF preview, whose sandbox does not let axe run.
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ iframes: false, resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.for(scenarios)(
  'the $name states have no serious accessibility violation',
  async (scenario) => {
    const violations: string[] = [];

    await runScenario(scenario, session, async (page, stateName) => {
      violations.push(
        ...(await listSeriousViolations(page)).map((text) => `${stateName}: ${text}`),
      );
    });

    expect(violations).toEqual([]);
  },
);
