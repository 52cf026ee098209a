import { useMemo } from 'react';
import type { Coordinates } from '../../domain/geography';
import { filterByName } from '../../domain/nameSearch';
import { sortWatersByDistance, type Water } from '../../domain/water';
import { useLocale } from '../../hooks/useLocale';
import { useHomeView } from '../../hooks/useWaters';
import { describeWater } from '../../i18n/mapPhrases';
import { ListRow } from '../common/ListRow';
import { SearchList } from '../common/SearchList';

interface WaterOptionsProps {
  waters: Water[];
  selectedWater: Water | undefined;
  /** The spot's position, which orders the waters. Without one, the home state does. */
  position: Coordinates | null;
  onSelect(waterId: string | null): void;
}

export function WaterOptions({ waters, selectedWater, position, onSelect }: WaterOptionsProps) {
  const locale = useLocale();
  const { t } = locale;
  const homeView = useHomeView(waters);
  const origin = position ?? homeView.center;
  const sortedWaters = useMemo(() => sortWatersByDistance(waters, origin), [waters, origin]);
  return (
    <SearchList
      searchLabel={t('map.editor.searchWaters')}
      emptyMessage={t('map.editor.noWaterMatch')}
      findItems={query => filterByName(sortedWaters, query)}
      header={
        <ListRow
          icon="link-variant-off"
          title={t('map.editor.noWater')}
          isSelected={!selectedWater}
          onPress={() => onSelect(null)}
        />
      }
      renderItem={water => (
        <ListRow
          icon="waves"
          title={water.name}
          subtitle={describeWater(locale, water, position)}
          isSelected={water === selectedWater}
          onPress={() => onSelect(water.id)}
        />
      )}
    />
  );
}
