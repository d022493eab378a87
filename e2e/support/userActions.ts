import type { Locator, Page, Response } from 'playwright-core';
import type { FixtureFirm } from '../../server/dev/fixtures/types.ts';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A screen beneath the current one stays in the document, so only visible text counts. */
export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Starts on the Search tab. */
export async function openResult(page: Page, { name, regNumber }: FixtureFirm): Promise<void> {
  await page.getByRole('searchbox').fill(regNumber);
  await page.getByRole('button', { name }).click();
}

export function goBack(page: Page): Promise<void> {
  return page.getByLabel(/back$/i).filter({ visible: true }).last().click();
}

/** Starts and ends on the Search tab. */
export async function saveCarrier(page: Page, firm: FixtureFirm): Promise<void> {
  await openResult(page, firm);
  await getButton(page, 'Save').click();
  await getButton(page, 'Remove from Saved').waitFor();
  await goBack(page);
}

/** Ends on the Settings tab. */
export async function purchasePlan(page: Page, planName: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, 'Get Pro').click();
  await page.getByRole('radio', { name: planName }).click();
  await getButton(page, /^Purchase/).click();
  await page.getByText('Kerbcheck Pro is active.').waitFor();
}

/** Returns a function that reads the device as the server last reported storing it. */
export function observeStoredDevice(page: Page): () => Promise<unknown> {
  let lastResponse: Response | undefined;
  page.on('response', (response) => {
    if (response.request().method() === 'PUT' && response.url().endsWith('/device')) {
      lastResponse = response;
    }
  });
  return async () => lastResponse?.json();
}
