import type { Page } from 'playwright-core';
import { getButton, goBack, openTab, waitForText } from '../../support/userActions.ts';
import { failRequests, stallRequests } from '../pageFaults.ts';
import type { Scenario } from '../scenario.ts';

async function openWithPro(page: Page): Promise<void> {
  await openTab(page, 'Discover');
  await page.evaluate(`kerbcheckDev.billing.grant('yearly')`);
}

async function selectOption(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await waitForText(page, expectedText);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'discover',
    steps: {
      async locked(page) {
        await openTab(page, 'Discover');
        await waitForText(page, /^Purchase/);
      },
      async overview(page) {
        await openWithPro(page);
        await waitForText(page, 'Registrations by nation');
      },
      nations: (page) => selectOption(page, 'Nations', 'Renewals by month'),
      async 'offline-cached'(page) {
        await page.context().setOffline(true);
        await selectOption(page, 'Overview', 'Showing the figures');
      },
      async 'offline-uncached'(page) {
        await page.getByRole('radio', { name: 'Nations' }).click();
        await selectOption(page, 'Wales', 'Check your signal');
      },
    },
  },
  {
    name: 'discover-network',
    isScreenshotOnly: true,
    steps: {
      async loading(page) {
        await stallRequests(page, '/stats', 'loading');
        await openWithPro(page);
        await page.getByRole('progressbar', { name: 'Loading statistics' }).waitFor();
      },
      async 'server-error'(page) {
        await failRequests(page, '/stats');
        await selectOption(page, 'Nations', 'Couldn’t reach Kerbcheck');
      },
      async slow(page) {
        await stallRequests(page, '/stats', 'slow');
        await selectOption(page, 'Wales', 'taking longer than usual');
      },
      async timeout(page) {
        await stallRequests(page, '/stats', 'timeout');
        await selectOption(page, 'Scotland', 'That took too long');
      },
      async 'result-loading'(page) {
        await selectOption(page, 'Overview', 'Latest enforcement');
        await stallRequests(page, '/carriers', 'loading');
        await getButton(page, /^FENWARREN/).click();
        await page.getByRole('progressbar', { name: 'Checking the carrier' }).waitFor();
      },
      async 'pro-ended'(page) {
        await goBack(page);
        await page.evaluate('kerbcheckDev.billing.expire()');
        await waitForText(page, /^Purchase/);
      },
    },
  },
];
