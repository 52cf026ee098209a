import { listCatches } from '../db/catchRepository';
import type { Catch, CatchFilter } from '../domain/catch';
import { getDeviceDate } from '../domain/localTime';
import type { Locale } from '../i18n/locale';
import { joinParts } from '../i18n/phrases';
import type { FileStore, ProgressListener } from '../platform/storage';
import type { AppRuntime } from './appRuntime';
import { renderCatchLogHtml, type CatchLogRow } from './pdf/catchLogHtml';
import { getStoredPhotoPaths } from './photoFiles';
import { recordUsage } from './recordUsage';

/** The thumbnails are embedded in one HTML string, which a phone must hold and render in 30 s. */
export const PDF_CATCH_LIMIT = 2000;

/** The fraction of the progress bar for reading thumbnails; rendering reports no progress. */
const READING_FRACTION = 0.7;
const ROWS_PER_PROGRESS_REPORT = 25;

/** A missing thumbnail leaves its cell empty instead of failing the export. */
async function readThumbnail(files: FileStore, { photoFileName }: Catch): Promise<string | null> {
  return photoFileName === null
    ? null
    : files.readBase64(getStoredPhotoPaths(files, photoFileName).thumbnailPath).catch(() => null);
}

interface CatchLogExport {
  filter: CatchFilter;
  locale: Locale;
  onProgress: ProgressListener;
}

export async function exportCatchLog(
  runtime: AppRuntime,
  { filter, locale, onProgress }: CatchLogExport,
): Promise<void> {
  const { userDatabase, files, catalog, clock } = runtime;
  const { t, formatDate, language } = locale;
  const getSpeciesName = (speciesId: string) => catalog.getSpecies(speciesId).name[language];

  const catches = await listCatches(userDatabase, filter, { limit: PDF_CATCH_LIMIT + 1 });
  if (catches.length === 0 || catches.length > PDF_CATCH_LIMIT) {
    throw new RangeError(`filter must match 1 to PDF_CATCH_LIMIT (${PDF_CATCH_LIMIT}) catches`);
  }
  const rows: CatchLogRow[] = [];
  for (const [index, record] of catches.entries()) {
    if (index % ROWS_PER_PROGRESS_REPORT === 0) {
      onProgress((READING_FRACTION * index) / catches.length);
    }
    rows.push({
      record,
      speciesName: getSpeciesName(record.speciesId),
      thumbnailBase64: await readThumbnail(files, record),
    });
  }
  onProgress(READING_FRACTION);

  const { dateRange, speciesId } = filter;
  const subtitle = joinParts([
    dateRange
      ? `${formatDate(dateRange.from, 'numeric')} – ${formatDate(dateRange.to, 'numeric')}`
      : t('exports.allDates'),
    speciesId && getSpeciesName(speciesId),
  ]);
  const fileName = `${t('exports.fileName')}-${getDeviceDate(clock.now())}.pdf`;
  const pdfPath = await runtime.pdfRenderer.render(
    renderCatchLogHtml(locale, subtitle, rows),
    fileName,
  );
  onProgress(1);
  await runtime.shareSheet.shareFile(pdfPath, 'application/pdf');
  await recordUsage(runtime, 'logExported');
}
