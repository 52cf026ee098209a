import { useMemo, useState } from 'react';
import { listPaperQuestions, type ExamAttempt } from '../../domain/exam/attempt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useRunningAttempt } from '../../hooks/useSimulation';
import type { Locale } from '../../i18n/locale';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import { Screen, ScrollContent } from '../common/Screen';
import { Row } from '../common/Stack';
import { Countdown } from './Countdown';
import { OptionList } from './OptionList';
import { QuestionOverviewSheet } from './QuestionOverviewSheet';
import { QuestionStem } from './QuestionStem';
import { RoundHeader } from './RoundHeader';

function formatSubmitMessage({ t }: Locale, unansweredCount: number, flaggedCount: number): string {
  return [
    unansweredCount > 0
      ? t('exam.simulation.unansweredCount', { count: unansweredCount })
      : t('exam.simulation.allAnswered'),
    flaggedCount > 0 && t('exam.simulation.flaggedCount', { count: flaggedCount }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function SimulationRun({ attempt }: { attempt: ExamAttempt }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const questions = useMemo(() => listPaperQuestions(attempt.paper), [attempt.paper]);
  const [index, setIndex] = useState(0);
  const run = useRunningAttempt(attempt);
  const leaveGuard = useLeaveGuard(true);
  const overviewSheet = useModal();
  const submitDialog = useModal();

  const question = questions[index];
  if (!question) {
    throw new Error(`attempt "${attempt.id}" has no question at index ${index}`);
  }
  const answeredCount = Object.keys(run.answers).length;
  const shouldOfferSubmit = index === questions.length - 1 || run.hasSubmitFailed;

  function submitAttempt() {
    run.submit(() => {
      leaveGuard.release();
      navigation.replace('SimulationResult', { attemptId: attempt.id });
    });
  }

  function leaveAttempt() {
    run.abandon();
    leaveGuard.dialogProps.onConfirm();
  }

  const header = (
    <RoundHeader
      title={t('exam.simulation.position', { number: question.number, total: questions.length })}
      fraction={answeredCount / questions.length}
      overline={question.areaName}
      status={<Countdown deadlineAt={attempt.deadlineAt} onExpire={submitAttempt} />}
      actions={
        <IconButton
          icon="view-grid-outline"
          label={t('exam.simulation.overview')}
          onPress={overviewSheet.open}
        />
      }
    />
  );

  const footer = (
    <Row>
      <IconButton
        variant="square"
        icon="chevron-left"
        label={t('exam.simulation.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <IconButton
        variant="square"
        icon="flag-outline"
        label={t('exam.simulation.flag')}
        isChecked={run.flaggedIds.includes(question.id)}
        onPress={() => run.toggleFlag(question.id)}
      />
      <Button
        isFlexible
        variant="primary"
        label={t(shouldOfferSubmit ? 'exam.simulation.submit' : 'exam.next')}
        onPress={shouldOfferSubmit ? submitDialog.open : () => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent key={question.id}>
        {run.hasWriteError && <SaveErrorNotice />}
        <QuestionStem question={question} />
        <OptionList
          options={question.options}
          chosenIndex={run.answers[question.id]}
          onChoose={optionIndex => run.chooseOption(question.id, optionIndex)}
        />
      </ScrollContent>
      <QuestionOverviewSheet
        modalProps={overviewSheet.modalProps}
        questions={questions}
        answers={run.answers}
        flaggedIds={run.flaggedIds}
        currentId={question.id}
        onSelect={({ number }) => {
          setIndex(number - 1);
          overviewSheet.close();
        }}
        onSubmit={() => overviewSheet.close(submitDialog.open)}
      />
      <ConfirmDialog
        {...submitDialog.modalProps}
        title={t('exam.simulation.submitTitle')}
        message={formatSubmitMessage(
          locale,
          questions.length - answeredCount,
          run.flaggedIds.length,
        )}
        confirmVariant="primary"
        confirmLabel={t('exam.simulation.submitConfirm')}
        cancelLabel={t('exam.simulation.keepGoing')}
        onConfirm={submitAttempt}
      />
      <ConfirmDialog
        {...leaveGuard.dialogProps}
        title={t('exam.simulation.leaveTitle')}
        message={t('exam.simulation.leaveMessage')}
        confirmLabel={t('exam.simulation.leaveConfirm')}
        cancelLabel={t('exam.simulation.keepGoing')}
        onConfirm={leaveAttempt}
      />
    </Screen>
  );
}
