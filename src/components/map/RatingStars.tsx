import { StyleSheet, View } from 'react-native';
import { SPOT_RATINGS } from '../../domain/spot';
import { useLocale } from '../../hooks/useLocale';
import { formatRating } from '../../i18n/mapPhrases';
import { Icon } from '../common/Icon';

export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'primaryText' : 'onSurfaceMuted'}
    />
  );
}

export function RatingStars({ rating, size }: { rating: number | null; size: number }) {
  const locale = useLocale();
  return (
    <View accessible role="img" aria-label={formatRating(locale, rating)} style={styles.stars}>
      {SPOT_RATINGS.map(value => (
        <Star key={value} isFilled={value <= (rating ?? 0)} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
