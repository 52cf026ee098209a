import { useState } from 'react';
import type { CatchFilter } from '../domain/catch';
import { exportCatchCsv, type CsvOptions } from '../services/exportCatchCsv';
import { exportCatchLog } from '../services/exportCatchLog';
import { exportYearlyReport, loadYearlyReport } from '../services/exportYearlyReport';
import { useDataAction, useDataQuery } from './useData';
import { useLocale } from './useLocale';

export const EXPORT_FORMATS = ['log', 'report', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportRequest {
  format: ExportFormat;
  filter: CatchFilter;
  year: number;
  csvOptions: CsvOptions;
}

export function useYearlyReport(year: number) {
  return useDataQuery(['catches', 'report', year], runtime => loadYearlyReport(runtime, year), {
    shouldKeepPrevious: true,
  });
}

/** `progress` is null for the formats that report none. */
export function useExport() {
  const locale = useLocale();
  const [progress, setProgress] = useState<number | null>(null);
  const action = useDataAction([], (runtime, request: ExportRequest) => {
    const { format, filter, year, csvOptions } = request;
    setProgress(null);
    switch (format) {
      case 'log':
        return exportCatchLog(runtime, { filter, locale, onProgress: setProgress });
      case 'report':
        return exportYearlyReport(runtime, { year, locale });
      case 'csv':
        return exportCatchCsv(runtime, { filter, locale, ...csvOptions });
    }
  });
  return { ...action, progress };
}
