import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { ExpandableSection } from './ExpandableSection';

const INITIAL_BAR_COUNT = 5;

interface Bar {
  id: string;
  label: string;
  catchCount: number;
}

interface BarRowProps {
  bar: Bar;
  maxCount: number;
  onSelect?(id: string): void;
}

function BarRow({ bar: { id, label, catchCount }, maxCount, onSelect }: BarRowProps) {
  const styles = useStyles();
  const { t, formatNumber } = useLocale();
  const content = (
    <Column gap="xs" isFlexible>
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="figure">{formatNumber(catchCount)}</AppText>
      </Row>
      <View
        style={[
          styles.bar,
          catchCount === maxCount && styles.peakBar,
          { width: `${(100 * catchCount) / maxCount}%` },
        ]}
      />
    </Column>
  );
  if (!onSelect) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${t('statistics.catchCount', { count: catchCount })}`}
      onPress={() => onSelect(id)}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" size={22} color="onSurfaceMuted" />
    </Touchable>
  );
}

interface BarChartProps extends Pick<BarRowProps, 'onSelect'> {
  title: string;
  /** The most catches first. */
  bars: Bar[];
}

export function BarChart({ title, bars, onSelect }: BarChartProps) {
  const styles = useStyles();
  const maxCount = bars[0]?.catchCount ?? 0;
  return (
    <ExpandableSection
      title={title}
      items={bars}
      initialCount={INITIAL_BAR_COUNT}
      renderItems={visibleBars => (
        <Card style={styles.card}>
          {visibleBars.map(bar => (
            <BarRow key={bar.id} bar={bar} maxCount={maxCount} onSelect={onSelect} />
          ))}
        </Card>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.success },
  peakBar: { borderWidth: 1, borderColor: colors.primaryText, backgroundColor: colors.primary },
}));
