import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipLabelProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows that a tap opens a list. */
  hasMenu?: boolean;
}

/** A chip's appearance without its behaviour. */
export function ChipLabel({ label, icon, isSelected, hasMenu }: ChipLabelProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={hasMenu ? 2 : 1} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </View>
  );
}

interface ChipProps extends ChipLabelProps {
  onPress(): void;
  accessibilityLabel?: string;
}

/** With `isSelected` and no menu it is a checkbox for screen readers, otherwise a button. */
export function Chip({ onPress, accessibilityLabel, ...props }: ChipProps) {
  const styles = useStyles();
  const isToggle = props.isSelected !== undefined && !props.hasMenu;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? props.isSelected : undefined}
      aria-label={accessibilityLabel ?? props.label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <ChipLabel {...props} />
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges, across the margin of its parent. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg - 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
