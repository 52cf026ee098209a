import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface HeaderProps {
  title: string;
  /** Icon buttons or a picker at the right edge. */
  actions?: ReactNode;
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, overline, actions }: HeaderProps & { overline?: string }) {
  return (
    <Row isWrapping style={styles.tabHeader}>
      <Column style={styles.tabTitle}>
        {overline ? (
          <AppText variant="overline" color="primaryText">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </Column>
      <View style={styles.tabActions}>{actions}</View>
    </Row>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** `close` marks a task that is finished or abandoned, such as an editor. */
  exit?: 'back' | 'close';
  /** Defaults to going back. */
  onExit?(): void;
}

export function StackHeader({ title, actions, exit = 'back', onExit }: StackHeaderProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${exit}`)}
        onPress={onExit ?? navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      <View style={styles.stackActions}>{actions}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 64,
    alignContent: 'center',
    rowGap: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { flexGrow: 1, maxWidth: '80%' },
  tabActions: { flexShrink: 1, marginLeft: 'auto', flexDirection: 'row' },
  stackHeader: { minHeight: 56, paddingHorizontal: SPACING.xs },
  stackTitle: { flex: 1 },
  stackActions: { minWidth: TOUCH_TARGET, flexDirection: 'row' },
});
