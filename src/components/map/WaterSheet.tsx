import type { Coordinates } from '../../domain/geography';
import { toStateCode } from '../../domain/region';
import { getWaterRegion, type Water } from '../../domain/water';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeWater } from '../../i18n/mapPhrases';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { PinSheet, type PinSheetHandlers } from './PinSheet';
import { StateRulesLink } from './StateRulesLink';

interface WaterSheetProps extends PinSheetHandlers {
  water: Water;
  userPosition: Coordinates | null;
}

export function WaterSheet({ water, userPosition, ...handlers }: WaterSheetProps) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { t } = locale;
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
      <StateRulesLink stateCode={toStateCode(getWaterRegion(water))} />
    </PinSheet>
  );
}
