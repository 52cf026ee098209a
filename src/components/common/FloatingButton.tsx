import { createThemedStyles } from '../../theme/themeContext';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.lg;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const styles = useStyles();
  return <Button variant="primary" style={styles.button} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 14px ${colors.scrim}55`,
  },
}));
