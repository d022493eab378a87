import { PDFParse } from 'pdf-parse';
import type { Page } from 'playwright-core';
import { getButton } from './userActions.ts';

interface SharedFile {
  fileName: string;
  content: string;
}

/** Presses the button and returns the file that it hands to the share sheet. */
export async function shareFile(page: Page, buttonName: string): Promise<SharedFile> {
  const fileIndex = await page.evaluate<number>('kerbcheckDev.sharedFiles.length');
  await getButton(page, buttonName).click();
  const file = await page.waitForFunction(`kerbcheckDev.sharedFiles[${fileIndex}]`);
  return (await file.jsonValue()) as SharedFile;
}

/** Prints `html` with Chromium, as expo-print does with Android's WebView. */
export async function printPdf(appPage: Page, html: string): Promise<Buffer> {
  const page = await appPage.context().newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** Returns the text of each page, with every run of white space as one space. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const parser = new PDFParse({ data: pdf });
  const { pages } = await parser.getText();
  await parser.destroy();
  return pages.map(({ text }) => text.replace(/\s+/g, ' '));
}
