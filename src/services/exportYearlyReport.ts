import { listDailyCatchGroups } from '../db/reportRepository';
import { listWaters } from '../db/waterRepository';
import { buildYearlyReport, type YearlyReport } from '../domain/yearlyReport';
import type { Locale } from '../i18n/locale';
import type { AppRuntime } from './appRuntime';
import { renderYearlyReportHtml } from './pdf/yearlyReportHtml';
import { recordUsage } from './recordUsage';

export async function loadYearlyReport(runtime: AppRuntime, year: number): Promise<YearlyReport> {
  const waters = await listWaters(runtime.contentDatabase);
  return buildYearlyReport(
    year,
    await listDailyCatchGroups(runtime.userDatabase, year),
    new Map(waters.map(water => [water.id, water.name])),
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
