import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { NAMED_FIRMS } from '../server/dev/fixtures/namedCases.ts';
import { addCalendarDays, getToday, systemClock } from '../server/src/clock.ts';
import { formatDate } from '../src/domain/dates.ts';
import { COLOR_SCHEMES } from '../src/theme/colors.ts';
import { getButton, goBack, openResult } from './support/userActions.ts';
import { convertToRgb } from './support/colors.ts';
import { createTestBrowser } from './support/testBrowser.ts';

const { openApp, setFaults } = await createTestBrowser();

/** A screen beneath the current one stays in the document. */
function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** The title and detail of the signal card with this label. */
function readSignal(page: Page, label: string): Promise<string> {
  return getVisibleText(page, label).locator('..').innerText();
}

async function readTopResult(page: Page, query: string): Promise<string> {
  await page.getByRole('searchbox').fill('');
  await getVisibleText(page, 'Your history').waitFor();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('heading', { name: /^\d+ match/ }).waitFor();
  return page.getByRole('button', { name: ' · ' }).first().innerText();
}

test('acceptance check 1: a fresh install that is offline shows an empty history and a banner', async () => {
  const { page, pageErrors } = await openApp({ isOffline: true });

  await expect.poll(() => getVisibleText(page, 'You’re offline').isVisible()).toBe(true);
  expect(await getVisibleText(page, 'No searches yet').isVisible()).toBe(true);
  expect(pageErrors).toEqual([]);
});

test('acceptance check 2: "rocut11325" and "11325" put the same Northern Irish carrier first', async () => {
  const { name, regNumber } = NAMED_FIRMS.northernIrish;
  const { page } = await openApp();

  const prefixedResult = await readTopResult(page, 'rocut11325');
  const digitsResult = await readTopResult(page, '11325');

  expect(prefixedResult).toContain(name);
  expect(prefixedResult).toContain(`${regNumber} · N. Ireland`);
  expect(digitsResult).toBe(prefixedResult);
});

test('acceptance check 3: a registration that expired yesterday has a red, dated "Lapsed" chip', async () => {
  const expectedLabel = `Lapsed ${formatDate(addCalendarDays(getToday(systemClock), -1))}`;
  const { page } = await openApp({ colorScheme: 'light' });

  await openResult(page, NAMED_FIRMS.expiredYesterday);
  await page.getByRole('heading', { name: 'Registration lapsed' }).waitFor();

  const chip = getVisibleText(page, expectedLabel);
  const color = await chip.evaluate((element) => getComputedStyle(element).color);
  expect(color).toBe(convertToRgb(COLOR_SCHEMES.light.danger));
});

test('acceptance check 4: a Scottish carrier’s enforcement is "Not published for this nation"', async () => {
  const { page } = await openApp();

  await openResult(page, NAMED_FIRMS.scottish);
  await getVisibleText(page, /^Checked today/).waitFor();

  expect(await readSignal(page, 'Enforcement')).toContain('Not published for this nation');
});

test('acceptance check 5: a Welsh carrier has the lag notice', async () => {
  const { page } = await openApp();

  await openResult(page, NAMED_FIRMS.welshExpiring);

  const notice = getVisibleText(page, /^Data for Wales .* may lag by a few days/);
  await expect.poll(() => notice.isVisible()).toBe(true);
});

test('acceptance check 11: a 500 from Companies House affects only the Company card', async () => {
  await setFaults({ companiesHouse: 'error' });
  const { page } = await openApp();

  await openResult(page, NAMED_FIRMS.allClear);

  await expect.poll(() => readSignal(page, 'Company')).toContain('Unavailable, retry');
  expect(await readSignal(page, 'Registration')).toContain('Current');
  expect(await readSignal(page, 'Tier')).toContain('Upper tier');
  expect(await readSignal(page, 'Activity')).toContain('Carrier, broker and dealer');
  expect(await readSignal(page, 'Enforcement')).toContain('None found');
});

test('the Company card recovers on a retry once Companies House answers', async () => {
  await setFaults({ companiesHouse: 'error' });
  const { page } = await openApp();
  await openResult(page, NAMED_FIRMS.allClear);
  await getButton(page, /Unavailable, retry/).waitFor();
  await setFaults({});

  await getButton(page, /Unavailable, retry/).click();

  await expect.poll(() => readSignal(page, 'Company')).toContain('Active');
});

test('history reopens cached results offline', async () => {
  const { dissolvedCompany } = NAMED_FIRMS;
  const { page } = await openApp();
  await openResult(page, dissolvedCompany);
  await getVisibleText(page, /^Checked today/).waitFor();
  await goBack(page);
  await page.context().setOffline(true);
  await page.reload();

  await page.getByRole('button', { name: dissolvedCompany.name }).click();

  const notice = getVisibleText(page, /^Showing your last check, as of/);
  await expect.poll(() => notice.isVisible()).toBe(true);
  expect(await readSignal(page, 'Company')).toContain('Dissolved');
});
