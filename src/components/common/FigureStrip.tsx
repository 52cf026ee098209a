import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Stack';

interface Figure {
  label: string;
  value: string;
  /** Follows the value, such as a trend arrow. */
  accessory?: ReactNode;
}

/** Figures side by side with dividers. Those that do not fit wrap into the next line. */
export function FigureStrip({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.clip}>
      <View style={styles.strip}>
        {figures.map(({ label, value, accessory }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="overline" style={isCompact && styles.compactLabel}>
              {label}
            </AppText>
            {accessory ? (
              <Row gap="xs">
                <AppText variant="figure" style={styles.value}>
                  {value}
                </AppText>
                {accessory}
              </Row>
            ) : (
              <AppText variant="figure">{value}</AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  clip: { overflow: 'hidden' },
  // The negative margin hides the divider of each line's first figure.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginLeft: -SPACING.md - 1,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  compactLabel: { letterSpacing: 0 },
  value: { flexShrink: 1 },
}));
