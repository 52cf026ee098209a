import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { ScrollContent } from '../common/Screen';

/** Scrolls the solution into view once it is revealed. Give each question's page its own key. */
export function QuestionPage({
  isRevealed,
  children,
}: {
  isRevealed: boolean;
  children: ReactNode;
}) {
  const scrollRef = useRef<ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  return (
    <ScrollContent
      ref={scrollRef}
      onContentSizeChange={() =>
        isRevealed && scrollRef.current?.scrollToEnd({ animated: !isReducedMotion })
      }
    >
      {children}
    </ScrollContent>
  );
}
