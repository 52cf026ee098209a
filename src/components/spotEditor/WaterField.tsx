import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { filterByName } from '../../domain/nameSearch';
import { findNearestWater, sortWatersByDistance, type Water } from '../../domain/water';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import type { SpotFormControl } from '../../hooks/useSpotForm';
import { useHomeView } from '../../hooks/useWaters';
import { describeWater, formatDistance } from '../../i18n/mapPhrases';
import { Button } from '../common/Button';
import { ListCard, ListRow } from '../common/ListRow';
import { SearchSheet } from '../common/SearchSheet';

/** The nearest water is only offered: a water is one point, so the nearest may be the wrong one. */
export function WaterField({ control, waters }: { control: SpotFormControl; waters: Water[] }) {
  const locale = useLocale();
  const { t } = locale;
  const { field } = useController({ control, name: 'waterId' });
  const location = useWatch({ control, name: 'location' });
  const picker = useModal();
  const [query, setQuery] = useState('');
  const homeView = useHomeView(waters);
  const origin = location ?? homeView.center;
  const sortedWaters = useMemo(() => sortWatersByDistance(waters, origin), [waters, origin]);
  const linkedWater = waters.find(({ id }) => id === field.value);
  const nearestWater = location && !linkedWater ? findNearestWater(waters, location) : null;

  function selectWater(waterId: string | null) {
    picker.close();
    field.onChange(waterId);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="waves"
          title={t('map.editor.water')}
          subtitle={linkedWater?.name ?? t('map.editor.noWater')}
          onPress={picker.open}
        />
        {nearestWater && (
          <ListRow
            icon="lightbulb-on-outline"
            title={t('map.editor.nearestWater', { name: nearestWater.name })}
            subtitle={formatDistance(locale, location, nearestWater) ?? undefined}
            trailing={
              <Button
                variant="text"
                label={t('map.editor.link')}
                accessibilityLabel={t('map.editor.linkWater', { name: nearestWater.name })}
                onPress={() => field.onChange(nearestWater.id)}
              />
            }
          />
        )}
      </ListCard>
      <SearchSheet
        {...picker.modalProps}
        title={t('map.editor.chooseWater')}
        searchLabel={t('map.editor.searchWaters')}
        emptyMessage={t('map.editor.noWaterMatch')}
        query={query}
        onChangeQuery={setQuery}
        items={filterByName(sortedWaters, query)}
        header={
          <ListRow
            icon="link-variant-off"
            title={t('map.editor.noWater')}
            isSelected={!linkedWater}
            onPress={() => selectWater(null)}
          />
        }
        renderItem={water => (
          <ListRow
            icon="waves"
            title={water.name}
            subtitle={describeWater(locale, water, location)}
            isSelected={water === linkedWater}
            onPress={() => selectWater(water.id)}
          />
        )}
      />
    </>
  );
}
