import { useDeferredValue } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Chip, ChipRow } from '../common/Chip';

/** Earlier years start beyond the screen's edge, so they follow after the first frame. */
const INITIAL_YEAR_COUNT = 5;

interface YearChipsProps {
  years: number[];
  /** Null for all time. */
  selectedYear: number | null;
  onSelect(year: number | null): void;
}

export function YearChips({ years, selectedYear, onSelect }: YearChipsProps) {
  const { t } = useLocale();
  const yearCount = useDeferredValue(years.length, INITIAL_YEAR_COUNT);
  return (
    <ChipRow>
      {[null, ...years.slice(0, yearCount)].map(year => (
        <Chip
          key={String(year)}
          label={year === null ? t('statistics.allTime') : String(year)}
          isSelected={year === selectedYear}
          onPress={() => onSelect(year)}
        />
      ))}
    </ChipRow>
  );
}
