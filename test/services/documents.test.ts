import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from '../../src/services/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_NAME = 'check_CBDU900412_2027-01-11.pdf';

/** Writes a file as the print and picker modules do: in the cache, under a name of their own. */
function writeNativeFile(text: string) {
  const file = new File(Paths.cache, 'native-output');
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

function listCachedFiles(directory: Directory = Paths.cache): File[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFiles(entry) : entry));
}

function pickText(text: string) {
  const asset = { uri: writeNativeFile(text), name: 'Suppliers.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return documents.pickFile();
}

beforeEach(() => {
  documents.deleteCachedFiles();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeNativeFile(options?.html ?? ''),
    numberOfPages: 1,
  }));
});

describe('sharePdf', () => {
  it('prints on A4, at a text size that the phone’s settings do not change', async () => {
    await documents.sharePdf({ html: 'First', fileName: PDF_NAME });

    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject({
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('shares the file under its own name', async () => {
    await documents.sharePdf({ html: 'First', fileName: PDF_NAME });

    expect(getSharedFile().name).toBe(PDF_NAME);
  });

  it('replaces an earlier export of the same name', async () => {
    await documents.sharePdf({ html: 'First', fileName: PDF_NAME });

    await documents.sharePdf({ html: 'Second', fileName: PDF_NAME });

    expect(await getSharedFile().text()).toBe('Second');
  });
});

describe('shareCsv', () => {
  it('writes UTF-8 with the text’s byte order mark', async () => {
    await documents.shareCsv({ text: '\uFEFFŵ', fileName: 'carriers.csv' });

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc5, 0xb5]);
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickFile()).toBeNull();
  });

  it('gives the picked file’s name, size and bytes', async () => {
    const file = await pickText('AB');

    expect(file).toMatchObject({ name: 'Suppliers.csv', size: 2 });
    expect([...((await file?.readBytes()) ?? [])]).toEqual([0x41, 0x42]);
  });
});

describe('deleteCachedFiles', () => {
  it('leaves no copy of a shared or picked file', async () => {
    await documents.sharePdf({ html: 'First', fileName: PDF_NAME });
    await documents.shareCsv({ text: 'Name', fileName: 'carriers.csv' });
    await pickText('AB');

    documents.deleteCachedFiles();

    expect(listCachedFiles()).toEqual([]);
  });
});
