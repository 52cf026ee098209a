import { generatePDF } from 'react-native-html-to-pdf';
import { pdfRenderer } from '../pdfRenderer';
import { addFile, CACHE_DIRECTORY, readFile } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  let isBusy = false;
  generatePDF.mockImplementation(async ({ html }) => {
    if (isBusy) throw new Error('Another PDF conversion is in progress');
    isBusy = true;
    await Promise.resolve();
    isBusy = false;
    addFile('/app/Caches/PDF_123.pdf', html);
    return { filePath: '/app/Caches/PDF_123.pdf', numberOfPages: '1' };
  });
});

it('requests A4 pages without padding', async () => {
  await pdfRenderer.render('page', 'log.pdf');
  expect(generatePDF.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, padding: 0 });
});

it('replaces an earlier export of the same name', async () => {
  addFile(`${CACHE_DIRECTORY}/Fänge.pdf`, 'old');
  expect(await pdfRenderer.render('new', 'Fänge.pdf')).toBe(`${CACHE_DIRECTORY}/Fänge.pdf`);
  expect(await readFile(`${CACHE_DIRECTORY}/Fänge.pdf`)).toBe('new');
});

it('renders concurrent requests in sequence', async () => {
  const paths = await Promise.all(['a', 'b'].map(html => pdfRenderer.render(html, `${html}.pdf`)));
  expect(await Promise.all(paths.map(readFile))).toEqual(['a', 'b']);
});

it('rejects with the error of the library', async () => {
  generatePDF.mockRejectedValue(new Error('PDF_CONVERSION_ERROR'));
  await expect(pdfRenderer.render('page', 'log.pdf')).rejects.toThrow('PDF_CONVERSION_ERROR');
});

it('times out when the library never settles', async () => {
  generatePDF.mockReturnValue(new Promise(() => undefined));
  const assertion = expect(pdfRenderer.render('page', 'log.pdf')).rejects.toThrow('timeout');
  await jest.advanceTimersByTimeAsync(60_000);
  await assertion;
});
