import { expect, test } from 'vitest';
import { NAMED_FIRMS } from '../server/dev/fixtures/namedCases.ts';
import {
  getButton,
  goBack,
  observeStoredDevice,
  openResult,
  openTab,
  purchasePlan,
  saveCarrier,
} from './support/userActions.ts';
import { createTestBrowser } from './support/testBrowser.ts';

const { openApp } = await createTestBrowser();

test('acceptance check 6: a fourth save opens the Paywall, and cancelling leaves three saves', async () => {
  const { allClear, scottish, northernIrish, lowerTier } = NAMED_FIRMS;
  const { page } = await openApp();
  for (const firm of [allClear, scottish, northernIrish]) await saveCarrier(page, firm);
  await openResult(page, lowerTier);

  await getButton(page, 'Save').click();
  await page.getByText('The free plan saves 3 carriers.').waitFor();
  await getButton(page, 'Close').click();
  await goBack(page);
  await openTab(page, 'Saved');

  await expect.poll(() => page.getByText('3 of 3 free saves used').isVisible()).toBe(true);
  expect(await page.getByRole('button', { name: lowerTier.name }).count()).toBe(0);
});

test('acceptance check 7: the Discover tab shows a free user the Paywall', async () => {
  const { page } = await openApp();

  await openTab(page, 'Discover');

  await expect.poll(() => getButton(page, /^Purchase/).isVisible()).toBe(true);
  expect(await page.getByText('Discover is part of Pro.').isVisible()).toBe(true);
});

test('acceptance check 8: a lifetime purchase restored on a second install is active on both', async () => {
  const { page: firstPage } = await openApp();
  const { page: secondPage } = await openApp();
  const storedDeviceReaders = [firstPage, secondPage].map(observeStoredDevice);

  await purchasePlan(firstPage, 'Lifetime');
  await openTab(secondPage, 'Settings');
  await getButton(secondPage, 'Get Pro').click();
  await getButton(secondPage, 'Restore').click();

  for (const page of [firstPage, secondPage]) {
    await expect.poll(() => page.getByText('Lifetime plan').isVisible()).toBe(true);
  }
  for (const readStoredDevice of storedDeviceReaders) {
    await expect.poll(readStoredDevice).toMatchObject({ isPro: true });
  }
});

test('a purchase that the server refuses ends Pro, although the store still reports it', async () => {
  const { page } = await openApp();
  await purchasePlan(page, 'Monthly');

  await page.evaluate('kerbcheckDev.billing.expireOnServer()');

  await expect.poll(() => page.getByText('Pro has ended').isVisible()).toBe(true);
});
