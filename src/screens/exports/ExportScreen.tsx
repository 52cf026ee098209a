import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { CatchFilterFields } from '../../components/exports/CatchFilterFields';
import type { CatchFilter } from '../../domain/catch';
import { useCatchSummary } from '../../hooks/useCatches';
import { useDataAction } from '../../hooks/useData';
import { useLocale } from '../../hooks/useLocale';
import { exportCatchLog, PDF_CATCH_LIMIT } from '../../services/exportCatchLog';

function SelectionNotice({ catchCount }: { catchCount: number }) {
  const { t } = useLocale();
  if (catchCount === 0) {
    return (
      <Callout
        tone="info"
        title={t('exports.emptyRange')}
        message={t('exports.emptyRangeMessage')}
      />
    );
  }
  if (catchCount > PDF_CATCH_LIMIT) {
    return (
      <Callout
        tone="warning"
        title={t('exports.tooMany')}
        message={t('exports.tooManyMessage', { limit: PDF_CATCH_LIMIT })}
      />
    );
  }
  return (
    <Callout
      tone="neutral"
      icon="file-pdf-box"
      title={t('exports.catchCount', { count: catchCount })}
      message={t('exports.pdfContents')}
    />
  );
}

export function ExportScreen() {
  const locale = useLocale();
  const { t } = locale;
  const [filter, setFilter] = useState<CatchFilter>({});
  const [progress, setProgress] = useState(0);
  const catchCount = useCatchSummary(filter).data?.catchCount;
  const pdfExport = useDataAction([], exportCatchLog);
  return (
    <Screen
      header={<StackHeader title={t('exports.title')} />}
      footer={
        <>
          {pdfExport.error && (
            <Callout tone="error" title={t('exports.failed')} message={t('common.actionFailed')} />
          )}
          {pdfExport.isPending && <ProgressBar fraction={progress} label={t('exports.progress')} />}
          <Button
            variant="primary"
            icon="export-variant"
            label={t('exports.sharePdf')}
            isBusy={pdfExport.isPending}
            isDisabled={!catchCount || catchCount > PDF_CATCH_LIMIT}
            onPress={() => pdfExport.run({ filter, locale, onProgress: setProgress })}
          />
        </>
      }
    >
      <ScrollContent>
        <CatchFilterFields filter={filter} onChange={setFilter} />
        {catchCount !== undefined && <SelectionNotice catchCount={catchCount} />}
      </ScrollContent>
    </Screen>
  );
}
