import type { CatchStatistics } from '../../domain/statistics';
import { useLocale } from '../../hooks/useLocale';
import { Card, Divider } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';

/** From here on, grams are harder to read than kilograms. */
const KILOGRAM_THRESHOLD_G = 10_000;

export function TotalsCard({ statistics }: { statistics: CatchStatistics }) {
  const { t, formatNumber, formatQuantity, formatWeight } = useLocale();

  function formatOptionalWeight(weightG: number | null): string {
    if (weightG === null) {
      return '–';
    }
    return weightG < KILOGRAM_THRESHOLD_G
      ? formatWeight(weightG)
      : formatQuantity(Math.round(weightG / 100) / 10, 'kg');
  }

  return (
    <Card>
      <FigureStrip
        figures={[
          { label: t('catches.summary.catches'), value: formatNumber(statistics.catchCount) },
          { label: t('catches.summary.species'), value: formatNumber(statistics.speciesCount) },
          { label: t('statistics.days'), value: formatNumber(statistics.dayCount) },
        ]}
      />
      <Divider />
      <FigureStrip
        figures={[
          {
            label: t('statistics.totalWeight'),
            value: formatOptionalWeight(statistics.totalWeightG),
          },
          {
            label: t('statistics.meanWeight'),
            value: formatOptionalWeight(statistics.meanWeightG),
          },
        ]}
      />
    </Card>
  );
}
