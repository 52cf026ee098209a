import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../theme/themeContext';

export interface ModalProps {
  isVisible: boolean;
  /** The user asks to close: by the backdrop, Android's back button or a close button. */
  onClose(): void;
  /** On iOS another modal, a picker or a screen may open only from here. */
  onHidden?(): void;
}

interface AppModalProps extends ModalProps {
  label: string;
  entrance: 'slide' | 'fade';
  children: ReactNode;
}

const TRANSITION_MS = 180;

/**
 * `onModalHide` fires before iOS dismisses the modal's view controller, so a picker opened from it
 * would be dismissed instead. `onDismiss` fires afterwards, but only on iOS and after `onShow`.
 */
function useHideHandlers(onHidden: ModalProps['onHidden']) {
  const isAwaitingDismissalRef = useRef(false);
  return {
    onShow() {
      isAwaitingDismissalRef.current = Platform.OS === 'ios';
    },
    onModalHide() {
      if (!isAwaitingDismissalRef.current) {
        onHidden?.();
      }
    },
    onDismiss() {
      if (isAwaitingDismissalRef.current) {
        isAwaitingDismissalRef.current = false;
        onHidden?.();
      }
    },
  };
}

function AnimatedModal({ isVisible, onClose, onHidden, label, entrance, children }: AppModalProps) {
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const hideHandlers = useHideHandlers(onHidden);
  // While the modal closes, the screen behind it updates first.
  const closingChildren = useDeferredValue(children);
  const isSliding = entrance === 'slide' && !isReducedMotion;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={TRANSITION_MS}
      animationOutTiming={TRANSITION_MS}
      backdropTransitionInTiming={TRANSITION_MS}
      backdropTransitionOutTiming={TRANSITION_MS}
      backdropOpacity={0.6}
      customBackdrop={
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      onBackButtonPress={onClose}
      {...hideHandlers}
      style={styles.modal}
    >
      <BottomTabBarHeightContext value={undefined}>
        {isVisible ? children : closingChildren}
      </BottomTabBarHeightContext>
    </Modal>
  );
}

/** The base of every sheet and dialog that covers the screen. Its children fill the window. */
export function AppModal(props: AppModalProps) {
  // A screen has several modals, and most are never opened: mount each on first use.
  const [wasOpened, setWasOpened] = useState(props.isVisible);
  if (props.isVisible && !wasOpened) {
    setWasOpened(true);
  }
  return wasOpened && <AnimatedModal {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
