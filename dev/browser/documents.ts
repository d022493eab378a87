import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '../../src/services/types';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** For a PDF, the HTML that a phone would print. */
  content: string;
}

/** A browser makes a PDF only through its print dialog, which names the file after the page. */
function printHtml(html: string, fileName: string): void {
  const frame = document.createElement('iframe');
  frame.style.display = 'none';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    const pageTitle = document.title;
    document.title = fileName;
    frame.contentWindow?.print();
    document.title = pageTitle;
    frame.remove();
  });
  document.body.append(frame);
}

function downloadFile({ fileName, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Appends each share to `sharedFiles`. */
export function createBrowserDocuments(sharedFiles: SharedFile[]): Documents {
  return {
    sharePdf({ html, fileName }) {
      sharedFiles.push({ fileName, mimeType: 'application/pdf', content: html });
      printHtml(html, fileName);
      return Promise.resolve();
    },
    shareCsv({ text, fileName }) {
      const file = { fileName, mimeType: 'text/csv', content: text };
      sharedFiles.push(file);
      downloadFile(file);
      return Promise.resolve();
    },
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (file === undefined) return null;
      const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, size: file.size, readBytes };
    },
    deleteCachedFiles: () => undefined,
  };
}
