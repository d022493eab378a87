import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN, PAGE_SIZE } from '../domain/reports/paper';
import type { Documents } from './types';

const PRINT_OPTIONS = {
  ...PAGE_SIZE,
  margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
  // Android would otherwise scale the page's text by the system font size.
  textZoom: 100,
};

/** A shared file stays here, because on Android the receiving app reads it after the sheet closes. */
function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

function prepareCacheFile(fileName: string): File {
  const directory = getCacheDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

async function moveToCache(uri: string, fileName: string): Promise<File> {
  const file = prepareCacheFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

export const documents: Documents = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    const file = await moveToCache(uri, fileName);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv({ text, fileName }) {
    const file = prepareCacheFile(fileName);
    file.create({ overwrite: true });
    // As bytes, so that no native string conversion can drop the byte order mark that Excel needs.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async pickFile() {
    // Android providers label CSV files inconsistently, so a type filter would hide valid lists.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    // The picker makes a new copy each time. One fixed name keeps only the last.
    const file = await moveToCache(asset.uri, 'picked-file');
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },

  deleteCachedFiles() {
    const directory = getCacheDirectory();
    if (directory.exists) directory.delete();
  },
};
