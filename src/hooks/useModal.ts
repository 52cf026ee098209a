import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** The state of one sheet or dialog. Spread `modalProps` into it. */
export function useModal(isInitiallyVisible = false) {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const nextActionRef = useRef<() => void>(undefined);

  return {
    open() {
      Keyboard.dismiss();
      setIsVisible(true);
    },
    /** `nextAction` runs once the modal is gone, when iOS can present something else. */
    close(nextAction?: () => void) {
      nextActionRef.current = nextAction;
      setIsVisible(false);
    },
    modalProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      onHidden() {
        const nextAction = nextActionRef.current;
        nextActionRef.current = undefined;
        nextAction?.();
      },
    },
  };
}
