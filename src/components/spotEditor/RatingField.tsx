import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPOT_RATINGS } from '../../domain/spot';
import { useLocale } from '../../hooks/useLocale';
import type { SpotFormControl } from '../../hooks/useSpotForm';
import { formatRating } from '../../i18n/mapPhrases';
import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { EMPTY_STAR, FILLED_STAR } from '../map/RatingStars';

export function RatingField({ control }: { control: SpotFormControl }) {
  const locale = useLocale();
  const { field } = useController({ control, name: 'rating' });
  const label = locale.t('map.rating.label');
  return (
    <Section title={label}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={label} style={styles.row}>
          {SPOT_RATINGS.map(rating => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={formatRating(locale, rating)}
              aria-checked={rating === field.value}
              onPress={() => field.onChange(rating)}
              style={styles.star}
            >
              <Icon {...(rating <= (field.value ?? 0) ? FILLED_STAR : EMPTY_STAR)} size={38} />
            </Touchable>
          ))}
        </View>
        {field.value !== null && (
          <IconButton
            icon="backspace-outline"
            label={locale.t('map.rating.clear')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  star: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
});
