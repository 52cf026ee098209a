import { shallow } from 'zustand/shallow';
import type { CatchFilter } from '../../domain/catch';
import { getYear, getYearRange, type DateRange } from '../../domain/localTime';
import { useCaughtSpeciesIds } from '../../hooks/useCatches';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesSearch } from '../../hooks/useSpecies';
import { Chip, ChipRow } from '../common/Chip';
import { DateRow } from '../common/DateRow';
import { ListCard, ListRow } from '../common/ListRow';
import { OptionPicker } from '../common/OptionPicker';
import { Section } from '../common/Section';
import { FieldError } from '../common/TextField';

const ALL_SPECIES = 'all';

interface CatchFilterFieldsProps {
  filter: CatchFilter;
  onChange(filter: CatchFilter): void;
}

export function CatchFilterFields({ filter, onChange }: CatchFilterFieldsProps) {
  const { t, language } = useLocale();
  const today = useToday();
  const caughtSpeciesIds = useCaughtSpeciesIds().data ?? [];
  const searchSpecies = useSpeciesSearch();
  const speciesOptions = searchSpecies('')
    .filter(species => caughtSpeciesIds.includes(species.id))
    .map(species => ({ value: species.id, label: species.name[language] }));
  const { dateRange } = filter;
  const year = getYear(today);
  const yearToDate = { ...getYearRange(year), to: today };
  const presets = [
    { label: t('statistics.allTime'), range: undefined },
    { label: String(year), range: yearToDate },
    { label: String(year - 1), range: getYearRange(year - 1) },
  ];
  const setDateRange = (range: DateRange | undefined) => onChange({ ...filter, dateRange: range });

  return (
    <Section title={t('exports.period')}>
      <ChipRow>
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={shallow(range, dateRange)}
            onPress={() => setDateRange(range)}
          />
        ))}
      </ChipRow>
      <ListCard>
        {!dateRange && (
          <ListRow
            icon="calendar-range"
            title={t('exports.customRange')}
            onPress={() => setDateRange(yearToDate)}
          />
        )}
        {dateRange && (
          <DateRow
            label={t('exports.from')}
            value={dateRange.from}
            onChange={from => setDateRange({ ...dateRange, from })}
          />
        )}
        {dateRange && (
          <DateRow
            label={t('exports.to')}
            value={dateRange.to}
            onChange={to => setDateRange({ ...dateRange, to })}
          />
        )}
        <ListRow
          icon="fish"
          title={t('catches.fields.species')}
          picker={
            <OptionPicker
              label={t('catches.fields.species')}
              options={[{ value: ALL_SPECIES, label: t('exports.allSpecies') }, ...speciesOptions]}
              value={filter.speciesId ?? ALL_SPECIES}
              onChange={value =>
                onChange({ ...filter, speciesId: value === ALL_SPECIES ? undefined : value })
              }
            />
          }
        />
      </ListCard>
      {dateRange && dateRange.from > dateRange.to && (
        <FieldError message={t('exports.reversedRange')} />
      )}
    </Section>
  );
}
