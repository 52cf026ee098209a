import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Stack';

interface MapNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
  onDismiss?(): void;
}

/** A banner that floats over the map. */
export function MapNotice({ icon, title, message, children, onDismiss }: MapNoticeProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={20} color="warning" />
      <Column gap="xs" style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
        {children}
      </Column>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
  dismissButton: { margin: -SPACING.md, marginLeft: -SPACING.sm },
}));
