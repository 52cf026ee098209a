import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  getOutcome,
  listMistakes,
  listPaperQuestions,
  type ExamAnswers,
  type ExamAttempt,
  type PaperQuestion,
} from '../../domain/exam/attempt';
import { useLocale } from '../../hooks/useLocale';
import { joinParts } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Divider } from '../common/Card';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column, Row } from '../common/Stack';
import { VirtualList } from '../common/VirtualList';
import { OptionList } from './OptionList';
import { QuestionStem } from './QuestionStem';
import { ResultSummary } from './ResultSummary';

const OUTCOME_TONES = { correct: 'success', wrong: 'error', unanswered: 'warning' } as const;

function ReviewItem({ question, answers }: { question: PaperQuestion; answers: ExamAnswers }) {
  const { t } = useLocale();
  const outcome = getOutcome(question, answers);
  return (
    <Column gap="sm" style={styles.item}>
      <Row>
        <AppText variant="caption" style={styles.position}>
          {joinParts([
            t('exam.simulation.question', { number: question.number }),
            question.areaName,
          ])}
        </AppText>
        <Badge tone={OUTCOME_TONES[outcome]} label={t(`exam.result.outcomes.${outcome}`)} />
      </Row>
      <QuestionStem isCompact question={question} />
      <OptionList
        options={question.options}
        chosenIndex={answers[question.id]}
        correctIndex={question.correctIndex}
      />
      {question.explanation && <AppText variant="secondary">{question.explanation}</AppText>}
    </Column>
  );
}

export function AttemptReview({ attempt }: { attempt: ExamAttempt }) {
  const { t } = useLocale();
  const { paper, answers } = attempt;
  const questions = useMemo(() => listPaperQuestions(paper), [paper]);
  const mistakes = useMemo(() => listMistakes(paper, answers), [paper, answers]);
  const [isShowingAll, setIsShowingAll] = useState(mistakes.length === 0);
  return (
    <VirtualList
      tabIndex={0}
      data={isShowingAll ? questions : mistakes}
      keyExtractor={question => question.id}
      renderItem={({ item }) => <ReviewItem question={item} answers={answers} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Column gap="md">
          <ResultSummary attempt={attempt} />
          <Section title={t('exam.result.review')}>
            <SegmentedControl
              label={t('exam.result.review')}
              options={[
                {
                  value: false,
                  label: t('exam.result.mistakesFilter', { number: mistakes.length }),
                },
                { value: true, label: t('exam.result.allFilter', { number: questions.length }) },
              ]}
              value={isShowingAll}
              onChange={setIsShowingAll}
            />
          </Section>
        </Column>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  item: { paddingVertical: SPACING.lg },
  position: { flex: 1 },
});
