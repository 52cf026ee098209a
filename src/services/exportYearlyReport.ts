import { getWaterNamesById, listDailyCatchGroups } from '../db/reportRepository';
import { buildYearlyReport, type YearlyReport } from '../domain/yearlyReport';
import type { Locale } from '../i18n/locale';
import type { AppRuntime } from './appRuntime';
import { renderYearlyReportHtml } from './pdf/yearlyReportHtml';
import { recordUsage } from './recordUsage';

export async function loadYearlyReport(runtime: AppRuntime, year: number): Promise<YearlyReport> {
  return buildYearlyReport(
    year,
    await listDailyCatchGroups(runtime.userDatabase, year),
    await getWaterNamesById(runtime.contentDatabase),
  );
}

export async function exportYearlyReport(
  runtime: AppRuntime,
  { year, locale }: { year: number; locale: Locale },
): Promise<void> {
  const html = renderYearlyReportHtml(
    locale,
    await loadYearlyReport(runtime, year),
    speciesId => runtime.catalog.getSpecies(speciesId).name[locale.language],
  );
  const fileName = `${locale.t('exports.report.fileName')}-${year}.pdf`;
  const pdfPath = await runtime.pdfRenderer.render(html, fileName);
  await runtime.shareSheet.shareFile(pdfPath, 'application/pdf');
  await recordUsage(runtime, 'logExported');
}
