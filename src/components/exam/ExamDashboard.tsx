import { memo, useState } from 'react';
import type { CardFilter } from '../../domain/exam/cardProgress';
import type { ExamSelection } from '../../domain/exam/question';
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
import { AreaSection, NextStepSection } from './StudySections';

interface DashboardContentProps extends ExamSelection {
  overview: ExamOverview;
  onPreferPractice(prefersPractice: boolean): void;
}

/** Memoised, because its parent renders whenever another screen opens or closes above it. */
const DashboardContent = memo(function DashboardContent(props: DashboardContentProps) {
  const { overview, stateCode, prefersPractice, onPreferPractice } = props;
  const { t, formatNumber } = useLocale();
  const navigation = useAppNavigation();
  const selection = { stateCode, prefersPractice };
  const { total } = overview;
  const openFlashcards = (filter: CardFilter = {}) =>
    navigation.navigate('Flashcards', { ...selection, ...filter });

  function openCatalog() {
    onPreferPractice(false);
    navigation.navigate('QuestionCatalog', { stateCode });
  }

  return (
    // The key scrolls back to the study buttons after a catalog is imported or removed.
    <ScrollContent key={overview.catalogSource}>
      <ReadinessCard overview={overview} />
      <Button
        variant="primary"
        icon="cards-outline"
        label={
          total.dueCount > 0
            ? t('exam.home.flashcardsDue', { number: formatNumber(total.dueCount) })
            : t('exam.flashcards.title')
        }
        onPress={openFlashcards}
      />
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
          onPress={() => navigation.navigate('SimulationIntro', selection)}
        />
      </Row>
      <NextStepSection overview={overview} onStudy={openFlashcards} />
      <AreaSection overview={overview} onStudy={openFlashcards} />
      <BelowFold>
        <AttemptSection attempts={overview.attempts} />
        <QuestionSourceSection
          overview={overview}
          onPreferPractice={onPreferPractice}
          onOpenCatalog={openCatalog}
        />
      </BelowFold>
    </ScrollContent>
  );
});

export function ExamDashboard({ stateCode }: { stateCode: StateCode }) {
  const [prefersPractice, setPrefersPractice] = useState(false);
  const selection = { stateCode, prefersPractice };
  const overviewQuery = useExamOverview(selection);
  return overviewQuery.data ? (
    <DashboardContent
      {...selection}
      overview={overviewQuery.data}
      onPreferPractice={setPrefersPractice}
    />
  ) : (
    // The overview loads within a few frames, so a spinner would only flicker and delay it.
    overviewQuery.isError && <QueryFallback query={overviewQuery} />
  );
}
