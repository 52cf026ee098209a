import Papa from 'papaparse';
import { listCatches } from '../db/catchRepository';
import { getCatchDateTime, type Catch, type CatchFilter } from '../domain/catch';
import type { Language } from '../domain/language';
import { getDatePart, getDeviceDate, getTimePart } from '../domain/localTime';
import { protectSpreadsheetText } from '../domain/spreadsheetText';
import type { Locale } from '../i18n/locale';
import type { AppRuntime } from './appRuntime';
import { recordUsage } from './recordUsage';

/** Excel takes both separators from the computer's region, so no single file suits both. */
const CSV_DIALECTS: Record<Language, { delimiter: string; decimalSeparator: string }> = {
  de: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
};

const COORDINATE_DIGITS = 6;

export interface CsvOptions {
  dialect: Language;
  hasCoordinates: boolean;
}

interface CatchCsvExport extends CsvOptions {
  filter: CatchFilter;
  locale: Locale;
}

type CsvColumn = [heading: string, formatCell: (record: Catch) => string];

function createColumns({ catalog }: AppRuntime, options: CatchCsvExport): CsvColumn[] {
  const { t, language } = options.locale;
  const formatDecimal = (value: number | string | null | undefined) =>
    String(value ?? '').replace('.', CSV_DIALECTS[options.dialect].decimalSeparator);
  const columns: CsvColumn[] = [
    [t('catches.fields.date'), record => getDatePart(getCatchDateTime(record))],
    [t('catches.fields.time'), record => getTimePart(getCatchDateTime(record))],
    [t('catches.fields.species'), record => catalog.getSpecies(record.speciesId).name[language]],
    [t('exports.csv.latinName'), record => catalog.getSpecies(record.speciesId).latin],
    [`${t('catches.fields.length')} (cm)`, record => formatDecimal(record.lengthCm)],
    [`${t('catches.fields.weight')} (g)`, record => formatDecimal(record.weightG)],
    [
      t('catches.fields.outcome'),
      ({ isKept }) => (isKept === null ? '' : t(isKept ? 'catches.kept' : 'catches.released')),
    ],
    [t('catches.fields.bait'), record => protectSpreadsheetText(record.bait ?? '')],
    [t('catches.fields.spot'), record => protectSpreadsheetText(record.spotName ?? '')],
  ];
  const coordinateColumns: CsvColumn[] = [
    [t('exports.csv.latitude'), record => formatDecimal(record.lat?.toFixed(COORDINATE_DIGITS))],
    [t('exports.csv.longitude'), record => formatDecimal(record.lon?.toFixed(COORDINATE_DIGITS))],
  ];
  return options.hasCoordinates ? [...columns, ...coordinateColumns] : columns;
}

export async function exportCatchCsv(runtime: AppRuntime, options: CatchCsvExport): Promise<void> {
  const { userDatabase, files, clock } = runtime;
  const columns = createColumns(runtime, options);
  const catches = await listCatches(userDatabase, options.filter);
  const csv = Papa.unparse(
    {
      fields: columns.map(([heading]) => heading),
      data: catches.map(record => columns.map(([, formatCell]) => formatCell(record))),
    },
    { delimiter: CSV_DIALECTS[options.dialect].delimiter },
  );
  const fileName = `${options.locale.t('exports.fileName')}-${getDeviceDate(clock.now())}.csv`;
  const path = `${files.cacheDirectory}/${fileName}`;
  // Without the byte order mark, Excel reads umlauts in a legacy encoding.
  await files.writeText(path, Papa.BYTE_ORDER_MARK + csv);
  await runtime.shareSheet.shareFile(path, 'text/csv');
  await recordUsage(runtime, 'logExported');
}
