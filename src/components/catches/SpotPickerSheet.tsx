import type { ReactElement } from 'react';
import { filterByName } from '../../domain/nameSearch';
import type { Spot } from '../../domain/spot';
import { useCatchHistory } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import { useSpotsByName } from '../../hooks/useSpots';
import type { ModalProps } from '../common/AppModal';
import { ListRow } from '../common/ListRow';
import { SearchList } from '../common/SearchList';
import { Sheet } from '../common/Sheet';

interface SpotOptionsProps {
  selectedId: string | null | undefined;
  header: ReactElement;
  onSelect(spot: Spot): void;
}

/** Lists the spots of the latest catches first. */
function SpotOptions({ selectedId, header, onSelect }: SpotOptionsProps) {
  const { t } = useLocale();
  const { data: spots = [], isSuccess } = useSpotsByName();
  const history = useCatchHistory().data ?? [];
  const recentSpots = [...new Set(history.map(entry => entry.spotId))].flatMap(
    spotId => spots.find(spot => spot.id === spotId) ?? [],
  );
  const orderedSpots = [...new Set([...recentSpots, ...spots])];
  const emptyKey = spots.length === 0 ? 'catches.spotPicker.noSpots' : 'catches.spotPicker.noMatch';
  return (
    <SearchList
      searchLabel={t('catches.spotPicker.search')}
      emptyMessage={isSuccess ? t(emptyKey) : ''}
      header={header}
      findItems={query => filterByName(orderedSpots, query)}
      renderItem={spot => (
        <ListRow
          icon="map-marker-outline"
          title={spot.name}
          subtitle={t(`regions.names.${spot.stateCode}`)}
          accessibilityLabel={spot.name}
          isSelected={spot.id === selectedId}
          onPress={() => onSelect(spot)}
        />
      )}
    />
  );
}

export function SpotPickerSheet({
  modalProps,
  ...props
}: SpotOptionsProps & { modalProps: ModalProps }) {
  const { t } = useLocale();
  return (
    <Sheet isTall title={t('catches.spotPicker.title')} {...modalProps}>
      <SpotOptions {...props} />
    </Sheet>
  );
}
