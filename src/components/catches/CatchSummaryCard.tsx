import type { CatchSummary } from '../../domain/catch';
import { useLocale } from '../../hooks/useLocale';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';

export function CatchSummaryCard({ summary }: { summary: CatchSummary }) {
  const { t, formatNumber, formatLength } = useLocale();
  const { catchCount, speciesCount, maxLengthCm } = summary;
  return (
    <Card>
      <FigureStrip
        figures={[
          { label: t('catches.summary.catches'), value: formatNumber(catchCount) },
          { label: t('catches.summary.species'), value: formatNumber(speciesCount) },
          {
            label: t('catches.summary.longest'),
            value: maxLengthCm === null ? '–' : formatLength(maxLengthCm),
          },
        ]}
      />
    </Card>
  );
}
