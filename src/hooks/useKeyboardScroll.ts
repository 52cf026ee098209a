import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

const LAYOUT_DELAY_MS = 100;

/**
 * Returns props for a direct child of the scroll view. When the keyboard opens for an input in
 * that child, the child scrolls to the top, so that it and what follows stay visible.
 */
export function useKeyboardScroll(scrollRef: RefObject<ScrollView | null>): ViewProps {
  const offsetRef = useRef(0);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (hasFocusRef.current) {
        // Android shrinks the scroll view only after this event.
        setTimeout(() => scrollRef.current?.scrollTo({ y: offsetRef.current }), LAYOUT_DELAY_MS);
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    onLayout(event) {
      offsetRef.current = event.nativeEvent.layout.y - SPACING.sm;
    },
    onFocus() {
      hasFocusRef.current = true;
      if (Keyboard.isVisible()) {
        scrollRef.current?.scrollTo({ y: offsetRef.current });
      }
    },
    onBlur() {
      hasFocusRef.current = false;
    },
  };
}
