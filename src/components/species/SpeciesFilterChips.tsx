import { memo, useMemo } from 'react';
import { EMPTY_SPECIES_FILTER, type SpeciesFilter } from '../../domain/speciesFilter';
import type { RuleStatus } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useRuntime } from '../../hooks/useRuntime';
import { Chip, ChipRow } from '../common/Chip';
import { ListCard, ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';

const FILTER_STATUSES = ['closed', 'protected'] as const;

function useFamilies(): { id: string; name: string }[] {
  const { allSpecies } = useRuntime().catalog;
  const { language } = useLocale();
  return useMemo(() => {
    const namesById = new Map(
      allSpecies.map(({ familyId, familyName }) => [familyId, familyName[language]]),
    );
    return Array.from(namesById, ([id, name]) => ({ id, name })).sort((first, second) =>
      first.name.localeCompare(second.name, language),
    );
  }, [allSpecies, language]);
}

interface SpeciesFilterChipsProps {
  filter: SpeciesFilter;
  /** Without a state there is no status to filter by. */
  hasState: boolean;
  onChange(filter: SpeciesFilter): void;
}

export const SpeciesFilterChips = memo(function SpeciesFilterChips({
  filter,
  hasState,
  onChange,
}: SpeciesFilterChipsProps) {
  const { t } = useLocale();
  const { statuses, familyId } = filter;
  const families = useFamilies();
  const familySheet = useModal();

  function toggleStatus(status: RuleStatus) {
    const otherStatuses = statuses.filter(candidate => candidate !== status);
    onChange({
      ...filter,
      statuses: statuses.includes(status) ? otherStatuses : [...otherStatuses, status],
    });
  }

  function selectFamily(selectedId: string | null) {
    familySheet.close();
    onChange({ ...filter, familyId: selectedId });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={statuses.length === 0 && familyId === null}
          onPress={() => onChange(EMPTY_SPECIES_FILTER)}
        />
        {hasState &&
          FILTER_STATUSES.map(status => (
            <Chip
              key={status}
              label={t(`species.filter.${status}`)}
              isSelected={statuses.includes(status)}
              onPress={() => toggleStatus(status)}
            />
          ))}
        <Chip
          hasMenu
          label={families.find(({ id }) => id === familyId)?.name ?? t('species.filter.family')}
          isSelected={familyId !== null}
          onPress={familySheet.open}
        />
      </ChipRow>
      <Sheet title={t('species.filter.family')} {...familySheet.modalProps}>
        <ScrollContent>
          <ListCard>
            {[{ id: null, name: t('common.all') }, ...families].map(({ id, name }) => (
              <ListRow
                key={name}
                title={name}
                isSelected={id === familyId}
                onPress={() => selectFamily(id)}
              />
            ))}
          </ListCard>
        </ScrollContent>
      </Sheet>
    </>
  );
});
