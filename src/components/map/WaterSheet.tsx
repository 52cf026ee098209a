import type { Coordinates } from '../../domain/geography';
import { toStateCode } from '../../domain/region';
import { getWaterRegion, type Water } from '../../domain/water';
import { useAppNavigation, useTabLinks } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeWater } from '../../i18n/mapPhrases';
import { formatInState } from '../../i18n/phrases';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ListCard, ListRow } from '../common/ListRow';
import { PinSheet, type PinSheetHandlers } from './PinSheet';

interface WaterSheetProps extends PinSheetHandlers {
  water: Water;
  userPosition: Coordinates | null;
}

export function WaterSheet({ water, userPosition, ...handlers }: WaterSheetProps) {
  const navigation = useAppNavigation();
  const { openGuide } = useTabLinks();
  const locale = useLocale();
  const { t } = locale;
  const stateCode = toStateCode(getWaterRegion(water));
  return (
    <PinSheet
      {...handlers}
      title={water.name}
      subtitle={describeWater(locale, water, userPosition)}
      footer={
        <Button
          isFlexible
          variant="primary"
          icon="map-marker-plus"
          label={t('map.addHere')}
          onPress={() => navigation.navigate('SpotEditor', { waterId: water.id })}
        />
      }
    >
      <Callout
        tone="info"
        icon="card-account-details-outline"
        title={t('map.water.permit.title')}
        message={t('map.water.permit.message')}
      />
      <ListCard>
        {stateCode ? (
          <ListRow
            icon="scale-balance"
            title={t('map.water.rules', { inState: formatInState(locale, stateCode) })}
            subtitle={t('map.water.rulesSubtitle')}
            onPress={() => openGuide({ stateCode })}
          />
        ) : (
          <ListRow icon="scale-balance" title={t('map.water.abroad')} />
        )}
      </ListCard>
    </PinSheet>
  );
}
