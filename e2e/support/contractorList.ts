import Papa from 'papaparse';
import type { Page } from 'playwright-core';
import { generateFixtures } from '../../server/dev/fixtures/generateFixtures.ts';
import { NAMED_FIRMS } from '../../server/dev/fixtures/namedCases.ts';
import type { FixtureFirm } from '../../server/dev/fixtures/types.ts';
import { getToday, systemClock } from '../../server/src/clock.ts';
import { getButton, openTab } from './userActions.ts';

/** The ways in which people write a registration number. */
const NUMBER_STYLES: ((regNumber: string) => string)[] = [
  (regNumber) => regNumber,
  (regNumber) => regNumber.toLowerCase(),
  (regNumber) => ` ${regNumber.replace(/^([A-Z]+)(\d)/, '$1 $2')} `,
  (regNumber) => `Licence No. ${regNumber}`,
];

/** Seeded firms that their number and name identify: every named case, then generated ones. */
export function listContractors(count: number): FixtureFirm[] {
  return generateFixtures(getToday(systemClock))
    .firms.filter(({ name }) => name !== NAMED_FIRMS.sharedNameInBristol.name)
    .slice(0, count);
}

/** A CSV with a title, the user's own headings, blank lines and inconsistent spelling. */
export function buildIrregularList(firms: FixtureFirm[], extraRows: string[][]): string {
  const firmRows = firms.flatMap(({ name, regNumber, postcode }, index) => {
    const row = [
      index % 3 === 0 ? name.toUpperCase() : name.replace(/ Ltd$/, ' Limited'),
      `Site ${index + 1}`,
      NUMBER_STYLES[index % NUMBER_STYLES.length]?.(regNumber),
      index % 2 === 0 ? postcode.toLowerCase() : '',
    ];
    return index % 25 === 24 ? [row, []] : [row];
  });
  return Papa.unparse([
    ['Waste contractors, all sites'],
    [],
    ['Supplier', 'Used at', 'WCL', 'Post code', 'Comments'],
    ...extraRows,
    ...firmRows,
  ]);
}

/** Needs Pro, and ends on the review. */
export async function importFile(page: Page, content: string): Promise<void> {
  await openTab(page, 'Saved');
  await getButton(page, 'Import a list').first().click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'contractors.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
