import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Modal from 'react-native-modal';
import { useLocale } from '../../hooks/useLocale';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScrollContent } from '../common/Screen';
import { Column, Row } from '../common/Stack';

export interface PinSheetHandlers {
  onClose(): void;
  onHeightChange(height: number): void;
}

interface PinSheetProps extends PinSheetHandlers {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
}

const TRANSITION_MS = 180;

/** Unlike `Sheet`, it is part of the screen, so the map above it stays usable. */
export function PinSheet({
  title,
  subtitle,
  children,
  footer,
  onClose,
  onHeightChange,
}: PinSheetProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const isReducedMotion = useReducedMotion();
  // A visible modal takes Android's back button, even from the screens above this one.
  const isFocused = useIsFocused();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  if (!isFocused) {
    return null;
  }
  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn={isReducedMotion ? 'fadeIn' : 'slideInUp'}
      animationInTiming={TRANSITION_MS}
      useNativeDriver
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <View
        role="dialog"
        aria-label={title}
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        style={styles.sheet}
      >
        <Row style={styles.header}>
          <Column isFlexible style={styles.titles}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollContent>{children}</ScrollContent>
        {footer ? <Row style={styles.footer}>{footer}</Row> : null}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '64%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  header: { alignItems: 'flex-start', padding: SPACING.sm, paddingLeft: SPACING.lg },
  titles: { paddingTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
}));
