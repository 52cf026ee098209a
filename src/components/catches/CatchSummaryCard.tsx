import { useDeferredValue } from 'react';
import type { CatchFilter } from '../../domain/catch';
import { useCatchSummary } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { QueryFallback } from '../common/QueryFallback';

const NO_VALUE = '–';

export function CatchSummaryCard({ filter }: { filter: CatchFilter }) {
  const { t, formatNumber, formatLength } = useLocale();
  const query = useCatchSummary(filter);
  // After a reload, the rows of the log update first.
  const summary = useDeferredValue(query.data) ?? query.data;
  if (query.isError) {
    return <QueryFallback query={query} />;
  }
  return (
    <Card>
      <FigureStrip
        figures={[
          {
            label: t('catches.summary.catches'),
            value: summary ? formatNumber(summary.catchCount) : NO_VALUE,
          },
          {
            label: t('catches.summary.species'),
            value: summary ? formatNumber(summary.speciesCount) : NO_VALUE,
          },
          {
            label: t('catches.summary.longest'),
            value: summary?.maxLengthCm ? formatLength(summary.maxLengthCm) : NO_VALUE,
          },
        ]}
      />
    </Card>
  );
}
