import Papa from 'papaparse';
import type { Page } from 'playwright-core';
import { NAMED_FIRMS } from '../../../server/dev/fixtures/namedCases.ts';
import { getButton, goBack, openResult, openTab, waitForText } from '../../support/userActions.ts';
import { failRequests, stallRequests } from '../pageFaults.ts';
import { grantPro, importFirms, openDialog, pressButton, SAVED_FIRMS } from '../savedSteps.ts';
import type { Scenario } from '../scenario.ts';

/** Has a row for each group of the review. */
const PASTED_LIST = [
  `Dave’s Van Clearances, ${NAMED_FIRMS.northernIrish.regNumber}`,
  NAMED_FIRMS.sharedNameInBristol.name,
  'Oakhollow Tipping, CBDU900999',
  ...[...SAVED_FIRMS, NAMED_FIRMS.allClear].map(({ name, regNumber }) =>
    Papa.unparse([[name, regNumber]]),
  ),
].join('\n');

async function openPdfPreview(page: Page): Promise<void> {
  await getButton(page, 'Export PDF').click();
  await page.frameLocator('iframe').getByRole('heading', { level: 1 }).waitFor();
}

async function openHandoverForm(page: Page): Promise<void> {
  await pressButton(page, /^Record a handover/, 'At the handover');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'import',
    steps: {
      async 'first-use'(page) {
        await grantPro(page);
        await pressButton(page, 'Import a list', 'From a spreadsheet');
      },
      async 'server-error'(page) {
        await page.getByLabel('Or paste a list').fill(PASTED_LIST);
        await failRequests(page, '/imports');
        await pressButton(page, 'Check pasted list', 'Couldn’t reach Kerbcheck');
      },
      review: (page) => pressButton(page, 'Retry', /rows read/),
      async 'review-matched'(page) {
        await page.getByRole('radio', { name: /^Matched/ }).click();
        await waitForText(page, 'Untick any');
      },
      confirm: (page) => openDialog(page, /^Save \d+ carriers$/),
    },
  },
  {
    name: 'handover',
    steps: {
      async 'no-records'(page) {
        await grantPro(page);
        await pressButton(page, /^Handover records/, 'No handovers recorded yet');
      },
      async form(page) {
        await getButton(page, 'Check a carrier').click();
        await openResult(page, NAMED_FIRMS.allClear);
        await waitForText(page, /^Checked today/);
        await openHandoverForm(page);
        await page.getByRole('radio', { name: 'Yes' }).first().click();
        await page.getByRole('radio', { name: 'No', exact: true }).last().click();
        await page.getByLabel('Vehicle registration').fill('YK24 ABC');
        await page.getByLabel('Destination').fill('Cross Green transfer station');
      },
      async record(page) {
        await getButton(page, 'Save record').click();
        await pressButton(page, 'View', 'It never changes');
      },
      pdf: openPdfPreview,
      async 'form-not-found'(page) {
        await page.reload();
        await page.getByRole('searchbox').fill('CBDU900999');
        await openHandoverForm(page);
      },
      async records(page) {
        await pressButton(page, 'Save record', 'Handover recorded');
        await page.reload();
        await openTab(page, 'Saved');
        await pressButton(page, /^Handover records/, /YK24 ABC/);
      },
      'record-not-found': (page) => pressButton(page, /^Searched for/, 'It never changes'),
    },
  },
  {
    name: 'check-pdf',
    isScreenshotOnly: true,
    steps: {
      async loaded(page) {
        await grantPro(page);
        await openTab(page, 'Search');
        await openResult(page, NAMED_FIRMS.expiredYesterday);
        await waitForText(page, /^Checked today/);
        await openPdfPreview(page);
      },
      async 'long-name'(page) {
        await page.reload();
        await openResult(page, NAMED_FIRMS.longName);
        await waitForText(page, /^Checked today/);
        await openPdfPreview(page);
      },
    },
  },
  {
    name: 'audit-pack',
    steps: {
      async empty(page) {
        await grantPro(page);
        await pressButton(page, /^Audit pack/, 'No saved carriers yet');
      },
      async loaded(page) {
        await goBack(page);
        await importFirms(page, SAVED_FIRMS);
        await pressButton(page, 'Audit pack', 'Share carriers CSV');
        await getButton(page, 'Export PDF').click({ trial: true });
      },
      pdf: openPdfPreview,
      async 'server-error'(page) {
        await goBack(page);
        await goBack(page);
        await failRequests(page, '/snapshots');
        await pressButton(page, 'Audit pack', 're-checks failed');
      },
      async loading(page) {
        await stallRequests(page, '/snapshots', 'loading');
        await pressButton(page, 'Retry', 'Re-checking them first');
      },
    },
  },
];
