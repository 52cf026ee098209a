import type { Coordinates } from '../../domain/geography';
import { toStateCode } from '../../domain/region';
import type { Spot } from '../../domain/spot';
import type { Water } from '../../domain/water';
import { useAppNavigation, useTabLinks } from '../../hooks/useAppNavigation';
import { useCatchSummary } from '../../hooks/useCatches';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useBestSpotCatch } from '../../hooks/useSpots';
import { formatDistance } from '../../i18n/mapPhrases';
import { joinParts } from '../../i18n/phrases';
import { CatchRow } from '../catches/CatchRow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { IconButton } from '../common/IconButton';
import { ListCard, ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { PinSheet, type PinSheetHandlers } from './PinSheet';
import { RatingStars } from './RatingStars';
import { StateRulesLink } from './StateRulesLink';

function SpotCatches({ spotId }: { spotId: string }) {
  const { openLog } = useTabLinks();
  const { t, formatNumber, formatLength } = useLocale();
  const today = useToday();
  const summary = useCatchSummary({ spotId }).data;
  const bestCatch = useBestSpotCatch(spotId).data;
  if (bestCatch === null) {
    return (
      <ListCard>
        <ListRow icon="hook" title={t('map.spot.noCatches')} />
      </ListCard>
    );
  }
  if (!summary || !bestCatch) {
    return null;
  }
  const { catchCount, speciesCount, maxLengthCm } = summary;
  return (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: t('map.spot.catches'), value: formatNumber(catchCount) },
            { label: t('map.spot.species'), value: formatNumber(speciesCount) },
            { label: t('map.spot.longest'), value: maxLengthCm ? formatLength(maxLengthCm) : '–' },
          ]}
        />
      </Card>
      <Section
        title={t('map.spot.bestCatch')}
        action={{ label: t('map.spot.allCatches'), onPress: () => openLog({ spotId }) }}
      >
        <CatchRow record={bestCatch} today={today} />
      </Section>
    </>
  );
}

interface SpotSheetProps extends PinSheetHandlers {
  spot: Spot;
  water: Water | undefined;
  userPosition: Coordinates | null;
}

export function SpotSheet({ spot, water, userPosition, ...handlers }: SpotSheetProps) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { t } = locale;
  const spotId = spot.id;
  return (
    <PinSheet
      {...handlers}
      title={spot.name}
      subtitle={joinParts([
        t(`regions.names.${spot.stateCode}`),
        formatDistance(locale, userPosition, spot),
      ])}
      footer={
        <>
          <Button
            isFlexible
            variant="primary"
            label={t('map.spot.logCatch')}
            onPress={() => navigation.navigate('CatchEditor', { spotId })}
          />
          <IconButton
            variant="square"
            icon="pencil-outline"
            label={t('map.spot.edit')}
            onPress={() => navigation.navigate('SpotEditor', { spotId })}
          />
        </>
      }
    >
      <Row isWrapping>
        <RatingStars rating={spot.rating} size={22} />
        {water && <Badge tone="info" icon="waves" label={water.name} />}
      </Row>
      {spot.note !== '' && <AppText>{spot.note}</AppText>}
      <SpotCatches key={spotId} spotId={spotId} />
      <StateRulesLink stateCode={toStateCode(spot.stateCode)} />
    </PinSheet>
  );
}
