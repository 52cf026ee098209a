import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CatchFilterFields } from '../../components/exports/CatchFilterFields';
import { CsvOptionFields } from '../../components/exports/CsvOptionFields';
import { EmptyLogNotice } from '../../components/exports/EmptyLogNotice';
import { ReportFields } from '../../components/exports/ReportFields';
import { SelectionNotice } from '../../components/exports/SelectionNotice';
import { toCatchFilter } from '../../domain/catch';
import { getDefaultReportYear } from '../../domain/yearlyReport';
import { useCatchSummary, useCaughtSpeciesIds } from '../../hooks/useCatches';
import { useToday } from '../../hooks/useClock';
import { EXPORT_FORMATS, useExport, type ExportFormat } from '../../hooks/useExports';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { PDF_CATCH_LIMIT } from '../../services/exportCatchLog';

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>) {
  const { t, language } = useLocale();
  const [format, setFormat] = useState<ExportFormat>('log');
  const [filter, setFilter] = useState(toCatchFilter(params));
  const [year, setYear] = useState(getDefaultReportYear(useToday()));
  const [csvOptions, setCsvOptions] = useState({ dialect: language, hasCoordinates: false });
  const catchCount = useCatchSummary(filter).data?.catchCount;
  const isLogEmpty = useCaughtSpeciesIds().data?.length === 0;
  const catchLimit = format === 'log' ? PDF_CATCH_LIMIT : Infinity;
  const exportAction = useExport();

  return (
    <Screen
      header={<StackHeader title={t('exports.title')} />}
      footer={
        <>
          {exportAction.error && (
            <Callout tone="error" title={t('exports.failed')} message={t('common.actionFailed')} />
          )}
          {exportAction.isPending && exportAction.progress !== null && (
            <ProgressBar fraction={exportAction.progress} label={t('exports.progress')} />
          )}
          <Button
            variant="primary"
            icon="export-variant"
            label={t(`exports.${format}.share`)}
            isBusy={exportAction.isPending}
            isDisabled={format !== 'report' && (!catchCount || catchCount > catchLimit)}
            onPress={() => exportAction.run({ format, filter, year, csvOptions })}
          />
        </>
      }
    >
      <ScrollContent>
        <SegmentedControl
          label={t('exports.formatLabel')}
          options={EXPORT_FORMATS.map(value => ({ value, label: t(`exports.formats.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
        {format === 'report' ? (
          <ReportFields year={year} onChange={setYear} />
        ) : isLogEmpty ? (
          <EmptyLogNotice />
        ) : (
          <>
            <CatchFilterFields filter={filter} onChange={setFilter} />
            <SelectionNotice
              catchCount={catchCount}
              limit={catchLimit}
              icon={format === 'log' ? 'file-pdf-box' : 'file-table-outline'}
              message={t(`exports.${format}.contents`)}
            />
            {format === 'csv' && <CsvOptionFields options={csvOptions} onChange={setCsvOptions} />}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
