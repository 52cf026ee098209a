import { useState, type ReactElement } from 'react';
import { filterByName } from '../../domain/nameSearch';
import type { Spot } from '../../domain/spot';
import { useCatchHistory } from '../../hooks/useCatches';
import { useLocale } from '../../hooks/useLocale';
import { useSpots } from '../../hooks/useSpots';
import type { ModalProps } from '../common/AppModal';
import { ListRow } from '../common/ListRow';
import { SearchSheet } from '../common/SearchSheet';

interface SpotPickerSheetProps extends ModalProps {
  selectedId: string | null | undefined;
  header: ReactElement;
  onSelect(spot: Spot): void;
}

/** Lists the spots of the latest catches first. */
export function SpotPickerSheet({ selectedId, onSelect, ...props }: SpotPickerSheetProps) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const { data: spots = [], isSuccess } = useSpots({ isEnabled: props.isVisible });
  const history = useCatchHistory().data ?? [];
  const recentSpots = [...new Set(history.map(entry => entry.spotId))].flatMap(
    spotId => spots.find(spot => spot.id === spotId) ?? [],
  );
  const matches = filterByName([...new Set([...recentSpots, ...spots])], query);
  const emptyKey = spots.length === 0 ? 'catches.spotPicker.noSpots' : 'catches.spotPicker.noMatch';
  return (
    <SearchSheet
      {...props}
      title={t('catches.spotPicker.title')}
      searchLabel={t('catches.spotPicker.search')}
      emptyMessage={isSuccess ? t(emptyKey) : ''}
      query={query}
      onChangeQuery={setQuery}
      items={matches}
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
