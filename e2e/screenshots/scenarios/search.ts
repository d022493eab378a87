import type { Page } from 'playwright-core';
import { NAMED_FIRMS } from '../../../server/dev/fixtures/namedCases.ts';
import { getButton, goBack, openResult, waitForText } from '../../support/userActions.ts';
import { failRequests, stallRequests } from '../pageFaults.ts';
import type { Scenario } from '../scenario.ts';

async function submitSearch(
  page: Page,
  query: string,
  expectedText: string | RegExp,
): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await waitForText(page, expectedText);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'search',
    steps: {
      async 'first-use'(page) {
        await waitForText(page, 'No searches yet');
        await page.getByRole('progressbar').waitFor({ state: 'detached' });
      },
      results: (page) => submitSearch(page, 'marlow vale', /^\d+ matches/),
      'near-matches': (page) => submitSearch(page, 'glenara', /near match/),
      'long-name': (page) => submitSearch(page, 'wessendale', NAMED_FIRMS.longName.name),
      empty: (page) => submitSearch(page, 'CBDU900999', 'No registered carrier found'),
      async history(page) {
        for (const firm of [NAMED_FIRMS.expiredYesterday, NAMED_FIRMS.allClear]) {
          await openResult(page, firm);
          await waitForText(page, /^Checked today/);
          await goBack(page);
        }
        await submitSearch(page, '', 'Your history');
      },
      async 'server-error'(page) {
        await failRequests(page, '/search');
        await submitSearch(page, 'tern point', 'Couldn’t reach Kerbcheck');
      },
      async 'retry-failed'(page) {
        await failRequests(page, '/search');
        await getButton(page, 'Retry').click();
        await waitForText(page, 'Ask the regulator instead');
      },
      async 'offline-cached'(page) {
        await page.context().setOffline(true);
        await submitSearch(page, 'marlow', 'may be out of date');
      },
      'offline-history': (page) => submitSearch(page, '', 'Your history'),
      async loading(page) {
        await page.context().setOffline(false);
        await stallRequests(page, '/search', 'loading');
        await submitSearch(page, 'quillon', 'Searching…');
      },
    },
  },
  {
    name: 'search-offline',
    isScreenshotOnly: true,
    installOptions: { isOffline: true },
    steps: {
      'first-use': (page) => waitForText(page, 'You’re offline'),
      uncached: (page) => submitSearch(page, 'marlow', 'Retry'),
    },
  },
  {
    name: 'search-network',
    isScreenshotOnly: true,
    steps: {
      async slow(page) {
        await stallRequests(page, '/search', 'slow');
        await submitSearch(page, 'marlow', 'taking longer than usual');
      },
      async 'slow-cached'(page) {
        await submitSearch(page, 'tern point', '1 match');
        await stallRequests(page, '/search', 'slow');
        await submitSearch(page, 'HU9 1TL', 'Stored on this phone');
      },
      async timeout(page) {
        await stallRequests(page, '/search', 'timeout');
        await submitSearch(page, 'quillon', 'That took too long');
      },
    },
  },
];
