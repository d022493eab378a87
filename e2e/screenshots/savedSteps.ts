import Papa from 'papaparse';
import type { Page } from 'playwright-core';
import { NAMED_FIRMS } from '../../server/dev/fixtures/namedCases.ts';
import type { FixtureFirm } from '../../server/dev/fixtures/types.ts';
import { getButton, openTab, waitForText } from '../support/userActions.ts';
import { importFile } from '../support/contractorList.ts';

/** Enough to need a filter, in every tone and nation. */
export const SAVED_FIRMS = [
  NAMED_FIRMS.expiredYesterday,
  NAMED_FIRMS.dissolvedCompany,
  NAMED_FIRMS.scottish,
  NAMED_FIRMS.allClear,
  NAMED_FIRMS.northernIrish,
  NAMED_FIRMS.welshAccents,
  NAMED_FIRMS.sharedNumberInEngland,
  NAMED_FIRMS.longName,
];

export async function pressButton(
  page: Page,
  buttonName: string | RegExp,
  expectedText: string | RegExp,
): Promise<void> {
  await getButton(page, buttonName).click();
  await waitForText(page, expectedText);
}

/** The dialog takes its role once it has faded in. */
export async function openDialog(page: Page, buttonName: RegExp): Promise<void> {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
}

/** Ends on the Saved tab. */
export async function grantPro(page: Page): Promise<void> {
  await openTab(page, 'Saved');
  await page.evaluate(`kerbcheckDev.billing.grant('yearly')`);
}

/** Grants Pro, and ends on the Saved tab once the snapshots have arrived. */
export async function importFirms(page: Page, firms: FixtureFirm[]): Promise<void> {
  const rows = firms.map(({ name, regNumber }, index) => ({
    Name: name,
    Number: regNumber,
    Note: index === 1 ? 'North depot, contract FM-2291' : '',
  }));
  await grantPro(page);
  await importFile(page, Papa.unparse(rows));
  await pressButton(page, /^Save \d+ carriers?$/, /Checked today/);
  await waitForToastToClose(page);
}

export function waitForToastToClose(page: Page): Promise<void> {
  return page.getByRole('alert').waitFor({ state: 'hidden' });
}
