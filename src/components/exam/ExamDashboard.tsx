import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CardFilter } from '../../domain/exam/cardProgress';
import type { ExamSelection } from '../../domain/exam/question';
import type { StateCode } from '../../domain/region';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExamOverview, usePlaceholderOverview } from '../../hooks/useExam';
import { useLocale } from '../../hooks/useLocale';
import { BelowFold } from '../common/BelowFold';
import { Button } from '../common/Button';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/Screen';
import { Row } from '../common/Stack';
import { AttemptSection } from './AttemptSection';
import { QuestionSourceSection } from './QuestionSourceSection';
import { ReadinessCard } from './ReadinessCard';
import { AreaSection, NextStepSection } from './StudySections';

function ExerciseButtons({ stateCode, prefersPractice }: ExamSelection) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Row gap="md" isWrapping>
      <Button
        isFlexible
        icon="fish"
        label={t('exam.quiz.title')}
        onPress={() => navigation.navigate('FishQuiz')}
      />
      <Button
        isFlexible
        icon="timer-outline"
        label={t('exam.simulation.title')}
        onPress={() => navigation.navigate('SimulationIntro', { stateCode, prefersPractice })}
      />
    </Row>
  );
}

export function ExamDashboard({ stateCode }: { stateCode: StateCode }) {
  const { t, formatNumber } = useLocale();
  const navigation = useAppNavigation();
  const [prefersPractice, setPrefersPractice] = useState(false);
  const selection = { stateCode, prefersPractice };
  const query = useExamOverview(selection);
  const isLoaded = query.data !== undefined;
  const placeholderOverview = usePlaceholderOverview(stateCode, !isLoaded);
  const overview = query.data ?? placeholderOverview;
  const openFlashcards = (filter: CardFilter = {}) =>
    navigation.navigate('Flashcards', { ...selection, ...filter });

  function openCatalog() {
    setPrefersPractice(false);
    navigation.navigate('QuestionCatalog', { stateCode });
  }

  if (!isLoaded && query.isError) {
    return <QueryFallback query={query} />;
  }
  if (!overview) {
    return null;
  }
  const { dueCount } = overview.total;
  return (
    <ScrollContent
      // The key scrolls back to the study buttons after a catalog is imported or removed.
      key={overview.catalogSource}
      // The overview loads within a few frames, so a spinner would only flicker.
      aria-hidden={!isLoaded}
      style={!isLoaded && styles.loading}
    >
      <ReadinessCard overview={overview} />
      <Button
        variant="primary"
        icon="cards-outline"
        label={
          dueCount > 0
            ? t('exam.home.flashcardsDue', { number: formatNumber(dueCount) })
            : t('exam.flashcards.title')
        }
        onPress={openFlashcards}
      />
      <ExerciseButtons stateCode={stateCode} prefersPractice={prefersPractice} />
      <NextStepSection overview={overview} onStudy={openFlashcards} />
      <AreaSection overview={overview} onStudy={openFlashcards} />
      {isLoaded && (
        <BelowFold>
          <AttemptSection attempts={overview.attempts} />
          <QuestionSourceSection
            overview={overview}
            onPreferPractice={setPrefersPractice}
            onOpenCatalog={openCatalog}
          />
        </BelowFold>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ loading: { opacity: 0 } });
