import type { Page } from 'playwright-core';
import { NAMED_FIRMS } from '../../../server/dev/fixtures/namedCases.ts';
import type { FixtureFirm } from '../../../server/dev/fixtures/types.ts';
import type { CheckSnapshot } from '../../../src/api/types.ts';
import { goBack, openResult, waitForText } from '../../support/userActions.ts';
import { editResponses, failRequests, stallRequests, suspendToastTimer } from '../pageFaults.ts';
import { pressButton } from '../savedSteps.ts';
import type { Scenario } from '../scenario.ts';

const CHECKED_TEXT = /^Checked today/;

/** Goes back to Search first, if another screen is open. */
async function showResult(
  page: Page,
  firm: FixtureFirm,
  expectedText: string | RegExp = CHECKED_TEXT,
): Promise<void> {
  await page.getByRole('searchbox', { includeHidden: true }).waitFor({ state: 'attached' });
  while (!(await page.getByRole('searchbox').isVisible())) {
    const previousTitle = await page.title();
    await goBack(page);
    await page.waitForFunction((title) => document.title !== title, previousTitle);
  }
  await openResult(page, firm);
  await waitForText(page, expectedText);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'result',
    steps: {
      current: (page) => showResult(page, NAMED_FIRMS.allClear),
      'register-history': (page) => pressButton(page, /^Register history/, 'History begins'),
      lapsed: (page) => showResult(page, NAMED_FIRMS.expiredYesterday),
      enforcement: (page) => pressButton(page, /^Enforcement/, 'Legislation'),
      async company(page) {
        await goBack(page);
        await pressButton(page, /^Company/, 'newest first');
      },
      expiring: (page) => showResult(page, NAMED_FIRMS.welshExpiring),
      async saved(page) {
        await suspendToastTimer(page);
        await pressButton(page, /^Save$/, 'Added to Saved');
      },
    },
  },
  {
    name: 'result-case',
    isScreenshotOnly: true,
    steps: {
      'expired-northern-ireland': (page) => showResult(page, NAMED_FIRMS.northernIrishExpired),
      removed: (page) => showResult(page, NAMED_FIRMS.removedBeforeExpiry),
      successor: (page) => showResult(page, NAMED_FIRMS.lapsedWithSuccessor),
      dissolved: (page) => showResult(page, NAMED_FIRMS.dissolvedCompany),
      'lower-tier': (page) => showResult(page, NAMED_FIRMS.lowerTier),
      scotland: (page) => showResult(page, NAMED_FIRMS.scottish),
      'company-name-differs': (page) => showResult(page, NAMED_FIRMS.companyNameDiffers),
      'possible-match': (page) => showResult(page, NAMED_FIRMS.namesakeOfConvictedFirm),
      'possible-match-detail': (page) => pressButton(page, /^Enforcement/, 'Possible matches'),
      'long-name': (page) => showResult(page, NAMED_FIRMS.longName),
      'long-name-company': (page) => pressButton(page, /^Company/, 'newest first'),
      async 'company-unavailable'(page, server) {
        await editResponses<CheckSnapshot>(page, server, '/carriers', (snapshot) => ({
          ...snapshot,
          company: null,
          companyLookupStatus: 'unavailable',
        }));
        await showResult(page, NAMED_FIRMS.northernIrish);
      },
    },
  },
  {
    name: 'result-network',
    isScreenshotOnly: true,
    steps: {
      async loading(page) {
        await stallRequests(page, '/carriers', 'loading');
        await showResult(page, NAMED_FIRMS.northernIrish, 'Export PDF');
      },
      async slow(page) {
        await stallRequests(page, '/carriers', 'slow');
        await showResult(page, NAMED_FIRMS.oldCourtCase, 'taking longer than usual');
      },
      async timeout(page) {
        await stallRequests(page, '/carriers', 'timeout');
        await showResult(page, NAMED_FIRMS.recentNotice, 'That took too long');
      },
      async 'server-error'(page) {
        await failRequests(page, '/carriers');
        await showResult(page, NAMED_FIRMS.brokerOnly, 'Couldn’t reach Kerbcheck');
      },
      async 'filings-error'(page) {
        await failRequests(page, '/companies');
        await showResult(page, NAMED_FIRMS.companyInLiquidation);
        await pressButton(page, /^Company/, 'Couldn’t reach Kerbcheck');
      },
      async 'filings-loading'(page) {
        await stallRequests(page, '/companies', 'loading');
        await showResult(page, NAMED_FIRMS.allClear);
        await pressButton(page, /^Company/, 'Filings');
      },
      async 'offline-cached'(page) {
        await page.context().setOffline(true);
        await goBack(page);
        await pressButton(page, /^Re-check$/, 'Showing your last check');
      },
    },
  },
];
