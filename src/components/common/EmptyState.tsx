import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Shown in place of `icon`, usually a `SpeciesMedallion`. */
  picture?: ReactNode;
  /** The next step: one or two buttons. */
  children?: ReactNode;
}

/** Fills its parent. Also serves for errors and denied permissions. */
export function EmptyState({ title, message, icon, picture, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {picture}
      {icon && (
        <View style={styles.iconDisc}>
          <Icon name={icon} size={40} color="primaryText" />
        </View>
      )}
      <Column gap="sm" style={styles.block}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="onSurfaceVariant" isCentered>
            {message}
          </AppText>
        ) : null}
      </Column>
      <Column gap="sm" style={styles.block}>
        {children}
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  iconDisc: {
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  block: { width: '100%', maxWidth: 320 },
}));
