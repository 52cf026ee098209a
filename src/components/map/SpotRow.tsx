import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Spot } from '../../domain/spot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatRating } from '../../i18n/mapPhrases';
import { joinParts } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { RatingStars } from './RatingStars';

interface SpotRowProps {
  spot: Spot;
  waterName: string | undefined;
  catchCount: number;
}

export const SpotRow = memo(function SpotRow({ spot, waterName, catchCount }: SpotRowProps) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { t } = locale;
  const details = joinParts([
    waterName,
    t(`regions.names.${spot.stateCode}`),
    catchCount === 1 && t('map.spot.oneCatch'),
    catchCount > 1 && t('map.spot.catchCount', { catchCount: locale.formatNumber(catchCount) }),
  ]);
  return (
    <Card
      accessibilityLabel={[spot.name, formatRating(locale, spot.rating), details].join(', ')}
      onPress={() => navigation.popTo('Map', { spotId: spot.id })}
      style={styles.card}
    >
      <Column gap="xs" isFlexible>
        <Row style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            {spot.name}
          </AppText>
          {spot.rating !== null && <RatingStars rating={spot.rating} size={16} />}
        </Row>
        <AppText variant="secondary">{details}</AppText>
      </Column>
      <Icon name="chevron-right" size={22} color="onSurfaceMuted" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
  titleLine: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
