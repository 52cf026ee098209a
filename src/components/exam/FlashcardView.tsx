import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Question } from '../../domain/exam/question';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import { Screen } from '../common/Screen';
import { Row } from '../common/Stack';
import { OptionList } from './OptionList';
import { QuestionPage } from './QuestionPage';

interface FlashcardViewProps {
  header: ReactNode;
  card: Question;
  hasWriteError: boolean;
  onMark(isKnown: boolean): void;
}

/** Choosing an option reveals the answer as the button does. The user still marks the card. */
export function FlashcardView({ header, card, hasWriteError, onMark }: FlashcardViewProps) {
  const { t } = useLocale();
  const [reveal, setReveal] = useState<{ cardId: string; chosenIndex?: number }>();
  // The view outlives its card, so that the header and the footer are not rebuilt for each one.
  if (reveal && reveal.cardId !== card.id) {
    setReveal(undefined);
  }
  const wasChoiceWrong = (reveal?.chosenIndex ?? card.correctIndex) !== card.correctIndex;

  const footer = reveal ? (
    <Row>
      <Button
        style={styles.markButton}
        variant={wasChoiceWrong ? 'primary' : 'secondary'}
        label={t('exam.flashcards.unknown')}
        onPress={() => onMark(false)}
      />
      <Button
        style={styles.markButton}
        variant={wasChoiceWrong ? 'secondary' : 'primary'}
        label={t('exam.flashcards.known')}
        onPress={() => onMark(true)}
      />
    </Row>
  ) : (
    <Button
      variant="primary"
      label={t('exam.flashcards.reveal')}
      onPress={() => setReveal({ cardId: card.id })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QuestionPage key={card.id} question={card} isRevealed={reveal !== undefined}>
        <OptionList
          options={card.options}
          chosenIndex={reveal?.chosenIndex}
          correctIndex={reveal && card.correctIndex}
          onChoose={chosenIndex => setReveal({ cardId: card.id, chosenIndex })}
        />
        {reveal && card.explanation && (
          <Callout
            tone="neutral"
            icon="lightbulb-on-outline"
            title={t('exam.flashcards.explanation')}
            message={card.explanation}
          />
        )}
        {hasWriteError && <SaveErrorNotice />}
      </QuestionPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ markButton: { flex: 1, alignSelf: 'stretch' } });
