import { useController, useWatch } from 'react-hook-form';
import { findNearestWater, type Water } from '../../domain/water';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import type { SpotFormControl } from '../../hooks/useSpotForm';
import { formatDistance } from '../../i18n/mapPhrases';
import { Button } from '../common/Button';
import { ListCard, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { WaterOptions } from './WaterOptions';

/** The nearest water is only offered: a water is one point, so the nearest may be the wrong one. */
export function WaterField({ control, waters }: { control: SpotFormControl; waters: Water[] }) {
  const locale = useLocale();
  const { t } = locale;
  const { field } = useController({ control, name: 'waterId' });
  const location = useWatch({ control, name: 'location' });
  const picker = useModal();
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
      <Sheet isTall title={t('map.editor.chooseWater')} {...picker.modalProps}>
        <WaterOptions
          waters={waters}
          selectedWater={linkedWater}
          position={location}
          onSelect={selectWater}
        />
      </Sheet>
    </>
  );
}
