import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppModal, type ModalProps } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmDialogProps extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  /** Called once the dialog is gone, so it may navigate. */
  onConfirm(): void;
}

export function ConfirmDialog({ title, isVisible, onClose, ...props }: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const isConfirmedRef = useRef(false);

  function handleConfirm() {
    isConfirmedRef.current = true;
    onClose();
  }

  function handleHidden() {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      props.onConfirm();
    }
  }

  return (
    <AppModal
      label={title}
      entrance="fade"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {props.message}
          </AppText>
          <Button
            variant={props.confirmVariant ?? 'danger'}
            label={props.confirmLabel}
            onPress={handleConfirm}
          />
          <Button label={props.cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </View>
    </AppModal>
  );
}

export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onClose' | 'onConfirm'>,
) {
  const { t } = useLocale();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    margin: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.lg + SPACING.xs },
  message: { marginBottom: SPACING.md },
}));
