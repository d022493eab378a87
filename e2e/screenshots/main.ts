import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { Semaphore } from 'async-mutex';
import { launchBrowser } from '../support/browser.ts';
import { startEnvironment } from '../support/environment.ts';
import { loadScenarios, runScenario } from './scenario.ts';
import type { Scenario, Session } from './scenario.ts';
import { createVariantRenderer, VARIANTS } from './variants.ts';
import type { Variant } from './variants.ts';

// npm run screenshots -- [part of a state name...] [--variant tall --variant large-text]

const OUTPUT_DIRECTORY = new URL('../../screenshots/', import.meta.url);
const DEFAULT_VARIANT_NAMES = ['390-light', '390-dark', '320-dark', '320-light'];

const { positionals: filters, values } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES } },
});
const variants = values.variant.map((name) => ({ name, ...getVariant(name) }));

function getVariant(name: string): Variant {
  if (Object.hasOwn(VARIANTS, name)) return VARIANTS[name as keyof typeof VARIANTS];
  throw new Error(`Invalid --variant "${name}": expected ${Object.keys(VARIANTS).join(', ')}`);
}

function matchesFilters(stateName: string): boolean {
  return filters.length === 0 || filters.some((filter) => stateName.includes(filter));
}

function hasMatchingState({ name, steps }: Scenario): boolean {
  return Object.keys(steps).some((stepName) => matchesFilters(`${name}-${stepName}`));
}

function writeScreenshots(scenario: Scenario, session: Session): Promise<void> {
  const installOptions = { deviceScaleFactor: 2, ...scenario.installOptions };

  return runScenario({ ...scenario, installOptions }, session, async (page, stateName) => {
    if (!matchesFilters(stateName)) return;
    const renderVariant = await createVariantRenderer(page);
    await page.mouse.move(0, 0);
    for (const variant of variants) {
      await renderVariant(variant);
      const fileUrl = new URL(`${stateName}.${variant.name}.png`, OUTPUT_DIRECTORY);
      await page.screenshot({ path: fileURLToPath(fileUrl) });
    }
    await renderVariant(VARIANTS['390-light']);
    console.info(stateName);
  });
}

async function main(): Promise<void> {
  const scenarios = (await loadScenarios()).filter(hasMatchingState);
  if (scenarios.length === 0) throw new Error(`No state name contains ${filters.join(' or ')}`);

  const { environment, stop } = await startEnvironment();
  try {
    const browser = await launchBrowser(environment);
    const semaphore = new Semaphore(Math.ceil(availableParallelism() / 2));
    await Promise.all(
      scenarios.map((scenario) =>
        semaphore
          .runExclusive(() => writeScreenshots(scenario, { browser, environment }))
          .catch(reportFailure),
      ),
    );
    await browser.close();
  } finally {
    await stop();
  }
}

function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

main().catch(reportFailure);
