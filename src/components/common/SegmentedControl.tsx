import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" isCentered color={isSelected ? 'primaryText' : 'onSurface'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACING.xs + 1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.surfaceVariant,
  },
}));
