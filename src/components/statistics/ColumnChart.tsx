import { View } from 'react-native';
import { calculateAxisMaximum } from '../../domain/statistics';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

const PLOT_HEIGHT = 104;
const MAX_AXIS_FONT_SCALE = 1.3;
/** A longer list of tied columns says nothing. */
const MAX_PEAK_COUNT = 3;

interface ColumnChartProps {
  title: string;
  counts: number[];
  /** Spread evenly below the columns. */
  axisLabels: string[];
  /** `start` marks where a range of columns begins, `center` names one column. */
  axisAlignment: 'start' | 'center';
  getColumnName(index: number): string;
}

export function ColumnChart({ title, counts, getColumnName, ...props }: ColumnChartProps) {
  const styles = useStyles();
  const { t, formatNumber } = useLocale();
  const maxCount = Math.max(...counts);
  const axisMaximum = calculateAxisMaximum(maxCount);
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const peakNames = counts.flatMap((count, index) =>
    count === maxCount ? getColumnName(index) : [],
  );
  const hasPeak = peakNames.length <= MAX_PEAK_COUNT;
  const description = counts
    .flatMap((count, index) => (count > 0 ? `${getColumnName(index)}: ${formatNumber(count)}` : []))
    .join(', ');

  return (
    <Section title={title}>
      <Card>
        <AppText variant="label">
          {hasPeak
            ? t('statistics.peak', { names: peakNames.join(', '), count: maxCount })
            : t('statistics.noPeak')}
        </AppText>
        <View accessible role="img" aria-label={`${title}. ${description}`} style={styles.chart}>
          <View style={styles.ticks}>
            {ticks.map(tick => (
              <AppText key={tick} variant="caption" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
                {formatNumber(tick)}
              </AppText>
            ))}
          </View>
          <View style={styles.body}>
            <View style={styles.plot}>
              <View style={styles.gridLines} />
              {counts.map((count, index) => (
                <View
                  key={index}
                  style={[
                    styles.column,
                    hasPeak && count === maxCount && styles.peakColumn,
                    count > 0 && { height: Math.max(2, (PLOT_HEIGHT * count) / axisMaximum) },
                  ]}
                />
              ))}
            </View>
            <View style={styles.axis}>
              {props.axisLabels.map((label, index) => (
                <AppText
                  key={index}
                  variant="caption"
                  isCentered={props.axisAlignment === 'center'}
                  maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
                  style={styles.body}
                >
                  {label}
                </AppText>
              ))}
            </View>
          </View>
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  // Centres each label on its grid line.
  ticks: {
    height: PLOT_HEIGHT + SPACING.lg,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  body: { flex: 1 },
  plot: {
    height: PLOT_HEIGHT,
    marginTop: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.onSurfaceMuted,
  },
  gridLines: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: PLOT_HEIGHT / 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  column: {
    flex: 1,
    marginHorizontal: 1.5,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.success,
  },
  peakColumn: { borderWidth: 1, borderColor: colors.primaryText, backgroundColor: colors.primary },
  axis: { flexDirection: 'row', marginTop: SPACING.xs },
}));
