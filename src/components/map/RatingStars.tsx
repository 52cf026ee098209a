import { StyleSheet, View } from 'react-native';
import { SPOT_RATINGS } from '../../domain/spot';
import { useLocale } from '../../hooks/useLocale';
import { formatRating } from '../../i18n/mapPhrases';
import { RepeatedIcon } from '../common/Icon';

export const FILLED_STAR = { name: 'star', color: 'primaryText' } as const;
export const EMPTY_STAR = { name: 'star-outline', color: 'onSurfaceMuted' } as const;

export function RatingStars({ rating, size }: { rating: number | null; size: number }) {
  const locale = useLocale();
  const filledCount = rating ?? 0;
  const emptyCount = SPOT_RATINGS.length - filledCount;
  return (
    <View accessible role="img" aria-label={formatRating(locale, rating)} style={styles.stars}>
      {filledCount > 0 && <RepeatedIcon {...FILLED_STAR} size={size} count={filledCount} />}
      {emptyCount > 0 && <RepeatedIcon {...EMPTY_STAR} size={size} count={emptyCount} />}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
