import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppModal, type ModalProps } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SheetProps extends ModalProps {
  title: string;
  /** Takes the full height, for a virtualised list. Otherwise the sheet fits its content. */
  isTall?: boolean;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

export function Sheet({ title, isTall, children, ...modalProps }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  return (
    <AppModal label={title} entrance="slide" {...modalProps}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View style={[styles.sheet, isTall && styles.tall, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={modalProps.onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { paddingLeft: SPACING.lg, padding: SPACING.sm },
  title: { flex: 1 },
}));
