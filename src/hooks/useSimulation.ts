import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getRemainingSeconds, type ExamAnswers, type ExamAttempt } from '../domain/exam/attempt';
import { abandonSimulation, finishSimulation, saveAnswers } from '../services/exam/simulation';
import { useDataAction } from './useData';
import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 500;

/** Derived from the clock on every tick, so time in the background counts even without ticks. */
export function useRemainingSeconds(deadlineAt: string): number {
  const { clock, backgroundTimer } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopInterval = backgroundTimer.startInterval(onChange, TICK_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        stopInterval();
        subscription.remove();
      };
    },
    [backgroundTimer],
  );
  return useSyncExternalStore(subscribe, () => getRemainingSeconds(deadlineAt, clock.now()));
}

export function useRunningAttempt(attempt: ExamAttempt) {
  const runtime = useRuntime();
  const [answers, setAnswers] = useState<ExamAnswers>(attempt.answers);
  const [flaggedIds, setFlaggedIds] = useState<string[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const finishAction = useDataAction(['exam'], finishSimulation);
  const abandonAction = useDataAction(['exam'], abandonSimulation);

  return {
    answers,
    flaggedIds,
    hasWriteError: hasSaveFailed || finishAction.error !== null,
    hasSubmitFailed: finishAction.error !== null,
    chooseOption(questionId: string, optionIndex: number) {
      if (getRemainingSeconds(attempt.deadlineAt, runtime.clock.now()) === 0) {
        return;
      }
      const nextAnswers = { ...answers, [questionId]: optionIndex };
      setAnswers(nextAnswers);
      // Not a data action, which would drop an answer given while the previous write is pending.
      saveAnswers(runtime, attempt.id, nextAnswers).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    },
    toggleFlag(questionId: string) {
      setFlaggedIds(ids =>
        ids.includes(questionId) ? ids.filter(id => id !== questionId) : [...ids, questionId],
      );
    },
    submit: (onSuccess: () => void) => finishAction.run({ id: attempt.id, answers }, { onSuccess }),
    abandon: () => abandonAction.run(),
  };
}
