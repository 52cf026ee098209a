import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Intercepts the back button, the swipe and the header while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const blockedActionRef = useRef<NavigationAction>(null);
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(data.action);
    } else {
      blockedActionRef.current = data.action;
      setIsAsking(true);
    }
  });

  return {
    /** Spread these into a `ConfirmDialog`. */
    dialogProps: {
      isVisible: isAsking,
      onClose: () => setIsAsking(false),
      onConfirm: () => blockedActionRef.current && navigation.dispatch(blockedActionRef.current),
    },
    /** Call before navigating away after a save. */
    release() {
      isReleasedRef.current = true;
    },
  };
}
