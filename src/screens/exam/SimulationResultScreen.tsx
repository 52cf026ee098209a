import { Button } from '../../components/common/Button';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { AttemptReview } from '../../components/exam/AttemptReview';
import { listMistakes } from '../../domain/exam/attempt';
import { useAttempt } from '../../hooks/useExam';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

export function SimulationResultScreen({ navigation, route }: ScreenProps<'SimulationResult'>) {
  const { t } = useLocale();
  const attemptQuery = useAttempt(route.params.attemptId);
  // Right after submitting, the cache still holds the running attempt.
  const attempt = attemptQuery.data?.status === 'finished' ? attemptQuery.data : null;
  const mistakes = attempt ? listMistakes(attempt.paper, attempt.answers) : [];

  const footer = attempt && mistakes.length > 0 && (
    <Button
      variant="primary"
      icon="repeat"
      label={t('exam.home.mistakes')}
      onPress={() =>
        navigation.navigate('Flashcards', {
          stateCode: attempt.stateCode,
          prefersPractice: attempt.source === 'practice',
          questionIds: mistakes.map(question => question.id),
        })
      }
    />
  );

  return (
    <Screen
      header={<StackHeader exit="close" title={t('exam.result.title')} />}
      notice={t('exam.notice')}
      footer={footer}
    >
      {attempt ? <AttemptReview attempt={attempt} /> : <QueryFallback query={attemptQuery} />}
    </Screen>
  );
}
