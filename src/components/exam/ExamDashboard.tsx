import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CardFilter, ProgressSummary } from '../../domain/exam/cardProgress';
import { STUDY_AREAS, type ExamSelection } from '../../domain/exam/question';
import type { StateCode } from '../../domain/region';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExamOverview } from '../../hooks/useExam';
import { useLocale } from '../../hooks/useLocale';
import type { ExamOverview } from '../../services/exam/examOverview';
import { BelowFold } from '../common/BelowFold';
import { Button } from '../common/Button';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/Screen';
import { Row } from '../common/Stack';
import { AttemptSection } from './AttemptSection';
import { QuestionSourceSection } from './QuestionSourceSection';
import { ReadinessCard } from './ReadinessCard';
import { AreaSection, INITIAL_AREA_COUNT, NextStepSection } from './StudySections';

const NO_PROGRESS: ProgressSummary = {
  cardCount: 0,
  seenCount: 0,
  learnedCount: 0,
  dueCount: 0,
  mistakeCount: 0,
  learnedFraction: 0,
};

/** Never visible. It lets the first screenful mount in the background, without any question. */
const PLACEHOLDER_OVERVIEW: ExamOverview = {
  source: 'practice',
  catalogSource: null,
  total: NO_PROGRESS,
  areas: STUDY_AREAS.slice(0, INITIAL_AREA_COUNT).map(areaKey => ({ areaKey, ...NO_PROGRESS })),
  attempts: [],
};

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
  const overview = query.data ?? PLACEHOLDER_OVERVIEW;
  const { dueCount } = overview.total;
  const openFlashcards = (filter: CardFilter = {}) =>
    navigation.navigate('Flashcards', { ...selection, ...filter });

  function openCatalog() {
    setPrefersPractice(false);
    navigation.navigate('QuestionCatalog', { stateCode });
  }

  if (!isLoaded && query.isError) {
    return <QueryFallback query={query} />;
  }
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
