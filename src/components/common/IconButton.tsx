import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/themeContext';
import { BUTTON_HEIGHT, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `square` matches a Button, `round` floats over the map, `overlay` over a photo. */
  variant?: 'plain' | 'square' | 'round' | 'overlay';
  /** Makes the button a toggle. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isChecked,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const color: ColorName = variant === 'overlay' ? 'onOverlay' : 'onSurface';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isChecked && styles.checked]}
    >
      <Icon name={icon} size={26} color={isChecked ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
  plain: {},
  square: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    backgroundColor: colors.surfaceVariant,
  },
  round: { borderWidth: 1, backgroundColor: colors.surface },
  overlay: { backgroundColor: colors.overlay },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
