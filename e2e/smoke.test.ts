import { expect, test } from 'vitest';
import { NAMED_FIRMS } from '../server/dev/fixtures/namedCases.ts';
import { createTestBrowser } from './support/testBrowser.ts';

const { openApp } = await createTestBrowser();

test('a new install finds a seeded carrier through the API', async () => {
  const { name, regNumber } = NAMED_FIRMS.sharedNameInBristol;
  const { page, pageErrors } = await openApp();

  await page.getByPlaceholder('Name, postcode or registration number').fill(regNumber);

  await expect.poll(() => page.getByText(name).isVisible()).toBe(true);
  expect(pageErrors).toEqual([]);
});
