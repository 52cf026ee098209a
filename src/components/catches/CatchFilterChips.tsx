import { memo } from 'react';
import type { LogFilter } from '../../domain/catch';
import { useCaughtSpeciesIds } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { useSpotName } from '../../hooks/useSpots';
import { Chip, ChipRow } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { SpeciesPickerSheet } from '../species/SpeciesPickerSheet';
import { SpotPickerSheet } from './SpotPickerSheet';

interface CatchFilterChipsProps {
  filter: LogFilter;
  onChange(filter: LogFilter): void;
}

export const CatchFilterChips = memo(function CatchFilterChips({
  filter,
  onChange,
}: CatchFilterChipsProps) {
  const { t } = useLocale();
  const { speciesId, spotId, year } = filter;
  const getSpeciesName = useSpeciesNames();
  const spotName = useSpotName(spotId);
  const speciesSheet = useModal();
  const spotSheet = useModal();
  const caughtSpeciesIds = useCaughtSpeciesIds({
    isEnabled: speciesSheet.modalProps.isVisible,
  }).data;

  function selectSpecies(selectedId?: string) {
    speciesSheet.close();
    onChange({ ...filter, speciesId: selectedId });
  }

  function selectSpot(selectedId?: string) {
    spotSheet.close();
    onChange({ ...filter, spotId: selectedId });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={!speciesId && !spotId && !year}
          onPress={() => onChange({})}
        />
        <Chip
          hasMenu
          label={speciesId ? getSpeciesName(speciesId) : t('catches.fields.species')}
          isSelected={Boolean(speciesId)}
          onPress={speciesSheet.open}
        />
        <Chip
          hasMenu
          label={spotName ?? t('catches.fields.spot')}
          isSelected={Boolean(spotId)}
          onPress={spotSheet.open}
        />
        {year ? (
          <Chip
            icon="close"
            label={String(year)}
            isSelected
            onPress={() => onChange({ ...filter, year: null })}
          />
        ) : null}
      </ChipRow>
      <SpeciesPickerSheet
        modalProps={speciesSheet.modalProps}
        speciesIds={caughtSpeciesIds}
        selectedId={speciesId}
        onSelect={selectSpecies}
        header={<ListRow title={t('common.all')} isSelected={!speciesId} onPress={selectSpecies} />}
      />
      <SpotPickerSheet
        modalProps={spotSheet.modalProps}
        selectedId={spotId}
        onSelect={selectedSpot => selectSpot(selectedSpot.id)}
        header={<ListRow title={t('common.all')} isSelected={!spotId} onPress={selectSpot} />}
      />
    </>
  );
});
