import { expect, test } from 'vitest';
import { NAMED_FIRMS } from '../server/dev/fixtures/namedCases.ts';
import { COLOR_SCHEMES } from '../src/theme/colors.ts';
import { getButton, openTab, purchasePlan } from './support/userActions.ts';
import { convertToRgb } from './support/colors.ts';
import { createTestBrowser } from './support/testBrowser.ts';

const SPACING_BELOW_LABEL = 4;

const { openApp } = await createTestBrowser();

async function openDiscover() {
  const install = await openApp();
  await purchasePlan(install.page, 'Yearly');
  await openTab(install.page, 'Discover');
  await install.page.getByRole('heading', { name: 'Last 30 days' }).waitFor();
  return install;
}

test('Discover shows a Pro user today’s counts, the trend and all four nations', async () => {
  const { page, pageErrors } = await openDiscover();

  expect(await page.getByLabel(/^(New today|Lapsed today|Due in 30 days): \d/).count()).toBe(3);
  expect(await page.getByRole('img', { name: /over 30 days with data/ }).isVisible()).toBe(true);
  expect(await page.getByLabel(/^[\w. ]+: [\d,]+ · as of/).count()).toBe(4);
  expect(pageErrors).toEqual([]);
});

test('the Nations tab breaks down the chosen nation', async () => {
  const { page, pageErrors } = await openDiscover();

  await page.getByRole('radio', { name: 'Nations' }).click();
  await page.getByRole('radio', { name: 'Wales' }).click();

  await expect.poll(() => page.getByLabel(/^North Wales: \d/).isVisible()).toBe(true);
  expect(await page.getByRole('img', { name: /^Renewals by month/ }).isVisible()).toBe(true);
  expect(await page.getByLabel(/^Company: \d+ · \d+%/).isVisible()).toBe(true);
  expect(pageErrors).toEqual([]);
});

test('a linked enforcement action opens its carrier’s Result', async () => {
  const { name } = NAMED_FIRMS.recentNotice;
  const { page } = await openDiscover();

  await getButton(page, /^FENWARREN METALS LIMITED/).click();

  await expect.poll(() => page.getByRole('heading', { name }).isVisible()).toBe(true);
});

// The chart library rotates a horizontal chart by fixed offsets, which an upgrade can change.
test('the longest bar lies beneath its label and is as wide', async () => {
  const { page } = await openDiscover();
  const accentColor = convertToRgb(COLOR_SCHEMES.light.accent);
  const card = page.getByRole('heading', { name: 'Registrations by nation' }).locator('../../..');

  const label = await card.getByLabel(/^England: /).boundingBox();
  const bar = await card.locator(`[style*="${accentColor}"]`).first().boundingBox();

  if (!label || !bar) throw new Error('The nation chart has no label or no bar');
  expect(bar.x).toBeCloseTo(label.x, 0);
  expect(bar.y - (label.y + label.height)).toBeCloseTo(SPACING_BELOW_LABEL, 0);
  expect(bar.width / label.width).toBeCloseTo(1, 1);
});
