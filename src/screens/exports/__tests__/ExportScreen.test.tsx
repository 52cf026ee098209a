import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCatch } from '../../../../test/support/builders';
import { openTab, press, renderApp } from '../../../../test/support/renderApp';
import { PDF_CATCH_LIMIT } from '../../../services/exportCatchLog';

async function openExport(catches = [buildCatch({ lat: 47.5, lon: 11.25 })]) {
  const services = await renderApp({ catches });
  await openTab('Log');
  await press('Export');
  return services;
}

async function shareFile({ device }, buttonName) {
  await press(buttonName);
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0];
}

test('a period without catches cannot be shared', async () => {
  await openExport();

  await press('2025', 'checkbox');

  expect(await screen.findByText('No catches in this period')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('the export starts with the species that filters the log', async () => {
  await renderApp({
    catches: [buildCatch({ speciesId: 'pike' }), buildCatch({ speciesId: 'carp' })],
  });
  await openTab('Log');
  await screen.findByRole('button', { name: /^Carp,/ });
  // The guide's tab has the same name as the chip.
  fireEvent.press(screen.getAllByRole('button', { name: 'Species' })[0]);
  await press('Carp', 'radio');

  await press('Export');

  expect(await screen.findByRole('button', { name: 'Species: Carp' })).toBeOnTheScreen();
});

test('an empty log offers a new catch in place of the filters', async () => {
  await openExport([]);

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New catch' })).toBeOnTheScreen();
  expect(screen.queryByText('Choose dates')).not.toBeOnTheScreen();
});

test('the catch limit blocks the PDF but not the CSV file', async () => {
  await openExport(Array.from({ length: PDF_CATCH_LIMIT + 1 }, () => buildCatch()));
  expect(await screen.findByText(/at most 2,000 catches/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();

  await press('CSV', 'radio');

  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeEnabled();
});

test('a failed export shows a message and can be repeated', async () => {
  const services = await openExport();
  services.pdfRenderer.render.mockRejectedValueOnce(new Error('timeout'));

  await press('Share PDF');

  expect(await screen.findByText('The export failed')).toBeOnTheScreen();
  expect((await shareFile(services, 'Share PDF')).mimeType).toBe('application/pdf');
});

test('a year without catches is shared as a nil return', async () => {
  const services = await openExport();
  await press('Yearly report', 'radio');

  await press('2025', 'checkbox');

  expect(await screen.findByText('Nil return')).toBeOnTheScreen();
  const { path } = await shareFile(services, 'Share report');
  expect(path).toMatch(/catch-report-2025\.pdf$/);
});

test('the CSV file follows the app language and has no coordinates by default', async () => {
  const services = await openExport();

  await press('CSV', 'radio');

  expect((await shareFile(services, 'Share CSV')).text).toMatch(/Bait,Spot\r\n/);
});

test('the CSV file follows the chosen dialect and coordinates', async () => {
  const services = await openExport();
  await press('CSV', 'radio');

  await press('German (45,5)', 'radio');
  fireEvent(screen.getByLabelText('Include coordinates'), 'valueChange', true);

  expect((await shareFile(services, 'Share CSV')).text).toMatch(/;47,500000;11,250000$/);
});
