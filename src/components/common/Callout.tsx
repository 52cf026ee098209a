import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface CalloutProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message. Warnings and errors are alerts for screen readers. */
export function Callout({ tone, title, message, icon, children }: CalloutProps) {
  const { foreground, background } = TONES[tone];
  const colors = useColors();
  const isAlert = tone === 'warning' || tone === 'error';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.callout, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <Column gap="xs" isFlexible>
        <AppText variant="bodyStrong" color={tone === 'neutral' ? 'onSurface' : foreground}>
          {title}
        </AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg - 2,
    borderRadius: RADIUS.card,
  },
});
