import { useRef, type ComponentProps, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { ScrollContent } from '../common/Screen';
import { Column } from '../common/Stack';
import { QuestionStem } from './QuestionStem';

interface QuestionPageProps {
  question: ComponentProps<typeof QuestionStem>['question'];
  isRevealed: boolean;
  /** The options, and the solution once it is revealed. */
  children: ReactNode;
}

/**
 * Scrolls towards the solution once it is revealed, but never past the first option. Give each
 * question's page its own key.
 */
export function QuestionPage({ question, isRevealed, children }: QuestionPageProps) {
  const scrollRef = useRef<ScrollView>(null);
  const optionsTopRef = useRef(0);
  const isReducedMotion = useReducedMotion();
  return (
    <ScrollContent
      ref={scrollRef}
      onContentSizeChange={() =>
        isRevealed &&
        scrollRef.current?.scrollTo({ y: optionsTopRef.current, animated: !isReducedMotion })
      }
    >
      <QuestionStem question={question} />
      <Column
        gap="md"
        onLayout={({ nativeEvent }) => {
          optionsTopRef.current = nativeEvent.layout.y;
        }}
      >
        {children}
      </Column>
    </ScrollContent>
  );
}
