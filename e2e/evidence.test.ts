import Papa from 'papaparse';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { NAMED_FIRMS } from '../server/dev/fixtures/namedCases.ts';
import { getToday, systemClock } from '../server/src/clock.ts';
import { getButton, openResult, openTab, purchasePlan } from './support/userActions.ts';
import { buildIrregularList, importFile, listContractors } from './support/contractorList.ts';
import { printPdf, readPdfPages, shareFile } from './support/sharedFiles.ts';
import { createTestBrowser } from './support/testBrowser.ts';

const { openApp } = await createTestBrowser();

async function openProInstall(): Promise<Page> {
  const { page } = await openApp();
  await purchasePlan(page, 'Yearly');
  await openTab(page, 'Search');
  return page;
}

/** Starts on a screen that has an Export PDF button. */
async function exportPdf(page: Page): Promise<{ fileName: string; pages: string[] }> {
  await getButton(page, 'Export PDF').click();
  const { fileName, content } = await shareFile(page, 'Share PDF');
  return { fileName, pages: await readPdfPages(await printPdf(page, content)) };
}

/** Imports `list`, in which every row matches, and returns the carriers CSV of the audit pack. */
async function importAndExportCsv(list: string): Promise<string> {
  const page = await openProInstall();
  await importFile(page, list);
  await getButton(page, /^Save \d+ carriers$/).click();
  await getButton(page, 'Audit pack').click();
  return (await shareFile(page, 'Share carriers CSV')).content;
}

function readCsvColumns(csv: string, headings: string[]): (string | undefined)[][] {
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true });
  return data.map((row) => headings.map((heading) => row[heading]));
}

test('acceptance check 10: an exported PDF is named with today’s date and lists all signals and source dates', async () => {
  const page = await openProInstall();
  await openResult(page, NAMED_FIRMS.allClear);
  await page.getByText('Registered to carry waste').waitFor();

  const { fileName, pages } = await exportPdf(page);

  expect(fileName).toBe(`check_CBDU900412_${getToday(systemClock)}.pdf`);
  expect(pages).toHaveLength(1);
  const date = String.raw`\d{1,2} \w{3} \d{4}`;
  for (const expectedText of [
    `Waste carrier check Exported ${date} at \\d\\d:\\d\\d UK time`,
    `Checked ${date} at \\d\\d:\\d\\d UK time`,
    'Searched for “CBDU900412”',
    'Marlow Vale Skips Ltd',
    `Registration Current · expires ${date}`,
    'Tier Upper tier',
    'Activity Carrier',
    'Enforcement None found',
    'Company Active',
    ...['England', 'Scotland', 'Wales', 'Northern Ireland'].map(
      (nation) => `${nation} register Data as of ${date}`,
    ),
    'Contains Environment Agency information',
    'Indicators, not a verdict',
  ]) {
    expect(pages[0]).toMatch(new RegExp(expectedText));
  }
});

test('a 150-row irregular spreadsheet becomes an audit pack that lists every carrier', async () => {
  const { sharedNameInBristol, sharedNameInCarlisle } = NAMED_FIRMS;
  const firms = listContractors(149);
  const page = await openProInstall();
  await importFile(page, buildIrregularList(firms, [[sharedNameInCarlisle.name, 'Depot', 'TBC']]));
  await page.getByText('150 rows read').waitFor();

  await page.getByRole('checkbox', { name: sharedNameInCarlisle.regNumber }).click();
  await getButton(page, 'Save 150 carriers').click();
  await getButton(page, 'Audit pack').click();
  const { pages } = await exportPdf(page);

  // A name can wrap at a hyphen, so the comparison ignores spaces.
  const [summary, details] = pages.join('').replaceAll(' ', '').split('Signalsandsourcedates');
  for (const { name, regNumber } of [...firms, sharedNameInCarlisle]) {
    const identity = (name + regNumber).replaceAll(' ', '');
    expect(summary).toContain(identity);
    expect(details).toContain(identity);
  }
  expect(summary).toContain('150savedcarriers');
  expect(summary).not.toContain(sharedNameInBristol.regNumber);
  expect(pages.length).toBeLessThan(30);
  expect(pages[1]).toContain('No. Carrier Registration Result Expiry date Checked');
});

test('Saved mounts only the first rows of a long list that was imported over it', async () => {
  const page = await openProInstall();
  await importFile(page, buildIrregularList(listContractors(149), []));

  await getButton(page, 'Save 149 carriers').click();
  await page.getByText('Checked today').first().waitFor();

  expect(await page.getByText(/Checked today|Not checked yet/).count()).toBeLessThan(50);
});

test('the carriers CSV moves a list, with its notes, to a new install', async () => {
  const { welshAccents, irishAccents, scottish, sharedNumberInWales } = NAMED_FIRMS;
  const rows = [
    [welshAccents, 'Gofynnwch am Siân, "Tŷ Glân"'],
    [irishAccents, '=SUM(A1:A9) is the rate'],
    [scottish, '+44 7700 900123'],
    [sharedNumberInWales, ''],
  ] as const;
  const cells = rows.map(([{ name, regNumber }, note]) => [name, regNumber, note]);
  const firstCsv = await importAndExportCsv(Papa.unparse([['Name', 'WCL', 'Notes'], ...cells]));

  const secondCsv = await importAndExportCsv(firstCsv);

  const expectedCells = cells.map((row) => row.map((cell) => cell.replace(/^[=+]/, "'$&")));
  const headings = ['Business name', 'Registration number', 'Note'];
  expect(readCsvColumns(secondCsv, headings).sort()).toEqual(expectedCells.sort());
});

test('a handover recorded offline survives a restart and exports with its answers', async () => {
  const page = await openProInstall();
  await openResult(page, NAMED_FIRMS.allClear);
  await page.getByText('Registered to carry waste').waitFor();
  await page.context().setOffline(true);
  await getButton(page, /^Record a handover/).click();
  await page.getByLabel('Vehicle registration').fill('yk24 abc');
  await getButton(page, 'Save record').click();
  await page.getByText('Handover recorded').waitFor();

  await page.reload();
  await openTab(page, 'Saved');
  await getButton(page, /^Handover records/).click();
  await getButton(page, /YK24 ABC/).click();
  const { pages } = await exportPdf(page);

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Vehicle registration YK24 ABC');
  expect(pages[0]).toContain('Registration Current');
});
