import { NAMED_FIRMS } from '../../../server/dev/fixtures/namedCases.ts';
import { getButton, goBack, openTab, saveCarrier, waitForText } from '../../support/userActions.ts';
import { failRequests, stallRequests } from '../pageFaults.ts';
import { importFirms, pressButton, SAVED_FIRMS, waitForToastToClose } from '../savedSteps.ts';
import type { Scenario } from '../scenario.ts';

export const SCENARIOS: Scenario[] = [
  {
    name: 'saved',
    steps: {
      async 'first-use'(page) {
        await openTab(page, 'Saved');
        await waitForText(page, 'Save carriers you use');
      },
      async free(page) {
        await openTab(page, 'Search');
        await saveCarrier(page, NAMED_FIRMS.welshExpiring);
        await openTab(page, 'Saved');
        await waitForToastToClose(page);
      },
      async note(page) {
        await getButton(page, /^Marlow Vale Recycling/).click();
        await getButton(page, /^Add a note/).click();
        await page.getByRole('textbox').fill('Usk Way site. Ask for Siân on the weighbridge.');
      },
    },
  },
  {
    name: 'saved-pro',
    isScreenshotOnly: true,
    steps: {
      async loaded(page) {
        await importFirms(page, SAVED_FIRMS);
        await getButton(page, 'Re-check all').dispatchEvent('click');
        await waitForText(page, /^All \d+ re-checked/);
      },
      async 'long-name'(page) {
        await page.getByLabel('Filter saved carriers').fill('wessendale');
        await page.getByText('Needs attention').waitFor({ state: 'hidden' });
      },
      async 'no-match'(page) {
        await page.getByLabel('Filter saved carriers').fill('zzz');
        await waitForText(page, 'No saved carrier matches');
      },
      async slow(page) {
        await getButton(page, 'Show all').click();
        await stallRequests(page, '/snapshots', 'slow');
        await getButton(page, 'Re-check all').dispatchEvent('click');
        await waitForText(page, 'taking longer than usual');
      },
      async 'server-error'(page) {
        await page.reload();
        await openTab(page, 'Saved');
        await failRequests(page, '/snapshots');
        await getButton(page, 'Re-check all').dispatchEvent('click');
        await waitForText(page, 're-checks failed');
      },
      async offline(page) {
        await pressButton(page, 'Retry', /^All \d+ re-checked/);
        await page.context().setOffline(true);
        await waitForText(page, 'You’re offline');
      },
      async ended(page) {
        await page.context().setOffline(false);
        await page.evaluate('kerbcheckDev.billing.expire()');
        await waitForText(page, 'Pro has ended');
      },
      async 'damaged-save'(page) {
        await page.evaluate(`kerbcheckDev.billing.grant('yearly')`);
        await page.evaluate(`localStorage.setItem('kerbcheck/v1/saved/ENG-CBDU900487', '{')`);
        await page.reload();
        await openTab(page, 'Saved');
        await waitForText(page, 'couldn’t be read');
        await waitForToastToClose(page);
      },
    },
  },
  {
    name: 'alerts',
    steps: {
      async locked(page) {
        await openTab(page, 'Saved');
        await pressButton(page, 'Alerts', 'Alerts are part of Pro');
      },
      async loaded(page, server) {
        await goBack(page);
        await importFirms(page, SAVED_FIRMS);
        await server.runRecheck();
        await pressButton(page, /^Alerts/, 'Registration expiring');
      },
      async offline(page) {
        await pressButton(page, 'Mark all read', /^Today/);
        await goBack(page);
        await page.context().setOffline(true);
        await pressButton(page, /^Alerts/, 'There may be newer alerts');
      },
    },
  },
  {
    name: 'alerts-inbox',
    isScreenshotOnly: true,
    steps: {
      async empty(page) {
        await page.evaluate(`kerbcheckDev.push.setOptions({ promptAnswer: 'denied' })`);
        await importFirms(page, [NAMED_FIRMS.allClear]);
        await pressButton(page, 'Alerts', 'No alerts yet');
      },
      async 'server-error'(page) {
        await goBack(page);
        await failRequests(page, '/alerts');
        await pressButton(page, 'Alerts', 'Couldn’t reach Kerbcheck');
      },
      async 'pro-ended'(page) {
        await goBack(page);
        await page.evaluate('kerbcheckDev.billing.expire()');
        await pressButton(page, 'Alerts', 'Alerts are part of Pro');
      },
      async slow(page) {
        await goBack(page);
        await page.evaluate(`kerbcheckDev.billing.grant('yearly')`);
        await stallRequests(page, '/alerts', 'slow');
        await pressButton(page, 'Alerts', 'taking longer than usual');
      },
    },
  },
];
