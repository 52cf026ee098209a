import type { PdfRenderer, ShareSheet } from '../../src/platform/documents';
import type { MemoryFileStore } from './memoryFileStore';

/** A browser makes PDFs only in its print dialog, so the file holds the HTML until it is shared. */
export function createBrowserPdfRenderer(files: MemoryFileStore): PdfRenderer {
  return {
    async render(html, fileName) {
      const path = `${files.cacheDirectory}/${fileName}`;
      await files.writeText(path, html);
      return path;
    },
  };
}

async function printHtml(html: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    title: 'PDF',
    hidden: true,
    srcdoc: html,
  });
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** Prints a PDF and downloads any other file. */
export function createBrowserShareSheet(files: MemoryFileStore): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      if (mimeType === 'application/pdf') {
        await printHtml(await files.readText(path));
      } else {
        const href = URL.createObjectURL(new Blob([files.readBytes(path)], { type: mimeType }));
        Object.assign(document.createElement('a'), {
          href,
          download: path.split('/').at(-1),
        }).click();
      }
      return true;
    },
  };
}

export const FAILING_SHARE_SHEET: ShareSheet = {
  shareFile: () => Promise.reject(new Error('The URL parameter "sharing" is "failing"')),
};
