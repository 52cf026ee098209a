import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../documents';
import { fileStore } from './fileStore';
import { createSerialQueue } from './serialQueue';

const A4_SIZE_PT = { width: 595, height: 842 };
/** On iOS, the library never settles if the page fails to load. */
const TIMEOUT_MS = 60_000;

/** The library has one web view, and keeps only the latest call's promise. */
const enqueue = createSerialQueue();

function generateFile(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Rendering the PDF exceeded the timeout of ${TIMEOUT_MS} ms.`)),
      TIMEOUT_MS,
    );
    generatePDF({ html, ...A4_SIZE_PT, padding: 0, shouldPrintBackgrounds: true })
      .then(result => resolve(result.filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const pdfRenderer: PdfRenderer = {
  render: (html, fileName) =>
    enqueue(async () => {
      const generatedPath = await generateFile(html);
      const path = `${fileStore.cacheDirectory}/${fileName}`;
      await fileStore.remove(path);
      await fileStore.moveFile(generatedPath, path);
      return path;
    }),
};
