import type { Page } from 'playwright-core';
import type { FakeBillingOptions } from '../../../dev/billing.fake.ts';
import { getButton, goBack, openTab, waitForText } from '../../support/userActions.ts';
import { failRequests, stallRequests } from '../pageFaults.ts';
import { openDialog, pressButton } from '../savedSteps.ts';
import type { Scenario } from '../scenario.ts';

async function setBillingOptions(page: Page, options: Partial<FakeBillingOptions>): Promise<void> {
  await page.evaluate(`kerbcheckDev.billing.setOptions(${JSON.stringify(options)})`);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    steps: {
      async free(page) {
        await openTab(page, 'Settings');
        await waitForText(page, 'Free plan');
      },
      'data-sources': (page) => pressButton(page, /^Data sources/, /^Data as of/),
      async privacy(page) {
        await goBack(page);
        await pressButton(page, 'Privacy', 'No account');
      },
      async 'delete-data'(page) {
        await goBack(page);
        await openDialog(page, /^Delete my data/);
      },
    },
  },
  {
    name: 'settings-case',
    isScreenshotOnly: true,
    steps: {
      async pro(page) {
        await openTab(page, 'Settings');
        await page.evaluate(`kerbcheckDev.billing.grant('yearly')`);
        await waitForText(page, 'Pro is active');
      },
      async 'sources-error'(page) {
        await failRequests(page, '/health');
        await pressButton(page, /^Data sources/, 'couldn’t be loaded');
      },
      async 'sources-loading'(page) {
        await page.reload();
        await openTab(page, 'Settings');
        await stallRequests(page, '/health', 'loading');
        await pressButton(page, /^Data sources/, 'England register');
      },
    },
  },
  {
    name: 'paywall',
    steps: {
      async plans(page) {
        await openTab(page, 'Settings');
        await pressButton(page, 'Get Pro', /^Purchase/);
      },
      async failed(page) {
        await setBillingOptions(page, { purchaseOutcome: 'fail' });
        await pressButton(page, /^Purchase/, 'didn’t go through');
      },
    },
  },
  {
    name: 'paywall-store',
    isScreenshotOnly: true,
    steps: {
      async unavailable(page) {
        await openTab(page, 'Settings');
        await setBillingOptions(page, { isStoreAvailable: false });
        await pressButton(page, 'Get Pro', 'Couldn’t reach the store');
      },
      async pending(page) {
        await setBillingOptions(page, { isStoreAvailable: true, purchaseOutcome: 'pending' });
        await getButton(page, 'Retry').click();
        await pressButton(page, /^Purchase/, 'Purchase pending');
      },
      async 'nothing-to-restore'(page) {
        await setBillingOptions(page, { restoreOutcome: 'nothing' });
        await pressButton(page, 'Restore', 'Nothing to restore');
      },
      async 'no-plans'(page) {
        await getButton(page, 'Close').click();
        await page.evaluate('void (kerbcheckDev.billing.getPlans = async () => [])');
        await pressButton(page, 'Get Pro', 'Pro isn’t on sale');
      },
    },
  },
];
