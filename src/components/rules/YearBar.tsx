import { View, type DimensionValue } from 'react-native';
import { MONTH_STARTS, type LocalDate } from '../../domain/localTime';
import {
  getSeasonSegments,
  getYearFraction,
  toMonthDay,
  type ClosedSeason,
} from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** The rest of the year is neutral, not green: other rules may still apply. */
export function YearBar({ season, today }: { season: ClosedSeason; today: LocalDate }) {
  const styles = useStyles();
  const { t, formatDate, formatSeason } = useLocale();
  const todayFraction = getYearFraction(toMonthDay(today));
  const label = t('species.rule.yearBar', {
    season: formatSeason(season),
    today: formatDate(today, 'dayMonthLong'),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      <View style={styles.todayRow}>
        <View style={{ flex: todayFraction }} />
        <AppText variant="captionStrong">{t('common.today')}</AppText>
        <View style={{ flex: 1 - todayFraction }} />
      </View>
      <View>
        <View style={styles.track}>
          {getSeasonSegments(season).map(({ start, end }) => (
            <View
              key={start}
              style={[styles.season, { left: toPercentage(start), right: toPercentage(1 - end) }]}
            />
          ))}
        </View>
        <View style={[styles.marker, { left: toPercentage(todayFraction) }]} />
      </View>
      <Row style={styles.months}>
        {MONTH_STARTS.map(date => (
          <AppText
            key={date}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.month}
          >
            {formatDate(date, 'monthInitial')}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const MARKER_WIDTH = 7;

const useStyles = createThemedStyles(colors => ({
  bar: { gap: SPACING.xs + 2 },
  todayRow: { flexDirection: 'row' },
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  season: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.error },
  marker: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
    backgroundColor: colors.onSurface,
  },
  months: { gap: 0 },
  month: { flex: 1 },
}));
